import { useState } from "react";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";
import CheckboxRow from "../../../components/composites/CheckboxRow";
import ListRow from "../../../components/composites/ListRow";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import Screen from "../../../components/composites/Screen";
import Card from "../../../components/primitives/Card";
import IconTile from "../../../components/primitives/IconTile";
import Stack from "../../../components/primitives/Stack";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { useOperation } from "../../../store/hooks/useOperation";
import SuggestedCustomerPicker from "../Customers/SuggestedCustomerPicker";
import { getAnswerPath, getTallyPath } from "./queries";

function MatchFooter({ answer, referrer, isSameTextPreselected, onMatched }) {
  const { businessId } = useAccount();
  const operation = useOperation("matchReferralAnswer");
  const isUnmatched = answer.referrerCustomerId === null;
  const { data: textTally } = useDocument(
    isUnmatched ? getTallyPath(businessId, answer.textKey) : null,
  );
  const otherAnswerCount = (textTally?.allTimeCount ?? 1) - 1;
  const [includeSameText, setIncludeSameText] = useState(isSameTextPreselected);

  function matchAnswer() {
    operation.execute(
      { customerId: answer.customerId, referrerCustomerId: referrer.id, includeSameText },
      {
        successMessage: ({ answerCount }) =>
          `${formatCount(answerCount, "answer")} matched to ${referrer.name}`,
        onSuccess: onMatched,
      },
    );
  }

  return (
    <Stack gap="sm">
      {otherAnswerCount > 0 ? (
        <CheckboxRow
          padded={false}
          title={`Also match ${formatCount(otherAnswerCount, "identical answer")}`}
          value={includeSameText}
          onValueChange={setIncludeSameText}
        />
      ) : null}
      <OperationNotice operation={operation} />
      <OperationButton
        operation={operation}
        icon="link-outline"
        label={`Match to ${referrer.name}`}
        onPress={matchAnswer}
      />
    </Stack>
  );
}

function AnswerQuote({ answer }) {
  const { customerName, referrerText, referrerName } = answer;
  return (
    <Card padded={false}>
      <ListRow
        leading={<IconTile icon="chatbubble-ellipses-outline" />}
        overline={`Who sent ${getFirstName(customerName)}?`}
        title={referrerText ? `“${referrerText}”` : referrerName}
        subtitle={referrerText && referrerName && `Now matched to ${referrerName}`}
      />
    </Card>
  );
}

export default function MatchAnswer({ navigation, route }) {
  const { customerId, includeSameText = false } = route.params;
  const { businessId } = useAccount();
  const answerQuery = useDocument(getAnswerPath(businessId, customerId));
  const [referrer, setReferrer] = useState(null);

  const footer = answerQuery.data && referrer && (
    <MatchFooter
      answer={answerQuery.data}
      referrer={referrer}
      isSameTextPreselected={includeSameText}
      onMatched={() => navigation.goBack()}
    />
  );

  return (
    <Screen
      title="Match answer"
      backIcon="close"
      width="form"
      scroll={!answerQuery.data}
      raisedFooter
      footer={footer}
    >
      <QueryBoundary query={answerQuery}>
        {(answer) => (
          <SuggestedCustomerPicker
            similarTo={answer.referrerText ?? ""}
            intro={<AnswerQuote answer={answer} />}
            excludedId={customerId}
            selectedId={referrer?.id}
            onSelect={setReferrer}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
