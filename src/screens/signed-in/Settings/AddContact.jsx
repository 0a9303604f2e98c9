import { useState } from "react";
import { normalizeContact } from "sentby-functions/contracts/contacts.js";
import { codeRequestSchema } from "sentby-functions/contracts/oneTimeCodes.js";
import CodeEntry from "../../../components/composites/CodeEntry";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import Screen from "../../../components/composites/Screen";
import Card from "../../../components/primitives/Card";
import IconTile from "../../../components/primitives/IconTile";
import Text from "../../../components/primitives/Text";
import { useServices } from "../../../services/ServicesContext";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { useOperationForm } from "../../../utils/useOperationForm";
import SentCodeText from "../../signed-out/SignIn/SentCodeText";
import { CONTACT_TYPES } from "./contactTypes";

export default function AddContact({ navigation }) {
  const { user } = useAccount();
  const countryCode = useServices().locale.getCountryCode();
  // Read once, because the user document changes before the screen has closed.
  const [contactType] = useState(user.email ? "phone" : "email");
  const [sentContact, setSentContact] = useState(null);
  const { label, addLabel, icon } = CONTACT_TYPES[contactType];
  const delivery = useOperation("requestContactCode");
  const verification = useOperation("addContact");
  const form = useOperationForm({
    operation: delivery,
    schema: codeRequestSchema,
    defaultValues: { contact: "", countryCode },
    onSuccess: (result, { contact }) => setSentContact(normalizeContact(contact, countryCode)),
  });

  function addContact(code) {
    return verification.execute(
      { contact: sentContact, code },
      { successMessage: `${label} added`, onSuccess: () => navigation.goBack() },
    );
  }

  function editContact() {
    verification.reset();
    setSentContact(null);
  }

  return (
    <Screen title={addLabel} width="form" onBack={sentContact ? editContact : undefined}>
      <Card gap="lg">
        <IconTile round icon={icon} size={56} />
        {sentContact ? (
          <>
            <Text tone="secondary">
              <SentCodeText contact={sentContact} />
            </Text>
            <CodeEntry
              verification={verification}
              delivery={delivery}
              resendInput={{ contact: sentContact }}
              submitLabel={addLabel}
              onVerify={addContact}
            />
          </>
        ) : (
          <Form form={form}>
            <Text tone="secondary">
              Use it to sign in and to get team invitations. We’ll send a code to check that it’s
              yours.
            </Text>
            <FormTextField autoFocus name="contact" kind={contactType} label={label} />
            <FormSubmitButton form={form} label="Send code" />
          </Form>
        )}
      </Card>
    </Screen>
  );
}
