import {
  buildAppointmentFields,
  buildAppointmentUpdate,
} from "@faunaday/shared/actions/appointments";
import { formatTimeRange } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { formatInstant, MINUTE_MS, toClockTime, toLocalDate } from "@faunaday/shared/rules/time";
import { checkSchedule, hasScheduleWarning } from "@faunaday/shared/selectors/schedule";
import { getStaffShortName } from "@faunaday/shared/selectors/staff";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";

import { reportOutcome, showSnackbar } from "@/stores/feedback";
import { useActiveLocation, useWorkspace } from "@/stores/workspace";

/** A move without warnings is saved at once. Any other opens the editor, which explains them. */
export function useAppointmentMove(): (
  appointment: AppointmentRead,
  staffUserId: string,
  offsetMinutes: number,
) => Promise<void> {
  const workspace = useWorkspace();
  const { timezone } = useActiveLocation();

  return async function moveAppointment(appointment, staffUserId, offsetMinutes): Promise<void> {
    const start = formatInstant(Date.parse(appointment.start) + offsetMinutes * MINUTE_MS);
    const fields = buildAppointmentFields({ ...appointment, start, staffUserId });
    const mutation = buildAppointmentUpdate(appointment, fields, { allowOverlap: false });
    if (!mutation) return;

    if (hasScheduleWarning(checkSchedule(workspace.cache, fields))) {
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
    showSnackbar(
      t(staffUserId === appointment.staffUserId ? "calendar.moved" : "calendar.reassigned", {
        time: formatTimeRange(fields, timezone),
        staffName: getStaffShortName(workspace.cache, staffUserId),
      }),
      {
        label: t("common.undo"),
        onPress: () =>
          void moveAppointment(
            { ...appointment, ...fields },
            appointment.staffUserId,
            -offsetMinutes,
          ),
      },
    );
  };
}
