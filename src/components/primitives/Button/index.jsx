import { useAppTheme } from "../../../utils/useAppTheme";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Icon from "../Icon";
import Spinner from "../Spinner";
import Text from "../Text";
import Touchable from "../Touchable";
import { createStyles, getButtonColors } from "./styles";

// Paper's Button truncates its label to one line, which loses words at large text sizes.
export default function Button({
  label,
  hideLabel = false,
  variant = "primary",
  icon,
  loading = false,
  disabled = false,
  hint,
  style,
  ...touchableProps
}) {
  const styles = useThemedStyles(createStyles);
  const { background, foreground } = getButtonColors(useAppTheme(), variant, disabled && !loading);
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      accessibilityHint={hint}
      disabled={disabled || loading}
      style={[styles.button, hideLabel && styles.iconOnly, { backgroundColor: background }, style]}
      {...touchableProps}
    >
      {loading ? <Spinner aria-hidden color={foreground} /> : null}
      {icon && !loading ? <Icon name={icon} color={foreground} size={hideLabel ? 22 : 20} /> : null}
      {hideLabel ? null : (
        <Text variant="strong" style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
