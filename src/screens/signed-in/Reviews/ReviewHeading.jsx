import ListRow from "../../../components/composites/ListRow";
import Avatar from "../../../components/primitives/Avatar";
import Badge from "../../../components/primitives/Badge";
import Row from "../../../components/primitives/Row";
import Stars from "../../../components/primitives/Stars";

/** `badge` is Badge props. */
export default function ReviewHeading({ review, timeText, badge }) {
  return (
    <ListRow
      padded={false}
      leading={<Avatar name={review.customerName} />}
      title={review.customerName}
      subtitle={
        <Row wrap gap="sm">
          <Stars value={review.stars} />
          {badge ? <Badge {...badge} /> : null}
        </Row>
      }
      trailing={timeText}
    />
  );
}
