import { chunk } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { RecordOf } from "../../../types/records";
import { createTextMatcher, foldText } from "../rules/textSearch";

const STEP_RECORD_COUNT = 300;

export type SearchableCollection = "clients" | "animals";

export interface SearchSource<C extends SearchableCollection, Related> {
  collection: C;
  getName: (record: RecordOf<C>) => string;
  /** The other records that record is found by. The result keeps its identity until they change. */
  getRelated: (cache: RecordCache, record: RecordOf<C>) => Related;
  /** The result starts with the record's folded name, so it is also the sort key. */
  buildText: (record: RecordOf<C>, related: Related) => string;
}

export interface SearchOptions<R> {
  /** The search stops at this many results, so a short query does not scan every record. */
  limit?: number;
  isIncluded?: (record: R) => boolean;
}

interface SearchEntry<R, Related> {
  record: R;
  related: Related;
  text: string;
}

interface Search<R> {
  query: string;
  /** What iterator has produced so far. */
  matches: R[];
  iterator: Iterator<R>;
}

/**
 * One collection's search text in order of name. It is partitioned by initial, and a partition is
 * built or updated only when a search reaches it.
 */
export class SearchIndex<C extends SearchableCollection, Related> {
  private readonly entriesByInitial = new Map<string, SearchEntry<RecordOf<C>, Related>[]>();
  private readonly currentInitials = new Set<string>();
  private indexedLists: unknown[] = [];
  /** Selectors run on every render, so the last search is kept. */
  private lastSearch?: Search<RecordOf<C>>;

  constructor(
    private readonly cache: RecordCache,
    private readonly source: SearchSource<C, Related>,
  ) {}

  findRecords(
    query: string,
    { limit = Infinity, isIncluded = () => true }: SearchOptions<RecordOf<C>> = {},
  ): RecordOf<C>[] {
    this.invalidateAfterChange();
    if (this.lastSearch?.query !== query)
      this.lastSearch = { query, matches: [], iterator: this.iterateMatches(query) };

    const { matches, iterator } = this.lastSearch;
    const results = matches.filter(isIncluded).slice(0, limit);
    while (results.length < limit) {
      const { done, value } = iterator.next();
      if (done) break;
      matches.push(value);
      if (isIncluded(value)) results.push(value);
    }
    return results;
  }

  /** Does the work of a search through every record. Searches and changes may occur at each yield. */
  *updateInSteps(): Generator<void> {
    for (const initial of this.listInitials()) {
      yield;
      if (!this.entriesByInitial.has(initial)) yield* this.createEntriesInSteps(initial);
      this.invalidateAfterChange();
      this.listEntries(initial);
    }
  }

  private readonly getInitialKeys = (record: RecordOf<C>): string[] => [
    foldText(this.source.getName(record)).charAt(0),
  ];

  private listInitials(): string[] {
    return this.cache.listKeys(this.source.collection, this.getInitialKeys).sort();
  }

  private listRecords(initial: string): readonly RecordOf<C>[] {
    return this.cache.listByKey(this.source.collection, this.getInitialKeys, initial);
  }

  private createEntry(record: RecordOf<C>): SearchEntry<RecordOf<C>, Related> {
    const related = this.source.getRelated(this.cache, record);
    return { record, related, text: this.source.buildText(record, related) };
  }

  /** The entries are unsorted and may be stale. listEntries reuses those that are still current. */
  private *createEntriesInSteps(initial: string): Generator<void> {
    const entries: SearchEntry<RecordOf<C>, Related>[] = [];
    for (const records of chunk(this.listRecords(initial), STEP_RECORD_COUNT)) {
      entries.push(...records.map((record) => this.createEntry(record)));
      if (records.length === STEP_RECORD_COUNT) yield;
    }
    if (!this.entriesByInitial.has(initial)) this.entriesByInitial.set(initial, entries);
  }

  private invalidateAfterChange(): void {
    const lists = [this.cache.listRecords("clients"), this.cache.listRecords("animals")];
    if (lists.every((list, index) => list === this.indexedLists[index])) return;
    this.indexedLists = lists;
    this.currentInitials.clear();
    this.lastSearch = undefined;
  }

  /** Names that start with query come first. */
  private *iterateMatches(query: string): Generator<RecordOf<C>> {
    const prefix = foldText(query.trim());
    const initials = this.listInitials();
    for (const initial of prefix === "" ? initials : [prefix.charAt(0)])
      for (const { record, text } of this.listEntries(initial))
        if (text.startsWith(prefix)) yield record;
    if (prefix === "") return;

    const matchesText = createTextMatcher(query);
    for (const initial of initials)
      yield* this.listEntries(initial)
        .filter(({ text }) => matchesText(text) && !text.startsWith(prefix))
        .map(({ record }) => record);
  }

  /** Reuses each previous entry whose records are unchanged. */
  private listEntries(initial: string): SearchEntry<RecordOf<C>, Related>[] {
    const previousEntries = this.entriesByInitial.get(initial) ?? [];
    if (this.currentInitials.has(initial)) return previousEntries;

    const entriesByRecord = new Map(previousEntries.map((entry) => [entry.record, entry]));
    const entries = this.listRecords(initial)
      .map((record) => {
        const entry = entriesByRecord.get(record);
        return entry && entry.related === this.source.getRelated(this.cache, record)
          ? entry
          : this.createEntry(record);
      })
      .sort((entry, other) => (entry.text < other.text ? -1 : Number(entry.text > other.text)));
    this.entriesByInitial.set(initial, entries);
    this.currentInitials.add(initial);
    return entries;
  }
}
