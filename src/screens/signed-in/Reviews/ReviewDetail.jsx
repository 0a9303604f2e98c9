import Screen from "../../../components/composites/Screen";
import ReviewDetailBody from "./ReviewDetailBody";

export default function ReviewDetail({ route }) {
  const { reviewId } = route.params;
  return (
    <Screen title="Review" width="form">
      <ReviewDetailBody key={reviewId} reviewId={reviewId} />
    </Screen>
  );
}
