import { useState } from "react";
import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import { MAX_DESCRIPTION_LENGTH } from "sentby-functions/contracts/operations/businesses.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import Screen from "../../../components/composites/Screen";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { useOperationForm } from "../../../utils/useOperationForm";
import BusinessFields from "../CreateBusiness/BusinessFields";
import { getProfileChanges, getProfileValues } from "./formValues";
import TimeZoneField from "./TimeZoneField";

export default function EditProfile({ navigation }) {
  const { business } = useAccount();
  const [initialValues] = useState(() => getProfileValues(business));
  const form = useOperationForm({
    operation: useOperation("updateBusinessProfile"),
    schema: operationContracts.updateBusinessProfile.schema,
    defaultValues: initialValues,
    toInput: (values) => getProfileChanges(initialValues, values),
    successMessage: "Profile saved",
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title="Edit profile"
      width="form"
      backIcon="close"
      footer={<FormSubmitButton form={form} label="Save" />}
    >
      <Form form={form}>
        <BusinessFields />
        <FormTextField
          optional
          multiline
          name="description"
          label="Description"
          placeholder="What you do, and why people recommend you"
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
        <FormTextField
          optional
          name="website"
          kind="url"
          label="Website"
          placeholder="example.com"
        />
        <TimeZoneField />
      </Form>
    </Screen>
  );
}
