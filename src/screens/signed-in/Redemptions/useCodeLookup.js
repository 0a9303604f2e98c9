import { useState } from "react";
import { Keyboard } from "react-native";
import { useOperation } from "../../../store/hooks/useOperation";

/** Looks up a typed or scanned code, and holds the pending `redemption` that has it. */
export function useCodeLookup() {
  const operation = useOperation("findRedemption");
  const [redemption, setRedemption] = useState(null);

  function showRedemption(result) {
    Keyboard.dismiss();
    setRedemption(result.redemption);
  }

  return {
    operation,
    redemption,
    findCode: (code) => operation.execute({ code }, { onSuccess: showRedemption }),
    clearRedemption: () => setRedemption(null),
  };
}
