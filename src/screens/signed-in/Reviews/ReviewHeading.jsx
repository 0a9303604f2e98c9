import ListRow from "../../../components/composites/ListRow";
import Avatar from "../../../components/primitives/Avatar";
import Badge from "../../../components/primitives/Badge";
import Row from "../../../components/primitives/Row";
import Stars from "../../../components/primitives/Stars";
import Text from "../../../components/primitives/Text";
import { useLayout } from "../../../utils/useLayout";

/** `badge` is Badge props. */
export default function ReviewHeading({ review, timeText, badge }) {
  // On a narrow phone, a time beside the name would break a long name inside its words.
  const { isNarrow } = useLayout();
  return (
    <ListRow
      padded={false}
      leading={<Avatar name={review.customerName} />}
      title={review.customerName}
      subtitle={
        <Row wrap gap="sm">
          <Stars value={review.stars} />
          {isNarrow ? (
            <Text variant="caption" tone="secondary">
              {timeText}
            </Text>
          ) : null}
          {badge ? <Badge {...badge} /> : null}
        </Row>
      }
      trailing={isNarrow ? null : timeText}
    />
  );
}
