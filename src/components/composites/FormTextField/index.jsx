import TextField from "../../primitives/TextField";
import { useFormField } from "../Form/useFormField";

const UNCORRECTED = { autoCapitalize: "none", autoCorrect: false };
const KIND_PROPS = {
  name: { autoComplete: "name", autoCapitalize: "words", autoCorrect: false },
  email: { ...UNCORRECTED, autoComplete: "email", keyboardType: "email-address" },
  phone: { autoComplete: "tel", keyboardType: "phone-pad" },
  // The email keyboard also has digits, so it serves a field that takes an email or a phone.
  contact: { ...UNCORRECTED, autoComplete: "email", keyboardType: "email-address" },
  url: { ...UNCORRECTED, autoComplete: "url", keyboardType: "url" },
  number: { keyboardType: "number-pad" },
};

/** The return key focuses the field `next`, or submits the form when there is none. */
export default function FormTextField({ name, next, kind, multiline = false, ...fieldProps }) {
  const { form, value, onChange, onBlur, setInput, error } = useFormField(name);
  const returnKeyProps = next
    ? {
        returnKeyType: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => form.setFocus(next),
      }
    : { returnKeyType: "done", onSubmitEditing: form.submit };
  return (
    <TextField
      ref={setInput}
      value={String(value ?? "")}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      multiline={multiline}
      {...KIND_PROPS[kind]}
      {...(multiline ? null : returnKeyProps)}
      {...fieldProps}
    />
  );
}
