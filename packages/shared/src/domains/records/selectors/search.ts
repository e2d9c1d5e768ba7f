/** One search over clients and their animals, by name, phone, email or microchip. */
import {
  SearchIndex,
  type SearchableCollection,
  type SearchOptions,
  type SearchSource,
} from "./SearchIndex";
import { formatClientName } from "../../../formatters/names";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "../../../types/api";
import {
  createTextMatcher,
  extractDigits,
  foldText,
  normaliseMicrochip,
} from "../rules/textSearch";

function buildAnimalText({ name, microchip }: AnimalRead): string {
  return `${foldText(name)}\n${normaliseMicrochip(microchip ?? "")}\n`;
}

function buildClientText(client: ClientRead | undefined): string {
  if (!client) return "";
  return `${foldText(`${formatClientName(client)}\n${client.email ?? ""}`)}\n${extractDigits(client.phone ?? "")}\n`;
}

function createIndexGetter<C extends SearchableCollection, Related>(
  source: SearchSource<C, Related>,
): (cache: RecordCache) => SearchIndex<C, Related> {
  const indexes = new WeakMap<RecordCache, SearchIndex<C, Related>>();
  return (cache) => {
    const index = indexes.get(cache) ?? new SearchIndex(cache, source);
    indexes.set(cache, index);
    return index;
  };
}

const getClientIndex = createIndexGetter({
  collection: "clients",
  getName: formatClientName,
  getRelated: (cache, client) => cache.listByField("animals", "clientId", client.id),
  buildText: (client, animals) =>
    [buildClientText(client), ...animals.map(buildAnimalText)].join(""),
});

const getAnimalIndex = createIndexGetter({
  collection: "animals",
  getName: (animal) => animal.name,
  getRelated: (cache, animal) => cache.getRecord("clients", animal.clientId),
  buildText: (animal, client) => [buildAnimalText(animal), buildClientText(client)].join(""),
});

/** Each step is short, so that a caller can run them between frames. */
export function* updateSearchIndexes(cache: RecordCache): Generator<void> {
  yield* getAnimalIndex(cache).updateInSteps();
  yield* getClientIndex(cache).updateInSteps();
}

/** Sorted by name, with names that start with the query first. An empty query lists everyone. */
export function searchClients(
  cache: RecordCache,
  query: string,
  options?: SearchOptions<ClientRead>,
): ClientRead[] {
  return getClientIndex(cache).findRecords(query, options);
}

export function searchAnimals(
  cache: RecordCache,
  query: string,
  options?: SearchOptions<AnimalRead>,
): AnimalRead[] {
  return getAnimalIndex(cache).findRecords(query, options);
}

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
