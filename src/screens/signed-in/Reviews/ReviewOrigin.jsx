import { useNavigation } from "@react-navigation/native";
import { formatCount, formatDateTime } from "sentby-functions/contracts/formatting.js";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import IconTile from "../../../components/primitives/IconTile";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { getRecordPath } from "../../../store/queries";
import { formatReferrer } from "../Referrals/formatReferrer";

const CHANNEL_LABELS = { sms: "By text", email: "By email", qr: "By QR code" };

function useRecord(collectionName, id) {
  const { businessId } = useAccount();
  return useDocument(id ? getRecordPath(businessId, collectionName, id) : null).data;
}

/** Who requested `review`, who sent its author, and the way to the author's page. */
export default function ReviewOrigin({ review }) {
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const request = useRecord("reviewRequests", review.requestId);
  const answer = useRecord("referralAnswers", review.customerId);
  const tally = useRecord("referrers", answer?.referrerKey);
  const referrerId = answer?.referrerCustomerId;
  const openCustomer = (customerId) => navigation.navigate("Customer", { customerId });

  return (
    <ListCard>
      {request ? (
        <ListRow
          leading={<IconTile icon="paper-plane-outline" />}
          title={`Requested by ${request.sentByName}`}
          subtitle={`${CHANNEL_LABELS[request.channel]} · ${formatDateTime(request.sentAt, timeZone)}`}
        />
      ) : null}
      {review.requestId ? null : (
        <ListRow
          leading={<IconTile icon="phone-portrait-outline" />}
          title="Posted without a request"
          subtitle="From the Sentby app for customers"
        />
      )}
      {answer ? (
        <ListRow
          leading={<IconTile icon="people-outline" tone="success" />}
          title={`Sent by ${formatReferrer(answer)}`}
          subtitle={tally && `${formatCount(tally.allTimeCount, "referral")} so far`}
          chevron={Boolean(referrerId)}
          onPress={referrerId ? () => openCustomer(referrerId) : undefined}
        />
      ) : null}
      <ListRow
        leading={<IconTile icon="person-outline" tone="warning" />}
        title="Customer page"
        subtitle="Contact, referrals and other reviews"
        chevron
        onPress={() => openCustomer(review.customerId)}
      />
    </ListCard>
  );
}
