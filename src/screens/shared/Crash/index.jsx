import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { ScrollView } from "react-native";
import { useDispatch } from "react-redux";
import DialogHost from "../../../components/composites/DialogHost";
import EmptyState from "../../../components/composites/EmptyState";
import SnackbarHost from "../../../components/composites/SnackbarHost";
import Button from "../../../components/primitives/Button";
import { useServices } from "../../../services/ServicesContext";
import { useIsOnline } from "../../../store/hooks/useIsOnline";
import { closeHelp, closeSwitcher } from "../../../store/overlaySlice";
import { clearSavedData } from "../../../store/savedDataSlice";
import { useAppTheme } from "../../../utils/useAppTheme";
import { useDisclosure } from "../../../utils/useDisclosure";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import ProblemReportSheet from "../Help/ProblemReportSheet";

/** The error boundary's fallback. */
export default function Crash({ resetErrorBoundary }) {
  const { splashScreen } = useServices();
  const { dark } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const reportSheet = useDisclosure();

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  function restartApp() {
    dispatch(closeHelp());
    dispatch(closeSwitcher());
    // Saved data may have caused the error. Offline it cannot be read again, so it stays.
    if (isOnline) dispatch(clearSavedData());
    resetErrorBoundary();
  }

  return (
    <DialogHost>
      <StatusBar style={dark ? "light" : "dark"} />
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <EmptyState
          bare
          icon="construct-outline"
          tone="warning"
          title="Something went wrong"
          message="Your reviews and customers are safe."
          action={{ label: "Restart", icon: "refresh", onPress: restartApp }}
        >
          <Button variant="text" label="Report a problem" onPress={reportSheet.open} />
        </EmptyState>
      </ScrollView>
      {reportSheet.isOpen ? <ProblemReportSheet onClose={reportSheet.close} /> : null}
      <SnackbarHost />
    </DialogHost>
  );
}

function createStyles({ colors }) {
  return {
    screen: { backgroundColor: colors.background },
    content: { flexGrow: 1, justifyContent: "center" },
  };
}
