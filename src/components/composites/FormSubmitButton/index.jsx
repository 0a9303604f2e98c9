import Stack from "../../primitives/Stack";
import FormNotice from "../FormNotice";
import OperationButton from "../OperationButton";

/** The submit button under the form's notice, so that a refusal appears next to the action. */
export default function FormSubmitButton({ form, hideOffline, ...buttonProps }) {
  return (
    <Stack gap="sm">
      <FormNotice form={form} hideOffline={hideOffline} />
      <OperationButton operation={form.operation} onPress={form.submit} {...buttonProps} />
    </Stack>
  );
}
