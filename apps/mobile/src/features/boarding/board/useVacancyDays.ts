import {
  listBoxOccupancy,
  summariseOccupancy,
  type OccupancySummary,
} from "@faunaday/shared/domains/boarding/selectors/boxes";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays, listDates } from "@faunaday/shared/time/time";

import type { WeekStripDay } from "@/components/ui/WeekStrip";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import { MAX_HEADER_FONT_SCALE, useFontScale } from "@/theme/fontScale";

/** A narrower day shows only the number. */
const MIN_CAPTION_WIDTH = 49;

function describeVacancies(
  date: string,
  summary: OccupancySummary,
  isCompact: boolean,
): WeekStripDay {
  const { boxCount, emptyBoxCount, groupAreaCapacity, groupAreaOccupiedCount } = summary;
  if (boxCount === 0 && groupAreaCapacity === 0) return { date };

  // A location with only group areas counts their places.
  const count = boxCount > 0 ? emptyBoxCount : groupAreaCapacity - groupAreaOccupiedCount;
  if (count <= 0) return { date, caption: t("boarding.board.full") };
  const description = t(`boarding.board.${boxCount > 0 ? "emptyCount" : "freeCount"}`, { count });
  return { date, caption: isCompact ? String(count) : description, description };
}

export function useOccupancySummaries(
  firstDate: string,
  dayCount: number,
): (OccupancySummary & { date: string })[] {
  const location = useActiveLocation();
  const nowMs = useNowMs();
  return useCacheSelector((cache) =>
    listDates(firstDate, addDays(firstDate, dayCount - 1)).map((date) => ({
      date,
      ...summariseOccupancy(listBoxOccupancy(cache, location, date, nowMs)),
    })),
  );
}

/** Captions each date of a strip of stripWidth with its number of empty boxes. */
export function useVacancyDays(
  firstDate: string,
  dayCount: number,
  stripWidth: number,
): WeekStripDay[] {
  const fontScale = Math.min(useFontScale(), MAX_HEADER_FONT_SCALE);
  const isCompact = stripWidth / dayCount < MIN_CAPTION_WIDTH * fontScale;
  return useOccupancySummaries(firstDate, dayCount).map((summary) =>
    describeVacancies(summary.date, summary, isCompact),
  );
}
