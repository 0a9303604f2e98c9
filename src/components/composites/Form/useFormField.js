import { useContext, useEffect } from "react";
import { useController } from "react-hook-form";
import { FormContext } from "./FormContext";

/** Returns the first message in a react-hook-form error, which nests for objects and arrays. */
export function findErrorMessage(error) {
  if (!error || typeof error !== "object") return undefined;
  if (typeof error.message === "string") return error.message;
  return Object.entries(error)
    .filter(([key]) => key !== "ref")
    .map(([, nestedError]) => findErrorMessage(nestedError))
    .find(Boolean);
}

/** Binds a control to the enclosing `Form`. The caller shows `error`; `FormNotice` then skips it. */
export function useFormField(name) {
  const form = useContext(FormContext);
  const { control, registerFieldName } = form;
  const { field, fieldState } = useController({ control, name });

  useEffect(() => registerFieldName(name), [registerFieldName, name]);

  const { value, onChange, onBlur, ref: setInput } = field;
  return { form, value, onChange, onBlur, setInput, error: findErrorMessage(fieldState.error) };
}
