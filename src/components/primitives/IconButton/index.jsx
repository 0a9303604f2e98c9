import { useAppTheme } from "../../../utils/useAppTheme";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles, getButtonColors } from "../Button/styles";
import Icon from "../Icon";
import Spinner from "../Spinner";
import Touchable from "../Touchable";

export default function IconButton({
  icon,
  label,
  variant = "plain",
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
      style={[styles.button, { backgroundColor: background, paddingHorizontal: 0 }, style]}
      {...touchableProps}
    >
      {loading ? (
        <Spinner aria-hidden color={foreground} />
      ) : (
        <Icon name={icon} color={foreground} size={22} />
      )}
    </Touchable>
  );
}
