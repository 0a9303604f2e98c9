import { useNavigation } from "@react-navigation/native";
import EmptyState from "../../../components/composites/EmptyState";
import Screen from "../../../components/composites/Screen";
import Button from "../../../components/primitives/Button";
import { useServices } from "../../../services/ServicesContext";
import { useCameraPermission } from "./useCameraPermission";
import Viewfinder from "./Viewfinder";

export default function ScanCode() {
  const navigation = useNavigation();
  const { links } = useServices();
  const { status, requestPermission } = useCameraPermission();

  const typingButton = (
    <Button
      variant="tonal"
      icon="keypad-outline"
      label="Type the code instead"
      onPress={() => navigation.popTo("Redemptions")}
    />
  );

  return (
    <Screen title="Scan a code" backIcon="close" width="form" footer={typingButton}>
      {status === "undetermined" ? (
        <EmptyState
          icon="scan-outline"
          title="Scan instead of typing"
          message="Next, your phone asks to allow the camera. Sentby only reads the customer’s QR code with it, and takes no pictures."
          action={{ label: "Continue", onPress: requestPermission }}
        />
      ) : null}
      {status === "denied" ? (
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title="The camera is off for Sentby"
          message="Allow it in Settings, or type the six characters under the customer’s QR code."
          action={{ label: "Open Settings", onPress: () => links.openSettings() }}
        />
      ) : null}
      {status === "granted" ? <Viewfinder /> : null}
    </Screen>
  );
}
