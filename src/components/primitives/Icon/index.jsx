import Ionicons from "@expo/vector-icons/Ionicons";
import { getToneColor } from "../../../utils/theme";
import { useAppTheme } from "../../../utils/useAppTheme";

/** Decorative unless it has a `label`. */
export default function Icon({ name, size = 20, tone = "default", color, label, style }) {
  const theme = useAppTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={color ?? getToneColor(theme, tone)}
      role={label ? "img" : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={style}
    />
  );
}
