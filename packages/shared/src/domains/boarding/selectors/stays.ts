import { sortBy, uniq } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import {
  getDateInterval,
  listDayNumbers,
  parseInterval,
  type TimeInterval,
} from "../../../time/intervals";
import { toLocalDate, type InstantInput } from "../../../time/time";
import type { LocationRead, StayRead } from "../../../types/api";
import { listCurrentHealthRecords } from "../../records/selectors/health";
import { getStayBefore, isOpenStay, isStayOverdue, type StayFields } from "../rules/stays";

export interface DayMovements {
  arrivals: StayRead[];
  departures: StayRead[];
  overnightCount: number;
}

/** The recorded time, or the planned one until it is recorded. */
export function getArrivalTime(stay: StayFields): string {
  return stay.checkedInAt ?? stay.plannedIn;
}

/** The recorded time, or the planned one until it is recorded. */
export function getDepartureTime(stay: StayFields): string {
  return stay.checkedOutAt ?? stay.plannedOut;
}

/** The elapsed fraction of the stay, from 0 until the check-in to 1 once the departure is due. */
export function calculateStayProgress(stay: StayFields, nowMs: number): number {
  if (!stay.checkedInAt) return 0;
  const { startMs, endMs } = parseInterval({ start: stay.checkedInAt, end: stay.plannedOut });
  if (stay.checkedOutAt || nowMs >= endMs) return 1;
  return Math.max(0, (nowMs - startMs) / (endMs - startMs));
}

/** A checked-in stay has no known end, so it is found by its status instead. */
function getDayKeys(stay: StayRead): number[] {
  if (stay.status === "in" || stay.status === "cancelled") return [];
  return listDayNumbers(
    parseInterval({ start: getArrivalTime(stay), end: getDepartureTime(stay) }),
  );
}

/** A superset of the stays that overlap interval, at any location. */
export function listCandidateStays(cache: RecordCache, interval: TimeInterval): StayRead[] {
  return uniq([
    ...cache.listByField("stays", "status", "in"),
    ...listDayNumbers(interval).flatMap((day) => cache.listByKey("stays", getDayKeys, day)),
  ]);
}

/** The stays at location on date, each in its last box of that day, in order of planned arrival. */
export function listStaysOnDate(
  cache: RecordCache,
  location: LocationRead,
  date: string,
  nowMs: number,
): StayRead[] {
  const day = getDateInterval(date, location.timezone);
  const stays = listCandidateStays(cache, day)
    .map((stay) => getStayBefore(stay, day.endMs))
    .filter((stay) => {
      const departureMs = isStayOverdue(stay, nowMs) ? nowMs : Date.parse(getDepartureTime(stay));
      return (
        cache.getRecord("boxes", stay.boxId)?.locationId === location.id &&
        Date.parse(getArrivalTime(stay)) < day.endMs &&
        departureMs >= day.startMs
      );
    });
  return sortBy(stays, ["plannedIn", "id"]);
}

/** Today's arrivals and departures, with the completed ones and those still due from earlier days. */
export function getTodayMovements(
  cache: RecordCache,
  location: LocationRead,
  nowMs: number,
): DayMovements {
  const getDate = (instant: InstantInput): string => toLocalDate(instant, location.timezone);
  const today = getDate(nowMs);
  const stays = listStaysOnDate(cache, location, today, nowMs);
  const departures = stays.filter((stay) => getDate(getDepartureTime(stay)) <= today);
  return {
    arrivals: stays.filter(({ checkedInAt }) => !checkedInAt || getDate(checkedInAt) === today),
    departures: sortBy(departures, ["plannedOut"]),
    overnightCount: stays.filter((stay) => isOpenStay(stay) && getDate(stay.plannedOut) !== today)
      .length,
  };
}

/** In order of planned arrival. */
export function listAnimalStays(cache: RecordCache, animalId: string): StayRead[] {
  return sortBy(cache.listByField("stays", "animalId", animalId), ["plannedIn", "id"]);
}

export function getLastCareNotes(cache: RecordCache, animalId: string): string {
  const stays = listAnimalStays(cache, animalId).filter(({ status }) => status !== "cancelled");
  return stays.at(-1)?.careNotes ?? "";
}

export function listLapsingVaccinations(
  cache: RecordCache,
  animalId: string,
  departureDate: string,
): { name: string; nextDueOn: string }[] {
  return listCurrentHealthRecords(cache, animalId).flatMap(({ kind, name, nextDueOn }) =>
    kind === "vaccination" && nextDueOn && nextDueOn < departureDate ? [{ name, nextDueOn }] : [],
  );
}
