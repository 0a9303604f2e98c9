import { useFormField } from "../Form/useFormField";
import DateTimeField from "../DateTimeField";

export default function FormDateTimeField({ name, ...fieldProps }) {
  const { value, onChange, error } = useFormField(name);
  return <DateTimeField value={value} onChange={onChange} error={error} {...fieldProps} />;
}
