import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useListSelection } from "../../../utils/useListSelection";

/** `useListSelection` of a customer, plus `selectTally`, which lists the answers of a typed text. */
export function useReferralSelection() {
  const navigation = useNavigation();
  const { selectedId, select, isSplit } = useListSelection("Customer", "customerId");
  const selectTally = useCallback(
    ({ id, referrerCustomerId }) =>
      referrerCustomerId
        ? select(referrerCustomerId)
        : navigation.push("ReferrerAnswers", { referrerKey: id }),
    [navigation, select],
  );
  return { selectedId, select, selectTally, isSplit };
}
