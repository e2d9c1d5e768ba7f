import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { contentWidth, spacing } from "@/theme/tokens";

import { SCREEN_CONTENT_STYLE } from "./Screen";
import { ScreenScrollView } from "./ScreenScrollView";
import type { Paging } from "./usePaging";
import { VirtualList } from "./VirtualList";
import { CardRow } from "../ui/CardRow";
import { FLOATING_BUTTON_CLEARANCE } from "../ui/FloatingButton";
import { SectionHeader } from "../ui/Section";

const CONTENT_STYLE: ViewStyle = {
  width: "100%",
  maxWidth: contentWidth.page,
  alignSelf: "center",
  paddingTop: spacing.screenTop,
  paddingBottom: FLOATING_BUTTON_CLEARANCE,
};

function ListCell({ children }: PropsWithChildren): ReactNode {
  return <View className="gap-cardGap px-screenHorizontal pb-cardGap">{children}</View>;
}

interface RecordListProps<Row> {
  records: readonly Row[];
  renderRecord: (record: Row) => ReactNode;
  emptyState: ReactNode;
  /** Rendered above the rows, inside the scroll view. */
  header?: ReactNode;
  /** The scroll offset resets to 0 when this value changes. */
  scrollResetKey?: string;
  /** For a caller that selects its records page by page. It passes at least rowLimit + 1 of them. */
  paging?: Paging;
  /** Shows the records as the rows of one card. Otherwise renderRecord returns a card for each. */
  isOneCard?: boolean;
  /** With isOneCard, consecutive records with the same title form one card under that heading. */
  getGroupTitle?: (record: Row) => string;
  /** For rows that add columns on a wide window. */
  isFullWidth?: boolean;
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
  isOneCard,
  getGroupTitle,
  isFullWidth,
  testID,
}: RecordListProps<Row>): ReactNode {
  if (records.length === 0 && !header) {
    return (
      <ScreenScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>{emptyState}</ScreenScrollView>
    );
  }

  const groupTitles = getGroupTitle ? records.map(getGroupTitle) : [];

  function renderCardRow(record: Row, index: number): ReactElement {
    const title = groupTitles[index];
    const isFirst = index === 0 || title !== groupTitles[index - 1];
    const isLast = index === records.length - 1 || title !== groupTitles[index + 1];
    return (
      <View className="gap-2.5 px-screenHorizontal">
        {isFirst && title !== undefined && <SectionHeader title={title} />}
        <CardRow isFirst={isFirst} isLast={isLast}>
          {renderRecord(record)}
        </CardRow>
      </View>
    );
  }

  return (
    <VirtualList
      scrollResetKey={scrollResetKey}
      data={records}
      testID={testID}
      onEndReached={() => {
        if (paging && records.length > paging.rowLimit) paging.raiseRowLimit();
      }}
      onEndReachedThreshold={3}
      keyExtractor={(record) => record.id}
      renderItem={({ item, index }) =>
        isOneCard ? renderCardRow(item, index) : <ListCell>{renderRecord(item)}</ListCell>
      }
      ListHeaderComponent={header ? <ListCell>{header}</ListCell> : undefined}
      ListEmptyComponent={<ListCell>{emptyState}</ListCell>}
      contentContainerStyle={isFullWidth ? { ...CONTENT_STYLE, maxWidth: "100%" } : CONTENT_STYLE}
    />
  );
}
