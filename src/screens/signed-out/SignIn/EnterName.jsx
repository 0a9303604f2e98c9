import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import { useOperation } from "../../../store/hooks/useOperation";
import { useOperationForm } from "../../../utils/useOperationForm";
import SignInLayout from "./SignInLayout";

export default function EnterName() {
  const form = useOperationForm({
    operation: useOperation("setDisplayName"),
    schema: operationContracts.setDisplayName.schema,
    defaultValues: { displayName: "" },
  });
  return (
    <SignInLayout
      title="What’s your name?"
      description="Your team sees it, and so do customers if you’re listed on a business’s page."
    >
      <Form form={form} confirmDiscard={false} gap="md">
        <FormTextField
          autoFocus
          hideLabel
          name="displayName"
          kind="name"
          label="Your name"
          placeholder="First and last name"
          icon="person-outline"
        />
        <FormSubmitButton hideOffline form={form} label="Continue" />
      </Form>
    </SignInLayout>
  );
}
