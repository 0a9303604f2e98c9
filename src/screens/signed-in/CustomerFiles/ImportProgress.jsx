import Card from "../../../components/primitives/Card";
import ProgressBar from "../../../components/primitives/ProgressBar";
import Text from "../../../components/primitives/Text";

export default function ImportProgress({ savedCount, totalCount }) {
  const shownCount = Math.min(Math.max(savedCount, 0), totalCount);
  return (
    <Card>
      <Text variant="section">Importing…</Text>
      <ProgressBar progress={shownCount / totalCount} label="Import progress" />
      <Text tone="secondary">
        {shownCount.toLocaleString("en-US")} of {totalCount.toLocaleString("en-US")} saved. If the
        connection drops, import the same file again to finish.
      </Text>
    </Card>
  );
}
