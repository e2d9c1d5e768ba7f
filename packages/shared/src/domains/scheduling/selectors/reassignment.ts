import { sortBy, uniq } from "es-toolkit";

import { isUpcoming, listAppointmentsInInterval } from "./appointments";
import { checkSchedule, listTimeOff, requiresManager } from "./schedule";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { parseInterval } from "../../../time/intervals";
import type { AppointmentRead, MembershipRead, TimeOffRead } from "../../../types/api";
import { listAppointmentStaff } from "../../identity/selectors/staff";
import { isTimeOffApplicable } from "../rules/appointments";

export function needsReassignment(
  cache: RecordCache,
  appointment: AppointmentRead,
  nowMs: number,
): boolean {
  return (
    isUpcoming(appointment, nowMs) &&
    listTimeOff(cache, appointment, parseInterval(appointment)).length > 0
  );
}

/** The upcoming appointments that timeOff overlaps and applies to, in order of start. */
export function listAppointmentsDuringTimeOff(
  cache: RecordCache,
  timeOff: TimeOffRead,
  nowMs: number,
): AppointmentRead[] {
  const { startMs, endMs } = parseInterval(timeOff);
  if (endMs <= nowMs) return [];
  return listAppointmentsInInterval(cache, { startMs: Math.max(startMs, nowMs), endMs }).filter(
    (appointment) => isUpcoming(appointment, nowMs) && isTimeOffApplicable(timeOff, appointment),
  );
}

/** The upcoming appointments, at every location, whose person is away or whose location is closed. */
export function listBookingsToReassign(cache: RecordCache, nowMs: number): AppointmentRead[] {
  const appointments = cache
    .listRecords("timeOff")
    .flatMap((timeOff) => listAppointmentsDuringTimeOff(cache, timeOff, nowMs));
  return sortBy(uniq(appointments), ["start", "id"]);
}

/** The other members who take appointments and are free for the whole of appointment. */
export function listFreeColleagues(
  cache: RecordCache,
  appointment: AppointmentRead,
): MembershipRead[] {
  return listAppointmentStaff(cache).filter(
    ({ userId }) =>
      userId !== appointment.staffUserId &&
      !requiresManager(checkSchedule(cache, { ...appointment, staffUserId: userId })),
  );
}
