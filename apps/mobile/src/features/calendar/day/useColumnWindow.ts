import { useState } from "react";

const OVERSCAN_COLUMN_COUNT = 3;
/** Until the first scroll. Each mounted column slows every change of date and of screen. */
const INITIAL_OVERSCAN_COLUMN_COUNT = 1;

interface ColumnWindowOptions {
  columnWidth: number;
  viewportWidth: number;
  /** A column that stays rendered while it is out of view, or -1. */
  pinnedIndex: number;
}

interface ColumnWindow {
  startIndex: number;
  endIndex: number;
  isOverscanColumn: (index: number) => boolean;
  setScrollOffset: (offsetX: number) => void;
}

/** The range of columns to render: those in the viewport, and some overscan on each side. */
export function useColumnWindow({
  columnWidth,
  viewportWidth,
  pinnedIndex,
}: ColumnWindowOptions): ColumnWindow {
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const [hasScrolled, setHasScrolled] = useState(false);
  const overscanCount = hasScrolled ? OVERSCAN_COLUMN_COUNT : INITIAL_OVERSCAN_COLUMN_COUNT;
  // After a scroll, the viewport can show part of a column at both of its edges.
  const visibleCount = Math.ceil(viewportWidth / columnWidth) + (hasScrolled ? 1 : 0);
  const visibleEndIndex = firstVisibleIndex + visibleCount;
  const startIndex = Math.max(0, firstVisibleIndex - overscanCount);
  return {
    startIndex: pinnedIndex < 0 ? startIndex : Math.min(startIndex, pinnedIndex),
    endIndex: Math.max(visibleEndIndex + overscanCount, pinnedIndex + 1),
    isOverscanColumn: (index) =>
      index !== pinnedIndex && (index < firstVisibleIndex || index >= visibleEndIndex),
    setScrollOffset(offsetX) {
      setHasScrolled(true);
      setFirstVisibleIndex(Math.floor(offsetX / columnWidth));
    },
  };
}
