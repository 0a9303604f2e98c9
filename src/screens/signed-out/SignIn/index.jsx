import { normalizeContact } from "sentby-functions/contracts/contacts.js";
import { codeRequestSchema } from "sentby-functions/contracts/oneTimeCodes.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import LegalLinks from "../../../components/composites/LegalLinks";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useServices } from "../../../services/ServicesContext";
import { useLayout } from "../../../utils/useLayout";
import { useOperationForm } from "../../../utils/useOperationForm";
import { useRequestCode } from "./mutations";
import SignInLayout from "./SignInLayout";

function Pitch() {
  // In a short window the full pitch would push Send code off the screen.
  const hasFullPitch = !useLayout().isShort;
  return (
    <Stack gap="sm">
      <Text variant={hasFullPitch ? "display" : "title"} tone="onGradient">
        Know who sends you&nbsp;business.
      </Text>
      {hasFullPitch ? (
        <Text tone="onGradient">
          Reviews, referrals and deals for businesses that grow by word of mouth.
        </Text>
      ) : null}
    </Stack>
  );
}

export default function SignIn({ navigation }) {
  const countryCode = useServices().locale.getCountryCode();
  const form = useOperationForm({
    operation: useRequestCode(),
    schema: codeRequestSchema,
    defaultValues: { contact: "", countryCode },
    onSuccess: (result, { contact }) =>
      navigation.navigate("VerifyCode", { contact: normalizeContact(contact, countryCode) }),
  });

  return (
    <SignInLayout
      pitch={<Pitch />}
      title="Sign in or sign up"
      description="We’ll send you a six-digit code. No password to remember."
    >
      <Form form={form} confirmDiscard={false} gap="md">
        <FormTextField
          hideLabel
          name="contact"
          kind="contact"
          label="Email or mobile number"
          placeholder="Email or mobile number"
          icon="person-outline"
          returnKeyType="send"
        />
        <FormSubmitButton hideOffline form={form} label="Send code" />
      </Form>
      <LegalLinks />
    </SignInLayout>
  );
}
