import CheckMark from "../../primitives/CheckMark";
import ListRow from "../ListRow";

export default function CheckboxRow({ value, onValueChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={Boolean(value)}
      trailing={<CheckMark checked={value} />}
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
}
