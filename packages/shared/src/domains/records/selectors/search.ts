/** One search over clients and their animals, by name, phone, email or microchip. */
import { buildAnimalText, getSearchEntries, type SearchEntry } from "./searchEntries";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "../../../types/api";
import { createTextMatcher, foldText, isNumberQuery } from "../rules/textSearch";

export type SearchableCollection = "clients" | "animals";

interface SearchOptions<R> {
  limit?: number;
  isIncluded?: (record: R) => boolean;
}

const EMAIL_DOMAIN_PATTERN = /@.*/;
const EMAIL_QUERY_PATTERN = /[@.]/;

/** Most clients share a few email domains, so only a query with "@" or "." can match a domain. */
function createEntryMatcher(query: string): (text: string) => boolean {
  const matchesText = createTextMatcher(query);
  if (query === "" || EMAIL_QUERY_PATTERN.test(query)) return matchesText;
  return (text) => matchesText(text) && matchesText(text.replace(EMAIL_DOMAIN_PATTERN, ""));
}

function filterEntries<R>(
  entries: readonly SearchEntry<R>[],
  query: string,
  { limit, isIncluded = () => true }: SearchOptions<R> = {},
): R[] {
  const matchesText = createEntryMatcher(query);
  // A number has no prefix ranking, so its scan can stop at limit.
  const prefix = isNumberQuery(query) ? "" : foldText(query.trim());
  const prefixMatches: R[] = [];
  const otherMatches: R[] = [];
  for (const { record, text, sortKey } of entries) {
    if (prefixMatches.length === limit) break;
    if (!matchesText(text) || !isIncluded(record)) continue;
    if (text.startsWith(prefix) || sortKey.startsWith(prefix)) prefixMatches.push(record);
    else otherMatches.push(record);
  }
  return prefixMatches.concat(otherMatches).slice(0, limit);
}

/** Sorted by surname, with names that start with query first. An empty query matches every record. */
export function searchClients(
  cache: RecordCache,
  query: string,
  options?: SearchOptions<ClientRead>,
): ClientRead[] {
  return filterEntries(getSearchEntries(cache).clientEntries, query, options);
}

export function searchAnimals(
  cache: RecordCache,
  query: string,
  options?: SearchOptions<AnimalRead>,
): AnimalRead[] {
  return filterEntries(getSearchEntries(cache).animalEntries, query, options);
}

/** Excludes the external animals, which are only ancestors in a pedigree. */
export function searchNonExternalAnimals(
  cache: RecordCache,
  query: string,
  { limit }: { limit: number },
): AnimalRead[] {
  return searchAnimals(cache, query, { limit, isIncluded: (animal) => !animal.isExternal });
}

/** Whether query matches the animal's own name or microchip, as opposed to its client. */
export function matchesAnimalItself(animal: AnimalRead, query: string): boolean {
  return createTextMatcher(query)(buildAnimalText(animal));
}
