import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { contentWidth, spacing } from "@/theme/tokens";

import { SCREEN_CONTENT_STYLE } from "./Screen";
import { usePaging, type Paging } from "./usePaging";
import { FLOATING_BUTTON_CLEARANCE } from "../ui/FloatingButton";

/** FlashList's default on phones. On the web it is twice that. */
const DRAW_DISTANCE = 250;
/** Until the first scroll. Each row beyond the viewport slows the opening and every keystroke. */
const INITIAL_DRAW_DISTANCE = 40;

const styles = StyleSheet.create({
  row: {
    width: "100%",
    maxWidth: contentWidth.page,
    alignSelf: "center",
    paddingHorizontal: spacing.screenHorizontal,
    paddingBottom: spacing.cardGap,
  },
});

interface RecordListProps<Row> {
  records: readonly Row[];
  renderRecord: (record: Row) => ReactElement;
  emptyState: ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  /** The list returns to its top when this changes, as a search query does. */
  scrollResetKey?: string;
  /** For a list of mixed rows. A row is recycled only as another of its type. */
  getRowType?: (record: Row) => string;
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
  getRowType,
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
      getItemType={getRowType}
      onEndReached={() => {
        if (records.length > rowLimit) raiseRowLimit();
      }}
      onEndReachedThreshold={3}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => <View style={styles.row}>{renderRecord(item)}</View>}
      ListHeaderComponent={
        header ? (
          <View className="gap-cardGap" style={styles.row}>
            {header}
          </View>
        ) : undefined
      }
      ListEmptyComponent={<View style={styles.row}>{emptyState}</View>}
      contentContainerStyle={{
        paddingTop: spacing.screenTop,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // It would keep the old scroll position when a search changes the rows.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
