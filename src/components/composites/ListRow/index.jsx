import { View } from "react-native";
import { useLayout } from "../../../utils/useLayout";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Badge from "../../primitives/Badge";
import Icon from "../../primitives/Icon";
import Text from "../../primitives/Text";
import Touchable from "../../primitives/Touchable";
import { createStyles } from "./styles";

function Caption({ children, ...textProps }) {
  if (typeof children !== "string" && typeof children !== "number") return children ?? null;
  if (children === "") return null;
  return (
    <Text variant="caption" tone="secondary" {...textProps}>
      {children}
    </Text>
  );
}

/** `action` sits beside the pressable area, since screen readers cannot reach a nested control. */
export default function ListRow({
  leading,
  overline,
  title,
  titleTone,
  subtitle,
  trailing,
  chevron = false,
  action,
  selected = false,
  padded = true,
  disabled,
  hint,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useThemedStyles(createStyles);
  const { isLargeText } = useLayout();
  // At large text sizes, trailing text would leave the title a column of single words.
  const isTrailingBelow = isLargeText && (typeof trailing === "string" || trailing?.type === Badge);
  const rowStyle = [
    styles.row,
    padded && styles.padded,
    action && styles.beforeAction,
    !action && selected && styles.selected,
    chevron && disabled && styles.disabled,
    style,
  ];

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Caption weight="medium">{overline}</Caption>
        <Text variant="strong" tone={titleTone}>
          {title}
        </Text>
        <Caption>{subtitle}</Caption>
        {isTrailingBelow ? <Caption>{trailing}</Caption> : null}
      </View>
      {trailing && !isTrailingBelow ? (
        <View style={styles.trailing}>
          <Caption align="right">{trailing}</Caption>
        </View>
      ) : null}
      {chevron ? <Icon name="chevron-forward" tone="secondary" size={18} /> : null}
    </>
  );

  const row = onPress ? (
    <Touchable
      aria-selected={selected || undefined}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={rowStyle}
      {...touchableProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle} {...touchableProps}>
      {content}
    </View>
  );

  if (!action) return row;
  return (
    <View style={[styles.withAction, padded && styles.actionPadding, selected && styles.selected]}>
      {row}
      {action}
    </View>
  );
}
