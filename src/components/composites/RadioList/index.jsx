import CheckMark from "../../primitives/CheckMark";
import IconTile from "../../primitives/IconTile";
import ListCard from "../ListCard";
import ListRow from "../ListRow";

export default function RadioList({ label, options, value, onChange, disabled = false }) {
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          hint={option.description}
          leading={option.icon ? <IconTile icon={option.icon} tone={option.tone} /> : null}
          title={option.label}
          subtitle={option.description}
          trailing={<CheckMark shape="radio" checked={option.value === value} />}
          disabled={disabled || option.disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListCard>
  );
}
