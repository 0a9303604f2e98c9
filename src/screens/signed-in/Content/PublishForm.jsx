import { Keyboard } from "react-native";
import { CONTENT_TYPE_LABELS, isUnpublished } from "sentby-functions/contracts/content.js";
import Form from "../../../components/composites/Form";
import FormNotice from "../../../components/composites/FormNotice";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Screen from "../../../components/composites/Screen";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Notice from "../../../components/primitives/Notice";
import Stack from "../../../components/primitives/Stack";
import { useDisclosure } from "../../../utils/useDisclosure";
import { useLayout } from "../../../utils/useLayout";
import ContentFields from "./ContentFields";
import PreviewSheet from "./PreviewSheet";
import { DATE_FIELD_NAMES, usePublishForm } from "./usePublishForm";

// On a narrower screen the full label wraps the footer, leaving little room above the keyboard.
const MIN_FULL_LABEL_WIDTH = 360;

function getTitle(content, fallback) {
  if (content) return `Edit ${CONTENT_TYPE_LABELS[content.type].toLowerCase()}`;
  return fallback ? "Edit" : "Publish";
}

/** `fallback` replaces the fields and the footer while the item to edit has not loaded. */
export default function PublishForm({ content, fallback }) {
  const { form, action, validateForm, draftOperation, saveDraft } = usePublishForm(content);
  const preview = useDisclosure();
  const { width } = useLayout();
  const isPublished = content !== null && !isUnpublished(content);
  const { errors } = form.formState;

  function openPreview() {
    Keyboard.dismiss();
    return validateForm(() => {
      form.operation.reset();
      preview.open();
    });
  }

  // A refusal that names a field closes the preview, to show that field.
  if (preview.isOpen && form.operation.error?.fieldName) preview.close();

  const footer = (
    <Stack gap="sm">
      {/* A date field cannot take the focus, so its error may be out of view. */}
      {DATE_FIELD_NAMES.some((name) => errors[name]) ? (
        <Notice tone="error" message="Check the dates above." />
      ) : null}
      <FormNotice form={form} />
      {draftOperation.error ? <OperationNotice operation={draftOperation} /> : null}
      {action.isEdit ? (
        <ButtonRow>
          <OperationButton operation={form.operation} label={action.label} onPress={form.submit} />
          <Button variant="tonal" label="Preview" onPress={openPreview} />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <OperationButton
            operation={form.operation}
            label={
              width < MIN_FULL_LABEL_WIDTH ? "Preview" : `Preview and ${action.label.toLowerCase()}`
            }
            onPress={openPreview}
          />
          <OperationButton
            operation={draftOperation}
            variant="tonal"
            label="Save draft"
            onPress={saveDraft}
          />
        </ButtonRow>
      )}
    </Stack>
  );

  return (
    <Screen
      title={getTitle(content, fallback)}
      width="form"
      backIcon="close"
      footer={fallback ? null : footer}
    >
      {fallback ?? (
        <Form form={form}>
          <ContentFields control={form.control} isPublished={isPublished} />
        </Form>
      )}
      {preview.isOpen ? (
        <PreviewSheet form={form} content={content} action={action} onClose={preview.close} />
      ) : null}
    </Screen>
  );
}
