import { StyleSheet, View } from "react-native";
import { sizes } from "../../../utils/theme";
import { useAppTheme } from "../../../utils/useAppTheme";
import { useLayout } from "../../../utils/useLayout";
import Icon from "../../primitives/Icon";
import Row from "../../primitives/Row";
import Text from "../../primitives/Text";
import Touchable from "../../primitives/Touchable";

const MIN_STAT_WIDTH = 72;
// The header does not scroll, so its stats stay on one row and leave room for the body.
const HEADER_TEXT_PROPS = { maxFontSizeMultiplier: 1.3 };

function Stat({ value, label, icon, onPress, hint, onGradient, minWidth }) {
  const { colors } = useAppTheme();
  const style = [styles.stat, { minWidth, alignItems: onGradient ? "flex-start" : "center" }];
  const accessibleLabel = icon === "star" ? `${value} stars, ${label}` : `${value} ${label}`;
  const textProps = onGradient ? HEADER_TEXT_PROPS : null;
  const content = (
    <>
      <Row gap="xs">
        <Text variant="title" tone={onGradient ? "onGradient" : "default"} {...textProps}>
          {value}
        </Text>
        {icon ? (
          <Icon name={icon} size={18} color={onGradient ? colors.gradientStar : colors.star} />
        ) : null}
      </Row>
      <Text
        variant={onGradient ? "small" : "caption"}
        weight="regular"
        align={onGradient ? undefined : "center"}
        tone={onGradient ? "onGradient" : "secondary"}
        {...textProps}
      >
        {label}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibleLabel} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      feedback="opacity"
      aria-label={accessibleLabel}
      accessibilityHint={hint}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

export default function StatRow({ stats, onGradient = false }) {
  const { isLargeText } = useLayout();
  const minWidth = isLargeText && !onGradient ? 1.8 * MIN_STAT_WIDTH : MIN_STAT_WIDTH;
  return (
    <Row wrap gap="sm" align="flex-start">
      {stats.map((stat) => (
        <Stat key={stat.label} onGradient={onGradient} minWidth={minWidth} {...stat} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flex: 1, minHeight: sizes.touchTarget } });
