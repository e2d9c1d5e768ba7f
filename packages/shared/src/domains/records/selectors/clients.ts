import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { ClientRead } from "../../../types/api";
import { foldText } from "../rules/textSearch";

export function getClientSortKey({ firstName, lastName }: ClientRead): string {
  return foldText(`${lastName}\n${firstName}`.trim());
}

function getFirstLetterKeys(client: ClientRead): string[] {
  return [getClientSortKey(client).charAt(0)];
}

/** Filters and sorts one letter's clients at a time, until it has limit of them. */
export function listClientsBySurname(
  cache: RecordCache,
  {
    limit = Infinity,
    isIncluded = () => true,
  }: { limit?: number; isIncluded?: (client: ClientRead) => boolean } = {},
): ClientRead[] {
  let clients: ClientRead[] = [];
  for (const letter of cache.listKeys("clients", getFirstLetterKeys).sort()) {
    if (clients.length >= limit) break;
    const entries = cache
      .listByKey("clients", getFirstLetterKeys, letter)
      .filter(isIncluded)
      .map((client) => ({ client, sortKey: getClientSortKey(client), id: client.id }));
    clients = clients.concat(sortBy(entries, ["sortKey", "id"]).map(({ client }) => client));
  }
  return clients.slice(0, limit);
}
