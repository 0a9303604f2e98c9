import { useThemedStyles } from "../../../utils/useThemedStyles";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";

/** A text action. Negative margins keep its touch target from making its row taller. */
export default function Link({
  label,
  icon,
  tone = "primary",
  disabled = false,
  hint,
  style,
  ...touchableProps
}) {
  const styles = useThemedStyles(createStyles);
  const labelTone = disabled ? "secondary" : tone;
  return (
    <Touchable
      feedback="opacity"
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      style={[styles.link, style]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} tone={labelTone} size={18} /> : null}
      <Text variant="strong" tone={labelTone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function createStyles({ sizes, spacing }) {
  return {
    link: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      marginVertical: -spacing.md,
      paddingVertical: spacing.md,
    },
    label: { flexShrink: 1, fontSize: 14 },
  };
}
