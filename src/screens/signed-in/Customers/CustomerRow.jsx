import ListRow from "../../../components/composites/ListRow";
import Avatar from "../../../components/primitives/Avatar";
import Badge from "../../../components/primitives/Badge";
import CheckMark from "../../../components/primitives/CheckMark";
import { useAccount } from "../../../store/hooks/useAccount";
import { formatCustomerContact } from "./customerLabels";

/** With `chevron` the row opens the customer; otherwise it is a choice, checked when `selected`. */
export default function CustomerRow({ row: customer, selected, chevron = false, onSelect }) {
  const { countryCode } = useAccount();
  const optOutBadge = customer.optedOut && <Badge label="Opted out" tone="neutral" />;
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={formatCustomerContact(customer, countryCode)}
      trailing={selected && !chevron ? <CheckMark checked /> : optOutBadge}
      chevron={chevron}
      selected={selected}
      onPress={() => onSelect(customer)}
    />
  );
}
