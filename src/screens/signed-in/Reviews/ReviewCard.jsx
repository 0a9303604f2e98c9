import { formatAge } from "sentby-functions/contracts/formatting.js";
import Card from "../../../components/primitives/Card";
import Icon from "../../../components/primitives/Icon";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import Touchable from "../../../components/primitives/Touchable";
import { useAccount } from "../../../store/hooks/useAccount";
import ReviewActions from "./ReviewActions";
import ReviewHeading from "./ReviewHeading";
import { getReviewBadge } from "./reviewLabels";
import { styles } from "./styles";

const PREVIEW_LINE_COUNT = 3;

/** A row of the Reviews tab. With `isBesideDetail`, the detail pane has its text and actions. */
export default function ReviewCard({ row: review, selected, isBesideDetail, onSelect }) {
  const { timeZone } = useAccount();
  const isHidden = review.textStatus === "hidden";
  const hasActions = review.textStatus === "awaiting" && !isBesideDetail;

  return (
    <Card padded={false} selected={selected}>
      <Touchable
        aria-selected={selected || undefined}
        accessibilityHint="Opens the review"
        onPress={() => onSelect(review.id)}
        style={[styles.cardBody, hasActions && styles.cardBodyAboveActions]}
      >
        <ReviewHeading
          review={review}
          timeText={formatAge(review.createdAt, timeZone)}
          badge={(review.reported || isHidden) && getReviewBadge(review)}
        />
        {review.text ? (
          <Text
            tone={isHidden ? "secondary" : "default"}
            // Text is never cut off above the button that publishes it.
            numberOfLines={hasActions ? undefined : isBesideDetail ? 1 : PREVIEW_LINE_COUNT}
          >
            {review.text}
          </Text>
        ) : null}
        {review.reply ? (
          <Row gap="xs">
            <Icon name="arrow-undo-outline" tone="secondary" size={16} />
            <Text variant="caption" tone="secondary">
              Replied
            </Text>
          </Row>
        ) : null}
      </Touchable>
      {hasActions ? (
        <Stack style={styles.cardActions}>
          <ReviewActions review={review} />
        </Stack>
      ) : null}
    </Card>
  );
}
