import { sortBy, uniq } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import {
  getDateInterval,
  listDayNumbers,
  parseInterval,
  type TimeInterval,
} from "../../../time/intervals";
import { DAY_MS } from "../../../time/time";
import type { LocationRead, StayRead } from "../../../types/api";
import type { Guest } from "../rules/boxSuggestion";
import { getStayBefore, isStayOverdue, type StayFields } from "../rules/stays";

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

/** In order of planned arrival. */
export function listAnimalStays(cache: RecordCache, animalId: string): StayRead[] {
  return sortBy(cache.listByField("stays", "animalId", animalId), ["plannedIn", "id"]);
}

export function getLastCareNotes(cache: RecordCache, animalId: string): string {
  const stays = listAnimalStays(cache, animalId).filter(({ status }) => status !== "cancelled");
  return stays.at(-1)?.careNotes ?? "";
}

export function getGuest(cache: RecordCache, { clientId, animalId }: StayFields): Guest {
  return { clientId, species: cache.getRecord("animals", animalId)?.species };
}

/** The client's other animals whose planned stays overlap stay. */
export function listCompanionStays(cache: RecordCache, stay: StayRead): StayRead[] {
  if (!stay.clientId) return [];
  return cache
    .listByField("stays", "clientId", stay.clientId)
    .filter(
      (other) =>
        other.animalId !== stay.animalId &&
        other.status !== "cancelled" &&
        Date.parse(other.plannedIn) < Date.parse(stay.plannedOut) &&
        Date.parse(other.plannedOut) > Date.parse(stay.plannedIn),
    );
}

/** The reservations of stay's series, from stay onward. */
export function listRemainingSeriesStays(cache: RecordCache, stay: StayRead): StayRead[] {
  if (!stay.seriesId) return [];
  return listAnimalStays(cache, stay.animalId).filter(
    ({ seriesId, status, plannedIn }) =>
      seriesId === stay.seriesId && status === "reserved" && plannedIn >= stay.plannedIn,
  );
}

/** Whether stay's check-out may have been a mistake: it is the guest's latest, and not long past. */
export function canContinueStay(cache: RecordCache, stay: StayRead, nowMs: number): boolean {
  if (!stay.checkedOutAt) return false;
  const checkedOutMs = Date.parse(stay.checkedOutAt);
  const hasLaterStay = listAnimalStays(cache, stay.animalId).some(
    ({ id, checkedInAt }) =>
      id !== stay.id && checkedInAt && Date.parse(checkedInAt) >= checkedOutMs,
  );
  return !hasLaterStay && nowMs < Math.max(checkedOutMs, Date.parse(stay.plannedOut)) + DAY_MS;
}
