import { clamp } from "es-toolkit";

import { useBreakpoints, useScreenWidth } from "@/components/layout/useBreakpoints";
import { useFontScale } from "@/theme/fontScale";

const MIN_COLUMN_WIDTH = 350;

/** columnWidth is divided by the font scale. */
export function useColumnLayout(): { columnCount: number; columnWidth: number } {
  const width = useScreenWidth() / useFontScale();
  const fittingCount = Math.floor(width / MIN_COLUMN_WIDTH);
  const columnCount = useBreakpoints().hasDetailPane ? clamp(fittingCount, 2, 4) : 1;
  return { columnCount, columnWidth: width / columnCount };
}
