import { useNavigation } from "@react-navigation/native";
import { formatDay, formatMonth } from "sentby-functions/contracts/formatting.js";
import { needsThanks } from "sentby-functions/contracts/referrals.js";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import StatRow from "../../../components/composites/StatRow";
import Avatar from "../../../components/primitives/Avatar";
import Badge from "../../../components/primitives/Badge";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Card from "../../../components/primitives/Card";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useOperation } from "../../../store/hooks/useOperation";
import { useDisclosure } from "../../../utils/useDisclosure";
import { useLayout } from "../../../utils/useLayout";
import { getTopReferrersQuery } from "../Referrals/queries";
import ThankYouSheet from "../Referrals/ThankYouSheet";
import CustomerMenu from "./CustomerMenu";

const MAX_TITLE_NAME_LENGTH = 24;

/** At the title size, a long name would break inside its words. */
function getNameVariant(name, isNarrow) {
  if (name.length <= MAX_TITLE_NAME_LENGTH) return "title";
  return isNarrow ? "strong" : "section";
}

/** `count` is null while it is unknown. */
function createStat(count, noun) {
  return { value: count?.toLocaleString("en-US") ?? "–", label: count === 1 ? noun : `${noun}s` };
}

function CustomerBadges({ customer, tally }) {
  const { businessId, timeZone } = useAccount();
  const ranking = useList(tally && getTopReferrersQuery(businessId, "recent"));
  const badges = [
    ranking.rows[0]?.id === customer.id && {
      label: "Top referrer",
      tone: "warning",
      icon: "trophy",
    },
    needsThanks(tally) && { label: "Not thanked", tone: "primary" },
    customer.optedOut && { label: "Opted out", tone: "neutral" },
  ].filter(Boolean);

  if (badges.length === 0) {
    return (
      <Text variant="caption" tone="secondary">
        Customer since {formatMonth(customer.createdAt, timeZone)}
      </Text>
    );
  }
  return (
    <Row wrap gap="xs">
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}

export default function CustomerSummary({ customer, tally, referralCount, erasure }) {
  const navigation = useNavigation();
  const requestOperation = useOperation("sendReviewRequest");
  const noteOperation = useOperation("addThankYouNote");
  const noteSheet = useDisclosure();
  const { timeZone } = useAccount();
  const { isNarrow } = useLayout();

  return (
    <Card>
      <Row>
        <Avatar name={customer.name} size={isNarrow ? 44 : 60} />
        <Stack fill gap="xs">
          <Text variant={getNameVariant(customer.name, isNarrow)} role="heading">
            {customer.name}
          </Text>
          <CustomerBadges customer={customer} tally={tally} />
        </Stack>
        <CustomerMenu customer={customer} erasure={erasure} />
      </Row>
      <StatRow
        stats={[
          createStat(referralCount, "referral"),
          createStat(customer.reviewCount, "review"),
          createStat(customer.savedDealCount, "saved deal"),
        ]}
      />
      <OperationNotice hideOffline operation={requestOperation} />
      <ButtonRow equal>
        <OperationButton
          operation={requestOperation}
          label="Request review"
          onPress={() => navigation.push("RequestReview", { customerId: customer.id })}
        />
        <OperationButton
          operation={noteOperation}
          variant="tonal"
          label="Thank-you note"
          onPress={noteSheet.open}
        />
      </ButtonRow>
      {customer.lastRequestedAt ? (
        <Text variant="caption" tone="secondary" align="center">
          Last asked for a review {formatDay(customer.lastRequestedAt, timeZone)}
        </Text>
      ) : null}
      {noteSheet.isOpen ? (
        <ThankYouSheet
          customerId={customer.id}
          hasReferrals={tally !== null}
          onClose={noteSheet.close}
        />
      ) : null}
    </Card>
  );
}
