import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { findDeletedReference } from "@faunaday/shared/offline/queue/deletedReferences";
import { getTargetPatch } from "@faunaday/shared/offline/queue/mutation";
import type { RejectedMutation } from "@faunaday/shared/offline/queue/rejectionGroups";
import type { Href } from "expo-router";

import { CHANGE_TYPES } from "@/features/sync-status/changeTypes";
import { getChangeType } from "@/features/sync-status/describeChange";
import type { Access } from "@/stores/access";

/** The same request always gets one of these again. */
const PERMANENT_ERROR_CODES = new Set([
  "booking_request_closed",
  "content_too_large",
  "duplicate_id",
  "record_erased",
  "record_merged",
  "report_changed",
  "report_signed",
  "stay_closed",
  "stay_in_register",
]);

export interface RecoverySteps {
  canRetry: boolean;
  editorRoute?: Href;
  /** The record, or the deleted client or animal that can be restored. */
  detailRoute?: Href;
}

/** The steps that can succeed, besides discarding mutation. */
export function getRecoverySteps(
  cache: RecordCache,
  mutation: RejectedMutation,
  access: Access,
): RecoverySteps {
  const { collection, id, fields, isCreation } = getTargetPatch(mutation);
  const changeType = getChangeType(mutation);
  const record = cache.getRecord(collection, id);
  const isLocked = record && changeType.isLocked?.(record, fields);
  const canRetry = !isLocked && !PERMANENT_ERROR_CODES.has(mutation.rejection.code);
  if (changeType.requirements?.some((requirement) => !access[requirement])) return { canRetry };

  const editorRoute = isLocked ? undefined : changeType.getEditorRoute?.(id, fields);
  const deletion = findDeletedReference(cache, mutation);
  if (!deletion && editorRoute) return { canRetry, editorRoute };
  if (!deletion) return { canRetry, detailRoute: record && changeType.getDetailRoute?.(id) };
  // A deleted draft's editor saves the input as a new report.
  if (deletion.collection === "visitReports") return { canRetry: false, editorRoute };

  const isRestorable = ["animals", "clients"].includes(deletion.collection);
  const isReplaceable =
    isCreation && changeType.replaceableReferences?.includes(deletion.collection);
  return {
    canRetry: false,
    editorRoute: isReplaceable ? editorRoute : undefined,
    detailRoute: isRestorable
      ? CHANGE_TYPES[deletion.collection]?.getDetailRoute?.(deletion.record.id)
      : undefined,
  };
}
