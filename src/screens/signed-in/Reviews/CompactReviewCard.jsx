import { useNavigation } from "@react-navigation/native";
import Badge from "../../../components/primitives/Badge";
import Card from "../../../components/primitives/Card";
import Row from "../../../components/primitives/Row";
import Stars from "../../../components/primitives/Stars";
import Text from "../../../components/primitives/Text";
import { getReviewBadge } from "./reviewLabels";

/** A review without its author, for an ungrouped list on a screen that already names them. */
export default function CompactReviewCard({ row: review }) {
  const navigation = useNavigation();
  return (
    <Card gap="sm" onPress={() => navigation.navigate("ReviewDetail", { reviewId: review.id })}>
      <Row wrap justify="space-between">
        <Stars value={review.stars} />
        <Badge {...getReviewBadge(review)} />
      </Row>
      {review.text ? <Text numberOfLines={3}>{review.text}</Text> : null}
    </Card>
  );
}
