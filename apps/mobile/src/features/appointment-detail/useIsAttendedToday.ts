import { toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";

import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { useNowMs } from "@/stores/clock";

/** Whether appointment starts today at its location, and is neither cancelled nor a no-show. */
export function useIsAttendedToday(appointment: AppointmentRead): boolean {
  const { timezone } = useAppointmentSummary(appointment);
  const today = toLocalDate(useNowMs(), timezone);
  const { start, status } = appointment;
  return toLocalDate(start, timezone) === today && (status === "booked" || status === "done");
}
