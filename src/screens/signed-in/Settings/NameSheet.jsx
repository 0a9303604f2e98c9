import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import Sheet from "../../../components/composites/Sheet";
import { useOperation } from "../../../store/hooks/useOperation";
import { useOperationForm } from "../../../utils/useOperationForm";

export default function NameSheet({ displayName, onClose }) {
  const form = useOperationForm({
    operation: useOperation("setDisplayName"),
    schema: operationContracts.setDisplayName.schema,
    defaultValues: { displayName },
    successMessage: "Name saved",
    onSuccess: onClose,
  });
  return (
    <Sheet
      visible
      title="Change your name"
      onClose={onClose}
      footer={<FormSubmitButton form={form} label="Save" />}
    >
      <Form form={form}>
        <FormTextField
          autoFocus
          name="displayName"
          kind="name"
          label="Your name"
          hint="Changes on every team that you’re on."
        />
      </Form>
    </Sheet>
  );
}
