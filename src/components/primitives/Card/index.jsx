import { View } from "react-native";
import { spacing } from "../../../utils/theme";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Touchable from "../Touchable";

export default function Card({
  padded = true,
  gap = "md",
  selected = false,
  onPress,
  style,
  ...viewProps
}) {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [
    styles.card,
    padded && { padding: spacing.lg, gap: spacing[gap] },
    selected && styles.selected,
    style,
  ];
  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return (
    <Touchable
      aria-selected={selected || undefined}
      onPress={onPress}
      style={cardStyle}
      {...viewProps}
    />
  );
}

function createStyles({ colors, radius }) {
  return {
    card: {
      overflow: "hidden",
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  };
}
