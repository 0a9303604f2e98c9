import Field from "../../primitives/Field";
import { useFormField } from "../Form/useFormField";
import SwitchRow from "../SwitchRow";

export default function FormSwitchRow({ name, ...rowProps }) {
  const { value, onChange, error } = useFormField(name);
  return (
    <Field error={error}>
      <SwitchRow value={value} onValueChange={onChange} {...rowProps} />
    </Field>
  );
}
