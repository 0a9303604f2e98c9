import Ionicons from "@expo/vector-icons/Ionicons";
import { getToneColor } from "../../../utils/theme";
import { useAppTheme } from "../../../utils/useAppTheme";

/** Decorative: the control or text beside it carries the label. */
export default function Icon({ name, size = 20, tone = "default", color }) {
  const theme = useAppTheme();
  return (
    <Ionicons name={name} size={size} color={color ?? getToneColor(theme, tone)} aria-hidden />
  );
}
