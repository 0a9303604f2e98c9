import ListRow from "../../../components/composites/ListRow";
import Avatar from "../../../components/primitives/Avatar";
import CheckMark from "../../../components/primitives/CheckMark";
import { useAccount } from "../../../store/hooks/useAccount";
import { describeAvailability } from "./requestLabels";

/** A customer to ask. With `checkedIds`, a Set, the row is a checkbox in a multiple selection. */
export default function RecipientRow({ row: customer, selected, checkedIds, onSelect }) {
  const account = useAccount();
  const isChecked = checkedIds?.has(customer.id) ?? selected;
  return (
    <ListRow
      role={checkedIds ? "checkbox" : "radio"}
      aria-checked={isChecked}
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={describeAvailability(customer, account)}
      trailing={checkedIds || isChecked ? <CheckMark checked={isChecked} /> : null}
      onPress={() => onSelect(customer)}
    />
  );
}
