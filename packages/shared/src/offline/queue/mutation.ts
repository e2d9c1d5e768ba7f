import type { ErrorResponse } from "../../types/api";
import type { AnyRecord, RecordPatch } from "../../types/records";
import type { RecordCache } from "../cache/RecordCache";

export interface MutationRequest {
  method: "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  body?: Record<string, unknown>;
}

export interface Mutation {
  request: MutationRequest;
  /** The optimistic update, applied until the server's result is pulled. The first is the target. */
  recordPatches: [RecordPatch, ...RecordPatch[]];
  /** Ids in the request that are not reference fields of a patch, such as a command's arguments. */
  otherReferencedIds?: readonly string[];
  /** It is sent only after the earlier changes to these records, and after their files. */
  awaitedRecordIds?: readonly string[];
  /** Marks a command that cannot be undone. Like every DELETE, it is sent with seenVersion. */
  isDestructive?: boolean;
  /** How long it stays stored but unsent, so that the user can undo it. Later mutations wait too. */
  sendDelayMs?: number;
}

export const QUEUE_FORMAT_VERSION = 1;

export interface QueuedMutation extends Mutation {
  formatVersion: typeof QUEUE_FORMAT_VERSION;
  /** Also the request's Idempotency-Key. */
  id: string;
  sequence: number;
  /** By the device's clock. */
  editedAtMs: number;
  /** By the server's clock: when the records that the user saw were pulled. 0 before any pull. */
  lastPullTimeMs: number;
  /** The feed's syncVersion of the records that the user saw. */
  seenVersion?: number;
  /** The edit time by the server's clock. It is set before the first attempt, and never changes. */
  correctedTimeMs?: number;
  serverErrorCount: number;
  /** Set once the server has committed it. It stays applied until its result is pulled. */
  isAcknowledged?: boolean;
  /** Set once the server has rejected it. It then shows under "Needs attention". */
  rejection?: ErrorResponse;
}

export function getTargetPatch(mutation: Mutation): RecordPatch {
  return mutation.recordPatches[0];
}

/** False for the patch of a command that only names its record, such as an email. */
export function changesRecord({ fields }: RecordPatch): boolean {
  return Object.keys(fields).length > 0;
}

/** Also returns the record of a rejected creation, which the cache omits. */
export function getPatchedRecord(cache: RecordCache, patch: RecordPatch): AnyRecord | undefined {
  return cache.getRecord(patch.collection, patch.id) ?? cache.applyPatches(patch.id, [patch]);
}

/** The text that each free-text field held when the edit began. */
export function getBaseValues({ request }: Mutation): Record<string, unknown> {
  return (request.body?.baseValues ?? {}) as Record<string, unknown>;
}

export function isUnacknowledged(mutation: QueuedMutation): boolean {
  return !mutation.isAcknowledged;
}

/** Whether the sender will still send it, possibly after an earlier rejection is resolved. */
export function isPending(mutation: QueuedMutation): boolean {
  return isUnacknowledged(mutation) && !mutation.rejection;
}

/** The rest of sendDelayMs. It is 0 if the device's clock has been set back since the edit. */
export function getRemainingDelayMs({ editedAtMs, sendDelayMs = 0 }: QueuedMutation): number {
  const elapsedMs = Date.now() - editedAtMs;
  return elapsedMs < 0 ? 0 : Math.max(0, sendDelayMs - elapsedMs);
}

/** Whether it carries a form's input, as opposed to a command or a deletion. */
export function isFormEdit(mutation: Mutation): boolean {
  return (
    Boolean(getTargetPatch(mutation).isCreation) ||
    ["PATCH", "PUT"].includes(mutation.request.method)
  );
}
