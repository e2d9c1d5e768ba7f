import { groupBy, sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { toLocalDate } from "../../../time/time";
import type { DiaryEntryRead } from "../../../types/api";

export interface DiaryDay {
  /** The local date. */
  id: string;
  entries: DiaryEntryRead[];
}

/** Days and their entries, latest first. */
export function listDiaryDays(cache: RecordCache, stayId: string, timezone: string): DiaryDay[] {
  const entries = sortBy(cache.listByField("diaryEntries", "stayId", stayId), [
    (entry) => Date.parse(entry.at),
    "id",
  ]).reverse();
  const entriesByDate = groupBy(entries, (entry) => toLocalDate(entry.at, timezone));
  return Object.entries(entriesByDate).map(([id, dayEntries]) => ({ id, entries: dayEntries }));
}
