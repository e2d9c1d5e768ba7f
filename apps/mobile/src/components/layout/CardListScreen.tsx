import type { ReactNode } from "react";
import { View } from "react-native";

import { RecordList } from "./RecordList";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import type { Paging } from "./usePaging";
import { ListCard } from "../ui/Card";
import { SectionHeader } from "../ui/Section";

interface CardListScreenProps<Row> {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  rows: readonly Row[];
  /** Returns a ListItem. Each one gets its own card. */
  renderRow: (row: Row) => ReactNode;
  /** Consecutive rows with the same title form a group under that heading. */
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
  const groupTitles = getGroupTitle ? rows.map(getGroupTitle) : [];
  const items = rows.map((row, index) => ({
    id: row.id,
    row,
    heading: groupTitles[index] === groupTitles[index - 1] ? undefined : groupTitles[index],
  }));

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
        scrollResetKey={scrollResetKey}
        paging={paging}
        records={items}
        header={listHeader}
        emptyState={emptyState}
        renderRecord={({ row, heading }) => (
          <View className="gap-2.5">
            {heading !== undefined && <SectionHeader title={heading} />}
            <ListCard>{renderRow(row)}</ListCard>
          </View>
        )}
      />
    </Screen>
  );
}
