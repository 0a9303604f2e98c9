import { useNavigation } from "@react-navigation/native";
import ListCard from "../../../components/composites/ListCard";
import Sheet from "../../../components/composites/Sheet";
import Button from "../../../components/primitives/Button";
import CustomerRow from "./CustomerRow";

/** `conflict` comes from `useSaveCustomer`. An edit can look at the other customer but not use it. */
export default function ContactConflictSheet({ conflict, isEditing }) {
  const navigation = useNavigation();

  function openCustomer({ id }) {
    conflict.dismiss();
    navigation.push("Customer", { customerId: id });
  }

  return (
    <Sheet
      visible
      title="Already on file"
      subtitle={
        isEditing
          ? "Someone else has this phone number or email. Families often share one."
          : "Same person? Tap their name. If they only share a number or email, add them separately."
      }
      onClose={conflict.dismiss}
      footer={
        <Button
          variant="tonal"
          label={isEditing ? "Save as a separate person" : "Add as a separate person"}
          onPress={conflict.saveSeparately}
        />
      }
    >
      <ListCard>
        {conflict.customers.map((customer) => (
          <CustomerRow
            key={customer.id}
            chevron
            row={customer}
            onSelect={isEditing ? openCustomer : conflict.chooseCustomer}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
