import { useEffect, useEffectEvent, useRef } from "react";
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

  function scrollToSelection(animated) {
    const offset = offsetsRef.current[value];
    if (offset === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(offset - SCROLL_MARGIN, 0), animated });
  }

  function handleLayout(optionValue, event) {
    offsetsRef.current[optionValue] = event.nativeEvent.layout.x;
    if (optionValue === value) scrollToSelection(false);
  }

  // `value` also changes without a press, as when another screen opens one of the tabs.
  const handleValueChange = useEffectEvent(() => scrollToSelection(!isMotionReduced));
  useEffect(() => handleValueChange(), [value]);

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
          onPress={() => onChange(option.value)}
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
