import { useNavigation } from "@react-navigation/native";
import { capitalizeText, formatDay } from "sentby-functions/contracts/formatting.js";
import Badge from "../../../components/primitives/Badge";
import Card from "../../../components/primitives/Card";
import Row from "../../../components/primitives/Row";
import Stars from "../../../components/primitives/Stars";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { getReviewBadge } from "./reviewLabels";

/** A review without its author, for an ungrouped list on a screen that already names them. */
export default function CompactReviewCard({ row: review }) {
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  return (
    <Card gap="sm" onPress={() => navigation.push("ReviewDetail", { reviewId: review.id })}>
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm">
          <Stars value={review.stars} />
          <Text variant="caption" tone="secondary">
            {capitalizeText(formatDay(review.createdAt, timeZone))}
          </Text>
        </Row>
        <Badge {...getReviewBadge(review)} />
      </Row>
      {review.text ? <Text numberOfLines={4}>{review.text}</Text> : null}
    </Card>
  );
}
