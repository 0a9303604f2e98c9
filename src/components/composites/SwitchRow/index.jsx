import Switch from "../../primitives/Switch";
import ListRow from "../ListRow";

export default function SwitchRow({
  title,
  subtitle,
  value,
  onValueChange,
  disabled = false,
  ...rowProps
}) {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={Boolean(value)}
      hint={subtitle}
      title={title}
      subtitle={subtitle}
      disabled={disabled}
      trailing={<Switch value={value} disabled={disabled} />}
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
}
