import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { checkSchedule } from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { formatDate, formatDateTime } from "@faunaday/shared/formatters/dates";
import { formatErrorCode } from "@faunaday/shared/formatters/errors";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { findDeletedReference } from "@faunaday/shared/offline/queue/deletedReferences";
import { getTargetPatch } from "@faunaday/shared/offline/queue/mutation";
import type { RejectedMutation } from "@faunaday/shared/offline/queue/rejectionGroups";
import type { AppointmentRead } from "@faunaday/shared/types/api";

import { getSubjectName } from "@/features/sync-status/describeChange";

function describeDeletion(cache: RecordCache, mutation: RejectedMutation): string | undefined {
  const deletion = findDeletedReference(cache, mutation);
  if (!deletion) return undefined;
  const { collection, record } = deletion;
  const isRestorable = collection === "clients" || collection === "animals";
  return t(isRestorable ? "changes.causes.restorableDeletion" : "changes.causes.deletion", {
    record: t(`sync.records.${collection}`),
    name: getSubjectName(cache, record) ?? "",
  });
}

function describeAbsence(cache: RecordCache, mutation: RejectedMutation): string | undefined {
  const patch = mutation.recordPatches.find(({ collection }) => collection === "appointments");
  const appointment =
    patch && (cache.applyPatches(patch.id, [patch]) as AppointmentRead | undefined);
  if (!appointment) return undefined;
  const { timeOff, isOutsideWorkingHours } = checkSchedule(cache, appointment);
  const name = getStaffName(cache, appointment.staffUserId);
  if (timeOff[0])
    return t(timeOff[0].staffUserId ? "changes.causes.timeOff" : "changes.causes.closure", {
      name,
    });
  return isOutsideWorkingHours ? t("changes.causes.workingHours", { name }) : undefined;
}

/** Where one error code has several causes, the cache shows which of them applies. */
export function describeCause(cache: RecordCache, mutation: RejectedMutation): string {
  const { code } = mutation.rejection;
  const cause =
    code === "outside_opening_hours"
      ? describeAbsence(cache, mutation)
      : describeDeletion(cache, mutation);
  return cause ?? formatErrorCode(code);
}

/** One line for each booking that mutation collides with. */
export function describeConflicts(
  cache: RecordCache,
  { rejection }: RejectedMutation,
  timezone: string,
): string[] {
  return (rejection.conflicts ?? []).map(({ animalId, boxId, date, start }) =>
    joinDetails(
      cache.getRecord("boxes", boxId)?.name,
      cache.getRecord("animals", animalId)?.name,
      date ? formatDate(date, "weekdayDayMonth") : formatDateTime(start, timezone),
    ),
  );
}

/** The start of one booking of a series. */
export function describeOccurrence(
  cache: RecordCache,
  mutation: RejectedMutation,
  timezone: string,
): string {
  const patch = getTargetPatch(mutation);
  const record = cache.applyPatches(patch.id, [patch]);
  if (record && "plannedIn" in record) return formatDateTime(record.plannedIn, timezone);
  return record && "start" in record ? formatDateTime(record.start, timezone) : "";
}
