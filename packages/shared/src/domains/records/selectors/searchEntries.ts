/** The sorted texts that a search scans. */
import { difference } from "es-toolkit";

import { getClientSortKey } from "./clients";
import { formatClientName } from "../../../formatters/names";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "../../../types/api";
import { extractDigits, foldText, normaliseMicrochip } from "../rules/textSearch";

export interface SearchEntry<R> {
  record: R;
  /** Starts with the record's folded name. */
  text: string;
  /** Starts with an animal's name or a client's surname. */
  sortKey: string;
}

interface SearchEntries {
  clientEntries: SearchEntry<ClientRead>[];
  animalEntries: SearchEntry<AnimalRead>[];
}

/** Each list keeps its identity until one of its records changes. */
interface SearchedRecords {
  clients: readonly ClientRead[];
  animals: readonly AnimalRead[];
}

type Snapshot = SearchedRecords & SearchEntries;

const snapshotsByLoad = new WeakMap<object, Snapshot>();

export function buildAnimalText({ name, microchip }: AnimalRead): string {
  return `${foldText(name)}\n${normaliseMicrochip(microchip ?? "")}\n`;
}

function buildClientText(client: ClientRead): string {
  return `${foldText(formatClientName(client))}\n${foldText(client.email ?? "")}\n${extractDigits(client.phone ?? "")}\n`;
}

function compareEntries<R extends { id: string }>(
  entry: SearchEntry<R>,
  other: SearchEntry<R>,
): number {
  if (entry.sortKey === other.sortKey) return entry.record.id < other.record.id ? -1 : 1;
  return entry.sortKey < other.sortKey ? -1 : 1;
}

/** A client's text includes its animals', and an animal's text includes its client's. */
function buildEntries({ clients, animals }: SearchedRecords): SearchEntries {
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
  return { clientEntries, animalEntries };
}

/** Both versions of each record that differs between the lists. */
function listChangedRecords<R>(previousRecords: readonly R[], records: readonly R[]): R[] {
  if (previousRecords === records) return [];
  return [...difference(previousRecords, records), ...difference(records, previousRecords)];
}

/** Rebuilds only the entries of the clients that have changed, or whose animals have. */
function updateEntries(previous: Snapshot, { clients, animals }: SearchedRecords): SearchEntries {
  const changedClientIds = new Set([
    ...listChangedRecords(previous.clients, clients).map(({ id }) => id),
    ...listChangedRecords(previous.animals, animals).map(({ clientId }) => clientId),
  ]);
  const { clientEntries, animalEntries } = buildEntries({
    clients: clients.filter(({ id }) => changedClientIds.has(id)),
    animals: animals.filter(({ clientId }) => changedClientIds.has(clientId)),
  });
  return {
    clientEntries: previous.clientEntries
      .filter(({ record }) => !changedClientIds.has(record.id))
      .concat(clientEntries),
    animalEntries: previous.animalEntries
      .filter(({ record }) => !changedClientIds.has(record.clientId))
      .concat(animalEntries),
  };
}

export function getSearchEntries(cache: RecordCache): SearchEntries {
  const records = { clients: cache.listRecords("clients"), animals: cache.listRecords("animals") };
  const previous = snapshotsByLoad.get(cache.getLoadKey());
  if (previous?.clients === records.clients && previous.animals === records.animals)
    return previous;

  const entries = previous ? updateEntries(previous, records) : buildEntries(records);
  entries.clientEntries.sort(compareEntries);
  entries.animalEntries.sort(compareEntries);
  snapshotsByLoad.set(cache.getLoadKey(), { ...records, ...entries });
  return entries;
}
