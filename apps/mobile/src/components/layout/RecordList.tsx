/** @jsxImportSource react */
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View, type ViewProps } from "react-native";

import { contentWidth, spacing } from "@/theme/tokens";

import { SCREEN_CONTENT_STYLE } from "./Screen";
import { usePaging, type Paging } from "./usePaging";
import { FLOATING_BUTTON_CLEARANCE } from "../ui/FloatingButton";

/** FlashList's default on phones. On the web it is twice that. */
const DRAW_DISTANCE = 250;
/** Until the first scroll. Each row beyond the viewport slows the opening and every keystroke. */
const INITIAL_DRAW_DISTANCE = 40;

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: contentWidth.page,
    alignSelf: "center",
    paddingTop: spacing.screenTop,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  row: { paddingHorizontal: spacing.screenHorizontal, paddingBottom: spacing.cardGap },
  header: { gap: spacing.cardGap },
});

/** Replaces FlashList's own cell, so that a row needs no further view for its padding. */
function RowCell({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.row, style]} />;
}

interface RecordListProps<Row> {
  records: readonly Row[];
  renderRecord: (record: Row) => ReactElement;
  emptyState: ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  /** The list returns to its top when this changes, as a search query does. */
  scrollResetKey?: string;
  /** For a caller that selects its records page by page. It passes at least rowLimit + 1 of them. */
  paging?: Paging;
  testID?: string;
}

/** A virtualised list that fills a Screen with isScrollable={false}. */
export function RecordList<Row extends { id: string }>({
  records,
  renderRecord,
  emptyState,
  header,
  scrollResetKey,
  paging,
  testID,
}: RecordListProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [hasScrolled, setHasScrolled] = useState(false);
  // FlashList computes a layout for every row of its data, so it gets a long list in pages.
  const ownPaging = usePaging(scrollResetKey);
  const { rowLimit, raiseRowLimit } = paging ?? ownPaging;
  useEffect(() => {
    // Scrolling forces a layout in a browser, even when the offset is unchanged.
    if (listRef.current?.getAbsoluteLastScrollOffset())
      listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  if (records.length === 0 && !header) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={SCREEN_CONTENT_STYLE}>
        {emptyState}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={records.slice(0, rowLimit)}
      testID={testID}
      drawDistance={hasScrolled ? DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScroll={() => setHasScrolled(true)}
      onEndReached={() => {
        if (records.length > rowLimit) raiseRowLimit();
      }}
      onEndReachedThreshold={3}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => renderRecord(item)}
      CellRendererComponent={RowCell}
      ListHeaderComponent={
        header ? <View style={[styles.row, styles.header]}>{header}</View> : undefined
      }
      ListEmptyComponent={<View style={styles.row}>{emptyState}</View>}
      contentContainerStyle={styles.content}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      // It would keep the old scroll position when a search changes the rows.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
