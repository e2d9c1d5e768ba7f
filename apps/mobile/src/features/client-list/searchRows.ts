import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/RecordCache";
import { listRecentAnimals } from "@faunaday/shared/selectors/animals";
import {
  matchesAnimalItself,
  searchClients,
  searchNonExternalAnimals,
} from "@faunaday/shared/selectors/search";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";

const RECENT_COUNT = 8;
const COLLAPSED_GROUP_SIZE = 4;

export interface GroupHeading {
  id: string;
  title: string;
  /** Set when the group is collapsed. It stops at the search's limit. */
  matchCount?: number;
}

type SearchRow = GroupHeading | ClientRead | AnimalRead;

export function getRowType(row: SearchRow): string {
  if ("title" in row) return "heading";
  return "species" in row ? "animal" : "client";
}

function buildGroupRows(
  title: string,
  records: readonly SearchRow[],
  maxCount = records.length,
): SearchRow[] {
  if (records.length === 0) return [];
  const matchCount = records.length > maxCount ? records.length : undefined;
  return [{ id: title, title, matchCount }, ...records.slice(0, maxCount)];
}

export function listRecentRows(cache: RecordCache, nowMs: number): SearchRow[] {
  return buildGroupRows(t("clients.search.recent"), listRecentAnimals(cache, nowMs, RECENT_COUNT));
}

/** The first group is collapsed, so that the second one is in reach without long scrolling. */
export function listSearchRows(
  cache: RecordCache,
  query: string,
  { limit, isExpanded }: { limit: number; isExpanded: boolean },
): SearchRow[] {
  const animals = searchNonExternalAnimals(cache, query, { limit });
  const clients = searchClients(cache, query, { limit });
  const [animalsTitle, clientsTitle] = [t("animals.title"), t("common.tabs.clients")];
  const maxCount = isExpanded ? undefined : COLLAPSED_GROUP_SIZE;
  return animals[0] && matchesAnimalItself(animals[0], query)
    ? [...buildGroupRows(animalsTitle, animals, maxCount), ...buildGroupRows(clientsTitle, clients)]
    : [
        ...buildGroupRows(clientsTitle, clients, maxCount),
        ...buildGroupRows(animalsTitle, animals),
      ];
}
