import type { ReactNode } from "react";
import { View } from "react-native";

import { RecordList } from "./RecordList";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import type { Paging } from "./usePaging";

interface CardListScreenProps<Row> {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  rows: readonly Row[];
  /** Returns a ListItem. */
  renderRow: (row: Row) => ReactNode;
  /** Consecutive rows with the same title form one card under that heading. */
  getGroupTitle?: (row: Row) => string;
  emptyState: ReactNode;
  paging?: Paging;
  /** Rendered above the rows, inside the scroll view. */
  listHeader?: ReactNode;
  /** Rendered above the scroll view. */
  toolbar?: ReactNode;
  scrollResetKey?: string;
  floatingButton?: ReactNode;
}

/** A screen that is one virtualised list, such as the target of "See all". */
export function CardListScreen<Row extends { id: string }>({
  title,
  subtitle,
  headerAction,
  rows,
  renderRow,
  getGroupTitle,
  emptyState,
  paging,
  listHeader,
  toolbar,
  scrollResetKey,
  floatingButton,
}: CardListScreenProps<Row>): ReactNode {
  return (
    <Screen
      header={
        <ScreenHeader title={title} subtitle={subtitle}>
          {headerAction}
        </ScreenHeader>
      }
      floatingButton={floatingButton}
      isScrollable={false}
    >
      {toolbar && <View className="px-screenHorizontal pb-1 pt-3">{toolbar}</View>}
      <RecordList
        isOneCard
        scrollResetKey={scrollResetKey}
        paging={paging}
        records={rows}
        header={listHeader}
        emptyState={emptyState}
        renderRecord={renderRow}
        getGroupTitle={getGroupTitle}
      />
    </Screen>
  );
}
