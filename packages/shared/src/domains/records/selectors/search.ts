/** One search over clients and their animals, by name, phone, email or microchip. */
import { getClientSortKey } from "./clients";
import { formatClientName } from "../../../formatters/names";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "../../../types/api";
import {
  createTextMatcher,
  extractDigits,
  foldText,
  isNumberQuery,
  normaliseMicrochip,
} from "../rules/textSearch";

export type SearchableCollection = "clients" | "animals";

interface SearchOptions<R> {
  limit?: number;
  isIncluded?: (record: R) => boolean;
}

interface SearchEntry<R> {
  record: R;
  /** Starts with the record's folded name. */
  text: string;
  /** Starts with an animal's name or a client's surname. */
  sortKey: string;
}

interface SearchEntries {
  /** The list that the entries were built from. It keeps its identity until an animal changes. */
  animals: readonly AnimalRead[];
  clientEntries: SearchEntry<ClientRead>[];
  animalEntries: SearchEntry<AnimalRead>[];
}

const EMAIL_DOMAIN_PATTERN = /@.*/;
const EMAIL_QUERY_PATTERN = /[@.]/;

/** Keyed by the list, so that the entries are freed when an organisation's records are released. */
const entriesByClients = new WeakMap<readonly ClientRead[], SearchEntries>();

function buildAnimalText({ name, microchip }: AnimalRead): string {
  return `${foldText(name)}\n${normaliseMicrochip(microchip ?? "")}\n`;
}

function buildClientText(client: ClientRead): string {
  return `${foldText(formatClientName(client))}\n${foldText(client.email ?? "")}\n${extractDigits(client.phone ?? "")}\n`;
}

function compareEntries({ sortKey }: SearchEntry<unknown>, other: SearchEntry<unknown>): number {
  return sortKey < other.sortKey ? -1 : Number(sortKey > other.sortKey);
}

/** A client's text includes its animals', and an animal's text includes its client's. */
function buildEntries(
  clients: readonly ClientRead[],
  animals: readonly AnimalRead[],
): SearchEntries {
  const clientTexts = new Map<string | null, string>(
    clients.map((client) => [client.id, buildClientText(client)]),
  );
  const animalTextsByClientId = new Map<string | null, string>();
  const animalEntries: SearchEntry<AnimalRead>[] = [];
  for (const animal of animals) {
    const { clientId } = animal;
    const animalText = buildAnimalText(animal);
    animalTextsByClientId.set(clientId, (animalTextsByClientId.get(clientId) ?? "") + animalText);
    const text = [animalText, clientTexts.get(clientId)].join("");
    animalEntries.push({ record: animal, text, sortKey: text });
  }
  const clientEntries = clients.map((client) => ({
    record: client,
    text: [clientTexts.get(client.id), animalTextsByClientId.get(client.id)].join(""),
    sortKey: getClientSortKey(client),
  }));
  return {
    animals,
    clientEntries: clientEntries.sort(compareEntries),
    animalEntries: animalEntries.sort(compareEntries),
  };
}

function getEntries(cache: RecordCache): SearchEntries {
  const clients = cache.listRecords("clients");
  const animals = cache.listRecords("animals");
  let entries = entriesByClients.get(clients);
  if (entries?.animals !== animals) {
    entries = buildEntries(clients, animals);
    entriesByClients.set(clients, entries);
  }
  return entries;
}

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
  return filterEntries(getEntries(cache).clientEntries, query, options);
}

export function searchAnimals(
  cache: RecordCache,
  query: string,
  options?: SearchOptions<AnimalRead>,
): AnimalRead[] {
  return filterEntries(getEntries(cache).animalEntries, query, options);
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
