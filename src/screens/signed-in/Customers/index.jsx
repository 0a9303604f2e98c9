import { useCallback } from "react";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import ActionSheet from "../../../components/composites/ActionSheet";
import Screen from "../../../components/composites/Screen";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { useSummary } from "../../../store/hooks/useSummary";
import { useDisclosure } from "../../../utils/useDisclosure";
import { useListSelection } from "../../../utils/useListSelection";
import CustomerListDetail from "./CustomerListDetail";
import CustomerPicker from "./CustomerPicker";
import { getCustomersByNameQuery } from "./queries";
import { useNewCustomer } from "./useNewCustomer";

export default function Customers({ navigation }) {
  const { businessId, isOwner, hasPermission } = useAccount();
  const { customerCount } = useSummary().data;
  const offlineProps = useOfflineProps();
  const { newCustomerProps, setSearchText } = useNewCustomer();
  const { selectedId, select, isSplit } = useListSelection("Customer", "customerId");
  const selectCustomer = useCallback(({ id }) => select(id), [select]);
  const menu = useDisclosure();
  const canAdd = hasPermission("requestReviews");

  const addAction = { ...newCustomerProps, icon: "person-add-outline", label: "Add customer" };
  const importAction = {
    icon: "cloud-upload-outline",
    label: "Import customers",
    description: "From a spreadsheet or another app’s export",
    onPress: () => navigation.navigate("ImportCustomers"),
  };
  const menuActions = [
    {
      icon: "paper-plane-outline",
      label: "Ask several for a review",
      description: "Pick customers and send to them at once",
      onPress: () => navigation.navigate("BulkRequest"),
    },
    importAction,
    isOwner && {
      icon: "share-outline",
      label: "Export your data",
      description: "Customers, reviews and referrals",
      onPress: () => navigation.navigate("ExportData"),
    },
  ];
  const menuAction = {
    ...offlineProps,
    icon: "ellipsis-horizontal",
    label: "More actions",
    onPress: menu.open,
  };
  // In a split layout, a floating button would cover the customer page.
  const headerActions = isSplit ? [addAction, menuAction] : [menuAction];

  return (
    <Screen
      title="Customers"
      scroll={false}
      width="full"
      headerActions={canAdd ? headerActions : []}
      floatingAction={canAdd && !isSplit ? addAction : undefined}
    >
      <CustomerListDetail selectedId={selectedId}>
        <CustomerPicker
          query={getCustomersByNameQuery(businessId)}
          title="Everyone"
          detail={customerCount > 0 ? formatCount(customerCount, "customer") : null}
          rowProps={{ chevron: true }}
          selectedId={selectedId}
          onSelect={selectCustomer}
          onSearchTextChange={setSearchText}
          empty={
            canAdd && {
              message: "Add your first customer, or bring in the list you already have.",
              action: {
                ...offlineProps,
                label: importAction.label,
                variant: "tonal",
                onPress: importAction.onPress,
              },
            }
          }
        />
      </CustomerListDetail>
      <ActionSheet
        visible={menu.isOpen}
        title="Customers"
        actions={menuActions}
        onClose={menu.close}
      />
    </Screen>
  );
}
