import { getFirstName } from "sentby-functions/contracts/names.js";
import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASON_LABELS,
} from "sentby-functions/contracts/reviews.js";
import Form from "../../../components/composites/Form";
import FormRadioList from "../../../components/composites/FormRadioList";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import Sheet from "../../../components/composites/Sheet";
import { useReviewForm } from "./mutations";
import { toReasonOptions } from "./reviewLabels";

const REASON_OPTIONS = toReasonOptions(REPORT_REASON_LABELS);

export default function ReportSheet({ review, onClose }) {
  const form = useReviewForm("reportReview", review, {
    defaultValues: { reason: null, details: "" },
    successMessage: "Reported. Sentby will take a look.",
    onSuccess: onClose,
  });
  return (
    <Sheet
      visible
      title={`Report ${getFirstName(review.customerName)}’s review`}
      subtitle="It keeps showing until Sentby decides."
      onClose={onClose}
      footer={<FormSubmitButton form={form} label="Send report" />}
    >
      <Form form={form}>
        <FormRadioList name="reason" label="Reason" options={REASON_OPTIONS} />
        <FormTextField
          name="details"
          label="Anything we should know?"
          optional
          multiline
          maxLength={MAX_REPORT_DETAILS_LENGTH}
        />
      </Form>
    </Sheet>
  );
}
