import { isWithinHours } from "@faunaday/shared/domains/identity/rules/hours";
import { clipToDate, type MinuteRange } from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import { listAppointmentsInInterval } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { listTimeOff } from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { formatTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { hasOverlap, mergeIntervals, parseInterval } from "@faunaday/shared/time/intervals";
import { DAY_MS, MINUTE_MS } from "@faunaday/shared/time/time";
import type { AppointmentRead, LocationRead } from "@faunaday/shared/types/api";

import { listTreatments } from "@/features/appointments/useAppointmentSummary";

export function describeAvailability(
  cache: RecordCache,
  location: LocationRead,
  staffUserId: string,
  nowMs: number,
): string | undefined {
  const currentMinute = { startMs: nowMs, endMs: nowMs + MINUTE_MS };
  if (listTimeOff(cache, { locationId: location.id, staffUserId }, currentMinute).length > 0)
    return t("home.team.timeOff");

  // Availability includes appointments at other locations.
  const appointments = listAppointmentsInInterval(cache, { startMs: nowMs, endMs: nowMs + DAY_MS });
  const busyIntervals = mergeIntervals(
    appointments
      .filter(
        (appointment) => appointment.staffUserId === staffUserId && appointment.status === "booked",
      )
      .map(parseInterval),
  );
  const currentInterval = busyIntervals.find((interval) => hasOverlap(interval, currentMinute));
  if (currentInterval)
    return t("home.team.freeAt", { time: formatTime(currentInterval.endMs, location.timezone) });
  return isWithinHours(location, "opening", currentMinute) ? t("home.team.freeNow") : undefined;
}

export function listTreatmentRanges(
  cache: RecordCache,
  appointment: AppointmentRead,
  date: string,
  timezone: string,
): (MinuteRange & { colorHex: string })[] {
  let endMs = Date.parse(appointment.start);
  return listTreatments(cache, appointment.items).map(({ colorHex, minutes }) => {
    const startMs = endMs;
    endMs += minutes * MINUTE_MS;
    return { colorHex, ...clipToDate({ startMs, endMs }, date, timezone) };
  });
}
