import { minBy } from "es-toolkit";

import type { Workspace } from "./Workspace";

/** An organisation with data on this device, whose membership a restored backup lacks. */
export interface MissingOrganisation {
  orgId: string;
  /** Differs from the current user's id if the backup also lacked the account. */
  userId: string;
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
  const queuedIds = new Set(
    source.queue.mutations.flatMap(({ recordPatches }) => recordPatches.map(({ id }) => id)),
  );
  const entries = source.cache
    .listAllEntries()
    .filter(({ record }) => isCreator || queuedIds.has(record.id));
  await target.lostRecordStore.addRecords(entries, membership.createdAt);
}
