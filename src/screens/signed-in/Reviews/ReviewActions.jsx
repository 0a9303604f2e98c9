import { getFirstName } from "sentby-functions/contracts/names.js";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import { useOperation } from "../../../store/hooks/useOperation";
import { useDisclosure } from "../../../utils/useDisclosure";
import { useLayout } from "../../../utils/useLayout";
import HideTextSheet from "./HideTextSheet";
import ReportSheet from "./ReportSheet";
import { useOpenReviewSheet } from "./ReviewSheetHost";
import ShareImageSheet from "./ShareImageSheet";

const MIN_SINGLE_ROW_WIDTH = 360;

/** The actions that apply to `review`. The screen says once why they are disabled. */
export default function ReviewActions({ review }) {
  const approveOperation = useOperation("approveReviewText");
  const openSheet = useOpenReviewSheet();
  const shareSheet = useDisclosure();
  const { width, isLargeText } = useLayout();
  const isStacked = width < MIN_SINGLE_ROW_WIDTH || isLargeText;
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

  const mainButtons = [
    (textStatus === "awaiting" || textStatus === "hidden") && (
      <OperationButton
        key="approve"
        operation={approveOperation}
        label="Approve text"
        icon="checkmark"
        variant={textStatus === "hidden" ? "tonal" : "primary"}
        hint={hint}
        onPress={approveText}
      />
    ),
    textStatus === "approved" && (
      <Button key="share" label="Share" icon="share-outline" onPress={shareSheet.open} />
    ),
  ].filter(Boolean);
  const otherButtons = [
    (textStatus === "awaiting" || textStatus === "approved") && (
      <Button
        key="hide"
        {...secondaryProps}
        label="Hide"
        aria-label="Hide text"
        onPress={() => openSheet({ component: HideTextSheet, review })}
      />
    ),
    !reported && (
      <Button
        key="report"
        {...secondaryProps}
        label="Report"
        hideLabel={!isStacked && mainButtons.length > 0}
        icon="flag-outline"
        onPress={() => openSheet({ component: ReportSheet, review })}
      />
    ),
  ].filter(Boolean);
  const buttonRows = isStacked ? [mainButtons, otherButtons] : [[...mainButtons, ...otherButtons]];

  return (
    <>
      {error ? <OperationNotice operation={approveOperation} /> : null}
      {buttonRows.map((buttons, index) =>
        buttons.length > 0 ? (
          <ButtonRow key={index} equal={isStacked}>
            {buttons}
          </ButtonRow>
        ) : null,
      )}
      {shareSheet.isOpen ? <ShareImageSheet review={review} onClose={shareSheet.close} /> : null}
    </>
  );
}
