import { useNavigation } from "@react-navigation/native";
import { capitalizeText, formatDay } from "sentby-functions/contracts/formatting.js";
import ListRow from "../../../components/composites/ListRow";
import Avatar from "../../../components/primitives/Avatar";
import { useAccount } from "../../../store/hooks/useAccount";

/** An answer in a list whose referrer is already known. */
export default function ReferredCustomerRow({ row: answer }) {
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  return (
    <ListRow
      chevron
      leading={<Avatar name={answer.customerName} />}
      title={answer.customerName}
      subtitle={capitalizeText(formatDay(answer.answeredAt, timeZone))}
      onPress={() => navigation.push("Customer", { customerId: answer.customerId })}
    />
  );
}
