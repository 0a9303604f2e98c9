import { View } from "react-native";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Text from "../../primitives/Text";
import Touchable from "../../primitives/Touchable";
import { getTabProps } from "../../primitives/Touchable/tabProps";

export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useThemedStyles(createStyles);
  // Equal thirds would wrap on a small phone as soon as one label is long.
  const minWidth = options.length === 2 ? "50%" : "25%";
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            feedback="opacity"
            {...getTabProps({ index, tabCount: options.length, isSelected })}
            aria-label={option.count ? `${option.label}, ${option.count}` : option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                align="center"
                tone={isSelected ? "default" : "secondary"}
                style={styles.label}
              >
                {option.count ? `${option.label} ${option.count}` : option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors, dark, radius, sizes, spacing }) {
  return {
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      borderRadius: radius.control,
      backgroundColor: dark ? colors.surface : colors.border,
    },
    target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 3 },
    segment: {
      flexGrow: 1,
      justifyContent: "center",
      padding: spacing.xs,
      borderRadius: radius.control - 3,
    },
    selectedSegment: {
      backgroundColor: dark ? colors.border : colors.surface,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    label: { fontSize: 14 },
  };
}
