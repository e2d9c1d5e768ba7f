import { buildClientDeletion } from "./deletion";
import { revokeMembership } from "../../../api/memberships";
import type { CacheEntry, RecordCache } from "../../../offline/cache/RecordCache";
import { buildCommandMutation, buildPatch } from "../../../offline/queue/mutationBuilders";
import type { Workspace } from "../../../offline/session/Workspace";
import { getCurrentInstant } from "../../../time/time";

/** A change that took away access or personal data, which a restore has brought back. */
export type RemovalKind = "revocation" | "erasure";

export function getRemovalKind({ collection, record }: CacheEntry): RemovalKind | undefined {
  if (collection === "memberships" && "status" in record && record.status === "revoked")
    return "revocation";
  return "erasedAt" in record && record.erasedAt ? "erasure" : undefined;
}

/** False if the removal has been repeated, or if its record is newer than the backup. */
export function needsRepeating(cache: RecordCache, entry: CacheEntry): boolean {
  const record = cache.getRecord(entry.collection, entry.record.id);
  return Boolean(getRemovalKind(entry) && record && !getRemovalKind({ ...entry, record }));
}

export async function repeatRemoval(workspace: Workspace, entry: CacheEntry): Promise<void> {
  const { id } = entry.record;
  if (getRemovalKind(entry) === "revocation") {
    await revokeMembership(workspace.http, id, {});
    return workspace.syncRecords();
  }
  const isDeleted = Boolean(workspace.cache.getRecord("clients", id)?.deletedAt);
  await workspace.saveMutations(
    isDeleted ? undefined : buildClientDeletion(workspace.cache, id),
    buildCommandMutation("erase", {}, [
      buildPatch("clients", id, { erasedAt: getCurrentInstant() }),
    ]),
  );
}
