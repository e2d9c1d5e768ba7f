import { formatDate, formatDateTime } from "@faunaday/shared/formatters/dates";
import { formatErrorCode } from "@faunaday/shared/formatters/errors";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import {
  getTargetPatch,
  isFormEdit,
  type QueuedMutation,
} from "@faunaday/shared/offline/queue/mutation";
import type { ErrorResponse } from "@faunaday/shared/types/api";
import type { AnyRecord, CollectionName } from "@faunaday/shared/types/records";
import type { Href } from "expo-router";

/** The editor route for a rejected mutation. useRecordEditor restores its input. */
const EDITOR_ROUTES: Partial<Record<CollectionName, (id: string) => Href>> = {
  clients: (id) => `/clients/${id}/edit`,
  animals: (id) => `/animals/${id}/edit`,
  appointments: (id) => `/calendar/appointments/${id}/edit`,
  timeOff: (id) => `/time-off/${id}/edit`,
  healthRecords: (id) => `/health-records/${id}/edit`,
  weightEntries: (id) => `/weight-entries/${id}/edit`,
  stays: (id) => `/stays/${id}/edit`,
  diaryEntries: (id) => `/diary-entries/${id}/edit`,
  visitReports: (id) => `/visit-reports/${id}/edit`,
  treatmentPlans: (id) => `/treatment-plans/${id}/edit`,
  sessions: (id) => `/sessions/${id}/edit`,
  litters: (id) => `/litters/${id}/edit`,
  boxes: (id) => `/settings/boxes/${id}/edit`,
  locations: (id) => `/settings/locations/${id}/edit`,
  treatmentTypes: (id) => `/settings/treatments/${id}/edit`,
};

export function getEditorRoute(mutation: QueuedMutation): Href | undefined {
  const { collection, id, fields } = getTargetPatch(mutation);
  // The report's editor offers to move a rejected attachment to a follow-up.
  if ("visitReportId" in fields && fields.visitReportId)
    return EDITOR_ROUTES.visitReports?.(fields.visitReportId);
  if (collection === "animals" && mutation.request.method === "PATCH") {
    if ("damId" in fields || "sireId" in fields) return `/animals/${id}/parents`;
    if ("handedOverOn" in fields && fields.handedOverOn) return `/animals/${id}/hand-over`;
  }
  // A signature is a command, but it carries the report's text.
  const hasTypedInput = isFormEdit(mutation) || mutation.request.path.endsWith("/sign");
  return hasTypedInput ? EDITOR_ROUTES[collection]?.(id) : undefined;
}

export function getSubjectName(
  cache: RecordCache,
  record: AnyRecord | undefined,
): string | undefined {
  if (!record) return undefined;
  if ("firstName" in record) return formatClientName(record);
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
  return joinDetails(
    t(`sync.changeKinds.${getChangeKind(mutation)}`, {
      record: t(`sync.records.${patch.collection}`),
    }),
    getSubjectName(
      cache,
      cache.getRecord(patch.collection, patch.id) ?? cache.applyPatches(patch.id, [patch]),
    ),
  );
}

/** The reason, followed by the conflicting bookings. */
export function describeRejection(
  cache: RecordCache,
  rejection: ErrorResponse,
  timezone: string,
): string {
  const conflictLines = (rejection.conflicts ?? []).map(({ animalId, boxId, date, start }) =>
    joinDetails(
      cache.getRecord("boxes", boxId)?.name,
      cache.getRecord("animals", animalId)?.name,
      date ? formatDate(date, "weekdayDayMonth") : formatDateTime(start, timezone),
    ),
  );
  return [formatErrorCode(rejection.code), ...conflictLines].join("\n");
}
