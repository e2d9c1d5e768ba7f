import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { getWeekStart } from "@faunaday/shared/time/time";

import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { MAX_HEADER_FONT_SCALE, useFontScale } from "@/theme/fontScale";

const LABEL_WIDTHS = { narrow: 60, wide: 100 };
const MIN_TWO_WEEK_WIDTH = 780;

export interface PlannerLayout {
  firstDate: string;
  dayCount: number;
  /** The width of the column of box names. */
  labelWidth: number;
}

/** The week of date, and the next one too if it fits in width. */
export function usePlannerLayout(date: string, width: number): PlannerLayout {
  const { hasSideRail } = useBreakpoints();
  const labelScale = Math.min(useFontScale(), MAX_HEADER_FONT_SCALE);
  const dayCount = hasSideRail && width >= MIN_TWO_WEEK_WIDTH ? 14 : 7;
  const firstDate = getWeekStart(date, getDeviceLocale().firstWeekday);
  return {
    firstDate,
    dayCount,
    labelWidth: (hasSideRail ? LABEL_WIDTHS.wide : LABEL_WIDTHS.narrow) * labelScale,
  };
}
