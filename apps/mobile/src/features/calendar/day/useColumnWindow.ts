import { useDeferredValue, useState } from "react";

const OVERSCAN_COLUMN_COUNT = 3;

interface ColumnWindowOptions {
  date: string;
  columnWidth: number;
  viewportWidth: number;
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
}: ColumnWindowOptions): ColumnWindow {
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const overscanCount = useDeferredValue(date, "") === date ? OVERSCAN_COLUMN_COUNT : 0;
  return {
    startIndex: Math.max(0, firstVisibleIndex - overscanCount),
    endIndex: firstVisibleIndex + Math.ceil(viewportWidth / columnWidth) + overscanCount,
    setScrollOffset: (offsetX) => setFirstVisibleIndex(Math.floor(offsetX / columnWidth)),
  };
}
