import { formatCount } from "sentby-functions/contracts/formatting.js";
import PagedList from "../../../components/composites/PagedList";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import Button from "../../../components/primitives/Button";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { useList } from "../../../store/hooks/useList";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { getReferrerAnswersQuery, getTallyPath } from "./queries";
import ReferredCustomerRow from "./ReferredCustomerRow";

/** Everyone whom one customer, or one typed answer such as "Hardware store", sent. */
export default function ReferrerAnswers({ navigation, route }) {
  const { referrerKey } = route.params;
  const { businessId, hasPermission } = useAccount();
  const { data: tally } = useDocument(getTallyPath(businessId, referrerKey));
  const answers = useList(getReferrerAnswersQuery(businessId, referrerKey));
  const offlineProps = useOfflineProps();
  const [newestAnswer] = answers.rows;
  const isTypedText = tally?.referrerCustomerId === null;
  const canMatch = isTypedText && newestAnswer && hasPermission("requestReviews");

  function matchAnswers() {
    // The match empties this list, so going back from it should skip this screen.
    const params = { customerId: newestAnswer.customerId, includeSameText: true };
    navigation.replace("MatchAnswer", params);
  }

  const header = tally && (
    <Section
      title={`Sent by ${isTypedText ? `“${tally.referrerName}”` : tally.referrerName}`}
      description={`${formatCount(tally.allTimeCount, "referral")} in all, ${tally.recentCount} in the last 90 days`}
    />
  );
  const matchButton = canMatch && (
    <Button
      {...offlineProps}
      variant="tonal"
      icon="link-outline"
      label="Match to a customer"
      onPress={matchAnswers}
    />
  );

  return (
    <Screen title="Referrals" scroll={false} width="form" footer={matchButton}>
      <PagedList
        grouped
        list={answers}
        header={header}
        rowComponent={ReferredCustomerRow}
        empty={{
          icon: "people-outline",
          title: "No referrals here",
          message: "These answers now count toward someone else.",
        }}
      />
    </Screen>
  );
}
