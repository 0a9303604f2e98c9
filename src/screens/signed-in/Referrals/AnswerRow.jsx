import { formatDay } from "sentby-functions/contracts/formatting.js";
import ListRow from "../../../components/composites/ListRow";
import Avatar from "../../../components/primitives/Avatar";
import Strong from "../../../components/primitives/Strong";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { formatReferrer } from "./formatReferrer";
import MatchLink from "./MatchLink";

export default function AnswerRow({ row: answer, selected, onSelect }) {
  const { timeZone, hasPermission } = useAccount();
  const isMatched = answer.referrerCustomerId !== null;
  const canMatch = !isMatched && hasPermission("requestReviews");
  const dayText = formatDay(answer.answeredAt, timeZone);
  const referrerLabel = formatReferrer(answer);

  return (
    <ListRow
      aria-label={`${answer.customerName}, sent by ${referrerLabel}, ${dayText}`}
      leading={<Avatar name={answer.customerName} />}
      title={answer.customerName}
      subtitle={
        <Text variant="caption" tone="secondary">
          Sent by {isMatched ? <Strong>{referrerLabel}</Strong> : referrerLabel} · {dayText}
        </Text>
      }
      chevron={!canMatch}
      action={canMatch ? <MatchLink answer={answer} /> : null}
      selected={selected}
      onPress={() => onSelect(answer.customerId)}
    />
  );
}
