import { listDebtors } from "@faunaday/shared/domains/billing/selectors/balances";
import { listClientsBySurname } from "@faunaday/shared/domains/records/selectors/clients";
import { searchAnimals, searchClients } from "@faunaday/shared/domains/records/selectors/search";
import {
  findDueRebooking,
  type DueRebooking,
} from "@faunaday/shared/domains/scheduling/selectors/rebooking";
import {
  getPresentIds,
  searchAnimalsByAttendance,
  type AttendanceQuery,
} from "@faunaday/shared/domains/workflows/selectors/attendance";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";

export type ListedRecord = ClientRead | AnimalRead;
export type ListKind = "clients" | "animals";
export type ListFilter = "all" | "here" | "rebook" | "owes";

export interface ListCriteria {
  listKind: ListKind;
  filter: ListFilter;
  query: string;
}

export function isAnimal(record: ListedRecord): record is AnimalRead {
  return "species" in record;
}

export function findRecordRebooking(
  cache: RecordCache,
  record: ListedRecord,
  nowMs: number,
): DueRebooking | undefined {
  const animals = isAnimal(record) ? [record] : cache.listByField("animals", "clientId", record.id);
  return findDueRebooking(cache, animals, nowMs);
}

function createPredicate(
  cache: RecordCache,
  filter: ListFilter,
  attendanceQuery: AttendanceQuery,
): ((record: ListedRecord) => boolean) | undefined {
  if (filter === "all") return undefined;
  if (filter === "rebook")
    return (record) => findRecordRebooking(cache, record, attendanceQuery.nowMs) !== undefined;
  if (filter === "owes") {
    const debtorIds = new Set<string | null>(listDebtors(cache).map(({ id }) => id));
    return (record) => debtorIds.has(isAnimal(record) ? record.clientId : record.id);
  }
  const presentIds = getPresentIds(cache, attendanceQuery);
  return ({ id }) => presentIds.has(id);
}

export function listMatchingRecords(
  cache: RecordCache,
  { listKind, filter, query }: ListCriteria,
  options: AttendanceQuery & { limit: number },
): ListedRecord[] {
  const searchOptions = {
    limit: options.limit,
    isIncluded: createPredicate(cache, filter, options),
  };
  if (listKind === "clients")
    return query === ""
      ? listClientsBySurname(cache, searchOptions)
      : searchClients(cache, query, searchOptions);
  return filter === "all"
    ? searchAnimalsByAttendance(cache, query, options)
    : searchAnimals(cache, query, searchOptions);
}
