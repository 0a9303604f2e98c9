import { useState } from "react";
import { View } from "react-native";
import OperationNotice from "../../../components/composites/OperationNotice";
import SwitchRow from "../../../components/composites/SwitchRow";
import { useOperation } from "../../../store/hooks/useOperation";

/** Saves `toInput(newValue)` on each press, and shows the new value until the stored one follows. */
export default function MemberSwitchRow({ operationName, toInput, value, disabled, ...rowProps }) {
  const operation = useOperation(operationName);
  const [requestedValue, setRequestedValue] = useState(null);
  if (requestedValue === value) setRequestedValue(null);

  function saveValue(newValue) {
    if (operation.isPending) return;
    setRequestedValue(newValue);
    operation.execute(toInput(newValue));
  }

  return (
    <View>
      <SwitchRow
        value={operation.error ? value : (requestedValue ?? value)}
        disabled={disabled || Boolean(operation.blocker)}
        aria-busy={operation.isPending}
        onValueChange={saveValue}
        {...rowProps}
      />
      {operation.error && !operation.blocker ? (
        <OperationNotice operation={operation} inset />
      ) : null}
    </View>
  );
}
