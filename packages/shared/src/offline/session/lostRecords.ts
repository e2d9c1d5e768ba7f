/** Finds the records on this device that a restored backup lacks. */
import { minBy } from "es-toolkit";

import type { Workspace } from "./Workspace";
import type { RestoredBackup } from "../../types/api";
import type { Mutation } from "../queue/mutation";

/** An organisation with data on this device, whose membership a restored backup lacks. */
export interface MissingOrganisation {
  orgId: string;
  /** Differs from the current user's id if the backup also lacked the account. */
  userId: string;
}

function getPatchedIds(mutations: readonly Mutation[]): Set<string> {
  return new Set(mutations.flatMap(({ recordPatches }) => recordPatches.map(({ id }) => id)));
}

export function saveLostRecords(
  { cache, queue, lostRecordStore }: Workspace,
  { syncVersion, backupTime }: RestoredBackup,
): Promise<void> {
  // The server had committed these changes too, but no pull has brought their versions.
  const acknowledgedIds = getPatchedIds(
    queue.mutations.filter(({ isAcknowledged }) => isAcknowledged),
  );
  const lostEntries = cache
    .listAllEntries()
    .filter(({ record }) => record.syncVersion > syncVersion || acknowledgedIds.has(record.id));
  return lostRecordStore.addRecords(lostEntries, backupTime);
}

/**
 * Adds the records that only source holds to target's lost records. If source's user created the
 * organisation, the server has none of them. Otherwise only the queued changes are listed.
 */
export async function copyLostRecords(source: Workspace, target: Workspace): Promise<void> {
  await source.loadFromStorage();
  const memberships = source.cache.listRecords("memberships");
  const membership = memberships.find(({ userId }) => userId === source.userId);
  if (!membership) return;

  const isCreator = membership === minBy(memberships, ({ createdAt }) => Date.parse(createdAt));
  const queuedIds = getPatchedIds(source.queue.mutations);
  const entries = source.cache
    .listAllEntries()
    .filter(({ record }) => isCreator || queuedIds.has(record.id));
  await target.lostRecordStore.addRecords(entries, membership.createdAt);
}
