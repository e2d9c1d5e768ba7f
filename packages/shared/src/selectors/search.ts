/** One search over clients and their animals, by name, phone, email or microchip. */
import sortedIndexBy from "es-toolkit/compat/sortedIndexBy";

import { formatClientName } from "../formatters/names";
import type { RecordCache } from "../offline/RecordCache";
import {
  createTextMatcher,
  extractDigits,
  foldText,
  normaliseMicrochip,
} from "../rules/textSearch";
import type { AnimalRead, ClientRead } from "../types/api";

type SearchableRecord = ClientRead | AnimalRead;

interface SearchEntry<R, Related> {
  record: R;
  related: Related;
  /** Starts with the record's folded name, so it is also the sort key. */
  text: string;
}

interface SearchSource<R, Related> {
  listRecords: (cache: RecordCache) => readonly R[];
  /** The other records that record is found by. The result keeps its identity until they change. */
  getRelated: (cache: RecordCache, record: R) => Related;
  buildRelatedText: (related: Related) => string;
}

interface SearchIndex<R, Related> {
  clients: readonly ClientRead[];
  animals: readonly AnimalRead[];
  entries: SearchEntry<R, Related>[];
  /** matches holds what iterator has produced so far. */
  lastSearch?: { query: string; matches: (R | undefined)[]; iterator: Iterator<R, undefined> };
}

interface SearchOptions<R> {
  /** The search stops at this many results, so a short query does not scan every record. */
  limit?: number;
  isIncluded?: (record: R) => boolean;
}

/** Cached records are immutable, so a record's text is computed once. */
const recordTexts = new WeakMap<SearchableRecord, string>();

function getRecordText(record: SearchableRecord | undefined): string {
  if (!record) return "";
  let text = recordTexts.get(record);
  if (text === undefined) {
    text =
      "species" in record
        ? `${foldText(record.name)}\n${normaliseMicrochip(record.microchip ?? "")}\n`
        : `${foldText(formatClientName(record))}\n${foldText(record.email ?? "")}\n${extractDigits(record.phone ?? "")}\n`;
    recordTexts.set(record, text);
  }
  return text;
}

/** Reuses each of previousEntries whose records are unchanged. */
function updateEntries<R extends SearchableRecord, Related>(
  cache: RecordCache,
  source: SearchSource<R, Related>,
  previousEntries: readonly SearchEntry<R, Related>[],
): SearchEntry<R, Related>[] {
  const unindexedRecords = new Set(source.listRecords(cache));
  const entries: SearchEntry<R, Related>[] = [];
  for (const entry of previousEntries) {
    const { record, related } = entry;
    if (!unindexedRecords.has(record) || related !== source.getRelated(cache, record)) continue;
    entries.push(entry);
    unindexedRecords.delete(record);
  }
  for (const record of unindexedRecords) {
    const related = source.getRelated(cache, record);
    entries.push({
      record,
      related,
      text: getRecordText(record) + source.buildRelatedText(related),
    });
  }
  return entries.sort((entry, other) =>
    entry.text < other.text ? -1 : Number(entry.text > other.text),
  );
}

function* iterateMatches<R>(
  entries: readonly SearchEntry<R, unknown>[],
  query: string,
): Generator<R, undefined> {
  const prefix = foldText(query.trim());
  const firstIndex = sortedIndexBy<{ text: string }>(entries, { text: prefix }, ({ text }) => text);
  for (const { record, text } of entries.slice(firstIndex)) {
    if (!text.startsWith(prefix)) break;
    yield record;
  }
  const matchesText = createTextMatcher(query);
  for (const { record, text } of entries)
    if (matchesText(text) && !text.startsWith(prefix)) yield record;
}

/** Selectors run on every render, so the index also keeps the matches of the last query. */
function createSearch<R extends SearchableRecord, Related>(
  source: SearchSource<R, Related>,
): (cache: RecordCache, query: string, options?: SearchOptions<R>) => R[] {
  const indexes = new WeakMap<RecordCache, SearchIndex<R, Related>>();

  return (cache, query, { limit = Infinity, isIncluded = () => true } = {}) => {
    const clients = cache.listRecords("clients");
    const animals = cache.listRecords("animals");
    let index = indexes.get(cache);
    if (!index || index.clients !== clients || index.animals !== animals) {
      index = { clients, animals, entries: updateEntries(cache, source, index?.entries ?? []) };
      indexes.set(cache, index);
    }
    if (index.lastSearch?.query !== query)
      index.lastSearch = { query, matches: [], iterator: iterateMatches(index.entries, query) };

    const { matches, iterator } = index.lastSearch;
    const results: R[] = [];
    for (let matchIndex = 0; results.length < limit; matchIndex += 1) {
      if (matchIndex === matches.length) matches.push(iterator.next().value);
      const record = matches[matchIndex];
      if (!record) break;
      if (isIncluded(record)) results.push(record);
    }
    return results;
  };
}

/** Sorted by name, with names that start with the query first. An empty query lists everyone. */
export const searchClients = createSearch({
  listRecords: (cache) => cache.listRecords("clients"),
  getRelated: (cache, client) => cache.listByField("animals", "clientId", client.id),
  buildRelatedText: (animals) => animals.map(getRecordText).join(""),
});

export const searchAnimals = createSearch({
  listRecords: (cache) => cache.listRecords("animals"),
  getRelated: (cache, animal) => cache.getRecord("clients", animal.clientId),
  buildRelatedText: getRecordText,
});

/** Leaves out the external animals, which are only ancestors in a pedigree. */
export function searchNonExternalAnimals(
  cache: RecordCache,
  query: string,
  { limit }: { limit: number },
): AnimalRead[] {
  return searchAnimals(cache, query, { limit, isIncluded: (animal) => !animal.isExternal });
}

/** Whether query matches the animal's own name or microchip, as opposed to its client. */
export function matchesAnimalItself(animal: AnimalRead, query: string): boolean {
  return createTextMatcher(query)(getRecordText(animal));
}
