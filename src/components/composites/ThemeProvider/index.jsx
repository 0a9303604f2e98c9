import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { darkTheme, lightTheme } from "../../../utils/theme";
import Icon from "../../primitives/Icon";

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Icon name={name} color={color} size={size} />,
};

export default function ThemeProvider({ appearance = "system", children }) {
  const systemScheme = useColorScheme();
  const colorScheme = appearance === "system" ? systemScheme : appearance;
  const theme = colorScheme === "dark" ? darkTheme : lightTheme;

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
