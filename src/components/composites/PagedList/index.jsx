import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import Animated, { LinearTransition } from "react-native-reanimated";
import { durations } from "../../../utils/theme";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Stack from "../../primitives/Stack";
import QueryFallback from "../QueryFallback";
import { useReportSavedAt } from "../Screen/savedAt";
import { useScrollProps } from "../Screen/useScrollProps";
import SkeletonList from "../SkeletonList";
import PagedListRow from "./PagedListRow";
import PagingStatus from "./PagingStatus";
import { createStyles } from "./styles";

const ROW_TRANSITION = LinearTransition.duration(durations.medium);

function renderScrollComponent(scrollProps) {
  return <KeyboardAwareScrollView {...scrollProps} />;
}

/** Renders `<RowComponent row selected {...rowProps} />` for each row of a `useList` result. */
export default function PagedList({
  list,
  rowComponent,
  rowProps,
  selectedId,
  grouped = false,
  header,
  footer,
  empty,
  ...flatListProps
}) {
  const styles = useThemedStyles(createStyles);
  const scrollProps = useScrollProps();
  const { rows } = list;
  // A tall window shows the end of the first page at once; opening a screen must not read a second.
  const [hasScrolled, setHasScrolled] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useReportSavedAt(list.savedAt);

  function renderRow({ item, index }) {
    return (
      <PagedListRow
        rowComponent={rowComponent}
        row={item}
        selected={item.id === selectedId}
        isGrouped={grouped}
        isFirst={index === 0}
        isLast={grouped && index === rows.length - 1}
        {...rowProps}
      />
    );
  }

  function handleScroll({ nativeEvent }) {
    if (nativeEvent.contentOffset.y > 0) setHasScrolled(true);
  }

  function handleEndReached() {
    if (list.status === "ready" && list.hasMore && !list.isLoadingMore) list.loadMore();
  }

  return (
    <Animated.FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      itemLayoutAnimation={ROW_TRANSITION}
      skipEnteringExitingAnimations
      renderScrollComponent={renderScrollComponent}
      onScroll={handleScroll}
      onEndReached={hasScrolled ? handleEndReached : undefined}
      onEndReachedThreshold={0.5}
      // Clipping detaches a header that holds the focused field, which closes the keyboard.
      removeClippedSubviews={false}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={
        <Stack>
          <QueryFallback query={list} skeleton={<SkeletonList rowCount={5} />} empty={empty} />
        </Stack>
      }
      ListFooterComponent={
        <Stack style={styles.footer}>
          {rows.length > 0 ? <PagingStatus list={list} /> : null}
          {footer}
        </Stack>
      }
      style={styles.list}
      {...scrollProps}
      {...flatListProps}
    />
  );
}
