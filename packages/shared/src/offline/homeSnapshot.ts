/**
 * A stored copy of the records that the top of Home shows in the next few days. With the batches
 * written after it, it lets Home appear before the rest of the cache has been read.
 */
import { compact, uniqBy } from "es-toolkit";

import { groupByCollection, readJsonValues } from "./cacheStorage";
import type { KeyValueStore } from "./platform";
import { listCacheEntries, type CacheEntry, type RecordCache } from "./RecordCache";
import { DAY_MS } from "../rules/time";
import { listAppointmentsInInterval } from "../selectors/appointments";
import { listCandidateStays } from "../selectors/stays";
import type { Changes } from "../types/api";
import type { CollectionName } from "../types/records";

const SNAPSHOT_KEY = "homeSnapshot";
/** Outlasts a long weekend. */
export const SNAPSHOT_LIFETIME_MS = 4 * DAY_MS;
/** Home counts the appointments of today and the six days after it. */
const HOME_RANGE_MS = 8 * DAY_MS;
const REFRESH_AGE_MS = DAY_MS / 2;
const REFRESH_VERSION_COUNT = 100;

export interface SnapshotOrigin {
  /** The feed's version when the snapshot was taken. */
  syncVersion: number;
  takenAtMs: number;
}

interface HomeSnapshot extends SnapshotOrigin {
  records: Partial<Changes>;
}

function findServerEntry(
  cache: RecordCache,
  collection: CollectionName,
  id: string | null | undefined,
): CacheEntry | undefined {
  const record = id ? cache.getServerRecord(collection, id) : undefined;
  return record && { collection, record };
}

/** The server's version of the animal, the client and the photo that Home shows with a record. */
function listReferencedEntries(
  cache: RecordCache,
  { collection, record }: CacheEntry,
): CacheEntry[] {
  if (!["animals", "appointments", "stays"].includes(collection)) return [];
  const animalId = "animalId" in record ? record.animalId : record.id;
  const animal = animalId ? cache.getServerRecord("animals", animalId) : undefined;
  return compact([
    findServerEntry(cache, "animals", animal?.id),
    findServerEntry(cache, "clients", animal?.clientId),
    findServerEntry(cache, "media", animal?.profileMediaId),
  ]);
}

/** Makes entries complete enough for Home to show them without the rest of the cache. */
export function addReferencedEntries(
  cache: RecordCache,
  entries: readonly CacheEntry[],
): CacheEntry[] {
  return uniqBy(
    [...entries, ...entries.flatMap((entry) => listReferencedEntries(cache, entry))],
    ({ record }) => record,
  );
}

function listHomeEntries(cache: RecordCache, nowMs: number): CacheEntry[] {
  const interval = {
    startMs: nowMs - 2 * DAY_MS,
    endMs: nowMs + SNAPSHOT_LIFETIME_MS + HOME_RANGE_MS,
  };
  const appointments = listAppointmentsInInterval(cache, interval);
  return listCacheEntries({
    organisations: cache.listRecords("organisations"),
    memberships: cache.listRecords("memberships"),
    locations: cache.listRecords("locations"),
    treatmentTypes: cache.listRecords("treatmentTypes"),
    boxes: cache.listRecords("boxes"),
    timeOff: cache.listRecords("timeOff").filter(({ end }) => Date.parse(end) > nowMs),
    bookingRequests: cache.listByField("bookingRequests", "status", "pending"),
    appointments,
    visitReports: appointments.flatMap(({ id }) =>
      cache.listByField("visitReports", "appointmentId", id),
    ),
    stays: listCandidateStays(cache, interval),
  });
}

/** cache must have no patches: the snapshot holds the server's records only. */
export function writeHomeSnapshot(
  store: KeyValueStore,
  cache: RecordCache,
  origin: SnapshotOrigin,
): Promise<void> {
  const entries = addReferencedEntries(cache, listHomeEntries(cache, origin.takenAtMs));
  const snapshot: HomeSnapshot = { ...origin, records: groupByCollection(entries) };
  return store.writeEntries([[SNAPSHOT_KEY, JSON.stringify(snapshot)]]);
}

/** A snapshot from the future was taken before the device's clock was set back. */
function isOlderThan({ takenAtMs }: SnapshotOrigin, maxAgeMs: number): boolean {
  const ageMs = Date.now() - takenAtMs;
  return ageMs < 0 || ageMs > maxAgeMs;
}

/** Rejects if the snapshot is missing, damaged or expired. */
export async function readHomeSnapshot(store: KeyValueStore): Promise<HomeSnapshot> {
  const [snapshot] = (await readJsonValues(store, [SNAPSHOT_KEY])) as [HomeSnapshot];
  if (isOlderThan(snapshot, SNAPSHOT_LIFETIME_MS))
    throw new Error(`The snapshot with takenAtMs=${snapshot.takenAtMs} has expired`);
  return snapshot;
}

export function needsNewSnapshot(origin: SnapshotOrigin | undefined, syncVersion: number): boolean {
  return (
    !origin ||
    isOlderThan(origin, REFRESH_AGE_MS) ||
    syncVersion - origin.syncVersion >= REFRESH_VERSION_COUNT
  );
}
