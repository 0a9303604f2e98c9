import { useState } from "react";
import { useWatch } from "react-hook-form";
import { requestContracts } from "sentby-functions/contracts/operations/requests.js";
import {
  BUSINESS_NAME_PLACEHOLDER,
  DEFAULT_REQUEST_MESSAGE,
  FIRST_NAME_PLACEHOLDER,
  MAX_REQUEST_MESSAGE_LENGTH,
} from "sentby-functions/contracts/requestMessage.js";
import { cleanMultilineText } from "sentby-functions/contracts/text.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import Card from "../../../components/primitives/Card";
import Chip from "../../../components/primitives/Chip";
import Row from "../../../components/primitives/Row";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { useOperationForm } from "../../../utils/useOperationForm";
import EmailPreview from "./EmailPreview";
import MessageBubble from "./MessageBubble";

const EXAMPLE_CUSTOMER = { name: "Alex" };
// A word or another placeholder needs a space before it, and closing punctuation does not.
const WORD_START_PATTERN = /^[\p{L}\p{N}{(“]/u;
const PLACEHOLDERS_BY_LABEL = {
  "First name": FIRST_NAME_PLACEHOLDER,
  "Business name": BUSINESS_NAME_PLACEHOLDER,
};

export default function RequestMessage({ navigation }) {
  const { business } = useAccount();
  const form = useOperationForm({
    operation: useOperation("updateRequestMessage"),
    schema: requestContracts.updateRequestMessage.schema,
    defaultValues: { message: business.requestMessage ?? DEFAULT_REQUEST_MESSAGE },
    successMessage: "Message saved",
    onSuccess: () => navigation.goBack(),
  });
  const message = useWatch({ control: form.control, name: "message" });
  // Null until the user places the cursor; a placeholder then goes at the end.
  const [selection, setSelection] = useState(null);
  const previewBusiness = { ...business, requestMessage: cleanMultilineText(message) || null };

  function setMessage(text, cursorIndex = text.length) {
    form.setValue("message", text, { shouldDirty: true, shouldValidate: true });
    setSelection({ start: cursorIndex, end: cursorIndex });
  }

  function insertPlaceholder(placeholder) {
    const { start, end } = selection ?? { start: message.length, end: message.length };
    const leadingText = message.slice(0, start).replace(/\S$/, "$& ") + placeholder;
    const trailingText = message.slice(end).replace(WORD_START_PATTERN, " $&");
    setMessage(leadingText + trailingText, leadingText.length);
  }

  return (
    <Screen
      title="Request message"
      width="form"
      backIcon="close"
      footer={<FormSubmitButton form={form} label="Save message" />}
    >
      <Form form={form} gap="xs">
        <FormTextField
          multiline
          name="message"
          label="Message"
          hint="We add the link at the end."
          maxLength={MAX_REQUEST_MESSAGE_LENGTH}
          onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
        />
        <Row wrap gap="sm">
          {Object.entries(PLACEHOLDERS_BY_LABEL).map(([label, placeholder]) => (
            <Chip
              key={label}
              icon="add"
              label={label}
              aria-label={`Insert ${label.toLowerCase()}`}
              onPress={() => insertPlaceholder(placeholder)}
            />
          ))}
        </Row>
      </Form>
      <Section
        title="As a text"
        action={
          message === DEFAULT_REQUEST_MESSAGE
            ? null
            : { label: "Use the default", onPress: () => setMessage(DEFAULT_REQUEST_MESSAGE) }
        }
      >
        <Card>
          <MessageBubble business={previewBusiness} customer={EXAMPLE_CUSTOMER} />
        </Card>
      </Section>
      <Section title="As an email">
        <EmailPreview business={previewBusiness} customer={EXAMPLE_CUSTOMER} />
      </Section>
    </Screen>
  );
}
