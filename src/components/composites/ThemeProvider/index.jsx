import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useServices } from "../../../services/ServicesContext";
import { darkTheme, lightTheme } from "../../../utils/theme";
import Icon from "../../primitives/Icon";

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Icon name={name} color={color} size={size} />,
};

export default function ThemeProvider({ appearance = "system", children }) {
  const { colorScheme } = useServices();
  // It follows the override below only after a native event, so a chosen appearance applies directly.
  const nativeScheme = useColorScheme();
  const isDark = (appearance === "system" ? nativeScheme : appearance) === "dark";
  const theme = isDark ? darkTheme : lightTheme;

  // Native pickers and system dialogs take their theme from the window.
  useEffect(() => {
    colorScheme.setOverride(appearance);
  }, [colorScheme, appearance]);

  // The root view shows during rotation and stack transitions.
  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
