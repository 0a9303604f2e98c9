import { useNavigation } from "@react-navigation/native";
import { formatAge } from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";
import ListRow from "../../../components/composites/ListRow";
import Avatar from "../../../components/primitives/Avatar";
import Stars from "../../../components/primitives/Stars";
import { useAccount } from "../../../store/hooks/useAccount";

function describeReview({ customerName, stars, refId }) {
  return {
    title: `${customerName} left a review`,
    subtitle: <Stars value={stars} size={14} />,
    destination: ["ReviewDetail", { reviewId: refId }],
  };
}

function describeReferral({ customerName, referrerCustomerId, referrerName, referrerText }) {
  if (!referrerCustomerId) {
    return {
      title: `${customerName} was referred`,
      subtitle: referrerText && `Sent by “${referrerText}”`,
    };
  }
  return {
    avatarName: referrerName,
    title: `${referrerName} sent ${getFirstName(customerName)}`,
    subtitle: "New referral",
    destination: ["Customer", { customerId: referrerCustomerId }],
  };
}

function describeRedemption({ customerName, contentTitle, confirmedByName }) {
  const confirmation = confirmedByName && `by ${getFirstName(confirmedByName)}`;
  return {
    title: `${customerName} used a deal`,
    subtitle: [contentTitle, confirmation].filter(Boolean).join(" · "),
  };
}

const DESCRIBERS_BY_KIND = {
  review: describeReview,
  referral: describeReferral,
  redemption: describeRedemption,
};

export default function ActivityRow({ row: activity }) {
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const {
    title,
    subtitle,
    avatarName = activity.customerName,
    destination = ["Customer", { customerId: activity.customerId }],
  } = DESCRIBERS_BY_KIND[activity.kind](activity);

  return (
    <ListRow
      leading={<Avatar name={avatarName} />}
      title={title}
      subtitle={subtitle}
      trailing={formatAge(activity.createdAt, timeZone)}
      onPress={() => navigation.navigate(...destination)}
    />
  );
}
