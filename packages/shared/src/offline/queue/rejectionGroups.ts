import { groupBy } from "es-toolkit";

import { listBlockedMutations } from "./blocking";
import { getPatchedRecord, getTargetPatch, type QueuedMutation } from "./mutation";
import type { ErrorResponse } from "../../types/api";
import type { RecordCache } from "../cache/RecordCache";

export type RejectedMutation = QueuedMutation & { rejection: ErrorResponse };

/** Rejections that the user resolves together: a series, or edits of one record with one cause. */
export interface RejectionGroup {
  mutations: [RejectedMutation, ...RejectedMutation[]];
  /** The later mutations of the first one's record that it blocks. */
  blockedMutations: QueuedMutation[];
  isSeries: boolean;
}

function isRejected(mutation: QueuedMutation): mutation is RejectedMutation {
  return mutation.rejection !== undefined;
}

function getGroupKey(cache: RecordCache, mutation: RejectedMutation): string {
  const { method, path } = mutation.request;
  const patch = getTargetPatch(mutation);
  const record = getPatchedRecord(cache, patch);
  const seriesId = record && "seriesId" in record ? record.seriesId : null;
  // Each record_changed needs its own decision, because each overrides a different change.
  if (mutation.rejection.code === "record_changed") return mutation.id;
  return seriesId
    ? `${method} ${path.replace(patch.id, "")} ${seriesId}`
    : `${method} ${path} ${patch.id} ${mutation.rejection.code}`;
}

export function groupRejections(
  cache: RecordCache,
  queuedMutations: readonly QueuedMutation[],
): RejectionGroup[] {
  const blockedMutations = listBlockedMutations(queuedMutations);
  const groups = groupBy(queuedMutations.filter(isRejected), (mutation) =>
    getGroupKey(cache, mutation),
  );
  return Object.values(groups).flatMap(
    ([firstMutation, ...otherMutations]): RejectionGroup | [] => {
      if (!firstMutation) return [];
      const hasSameTarget = (mutation: QueuedMutation): boolean =>
        getTargetPatch(mutation).id === getTargetPatch(firstMutation).id;
      return {
        mutations: [firstMutation, ...otherMutations],
        blockedMutations: blockedMutations.filter(hasSameTarget),
        isSeries: !otherMutations.every(hasSameTarget),
      };
    },
  );
}
