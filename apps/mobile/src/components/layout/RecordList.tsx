import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, View, type ViewStyle } from "react-native";

import { contentWidth, spacing } from "@/theme/tokens";

import { SCREEN_CONTENT_STYLE } from "./Screen";
import { FLOATING_BUTTON_CLEARANCE } from "../ui/FloatingButton";

/** FlashList computes a layout for every row of its data, so it gets a long list in pages. */
const PAGE_ROW_COUNT = 200;

/** FlashList's default on phones. On the web it is twice that. */
const DRAW_DISTANCE = 250;

const ROW_STYLE: ViewStyle = {
  width: "100%",
  maxWidth: contentWidth.page,
  alignSelf: "center",
  paddingHorizontal: spacing.screenHorizontal,
  paddingBottom: spacing.cardGap,
};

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
  testID,
}: RecordListProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [pageCount, setPageCount] = useState(1);
  const rowLimit = pageCount * PAGE_ROW_COUNT;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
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
      drawDistance={DRAW_DISTANCE}
      getItemType={getRowType}
      onEndReached={() => {
        if (records.length > rowLimit) setPageCount(pageCount + 1);
      }}
      onEndReachedThreshold={3}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => <View style={ROW_STYLE}>{renderRecord(item)}</View>}
      ListHeaderComponent={
        header ? (
          <View className="gap-cardGap" style={ROW_STYLE}>
            {header}
          </View>
        ) : undefined
      }
      ListEmptyComponent={<View style={ROW_STYLE}>{emptyState}</View>}
      contentContainerStyle={{
        paddingTop: spacing.cardGap,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // It would keep the old scroll position when a search changes the rows.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
