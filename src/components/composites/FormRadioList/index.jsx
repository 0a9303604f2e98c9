import Field from "../../primitives/Field";
import { useFormField } from "../Form/useFormField";
import RadioList from "../RadioList";

export default function FormRadioList({ name, label, hint, ...listProps }) {
  const { value, onChange, error } = useFormField(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <RadioList label={label} value={value} onChange={onChange} {...listProps} />
    </Field>
  );
}
