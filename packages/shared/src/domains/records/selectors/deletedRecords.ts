import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "../../../types/api";

export function listAnimalsDeletedWithClient(cache: RecordCache, client: ClientRead): AnimalRead[] {
  return cache
    .listDeletedRecords("animals")
    .filter(({ clientId, deletedAt }) => clientId === client.id && deletedAt === client.deletedAt);
}

/** Includes deleted animals, because their appointments stay in the client's history. */
export function listAllClientAnimalIds(cache: RecordCache, clientId: string): string[] {
  const animals = [
    ...cache.listByField("animals", "clientId", clientId),
    ...cache.listDeletedRecords("animals").filter((animal) => animal.clientId === clientId),
  ];
  return animals.map(({ id }) => id).sort();
}

/** Latest first. An animal that was deleted with its client is covered by the client's entry. */
export function listRestorableRecords(cache: RecordCache): (ClientRead | AnimalRead)[] {
  const separatelyDeletedAnimals = cache
    .listDeletedRecords("animals")
    .filter(
      ({ clientId, deletedAt }) => cache.getRecord("clients", clientId)?.deletedAt !== deletedAt,
    );
  const records = [...cache.listDeletedRecords("clients"), ...separatelyDeletedAnimals];
  return sortBy(records, ["deletedAt"]).reverse();
}
