import { useFormField } from "../Form/useFormField";
import SelectField from "../SelectField";

export default function FormSelectField({ name, ...fieldProps }) {
  const { value, onChange, error } = useFormField(name);
  return <SelectField value={value} onChange={onChange} error={error} {...fieldProps} />;
}
