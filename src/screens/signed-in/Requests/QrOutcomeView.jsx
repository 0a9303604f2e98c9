import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { getFirstName } from "sentby-functions/contracts/names.js";
import Button from "../../../components/primitives/Button";
import IconTile from "../../../components/primitives/IconTile";
import { useServices } from "../../../services/ServicesContext";
import { useAnnouncement } from "../../../utils/useAnnouncement";
import QrLayout from "./QrLayout";

const CLOSED_STATE = {
  icon: "time-outline",
  tone: "warning",
  title: "This code has ended",
  message: "It was canceled or has expired.",
};

function getCompletedState(customerName) {
  const title = `Thank you, ${getFirstName(customerName)}!`;
  return { icon: "checkmark", tone: "success", title, message: "Your review is in." };
}

/** Replaces the code once it is used, canceled or expired. */
export default function QrOutcomeView({ isCompleted, customerName, onShowNewCode }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { icon, tone, title, message } = isCompleted
    ? getCompletedState(customerName)
    : CLOSED_STATE;
  useAnnouncement(title);

  useEffect(() => {
    if (isCompleted) haptics.notifySuccess();
  }, [isCompleted, haptics]);

  return (
    <QrLayout
      title={title}
      message={message}
      placeholder={<IconTile round icon={icon} tone={tone} size={128} />}
    >
      <Button variant="onGradient" label="Done" onPress={() => navigation.goBack()} />
      <Button
        variant="tonal"
        icon="qr-code-outline"
        label="Show a new code"
        onPress={onShowNewCode}
      />
    </QrLayout>
  );
}
