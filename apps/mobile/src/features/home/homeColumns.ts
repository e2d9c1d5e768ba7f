import type { ReactElement } from "react";

/** Keyed items of a ColumnListScreen. */
export type HomeItems = readonly (ReactElement | false)[];

export interface TradeContent {
  /** The day's work. Each list gets its own column while there are enough. */
  lists: readonly HomeItems[];
  /** Summaries around the lists. They move to the last column if no list needs it. */
  itemsAbove?: HomeItems;
  itemsBelow?: HomeItems;
}

function joinSummariesToLists({
  lists,
  itemsAbove = [],
  itemsBelow = [],
}: TradeContent): HomeItems[] {
  return lists.map((items, index) => [
    ...(index === 0 ? itemsAbove : []),
    ...items,
    ...(index === lists.length - 1 ? itemsBelow : []),
  ]);
}

/** Distributes trades, in order, over at most columnCount columns. The last one takes the overflow. */
export function arrangeColumns(
  trades: readonly TradeContent[],
  footerItems: HomeItems,
  columnCount: number,
): HomeItems[] {
  const lists = trades.flatMap((trade) => trade.lists);
  if (lists.length < columnCount) {
    const summaries = trades.flatMap(({ itemsAbove = [], itemsBelow = [] }) => [
      ...itemsAbove,
      ...itemsBelow,
    ]);
    return [...lists, [...summaries, ...footerItems]];
  }
  const groups = trades.flatMap(joinSummariesToLists);
  const lastIndex = columnCount - 1;
  return [...groups.slice(0, lastIndex), [...groups.slice(lastIndex).flat(), ...footerItems]];
}
