import { RecordCache } from "@faunaday/shared/offline/RecordCache";

import type { HistoryEntry, HistoryQuery } from "@/features/animals/HistoryEntry";

export function listStayHistory(_cache: RecordCache, _query: HistoryQuery): HistoryEntry[] {
  return [];
}
