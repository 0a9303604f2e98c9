import { StyleSheet, View } from "react-native";
import { radius, spacing } from "../../../utils/theme";
import { useAppTheme } from "../../../utils/useAppTheme";
import Icon from "../Icon";
import Text from "../Text";

export default function Badge({ label, tone = "primary", icon, large = false, style }) {
  const { tones } = useAppTheme();
  return (
    // The outer row stops a column parent from stretching the pill.
    <View style={[styles.frame, style]}>
      <View
        style={[styles.pill, large && styles.large, { backgroundColor: tones[tone].container }]}
      >
        {icon ? <Icon name={icon} tone={tone} size={large ? 20 : 13} /> : null}
        <Text variant={large ? "strong" : "small"} tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  large: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  label: { flexShrink: 1 },
});
