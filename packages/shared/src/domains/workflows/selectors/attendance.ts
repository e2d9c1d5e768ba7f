/** When a client or an animal attends, across appointments and stays. */
import { compact, sortBy, uniq } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { getDateInterval, hasOverlap, parseInterval } from "../../../time/intervals";
import { toLocalDate } from "../../../time/time";
import type { AnimalRead, AppointmentRead, LocationRead, StayRead } from "../../../types/api";
import { getDepartureTime, listStaysOnDate } from "../../boarding/selectors/stays";
import { matchesAnimalItself, searchNonExternalAnimals } from "../../records/selectors/search";
import { isOnPremises } from "../../scheduling/rules/visitProgress";
import { isUpcoming, listScheduledAppointments } from "../../scheduling/selectors/appointments";

export interface AttendanceQuery {
  location: LocationRead;
  nowMs: number;
}

/** "dueNow" is an on-site appointment in progress whose arrival was not recorded. */
export type Attendance =
  | { kind: "staying"; stay: StayRead }
  | { kind: "here" | "dueNow" | "today" }
  | { kind: "next" | "last"; date: string };

function isDueNow(appointment: AppointmentRead, nowMs: number): boolean {
  const { place, start } = appointment;
  return place === "onsite" && isUpcoming(appointment, nowMs) && Date.parse(start) <= nowMs;
}

function isStayingAt(cache: RecordCache, stay: StayRead, location: LocationRead): boolean {
  return stay.status === "in" && cache.getRecord("boxes", stay.boxId)?.locationId === location.id;
}

/** The instants that date the visits, in ascending order. */
function listVisitInstants(
  appointments: readonly AppointmentRead[],
  stays: readonly StayRead[],
  nowMs: number,
): number[] {
  const appointmentInstants = appointments
    .filter(({ status }) => status === "booked" || status === "done")
    .map(({ start }) => Date.parse(start));
  const stayInstants = stays.flatMap((stay) => {
    if (stay.status === "in") return nowMs;
    if (stay.status === "out") return Date.parse(getDepartureTime(stay));
    const isExpected = stay.status === "reserved" && Date.parse(stay.plannedOut) > nowMs;
    return isExpected ? Math.max(Date.parse(stay.plannedIn), nowMs) : [];
  });
  return [...appointmentInstants, ...stayInstants].sort((first, second) => first - second);
}

/** The current visit of a client or an animal, or else today's, the next or the last one. */
export function getAttendance(
  cache: RecordCache,
  field: "clientId" | "animalId",
  id: string,
  { location, nowMs }: AttendanceQuery,
): Attendance | undefined {
  const stays = cache.listByField("stays", field, id);
  const stay = stays.find((candidate) => isStayingAt(cache, candidate, location));
  if (stay) return { kind: "staying", stay };

  const { timezone } = location;
  const today = getDateInterval(toLocalDate(nowMs, timezone), timezone);
  const appointments = cache.listByField("appointments", field, id);
  const todayAppointments = appointments.filter(
    (appointment) =>
      appointment.locationId === location.id && hasOverlap(today, parseInterval(appointment)),
  );
  if (todayAppointments.some(isOnPremises)) return { kind: "here" };
  if (todayAppointments.some((appointment) => isDueNow(appointment, nowMs)))
    return { kind: "dueNow" };

  const instants = listVisitInstants(appointments, stays, nowMs);
  const visitMs = instants.find((instantMs) => instantMs >= today.startMs) ?? instants.at(-1);
  if (visitMs === undefined) return undefined;
  const date = toLocalDate(visitMs, timezone);
  if (visitMs < today.startMs) return { kind: "last", date };
  return visitMs < today.endMs ? { kind: "today" } : { kind: "next", date };
}

/** The ids of the animals, and of their clients, that are "staying", "here" or "dueNow". */
export function getPresentIds(
  cache: RecordCache,
  { location, nowMs }: AttendanceQuery,
): Set<string | null> {
  const visits = [
    ...cache
      .listByField("stays", "status", "in")
      .filter((stay) => isStayingAt(cache, stay, location)),
    ...listScheduledAppointments(cache, location, toLocalDate(nowMs, location.timezone)).filter(
      (appointment) => isOnPremises(appointment) || isDueNow(appointment, nowMs),
    ),
  ];
  return new Set(visits.flatMap(({ animalId, clientId }) => [animalId, clientId]));
}

/** As searchNonExternalAnimals. Among animals of one name, those that attend today come first. */
export function searchAnimalsByAttendance(
  cache: RecordCache,
  query: string,
  { location, nowMs, limit }: AttendanceQuery & { limit: number },
): AnimalRead[] {
  const matches = searchNonExternalAnimals(cache, query, { limit });
  if (query === "") return matches;

  const names = uniq(matches.map(({ name }) => name));
  const today = toLocalDate(nowMs, location.timezone);
  const visits = [
    ...listStaysOnDate(cache, location, today, nowMs),
    ...listScheduledAppointments(cache, location, today),
  ];
  const attendingMatches = compact(
    visits.map(({ animalId }) => cache.getRecord("animals", animalId)),
  ).filter(
    (animal) =>
      !animal.deletedAt && names.includes(animal.name) && matchesAnimalItself(animal, query),
  );
  const animals = uniq([...attendingMatches, ...matches]);
  return sortBy(animals, [({ name }) => names.indexOf(name)]).slice(0, limit);
}
