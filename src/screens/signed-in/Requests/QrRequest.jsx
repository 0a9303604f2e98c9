import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { OPEN_REQUEST_STATUSES } from "sentby-functions/contracts/reviewRequests.js";
import Screen from "../../../components/composites/Screen";
import { useServices } from "../../../services/ServicesContext";
import QrCodeView from "./QrCodeView";
import QrOutcomeView from "./QrOutcomeView";
import { useCustomer } from "./useCustomer";
import { useQrRequest } from "./useQrRequest";

function QrSession({ customerId, onShowNewCode }) {
  const customer = useCustomer(customerId);
  const { operation, url, status, customerName } = useQrRequest(customerId);

  if (!OPEN_REQUEST_STATUSES.includes(status)) {
    return (
      <QrOutcomeView
        isCompleted={status === "completed"}
        customerName={customerName}
        onShowNewCode={onShowNewCode}
      />
    );
  }
  return (
    <QrCodeView
      customerName={customer?.name}
      url={url}
      isScanned={status === "opened"}
      operation={operation}
    />
  );
}

export default function QrRequest({ route }) {
  const { keepAwake } = useServices();
  const [codeIndex, setCodeIndex] = useState(0);

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => {
        keepAwake.deactivate();
      };
    }, [keepAwake]),
  );

  // A new code is for the next person in line, so only the first one names the customer.
  return (
    <Screen title="Scan to review" variant="gradient" backIcon="close" width="form">
      <QrSession
        key={codeIndex}
        customerId={codeIndex === 0 ? route.params?.customerId : undefined}
        onShowNewCode={() => setCodeIndex(codeIndex + 1)}
      />
    </Screen>
  );
}
