import { get, useFormState } from "react-hook-form";
import Notice from "../../primitives/Notice";
import { findErrorMessage } from "../Form/useFormField";
import OperationNotice from "../OperationNotice";

/** Shows the form's blocker or refusal, and any error that no mounted field shows. */
export default function FormNotice({ form, hideOffline }) {
  const { errors } = useFormState({ control: form.control });
  const { operation, fieldNames } = form;

  const isShownAtField = (key) =>
    fieldNames.some((name) => name.split(".")[0] === key && get(errors, name));
  const unshownErrors = Object.keys(errors).filter((key) => !isShownAtField(key));
  const message = findErrorMessage(unshownErrors.map((key) => errors[key]));
  if (message && !operation.blocker) return <Notice tone="error" message={message} />;

  // A refusal with a fieldName is one of `errors`, so it has been shown by now.
  const hiddenFieldNames = operation.error?.fieldName ? [operation.error.fieldName] : [];
  // The user may have edited the form since the failure, so Retry submits its current values.
  const formOperation = { ...operation, retry: form.submit };
  return (
    <OperationNotice
      operation={formOperation}
      hideOffline={hideOffline}
      hiddenFieldNames={hiddenFieldNames}
    />
  );
}
