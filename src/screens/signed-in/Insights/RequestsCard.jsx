import Stack from "../../../components/primitives/Stack";
import ChannelFunnel from "./ChannelFunnel";
import InsightCard from "./InsightCard";
import { formatAnswerRate } from "./monthlySeries";

export default function RequestsCard({ series }) {
  const { requests, channels, months } = series;
  return (
    <InsightCard
      title="Review requests"
      icon="paper-plane-outline"
      tone="primary"
      figure={formatAnswerRate(requests)}
      caption={`answered, of ${requests.sent.toLocaleString("en-US")} sent`}
      emptyMessage={requests.sent === 0 && `No requests sent since ${months[0].name}.`}
    >
      <Stack gap="lg">
        {channels
          .filter(({ sent }) => sent > 0)
          .map((counts) => (
            <ChannelFunnel key={counts.channel} counts={counts} />
          ))}
      </Stack>
    </InsightCard>
  );
}
