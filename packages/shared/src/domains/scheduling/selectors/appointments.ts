import { sortBy, uniq } from "es-toolkit";

import { memoiseByIdentity } from "../../../offline/cache/memoiseByIdentity";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import {
  getDateInterval,
  hasOverlap,
  listDayNumbers,
  parseInterval,
  type TimeInterval,
} from "../../../time/intervals";
import type { AppointmentRead, LocationRead } from "../../../types/api";

function getDayKeys(appointment: AppointmentRead): number[] {
  return listDayNumbers(parseInterval(appointment));
}

function sortByStart(appointments: readonly AppointmentRead[]): AppointmentRead[] {
  return sortBy(appointments, ["start", "id"]);
}

const sortDayAppointments = memoiseByIdentity((appointments: readonly AppointmentRead[]) =>
  sortByStart(appointments).map((appointment) => ({ appointment, ...parseInterval(appointment) })),
);

/** At every location, cancelled ones included, in order of start. */
export function listAppointmentsInInterval(
  cache: RecordCache,
  interval: TimeInterval,
): AppointmentRead[] {
  const appointments = listDayNumbers(interval).flatMap((dayNumber) =>
    sortDayAppointments(cache.listByKey("appointments", getDayKeys, dayNumber))
      .filter((entry) => hasOverlap(interval, entry))
      .map(({ appointment }) => appointment),
  );
  // An appointment that spans midnight is indexed under both days.
  return uniq(appointments);
}

/** A location's appointments from firstDate through lastDate, without the cancelled ones. */
export function listScheduledAppointments(
  cache: RecordCache,
  location: LocationRead,
  firstDate: string,
  lastDate = firstDate,
): AppointmentRead[] {
  return listAppointmentsInInterval(
    cache,
    getDateInterval(firstDate, location.timezone, lastDate),
  ).filter(
    (appointment) => appointment.locationId === location.id && appointment.status !== "cancelled",
  );
}

export function listAnimalAppointments(
  cache: RecordCache,
  animalIds: readonly string[],
): AppointmentRead[] {
  return sortByStart(
    animalIds.flatMap((animalId) => cache.listByField("appointments", "animalId", animalId)),
  );
}

export function listClientAppointments(cache: RecordCache, clientId: string): AppointmentRead[] {
  return sortByStart(cache.listByField("appointments", "clientId", clientId));
}

export function isUpcoming(appointment: AppointmentRead, nowMs: number): boolean {
  return appointment.status === "booked" && Date.parse(appointment.end) > nowMs;
}

/** The animal's last visit before beforeMs that was neither cancelled nor missed. */
export function findPreviousVisit(
  cache: RecordCache,
  animalId: string,
  beforeMs: number,
): AppointmentRead | undefined {
  return listAnimalAppointments(cache, [animalId])
    .filter(
      ({ start, status }) =>
        Date.parse(start) < beforeMs && (status === "done" || status === "booked"),
    )
    .at(-1);
}
