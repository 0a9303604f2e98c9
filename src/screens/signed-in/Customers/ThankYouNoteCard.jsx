import { formatDay } from "sentby-functions/contracts/formatting.js";
import Card from "../../../components/primitives/Card";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";

const VERBS_BY_CHANNEL = { sms: "Texted", email: "Emailed" };

export default function ThankYouNoteCard({ row: note }) {
  const { timeZone } = useAccount();
  const verb = VERBS_BY_CHANNEL[note.channel] ?? "Noted";
  return (
    <Card gap="xs">
      <Text>{note.text}</Text>
      <Text variant="caption" tone="secondary">
        {verb} by {note.authorName} · {formatDay(note.createdAt, timeZone)}
      </Text>
    </Card>
  );
}
