import { useEffect } from "react";
import { useConfirm } from "../DialogHost/useConfirm";

export const DISCARD_CONFIRMATION = {
  title: "Discard your changes?",
  message: "What you entered hasn’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  destructive: true,
};

// Switching accounts unmounts the whole navigator, so no screen's own guard is asked.
const mountedForms = new Set();

export function useFormRegistration(form) {
  useEffect(() => {
    mountedForms.add(form);
    return () => mountedForms.delete(form);
  }, [form]);
}

/** Returns a function that resolves to true if no form is edited or the user discards the edits. */
export function useConfirmDiscard() {
  const confirm = useConfirm();
  return async function confirmDiscard() {
    const editedForms = [...mountedForms].filter((form) => form.hasUnsavedChanges());
    if (editedForms.length > 0 && !(await confirm(DISCARD_CONFIRMATION))) return false;
    editedForms.forEach((form) => form.reset());
    return true;
  };
}
