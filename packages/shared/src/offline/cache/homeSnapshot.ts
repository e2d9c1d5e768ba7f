/**
 * A stored copy of the records that the top of Home shows in the next few days. With the batches
 * written after it, it lets Home appear before the rest of the cache has been read.
 */
import { compact, uniqBy } from "es-toolkit";

import { groupByCollection, readJsonValues } from "./cacheStorage";
import { listCacheEntries, type CacheEntry, type RecordCache } from "./RecordCache";
import { listCandidateStays } from "../../domains/boarding/selectors/stays";
import { listAppointmentsInInterval } from "../../domains/scheduling/selectors/appointments";
import { DAY_MS } from "../../time/time";
import type { Changes } from "../../types/api";
import type { CollectionName } from "../../types/records";
import type { Workspace } from "../session/Workspace";
import type { KeyValueStore } from "../storage/platform";

const SNAPSHOT_KEY = "homeSnapshot";
/** Covers a business that is closed for three days. */
export const SNAPSHOT_LIFETIME_MS = 4 * DAY_MS;
/** Home shows today and six more dates. Each side has an extra day for clock changes. */
const HOME_PAST_RANGE_MS = 2 * DAY_MS;
const HOME_FUTURE_RANGE_MS = 8 * DAY_MS;
const REFRESH_AGE_MS = DAY_MS / 2;
const REFRESH_VERSION_COUNT = 100;

export interface SnapshotMetadata {
  /** The feed's version when the snapshot was created. */
  syncVersion: number;
  createdAtMs: number;
}

interface HomeSnapshot extends SnapshotMetadata {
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
    startMs: nowMs - HOME_PAST_RANGE_MS,
    endMs: nowMs + SNAPSHOT_LIFETIME_MS + HOME_FUTURE_RANGE_MS,
  };
  const appointments = listAppointmentsInInterval(cache, interval);
  return listCacheEntries({
    organisations: cache.listRecords("organisations"),
    memberships: cache.listRecords("memberships"),
    locations: cache.listRecords("locations"),
    treatmentTypes: [
      ...cache.listRecords("treatmentTypes"),
      ...cache.listDeletedRecords("treatmentTypes"),
    ],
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
  metadata: SnapshotMetadata,
): Promise<void> {
  const entries = addReferencedEntries(cache, listHomeEntries(cache, metadata.createdAtMs));
  const snapshot: HomeSnapshot = { ...metadata, records: groupByCollection(entries) };
  return store.writeEntries([[SNAPSHOT_KEY, JSON.stringify(snapshot)]]);
}

/** A snapshot from the future was created before the device's clock was set back. */
function isOlderThan({ createdAtMs }: SnapshotMetadata, maxAgeMs: number): boolean {
  const ageMs = Date.now() - createdAtMs;
  return ageMs < 0 || ageMs > maxAgeMs;
}

/** Rejects if the snapshot is missing, damaged or expired. */
export async function readHomeSnapshot(store: KeyValueStore): Promise<HomeSnapshot> {
  const [snapshot] = (await readJsonValues(store, [SNAPSHOT_KEY])) as [HomeSnapshot];
  if (isOlderThan(snapshot, SNAPSHOT_LIFETIME_MS))
    throw new Error(`The snapshot with createdAtMs=${snapshot.createdAtMs} has expired`);
  return snapshot;
}

export function needsNewSnapshot(
  metadata: SnapshotMetadata | undefined,
  syncVersion: number,
): boolean {
  return (
    !metadata ||
    isOlderThan(metadata, REFRESH_AGE_MS) ||
    syncVersion - metadata.syncVersion >= REFRESH_VERSION_COUNT
  );
}

/** Whether the cache holds the record, with its animal and its client. */
function hasRecordWithReferences(
  cache: RecordCache,
  collection: CollectionName,
  id: string,
): boolean {
  const record = cache.getRecord(collection, id);
  if (!record) return false;
  if ("animalId" in record && record.animalId)
    return hasRecordWithReferences(cache, "animals", record.animalId);
  if ("clientId" in record && record.clientId)
    return hasRecordWithReferences(cache, "clients", record.clientId);
  return true;
}

/** Whether the loaded records are enough to show what is queued. A rejection may name any record. */
export function coversQueues({ cache, queue, uploadQueue }: Workspace): boolean {
  return (
    queue.rejectedMutations.length === 0 &&
    queue.mutations
      .flatMap(({ recordPatches }) => recordPatches)
      .every(({ collection, id }) => hasRecordWithReferences(cache, collection, id)) &&
    uploadQueue.uploads.every(({ id }) => hasRecordWithReferences(cache, "media", id))
  );
}
