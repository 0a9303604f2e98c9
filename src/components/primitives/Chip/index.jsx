import { View } from "react-native";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";

export default function Chip({
  label,
  count,
  icon,
  selected = false,
  role = "button",
  ...touchableProps
}) {
  const styles = useThemedStyles(createStyles);
  const labelStyle = selected ? styles.selectedLabel : styles.label;
  const isCheckable = role === "radio" || role === "checkbox";
  return (
    <Touchable
      feedback="opacity"
      role={role}
      aria-label={count ? `${label}, ${count}` : label}
      aria-checked={isCheckable ? selected : undefined}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, selected && styles.selectedChip]}>
        {icon ? <Icon name={icon} size={16} color={labelStyle.color} /> : null}
        <Text variant="label" style={labelStyle}>
          {label}
        </Text>
        {count ? (
          <Text variant="label" style={labelStyle}>
            {count}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

function createStyles({ colors, radius, sizes, spacing }) {
  return {
    target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
    chip: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.md + 2,
      paddingVertical: 9,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1, color: colors.textSecondary },
    selectedLabel: { flexShrink: 1, color: colors.onPrimary },
  };
}
