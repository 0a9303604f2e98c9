import { useNavigation } from "@react-navigation/native";
import ActionSheet from "../../../components/composites/ActionSheet";
import IconButton from "../../../components/primitives/IconButton";
import { useOperation } from "../../../store/hooks/useOperation";
import { useDisclosure } from "../../../utils/useDisclosure";
import { styles } from "./styles";

function applyBlocker(action, blocker) {
  return blocker ? { ...action, disabled: true, description: blocker.message } : action;
}

export default function CustomerMenu({ customer, erasure }) {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const editBlocker = useOperation("updateCustomer").blocker;
  const mergeBlocker = useOperation("mergeCustomers").blocker;
  const params = { customerId: customer.id };

  const editAction = {
    label: "Edit details",
    icon: "create-outline",
    description: "Name, phone and email",
    onPress: () => navigation.push("CustomerForm", params),
  };
  const mergeAction = {
    label: "Merge a duplicate",
    icon: "git-merge-outline",
    description: "Combine two records of the same person",
    onPress: () => navigation.push("MergeCustomer", params),
  };
  const eraseAction = {
    label: "Erase personal data",
    icon: "trash-outline",
    description: "When the customer asks you to",
    destructive: true,
    onPress: () => erasure.confirmAndErase(customer.name),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`More actions for ${customer.name}`}
        loading={erasure.isPending}
        onPress={menu.open}
        style={styles.menuButton}
      />
      <ActionSheet
        visible={menu.isOpen}
        title={customer.name}
        actions={[
          applyBlocker(editAction, editBlocker),
          applyBlocker(mergeAction, mergeBlocker),
          applyBlocker(eraseAction, erasure.blocker),
        ]}
        onClose={menu.close}
      />
    </>
  );
}
