import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "../../../types/api";

export function listAnimalsDeletedWithClient(cache: RecordCache, client: ClientRead): AnimalRead[] {
  return cache
    .listDeletedRecords("animals")
    .filter(({ clientId, deletedAt }) => clientId === client.id && deletedAt === client.deletedAt);
}

/** A merge and an erasure are final, and an erased client's animals cannot be without them. */
export function isRestorable(cache: RecordCache, record: ClientRead | AnimalRead): boolean {
  const client = "species" in record ? cache.getRecord("clients", record.clientId) : record;
  return !record.mergedIntoId && !client?.erasedAt;
}

/** Latest first. An animal that was deleted with its client is covered by the client's entry. */
export function listRestorableRecords(cache: RecordCache): (ClientRead | AnimalRead)[] {
  const separatelyDeletedAnimals = cache
    .listDeletedRecords("animals")
    .filter(
      ({ clientId, deletedAt }) => cache.getRecord("clients", clientId)?.deletedAt !== deletedAt,
    );
  const records = [...cache.listDeletedRecords("clients"), ...separatelyDeletedAnimals];
  return sortBy(
    records.filter((record) => isRestorable(cache, record)),
    ["deletedAt"],
  ).reverse();
}
