import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { capitalizeText } from "sentby-functions/contracts/formatting.js";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";

function toInitialValues(text) {
  if (text.includes("@")) return { email: text };
  if (/^[\d\s()+.-]+$/.test(text)) return { phone: text };
  // The search field does not capitalize, and the name is used in messages to the customer.
  return { name: text.split(" ").map(capitalizeText).join(" ") };
}

/**
 * Opens the form for a new customer, who is then handed to the route `returnTo`, if given.
 * `newCustomerProps` are for the control that opens it with the text last given to `setSearchText`.
 */
export function useNewCustomer(returnTo) {
  const navigation = useNavigation();
  const offlineProps = useOfflineProps();
  const [searchText, setSearchText] = useState("");

  function openForm(initialValues = toInitialValues(searchText.trim())) {
    navigation.navigate("CustomerForm", { initialValues, returnTo });
  }

  return {
    openForm,
    setSearchText,
    newCustomerProps: { ...offlineProps, onPress: () => openForm() },
  };
}
