import { useDeferredValue, useState } from "react";

const OVERSCAN_COLUMN_COUNT = 3;

interface ColumnWindowOptions {
  date: string;
  columnWidth: number;
  viewportWidth: number;
  /** A column that stays rendered while it is out of view, or -1. */
  pinnedIndex: number;
}

interface ColumnWindow {
  startIndex: number;
  endIndex: number;
  setScrollOffset: (offsetX: number) => void;
}

/** The range of columns to render. A new date's first frame has only those in the viewport. */
export function useColumnWindow({
  date,
  columnWidth,
  viewportWidth,
  pinnedIndex,
}: ColumnWindowOptions): ColumnWindow {
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const overscanCount = useDeferredValue(date, "") === date ? OVERSCAN_COLUMN_COUNT : 0;
  const startIndex = Math.max(0, firstVisibleIndex - overscanCount);
  const endIndex = firstVisibleIndex + Math.ceil(viewportWidth / columnWidth) + overscanCount;
  return {
    startIndex: pinnedIndex < 0 ? startIndex : Math.min(startIndex, pinnedIndex),
    endIndex: Math.max(endIndex, pinnedIndex + 1),
    setScrollOffset: (offsetX) => setFirstVisibleIndex(Math.floor(offsetX / columnWidth)),
  };
}
