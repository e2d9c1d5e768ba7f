/** One search over clients and their animals, by name, phone, email or microchip. */
import { formatClientName } from "../formatters/names";
import type { RecordCache } from "../offline/RecordCache";
import {
  createTextMatcher,
  extractDigits,
  foldText,
  normaliseMicrochip,
} from "../rules/textSearch";
import type { AnimalRead, ClientRead } from "../types/api";

interface SearchEntry<R> {
  record: R;
  /** Starts with the record's folded name, so it is also the sort key. */
  text: string;
}

/** Cached records are immutable, so a record's text is computed once. */
const recordTexts = new WeakMap<ClientRead | AnimalRead, string>();

function getRecordText(record: ClientRead | AnimalRead | undefined): string {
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

type SearchFunction<R> = (cache: RecordCache, query: string) => R[];

/** The entries are rebuilt only when a client or an animal has changed. */
function createSearch<R>(
  buildEntries: (cache: RecordCache) => SearchEntry<R>[],
): SearchFunction<R> {
  const indexes = new WeakMap<
    RecordCache,
    { clients: unknown; animals: unknown; entries: SearchEntry<R>[] }
  >();

  return (cache, query) => {
    const clients = cache.listRecords("clients");
    const animals = cache.listRecords("animals");
    let index = indexes.get(cache);
    if (!index || index.clients !== clients || index.animals !== animals) {
      const entries = buildEntries(cache).sort((entry, other) =>
        entry.text < other.text ? -1 : Number(entry.text > other.text),
      );
      index = { clients, animals, entries };
      indexes.set(cache, index);
    }

    const matchesText = createTextMatcher(query);
    const prefix = foldText(query.trim());
    const prefixMatches: R[] = [];
    const otherMatches: R[] = [];
    for (const { record, text } of index.entries) {
      if (text.startsWith(prefix)) prefixMatches.push(record);
      else if (matchesText(text)) otherMatches.push(record);
    }
    return prefixMatches.concat(otherMatches);
  };
}

/** Sorted by name, with names that start with the query first. An empty query lists everyone. */
export const searchClients = createSearch((cache) =>
  cache.listRecords("clients").map((client) => ({
    record: client,
    text:
      getRecordText(client) +
      cache.listByField("animals", "clientId", client.id).map(getRecordText).join(""),
  })),
);

export const searchAnimals = createSearch((cache) =>
  cache.listRecords("animals").map((animal) => ({
    record: animal,
    text: getRecordText(animal) + getRecordText(cache.getRecord("clients", animal.clientId)),
  })),
);

/** Leaves out the external animals, which are only ancestors in a pedigree. */
export function searchNonExternalAnimals(cache: RecordCache, query: string): AnimalRead[] {
  return searchAnimals(cache, query).filter((animal) => !animal.isExternal);
}

/** Whether query matches the animal's own name or microchip, as opposed to its client. */
export function matchesAnimalItself(animal: AnimalRead, query: string): boolean {
  return createTextMatcher(query)(getRecordText(animal));
}
