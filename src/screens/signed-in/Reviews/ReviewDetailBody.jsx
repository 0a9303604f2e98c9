import QueryBoundary from "../../../components/composites/QueryBoundary";
import Card from "../../../components/primitives/Card";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import BlockerNotice from "./BlockerNotice";
import { getReviewPath } from "./queries";
import ReplySection from "./ReplySection";
import ReportNotice from "./ReportNotice";
import ReviewActions from "./ReviewActions";
import ReviewHeading from "./ReviewHeading";
import { describeVisibility, formatPostedAt } from "./reviewLabels";
import ReviewOrigin from "./ReviewOrigin";

const MISSING_STATE = {
  icon: "star-outline",
  title: "This review was removed",
  message: "It no longer shows on your page or counts toward your average.",
};

export default function ReviewDetailBody({ reviewId }) {
  const { businessId, timeZone } = useAccount();
  const reviewQuery = useDocument(getReviewPath(businessId, reviewId));
  return (
    <QueryBoundary query={reviewQuery} missing={MISSING_STATE}>
      {(review) => (
        <>
          <Card>
            <ReviewHeading review={review} timeText={formatPostedAt(review, timeZone)} />
            {review.text ? (
              <Text variant="lead" selectable>
                {review.text}
              </Text>
            ) : null}
            <Text variant="caption" tone="secondary">
              {describeVisibility(review)}
            </Text>
            <ReportNotice review={review} />
            <BlockerNotice operationName="approveReviewText" />
            <ReviewActions review={review} />
          </Card>
          <ReplySection review={review} />
          <ReviewOrigin review={review} />
        </>
      )}
    </QueryBoundary>
  );
}
