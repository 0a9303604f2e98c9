import { useCallback, useEffect, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useAccount } from "../store/hooks/useAccount";
import { createFormResolver } from "./createFormResolver";

/**
 * A react-hook-form form that submits to a `useOperation` result. Returns the `useForm` result
 * plus `submit` and `operation`; pass it to `Form`, `FormNotice` and `FormSubmitButton`.
 */
export function useOperationForm({
  operation,
  schema,
  defaultValues,
  toInput = (values) => values,
  onSuccess,
  successMessage,
  clearOnSuccess = false,
}) {
  const { businessId } = useAccount();
  const form = useForm({
    defaultValues,
    resolver: createFormResolver({ schema, toInput, businessId }),
  });
  const { setError, formState } = form;
  const { isDirty } = formState;
  const [fieldNames, setFieldNames] = useState([]);
  // `onSuccess` may navigate before the reset form has rendered, while `isDirty` is still true.
  const isSavedRef = useRef(false);

  useEffect(() => {
    isSavedRef.current = false;
  }, [isDirty]);

  useEffect(() => {
    const { fieldName, message } = operation.error ?? {};
    if (fieldName) setError(fieldName, { type: "server", message }, { shouldFocus: true });
  }, [operation.error, setError]);

  const registerFieldName = useCallback((name) => {
    setFieldNames((names) => [...names, name]);
    return () => setFieldNames((names) => names.filter((otherName) => otherName !== name));
  }, []);

  function executeOperation(action, values) {
    return action.operation.execute(action.toInput(values), {
      successMessage: action.successMessage,
      onSuccess: (result) => {
        isSavedRef.current = true;
        form.reset(clearOnSuccess ? defaultValues : values);
        return action.onSuccess?.(result, values);
      },
    });
  }

  /** Submits the same fields to a second `{ operation, toInput, successMessage, onSuccess }`. */
  async function submitTo(action) {
    // The return key reaches this function even while the submit button is disabled.
    if (action.operation.blocker || action.operation.isPending) return;
    await form.handleSubmit((values) => executeOperation(action, values))();
  }

  const submit = () => submitTo({ operation, toInput, successMessage, onSuccess });

  const hasUnsavedChanges = () => isDirty && !isSavedRef.current;

  return {
    ...form,
    operation,
    submit,
    submitTo,
    isDirty,
    hasUnsavedChanges,
    fieldNames,
    registerFieldName,
  };
}
