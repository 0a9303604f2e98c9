import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { getFirstName } from "sentby-functions/contracts/names.js";
import EmptyState from "../../../components/composites/EmptyState";
import Button from "../../../components/primitives/Button";
import Stack from "../../../components/primitives/Stack";
import { useServices } from "../../../services/ServicesContext";
import { useAnnouncement } from "../../../utils/useAnnouncement";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

const CLOSED_STATE = {
  icon: "time-outline",
  tone: "warning",
  title: "This code no longer works",
  message: "It was canceled or has expired.",
};

/** Replaces the code once it is used up. The stars are left out, since the customer may be looking. */
export default function QrOutcomeView({ isCompleted, customerName, onShowNewCode }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const styles = useThemedStyles(createStyles);
  const state = isCompleted
    ? {
        icon: "checkmark",
        tone: "success",
        title: `Thank you, ${getFirstName(customerName)}!`,
        message: "Your review is in.",
      }
    : CLOSED_STATE;
  useAnnouncement(state.title);

  useEffect(() => {
    if (isCompleted) haptics.notifySuccess();
  }, [isCompleted, haptics]);

  return (
    <Stack justify="center" style={styles.qrContent}>
      <EmptyState {...state}>
        <Stack gap="sm" style={styles.fullWidth}>
          <Button label="Done" onPress={() => navigation.goBack()} />
          <Button
            variant="tonal"
            icon="qr-code-outline"
            label="Show a new code"
            onPress={onShowNewCode}
          />
        </Stack>
      </EmptyState>
    </Stack>
  );
}
