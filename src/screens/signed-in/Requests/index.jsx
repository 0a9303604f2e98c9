import { useCallback } from "react";
import { Keyboard } from "react-native";
import ContactPickerButton from "../../../components/composites/ContactPickerButton";
import Screen from "../../../components/composites/Screen";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { useLayout } from "../../../utils/useLayout";
import CustomerPicker from "../Customers/CustomerPicker";
import { useNewCustomer } from "../Customers/useNewCustomer";
import AskPanel from "./AskPanel";
import RecipientRow from "./RecipientRow";
import { useCustomer } from "./useCustomer";

/** The selection is the param `customerId`, so that the customer form can hand one back. */
export default function RequestReview({ navigation, route }) {
  const customerId = route.params?.customerId;
  const customer = useCustomer(customerId);
  const { isNarrow } = useLayout();
  const offlineProps = useOfflineProps();
  const { openForm, setSearchText, newCustomerProps } = useNewCustomer(route.name);

  const selectCustomer = useCallback(
    ({ id }) => {
      Keyboard.dismiss();
      navigation.setParams({ customerId: id });
    },
    [navigation],
  );

  function changeSearchText(text) {
    setSearchText(text);
    // The panel sits above the keyboard, where it would cover the matches.
    if (customerId) navigation.setParams({ customerId: undefined });
  }

  const actions = (
    <ButtonRow equal>
      <ContactPickerButton
        {...offlineProps}
        icon={isNarrow ? null : "book-outline"}
        onPick={({ name, phones, emails }) =>
          openForm({ name, phone: phones[0], email: emails[0] })
        }
        onEnterManually={newCustomerProps.onPress}
      />
      <Button
        variant="tonal"
        icon={isNarrow ? null : "add"}
        label="New customer"
        {...newCustomerProps}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title="Request review"
      backIcon="close"
      width="form"
      scroll={false}
      raisedFooter
      footer={customer && <AskPanel key={customer.id} customer={customer} />}
    >
      <CustomerPicker
        actions={actions}
        titleAction={{
          ...offlineProps,
          label: "Ask several",
          onPress: () => navigation.navigate("BulkRequest"),
        }}
        rowComponent={RecipientRow}
        selectedId={customerId}
        onSelect={selectCustomer}
        onSearchTextChange={changeSearchText}
        empty={{
          message: "Add the person you just worked for, or let them scan a code.",
          action: {
            ...offlineProps,
            label: "Show QR",
            icon: "qr-code-outline",
            onPress: () => navigation.replace("QrRequest"),
          },
        }}
      />
    </Screen>
  );
}
