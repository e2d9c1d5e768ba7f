import {
  matchesAnimalItself,
  searchClients,
  type SearchableCollection,
} from "@faunaday/shared/domains/records/selectors/search";
import { listRecentAnimals } from "@faunaday/shared/domains/scheduling/selectors/recentAnimals";
import {
  searchAnimalsByAttendance,
  type AttendanceQuery,
} from "@faunaday/shared/domains/workflows/selectors/attendance";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";

/** The overview's total row count, divided equally between its groups. */
export const OVERVIEW_RECORD_COUNT = 8;

export interface SearchGroup {
  collection: SearchableCollection;
  title: string;
  records: readonly (ClientRead | AnimalRead)[];
}

export function listRecentGroups(cache: RecordCache, nowMs: number): SearchGroup[] {
  const records = listRecentAnimals(cache, nowMs, OVERVIEW_RECORD_COUNT);
  if (records.length === 0) return [];
  return [{ collection: "animals", title: t("clients.search.recent"), records }];
}

/** The groups that have a match. Animals come first if query names one, and not only its client. */
export function listSearchGroups(
  cache: RecordCache,
  query: string,
  options: AttendanceQuery & { limit: number },
): SearchGroup[] {
  const animals = searchAnimalsByAttendance(cache, query, options);
  const clients = searchClients(cache, query, { limit: options.limit });
  const groups: SearchGroup[] = [
    { collection: "clients", title: t("common.tabs.clients"), records: clients },
    { collection: "animals", title: t("animals.title"), records: animals },
  ];
  if (animals[0] && matchesAnimalItself(animals[0], query)) groups.reverse();
  return groups.filter(({ records }) => records.length > 0);
}
