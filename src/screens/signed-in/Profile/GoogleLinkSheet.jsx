import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import Sheet from "../../../components/composites/Sheet";
import Text from "../../../components/primitives/Text";
import { useOperation } from "../../../store/hooks/useOperation";
import { useOperationForm } from "../../../utils/useOperationForm";

export default function GoogleLinkSheet({ googleReviewUrl, onClose }) {
  const form = useOperationForm({
    operation: useOperation("updateBusinessProfile"),
    schema: operationContracts.updateBusinessProfile.schema,
    defaultValues: { googleReviewUrl: googleReviewUrl ?? "" },
    successMessage: "Profile saved",
    onSuccess: onClose,
  });

  return (
    <Sheet
      visible
      title="Google review link"
      onClose={onClose}
      footer={<FormSubmitButton form={form} label="Save" />}
    >
      <Form form={form}>
        <Text tone="secondary">
          After a customer reviews you, we invite them to post on Google too. Everyone gets the same
          invitation, whatever their stars.
        </Text>
        <FormTextField
          optional
          selectTextOnFocus
          name="googleReviewUrl"
          kind="url"
          label="Your link"
          placeholder="https://g.page/r/…/review"
          hint="In your Google Business Profile, choose “Ask for reviews” and copy the link. Leave this empty to turn it off."
        />
      </Form>
    </Sheet>
  );
}
