import Screen from "../../../components/composites/Screen";
import HistoryList from "./HistoryList";

export default function RedemptionHistory() {
  return (
    <Screen title="Past redemptions" scroll={false} width="form">
      <HistoryList />
    </Screen>
  );
}
