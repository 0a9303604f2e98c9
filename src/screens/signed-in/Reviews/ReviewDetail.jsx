import Screen from "../../../components/composites/Screen";
import ReviewDetailBody from "./ReviewDetailBody";
import ReviewSheetHost from "./ReviewSheetHost";

export default function ReviewDetail({ route }) {
  const { reviewId } = route.params;
  return (
    <Screen title="Review" width="form">
      <ReviewSheetHost>
        <ReviewDetailBody key={reviewId} reviewId={reviewId} />
      </ReviewSheetHost>
    </Screen>
  );
}
