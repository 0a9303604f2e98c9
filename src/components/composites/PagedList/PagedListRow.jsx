import { memo } from "react";
import Animated, { FadeOut } from "react-native-reanimated";
import { durations } from "../../../utils/theme";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Divider from "../../primitives/Divider";
import { createStyles } from "./styles";

// Reanimated skips layout animations when the system setting reduces motion.
const EXITING = FadeOut.duration(durations.short);

function PagedListRow({ rowComponent: RowComponent, isGrouped, isFirst, isLast, ...rowProps }) {
  const styles = useThemedStyles(createStyles);
  const style = isGrouped
    ? [styles.groupedRow, isFirst && styles.firstGroupedRow, isLast && styles.lastGroupedRow]
    : !isFirst && styles.spacedRow;
  return (
    <Animated.View exiting={EXITING} style={style}>
      {isGrouped && !isFirst ? <Divider inset /> : null}
      <RowComponent {...rowProps} />
    </Animated.View>
  );
}

export default memo(PagedListRow);
