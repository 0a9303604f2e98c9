import { useFonts } from "expo-font";
import { ErrorBoundary } from "react-error-boundary";
import { useSelector } from "react-redux";
import ThemeProvider from "./components/composites/ThemeProvider";
import RootNavigator from "./navigation/RootNavigator";
import Crash from "./screens/shared/Crash";
import { useConnectionSync } from "./store/hooks/useConnectionSync";
import { useReportUploads } from "./store/hooks/useReportUploads";
import { fonts } from "./utils/fonts";

/** The part of the app that needs the restored state. The splash screen covers it until it renders. */
export default function AppContent({ navigationRef }) {
  const appearance = useSelector(({ preferences }) => preferences.appearance);
  const [areFontsLoaded, fontError] = useFonts(fonts);
  // Outside the error boundary, so that a report of a crash is still sent.
  useConnectionSync();
  useReportUploads();

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary FallbackComponent={Crash}>
        <RootNavigator navigationRef={navigationRef} />
      </ErrorBoundary>
    </ThemeProvider>
  );
}
