import { listAppointmentsInInterval } from "./appointments";
import { listUnavailablePeriods } from "./availability";
import { formatTime } from "../../../formatters/dates";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import {
  getDateInterval,
  hasOverlap,
  mergeIntervals,
  parseInterval,
  subtractIntervals,
} from "../../../time/intervals";
import { MINUTE_MS, toLocalDate } from "../../../time/time";
import type { LocationRead } from "../../../types/api";
import { listHoursIntervals } from "../../identity/rules/hours";
import { SLOT_STEP_MINUTES } from "../rules/appointments";

/**
 * When a person can next be booked today, or why not. As in checkSchedule, every appointment that
 * is not cancelled holds its time, at any location.
 */
export function describeStaffStatus(
  cache: RecordCache,
  location: LocationRead,
  staffUserId: string,
  nowMs: number,
): string {
  const { timezone } = location;
  const today = toLocalDate(nowMs, timezone);
  const day = getDateInterval(today, timezone);
  const openIntervals = listHoursIntervals(location, "opening", today).flatMap((interval) =>
    subtractIntervals(interval, [{ startMs: day.startMs, endMs: nowMs }]),
  );
  if (openIntervals.length === 0) return t("calendar.closed");

  const absences = listUnavailablePeriods(cache, location, staffUserId, today).filter((period) =>
    openIntervals.some((interval) => hasOverlap(interval, period)),
  );
  const [nextAbsence] = absences;
  if (nextAbsence && nextAbsence.startMs <= nowMs) return nextAbsence.label;

  const appointments = listAppointmentsInInterval(cache, { ...day, startMs: nowMs }).filter(
    (appointment) => appointment.staffUserId === staffUserId && appointment.status !== "cancelled",
  );
  const currentAppointments = appointments.filter(({ start }) => Date.parse(start) <= nowMs);
  const [currentAppointment] = currentAppointments;
  if (currentAppointment?.status === "noshow" && currentAppointments.length === 1)
    return t("home.team.noShowUntil", { time: formatTime(currentAppointment.end, timezone) });

  const busyIntervals = [...absences, ...appointments.map(parseInterval)];
  const nextGap = openIntervals
    .flatMap((interval) => subtractIntervals(interval, busyIntervals))
    .find(({ startMs, endMs }) => endMs - startMs >= SLOT_STEP_MINUTES * MINUTE_MS);
  if (nextGap?.startMs === nowMs) return t("home.team.freeNow");
  if (nextGap) return t("home.team.freeAt", { time: formatTime(nextGap.startMs, timezone) });

  const lastAbsence = mergeIntervals(absences).at(-1);
  return lastAbsence && openIntervals.every(({ endMs }) => endMs <= lastAbsence.endMs)
    ? t("home.team.offFrom", { time: formatTime(lastAbsence.startMs, timezone) })
    : t("home.team.noFreeTime");
}
