import { ActivityIndicator } from "react-native";
import { useAppTheme } from "../../../utils/useAppTheme";

export default function Spinner({ label = "Loading", color, ...indicatorProps }) {
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator aria-label={label} color={color ?? colors.primary} {...indicatorProps} />
  );
}
