import { sortBy } from "es-toolkit";

import { formatClientName } from "../../../formatters/names";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "../../../types/api";
import { createTextMatcher, foldText } from "../rules/textSearch";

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

/** Matches names. A client is also found by the name of a deleted animal of theirs. */
export function searchDeletedRecords(
  cache: RecordCache,
  records: readonly (ClientRead | AnimalRead)[],
  query: string,
): (ClientRead | AnimalRead)[] {
  const matchesText = createTextMatcher(query);
  const animalMatchIds = new Set(
    cache
      .listDeletedRecords("animals")
      .filter(({ name }) => matchesText(foldText(name)))
      .flatMap(({ id, clientId }) => [id, clientId]),
  );
  return records.filter(
    (record) =>
      animalMatchIds.has(record.id) ||
      ("firstName" in record && matchesText(foldText(formatClientName(record)))),
  );
}
