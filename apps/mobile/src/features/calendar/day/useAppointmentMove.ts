import {
  buildAppointmentFields,
  buildAppointmentUpdate,
} from "@faunaday/shared/actions/appointments";
import { formatTimeRange } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { formatInstant, MINUTE_MS, toClockTime, toLocalDate } from "@faunaday/shared/rules/time";
import { checkSchedule, hasScheduleWarning } from "@faunaday/shared/selectors/schedule";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";

import { reportOutcome } from "@/stores/feedback";
import { useActiveLocation, useWorkspace } from "@/stores/workspace";

/** A move without warnings is saved at once. Any other opens the editor, which explains them. */
export function useAppointmentMove(): (
  appointment: AppointmentRead,
  staffUserId: string,
  offsetMinutes: number,
) => Promise<void> {
  const workspace = useWorkspace();
  const { timezone } = useActiveLocation();

  return async (appointment, staffUserId, offsetMinutes) => {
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
    } else {
      await reportOutcome(
        workspace.saveMutations(mutation),
        t("calendar.moved", { time: formatTimeRange(fields, timezone) }),
      );
    }
  };
}
