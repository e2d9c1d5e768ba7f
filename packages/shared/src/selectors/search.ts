/** One search over clients and their animals, by name, phone, email or microchip. */
import {
  SearchIndex,
  type SearchableCollection,
  type SearchOptions,
  type SearchSource,
} from "./SearchIndex";
import { formatClientName } from "../formatters/names";
import type { RecordCache } from "../offline/RecordCache";
import {
  createTextMatcher,
  extractDigits,
  foldText,
  normaliseMicrochip,
} from "../rules/textSearch";
import type { AnimalRead, ClientRead } from "../types/api";
import type { RecordOf } from "../types/records";

function buildAnimalText({ name, microchip }: AnimalRead): string {
  return `${foldText(name)}\n${normaliseMicrochip(microchip ?? "")}\n`;
}

function buildClientText(client: ClientRead | undefined): string {
  if (!client) return "";
  return `${foldText(`${formatClientName(client)}\n${client.email ?? ""}`)}\n${extractDigits(client.phone ?? "")}\n`;
}

function createSearch<C extends SearchableCollection, Related>(
  source: SearchSource<C, Related>,
): (cache: RecordCache, query: string, options?: SearchOptions<RecordOf<C>>) => RecordOf<C>[] {
  const indexes = new WeakMap<RecordCache, SearchIndex<C, Related>>();
  return (cache, query, options) => {
    const index = indexes.get(cache) ?? new SearchIndex(cache, source);
    indexes.set(cache, index);
    return index.findRecords(query, options);
  };
}

/** Sorted by name, with names that start with the query first. An empty query lists everyone. */
export const searchClients = createSearch({
  collection: "clients",
  getName: formatClientName,
  getRelated: (cache, client) => cache.listByField("animals", "clientId", client.id),
  buildText: (client, animals) =>
    [buildClientText(client), ...animals.map(buildAnimalText)].join(""),
});

export const searchAnimals = createSearch({
  collection: "animals",
  getName: (animal) => animal.name,
  getRelated: (cache, animal) => cache.getRecord("clients", animal.clientId),
  buildText: (animal, client) => [buildAnimalText(animal), buildClientText(client)].join(""),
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
  return createTextMatcher(query)(buildAnimalText(animal));
}
