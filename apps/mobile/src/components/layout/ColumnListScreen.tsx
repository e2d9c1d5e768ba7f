import { compact } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentWidth, spacing } from "@/theme/tokens";

import { Screen } from "./Screen";
import { useHasColumns } from "./TwoColumnScreen";
import { VirtualList } from "./VirtualList";
import { CardRow } from "../ui/CardRow";

/** An item can be a whole section, which is several times as tall as FlashList's default distance. */
const SECTION_DRAW_DISTANCE = 1200;
/** For columns that are mostly rows. Each mounted row selects its data after every change. */
export const ROW_DRAW_DISTANCE = 400;

function getItemKey({ key }: ReactElement): string {
  if (key === null) throw new Error("Every element in columns requires a key");
  return key;
}

/** FlashList recycles a cell within one type, so a section with its own type keeps its state. */
function getItemType(item: ReactElement): string {
  return item.type === CardRow ? "cardRow" : getItemKey(item);
}

function renderItem({ item }: { item: ReactElement }): ReactElement {
  if (item.type === CardRow) return item;
  return (
    <View className="gap-cardGap">
      {item}
      {/* Adds a gap after a section, and none after one that renders nothing. */}
      <View />
    </View>
  );
}

interface ColumnListProps {
  /** Keyed elements: a section of bounded length is one, and createCardRows makes one per record. */
  columns: readonly (readonly (ReactElement | false)[])[];
  /** The columns scroll to their top when this changes. */
  scrollResetKey?: string;
  /** How far beyond the viewport items are mounted. */
  drawDistance?: number;
}

/** Virtualised columns, side by side on a wide window and concatenated on a narrow one. */
export function ColumnList({
  columns,
  scrollResetKey,
  drawDistance = SECTION_DRAW_DISTANCE,
}: ColumnListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const filledColumns = columns.map(compact).filter((items) => items.length > 0);
  const lists = useHasColumns() ? filledColumns : [filledColumns.flat()];
  const listPadding = spacing.screenHorizontal / (lists.length > 1 ? 2 : 1);

  return (
    <View
      className="w-full flex-1 flex-row self-center"
      style={{
        maxWidth: Math.max(contentWidth.page, lists.length * contentWidth.form),
        paddingHorizontal: spacing.screenHorizontal - listPadding,
      }}
    >
      {lists.map((items, columnIndex) => (
        <View key={columnIndex} className="flex-1">
          <VirtualList
            data={items}
            scrollResetKey={scrollResetKey}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            renderItem={renderItem}
            drawDistance={drawDistance}
            contentContainerStyle={{
              paddingHorizontal: listPadding,
              paddingTop: spacing.screenTop,
              paddingBottom: insets.bottom + spacing.cardGap,
            }}
          />
        </View>
      ))}
    </View>
  );
}

export function ColumnListScreen({
  header,
  ...listProps
}: ColumnListProps & { header: ReactNode }): ReactNode {
  return (
    <Screen header={header} isScrollable={false}>
      <ColumnList {...listProps} />
    </Screen>
  );
}
