import { getStaffShortName } from "@faunaday/shared/domains/identity/selectors/staff";
import {
  buildAppointmentFields,
  buildAppointmentUpdate,
} from "@faunaday/shared/domains/scheduling/actions/appointments";
import {
  checkSchedule,
  hasScheduleWarning,
} from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { listLaterOccurrences } from "@faunaday/shared/domains/scheduling/selectors/series";
import { getDefaultNoticeChannel } from "@faunaday/shared/domains/workflows/selectors/clientNotice";
import { formatTimeRange } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { formatInstant, MINUTE_MS, toClockTime, toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { clamp } from "es-toolkit";
import { router } from "expo-router";

import { composeClientText } from "@/features/appointments/clientTexts";
import { getPastCutoffMs } from "@/features/appointments/editor/PastStartNotice";
import { reportOutcome, showSnackbar } from "@/stores/feedback";
import { useActiveOrganisation, type ActiveOrganisation } from "@/stores/workspace";

import type { DragHandlers } from "./useEventDrag";

/** A move is saved at once, unless the editor has to warn, offer an email or ask about a series. */
async function moveAppointment(
  activeOrganisation: ActiveOrganisation,
  appointment: AppointmentRead,
  staffUserId: string,
  offsetMinutes: number,
): Promise<void> {
  const { workspace, location } = activeOrganisation;
  const { timezone } = location;
  const start = formatInstant(Date.parse(appointment.start) + offsetMinutes * MINUTE_MS);
  const fields = buildAppointmentFields({ ...appointment, start, staffUserId });
  const mutation = buildAppointmentUpdate(appointment, fields, { allowOverlap: false });
  if (!mutation) return;

  const isEmailExpected =
    offsetMinutes !== 0 &&
    getDefaultNoticeChannel(workspace.cache, appointment, Date.now()) === "email";
  const hasLaterOccurrences = listLaterOccurrences(workspace.cache, appointment).length > 0;
  if (
    isEmailExpected ||
    hasLaterOccurrences ||
    hasScheduleWarning(checkSchedule(workspace.cache, fields))
  ) {
    const params = {
      appointmentId: appointment.id,
      staffUserId,
      date: toLocalDate(start, timezone),
      clockTime: toClockTime(start, timezone),
    };
    router.push({ pathname: "/calendar/appointments/[appointmentId]/edit", params });
    return;
  }

  if (!(await reportOutcome(workspace.saveMutations(mutation)))) return;
  const movedAppointment = { ...appointment, ...fields };
  const outcome = t(
    staffUserId === appointment.staffUserId ? "calendar.moved" : "calendar.reassigned",
    {
      time: formatTimeRange(fields, timezone),
      staffName: getStaffShortName(workspace.cache, staffUserId),
    },
  );
  const isMovedToPast = offsetMinutes !== 0 && getPastCutoffMs(start) <= Date.now();
  const message = isMovedToPast ? t("calendar.movedToPast") : outcome;

  function undoMove(): void {
    void moveAppointment(
      activeOrganisation,
      movedAppointment,
      appointment.staffUserId,
      -offsetMinutes,
    );
  }

  function textClient(): void {
    composeClientText(workspace.cache, movedAppointment, "moved");
  }

  if (offsetMinutes !== 0 && workspace.cache.getRecord("clients", appointment.clientId)?.phone)
    showSnackbar(message, { label: t("calendar.textClient"), onPress: textClient }, undoMove);
  else showSnackbar(message, { label: t("common.undo"), onPress: undoMove });
}

/** staffUserIds lists the grid's columns. */
export function useAppointmentDrop(staffUserIds: readonly string[]): DragHandlers["onDrop"] {
  const activeOrganisation = useActiveOrganisation();
  return (appointment, { columnIndex, offsetMinutes }) => {
    const staffUserId = staffUserIds[clamp(columnIndex, 0, staffUserIds.length - 1)];
    if (staffUserId)
      void moveAppointment(activeOrganisation, appointment, staffUserId, offsetMinutes);
  };
}
