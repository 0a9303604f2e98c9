import { getFirstName } from "sentby-functions/contracts/names.js";
import { HIDE_REASON_LABELS } from "sentby-functions/contracts/reviews.js";
import Form from "../../../components/composites/Form";
import FormRadioList from "../../../components/composites/FormRadioList";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import Sheet from "../../../components/composites/Sheet";
import { useReviewForm } from "./mutations";
import { toReasonOptions } from "./reviewLabels";

const REASON_OPTIONS = toReasonOptions(HIDE_REASON_LABELS);

export default function HideTextSheet({ review, onClose }) {
  const form = useReviewForm("hideReviewText", review, {
    defaultValues: { reason: null },
    successMessage: "Text hidden. The stars still count.",
    onSuccess: onClose,
  });
  return (
    <Sheet
      visible
      title={`Hide ${getFirstName(review.customerName)}’s text?`}
      subtitle="The stars still count. You can undo this."
      onClose={onClose}
      footer={<FormSubmitButton form={form} label="Hide text" />}
    >
      <Form form={form} confirmDiscard={false}>
        <FormRadioList
          name="reason"
          label="Reason"
          options={REASON_OPTIONS}
          hint="Criticism alone isn’t a reason to hide text. A calm reply does more for you."
        />
      </Form>
    </Sheet>
  );
}
