import { formatDay } from "sentby-functions/contracts/formatting.js";
import ListRow from "../../../components/composites/ListRow";
import IconTile from "../../../components/primitives/IconTile";
import { useAccount } from "../../../store/hooks/useAccount";

export default function SavedDealRow({ row: dealSave }) {
  const { timeZone } = useAccount();
  return (
    <ListRow
      leading={<IconTile icon="pricetag-outline" tone="success" />}
      title={dealSave.contentTitle}
      subtitle={`Saved ${formatDay(dealSave.savedAt, timeZone)}`}
    />
  );
}
