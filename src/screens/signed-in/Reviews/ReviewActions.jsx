import { getFirstName } from "sentby-functions/contracts/names.js";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import { useOperation } from "../../../store/hooks/useOperation";
import { useDisclosure } from "../../../utils/useDisclosure";
import HideTextSheet from "./HideTextSheet";
import ReportSheet from "./ReportSheet";
import ShareImageSheet from "./ShareImageSheet";

/** The actions that apply to `review`. The screen says once why they are disabled. */
export default function ReviewActions({ review }) {
  const approveOperation = useOperation("approveReviewText");
  const hideSheet = useDisclosure();
  const reportSheet = useDisclosure();
  const shareSheet = useDisclosure();
  const { textStatus, reported } = review;
  const { blocker, isPending, error } = approveOperation;
  const hint = `Review from ${review.customerName}`;
  // Hiding and reporting need the same permission as approving.
  const secondaryProps = {
    variant: "tonal",
    disabled: Boolean(blocker) || isPending,
    hint: blocker?.message ?? hint,
  };

  function approveText() {
    const successMessage = `${getFirstName(review.customerName)}’s review is on your page`;
    approveOperation.execute({ reviewId: review.id }, { successMessage });
  }

  if (textStatus === "none" && reported) return null;
  return (
    <>
      {error ? <OperationNotice operation={approveOperation} /> : null}
      <ButtonRow>
        {textStatus === "awaiting" || textStatus === "hidden" ? (
          <OperationButton
            operation={approveOperation}
            label="Approve text"
            icon="checkmark"
            variant={textStatus === "hidden" ? "tonal" : "primary"}
            hint={hint}
            onPress={approveText}
          />
        ) : null}
        {textStatus === "approved" ? (
          <Button label="Share" icon="share-outline" onPress={shareSheet.open} />
        ) : null}
        {textStatus === "awaiting" || textStatus === "approved" ? (
          <Button
            {...secondaryProps}
            label="Hide"
            aria-label="Hide text"
            onPress={hideSheet.open}
          />
        ) : null}
        {reported ? null : (
          <Button
            {...secondaryProps}
            label="Report"
            hideLabel={textStatus !== "none"}
            icon="flag-outline"
            onPress={reportSheet.open}
          />
        )}
      </ButtonRow>
      {hideSheet.isOpen ? <HideTextSheet review={review} onClose={hideSheet.close} /> : null}
      {reportSheet.isOpen ? <ReportSheet review={review} onClose={reportSheet.close} /> : null}
      {shareSheet.isOpen ? <ShareImageSheet review={review} onClose={shareSheet.close} /> : null}
    </>
  );
}
