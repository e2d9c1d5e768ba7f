import { partition, sortBy, uniq } from "es-toolkit";

import { isUpcoming, listScheduledAppointments } from "./appointments";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { addDays, MINUTE_MS, toLocalDate } from "../../../time/time";
import type { AppointmentRead, LocationRead } from "../../../types/api";
import { isOnPremises } from "../rules/visitProgress";

const SEARCH_DAY_COUNT = 62;
const MAX_LATENESS_MS = 45 * MINUTE_MS;
const MAX_OVERRUN_MS = 120 * MINUTE_MS;

function isExpected(appointment: AppointmentRead, nowMs: number): boolean {
  const { status, start } = appointment;
  return (
    isUpcoming(appointment, nowMs) ||
    (status === "booked" && nowMs - Date.parse(start) < MAX_LATENESS_MS)
  );
}

/** Today's appointments whose animal is on the premises or may still arrive. */
export function listOpenAppointments(
  cache: RecordCache,
  location: LocationRead,
  nowMs: number,
): AppointmentRead[] {
  return listScheduledAppointments(cache, location, toLocalDate(nowMs, location.timezone)).filter(
    (appointment) => isOnPremises(appointment) || isExpected(appointment, nowMs),
  );
}

/** Today's booked appointments that have begun. Without a recorded step, only recent ones. */
export function listStartedAppointments(
  cache: RecordCache,
  location: LocationRead,
  nowMs: number,
): AppointmentRead[] {
  const isRecent = ({ status, start, end }: AppointmentRead): boolean =>
    status === "booked" && Date.parse(start) <= nowMs && nowMs < Date.parse(end) + MAX_OVERRUN_MS;
  return listScheduledAppointments(cache, location, toLocalDate(nowMs, location.timezone)).filter(
    (appointment) => isOnPremises(appointment) || isRecent(appointment),
  );
}

interface NextAppointmentsOptions {
  nowMs: number;
  limit: number;
  isIncluded: (appointment: AppointmentRead) => boolean;
}

/** Every appointment whose animal is on the premises, and up to limit others, in order of start. */
export function listNextAppointments(
  cache: RecordCache,
  location: LocationRead,
  { nowMs, limit, isIncluded }: NextAppointmentsOptions,
): AppointmentRead[] {
  const today = toLocalDate(nowMs, location.timezone);
  const [present, expected] = partition(
    listOpenAppointments(cache, location, nowMs).filter(isIncluded),
    isOnPremises,
  );
  for (let dayIndex = 1; dayIndex < SEARCH_DAY_COUNT && expected.length < limit; dayIndex += 1) {
    expected.push(
      ...listScheduledAppointments(cache, location, addDays(today, dayIndex)).filter(
        (appointment) => isUpcoming(appointment, nowMs) && isIncluded(appointment),
      ),
    );
  }
  // An appointment that spans midnight is listed on both days.
  return sortBy(uniq([...present, ...expected.slice(0, limit)]), ["start", "id"]);
}
