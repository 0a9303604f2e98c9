import { ActivityIndicator, View } from "react-native";
import { useAppTheme } from "../../../utils/useAppTheme";

/** The native ActivityIndicator ignores `aria-` props, so a View carries them. */
export default function Spinner({ label = "Loading", color, size, ...viewProps }) {
  const { colors } = useAppTheme();
  return (
    <View accessible role="progressbar" aria-label={label} {...viewProps}>
      <View aria-hidden>
        <ActivityIndicator color={color ?? colors.primary} size={size} />
      </View>
    </View>
  );
}
