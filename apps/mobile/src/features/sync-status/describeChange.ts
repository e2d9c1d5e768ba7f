import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import {
  getPatchedRecord,
  getTargetPatch,
  isFormEdit,
  type QueuedMutation,
} from "@faunaday/shared/offline/queue/mutation";
import type { AnyRecord } from "@faunaday/shared/types/records";

import {
  CHANGE_TYPES,
  type ActionType,
  type ChangeType,
  type CollectionChangeTypes,
} from "./changeTypes";

function matchesAction(mutation: QueuedMutation, action: ActionType<AnyRecord>): boolean {
  const { fields, isCreation = false } = getTargetPatch(mutation);
  if ("command" in action) return mutation.request.path.endsWith(`/${action.command}`);
  if ("matchesCreation" in action) return isCreation && action.matchesCreation(fields);
  return isFormEdit(mutation) && !isCreation && action.matchesEdit(fields);
}

/** A command or a deletion has an editor only if its action names one. */
export function getChangeType(mutation: QueuedMutation): ChangeType<AnyRecord> {
  const collectionTypes = CHANGE_TYPES[getTargetPatch(mutation).collection] ?? {};
  const { actions, getEditorRoute, isLocked, ...defaults } =
    collectionTypes as CollectionChangeTypes<AnyRecord>;
  return {
    ...defaults,
    ...(isFormEdit(mutation) && { getEditorRoute, isLocked }),
    ...actions?.find((action) => matchesAction(mutation, action)),
  };
}

export function getSubjectName(
  cache: RecordCache,
  record: AnyRecord | undefined,
): string | undefined {
  if (!record) return undefined;
  if ("firstName" in record) return formatClientName(record);
  if ("amountMinor" in record || "preferences" in record)
    return formatClientName(cache.getRecord("clients", record.clientId));
  if ("animalId" in record) return cache.getRecord("animals", record.animalId)?.name;
  if ("stayId" in record) return getSubjectName(cache, cache.getRecord("stays", record.stayId));
  if ("planId" in record)
    return getSubjectName(cache, cache.getRecord("treatmentPlans", record.planId));
  return "name" in record ? record.name : undefined;
}

function getChangeKind(
  mutation: QueuedMutation,
): "creation" | "deletion" | "restoration" | "update" {
  if (getTargetPatch(mutation).isCreation) return "creation";
  if (mutation.request.method === "DELETE") return "deletion";
  return mutation.request.path.endsWith("/restore") ? "restoration" : "update";
}

/** "New appointment · Biscuit" */
export function describeChange(cache: RecordCache, mutation: QueuedMutation): string {
  const patch = getTargetPatch(mutation);
  const title =
    getChangeType(mutation).title ?? (`sync.changeKinds.${getChangeKind(mutation)}` as const);
  return joinDetails(
    t(title, { record: t(`sync.records.${patch.collection}`) }),
    getSubjectName(cache, getPatchedRecord(cache, patch)),
  );
}
