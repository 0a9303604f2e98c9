import { useCallback } from "react";
import { Keyboard } from "react-native";
import ContactPickerButton from "../../../components/composites/ContactPickerButton";
import Screen from "../../../components/composites/Screen";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import { useLayout } from "../../../utils/useLayout";
import CustomerPicker from "../Customers/CustomerPicker";
import AskPanel from "./AskPanel";
import RecipientRow from "./RecipientRow";
import { useCustomer } from "./useCustomer";

/** The selection is the param `customerId`, so that the customer form can hand one back. */
export default function RequestReview({ navigation, route }) {
  const customerId = route.params?.customerId;
  const customer = useCustomer(customerId);
  const { isNarrow } = useLayout();

  const selectCustomer = useCallback(
    ({ id }) => {
      Keyboard.dismiss();
      navigation.setParams({ customerId: id });
    },
    [navigation],
  );

  // The panel sits above the keyboard, where it would cover the matches.
  function clearSelection() {
    if (customerId) navigation.setParams({ customerId: undefined });
  }

  function openCustomerForm(initialValues) {
    navigation.navigate("CustomerForm", { initialValues, returnTo: route.name });
  }

  const actions = (
    <ButtonRow equal>
      <ContactPickerButton
        icon={isNarrow ? null : "book-outline"}
        onPick={({ name, phones, emails }) =>
          openCustomerForm({ name, phone: phones[0], email: emails[0] })
        }
        onEnterManually={() => openCustomerForm()}
      />
      <Button
        variant="tonal"
        icon={isNarrow ? null : "add"}
        label="New customer"
        onPress={() => openCustomerForm()}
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
        titleAction={{ label: "Ask several", onPress: () => navigation.navigate("BulkRequest") }}
        rowComponent={RecipientRow}
        selectedId={customerId}
        onSelect={selectCustomer}
        onSearchTextChange={clearSelection}
        empty={{
          message: "Add the person you just worked for, or let them scan a code.",
          action: {
            label: "Show QR",
            icon: "qr-code-outline",
            onPress: () => navigation.replace("QrRequest"),
          },
        }}
      />
    </Screen>
  );
}
