import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { spacing } from "../../../utils/theme";
import Chip from "../../primitives/Chip";
import { getTabProps } from "../../primitives/Touchable/tabProps";

// Keeps the end of the previous chip in view, which shows that the row scrolls.
const SCROLL_MARGIN = 56;

export default function ChipTabs({ label, options, value, onChange }) {
  const scrollRef = useRef(null);
  const offsetsRef = useRef({});
  const isMotionReduced = useReducedMotion();

  function scrollToOption(optionValue, animated) {
    const x = Math.max((offsetsRef.current[optionValue] ?? 0) - SCROLL_MARGIN, 0);
    scrollRef.current?.scrollTo({ x, animated });
  }

  function handleLayout(optionValue, event) {
    offsetsRef.current[optionValue] = event.nativeEvent.layout.x;
    if (optionValue === value) scrollToOption(optionValue, false);
  }

  function handlePress(optionValue) {
    scrollToOption(optionValue, !isMotionReduced);
    onChange(optionValue);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option, index) => (
        <Chip
          key={option.value}
          {...getTabProps({ index, tabCount: options.length, isSelected: option.value === value })}
          label={option.label}
          count={option.count}
          icon={option.icon}
          selected={option.value === value}
          onLayout={(event) => handleLayout(option.value, event)}
          onPress={() => handlePress(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the chips scroll to the edges of the screen.
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
