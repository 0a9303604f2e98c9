import { getFirstName } from "sentby-functions/contracts/names.js";
import { MAX_REPLY_LENGTH } from "sentby-functions/contracts/reviews.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import Sheet from "../../../components/composites/Sheet";
import Text from "../../../components/primitives/Text";
import { useReviewForm } from "./mutations";

export default function ReplySheet({ review, onClose }) {
  const form = useReviewForm("saveReviewReply", review, {
    defaultValues: { text: review.reply?.text ?? "" },
    successMessage: "Your reply is on your page",
    onSuccess: onClose,
  });
  return (
    <Sheet
      visible
      title={`Reply to ${getFirstName(review.customerName)}`}
      subtitle="Anyone who visits your page can read it."
      onClose={onClose}
      footer={<FormSubmitButton form={form} label={review.reply ? "Save reply" : "Post reply"} />}
    >
      <Form form={form}>
        {review.text ? (
          <Text tone="secondary" numberOfLines={3}>
            “{review.text}”
          </Text>
        ) : null}
        <FormTextField
          name="text"
          label="Your reply"
          multiline
          autoFocus
          maxLength={MAX_REPLY_LENGTH}
        />
      </Form>
    </Sheet>
  );
}
