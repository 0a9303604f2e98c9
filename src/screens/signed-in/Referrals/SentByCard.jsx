import { useNavigation } from "@react-navigation/native";
import { formatDay } from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import ListRow from "../../../components/composites/ListRow";
import OperationNotice from "../../../components/composites/OperationNotice";
import SkeletonList from "../../../components/composites/SkeletonList";
import Card from "../../../components/primitives/Card";
import IconTile from "../../../components/primitives/IconTile";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { useIsOnline } from "../../../store/hooks/useIsOnline";
import { formatReferrer } from "./formatReferrer";
import MatchActions from "./MatchActions";
import MatchLink from "./MatchLink";
import { getAnswerPath } from "./queries";

function UnansweredRow({ customer, status, canEdit }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isKnown = status === "ready";
  const canRecord = isKnown && canEdit && isOnline;
  const recordAnswer = () => navigation.push("RecordAnswer", { customerId: customer.id });
  const knownSubtitle = canRecord ? "If they told you, record it" : "No answer yet";
  return (
    <ListRow
      leading={<IconTile icon="people-outline" tone="neutral" />}
      title={`Who sent ${getFirstName(customer.name)}?`}
      subtitle={isKnown ? knownSubtitle : "Not available right now"}
      chevron={canRecord}
      onPress={canRecord ? recordAnswer : undefined}
    />
  );
}

function AnsweredRow({ answer, canEdit, unmatchOperation }) {
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const { referrerCustomerId, referrerName, referrerText } = answer;
  const title = `Sent by ${formatReferrer(answer)}`;
  const dayText = formatDay(answer.answeredAt, timeZone);

  if (!referrerCustomerId) {
    return (
      <ListRow
        leading={<IconTile icon="chatbubble-ellipses-outline" tone="neutral" />}
        title={title}
        subtitle={`Answered ${dayText}`}
        action={canEdit ? <MatchLink answer={answer} /> : null}
      />
    );
  }
  const quote = referrerText && referrerText !== referrerName ? ` “${referrerText}” ·` : "";
  return (
    <ListRow
      leading={<IconTile icon="people-outline" tone="success" />}
      title={title}
      subtitle={`Answered${quote} ${dayText}`}
      chevron={!canEdit}
      action={canEdit ? <MatchActions answer={answer} operation={unmatchOperation} /> : null}
      onPress={() => navigation.push("Customer", { customerId: referrerCustomerId })}
    />
  );
}

/** The part of the customer page that shows, records and corrects who sent `customer`. */
export default function SentByCard({ customer }) {
  const { businessId, hasPermission } = useAccount();
  const { data: answer, status } = useDocument(getAnswerPath(businessId, customer.id));
  const unmatchOperation = useConfirmedOperation("unmatchReferralAnswer");
  const canEdit = hasPermission("requestReviews");

  if (status === "loading") return <SkeletonList rowCount={1} />;
  return (
    <>
      <Card padded={false}>
        {answer ? (
          <AnsweredRow answer={answer} canEdit={canEdit} unmatchOperation={unmatchOperation} />
        ) : (
          <UnansweredRow customer={customer} status={status} canEdit={canEdit} />
        )}
      </Card>
      {unmatchOperation.error ? <OperationNotice operation={unmatchOperation} /> : null}
    </>
  );
}
