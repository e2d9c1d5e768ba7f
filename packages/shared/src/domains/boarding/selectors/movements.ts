import { compact, groupBy, sortBy } from "es-toolkit";

import { getDepartureTime, listStaysOnDate } from "./stays";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { DAY_MS, toLocalDate, type InstantInput } from "../../../time/time";
import type { LocationRead, StayRead } from "../../../types/api";
import { isNoShow } from "../rules/stays";

export type MovementDirection = "in" | "out";

export interface DayMovements {
  arrivals: StayRead[];
  departures: StayRead[];
}

/** The stays of one client that are shown and handled together. */
export type Household = readonly [StayRead, ...StayRead[]];

function getReservationEndKeys({ status, plannedOut }: StayRead): number[] {
  return status === "reserved" ? [Math.floor(Date.parse(plannedOut) / DAY_MS)] : [];
}

function listNoShows(cache: RecordCache, location: LocationRead, nowMs: number): StayRead[] {
  const stays = cache
    .listKeys("stays", getReservationEndKeys)
    .filter((dayNumber) => dayNumber * DAY_MS < nowMs)
    .flatMap((dayNumber) => cache.listByKey("stays", getReservationEndKeys, dayNumber))
    .filter((stay) => isNoShow(stay, location.timezone, nowMs))
    .filter(({ boxId }) => cache.getRecord("boxes", boxId)?.locationId === location.id);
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
  const arrivals = stays.filter(
    ({ checkedInAt }) => !checkedInAt || getDate(checkedInAt) === today,
  );
  const departures = stays.filter((stay) => getDate(getDepartureTime(stay)) <= today);
  return {
    arrivals: [...arrivals, ...listNoShows(cache, location, nowMs)],
    departures: sortBy(departures, ["plannedOut"]),
  };
}

export function getPlannedTime(stay: StayRead, direction: MovementDirection): string {
  return direction === "in" ? stay.plannedIn : stay.plannedOut;
}

export function getRecordedTime(stay: StayRead, direction: MovementDirection): string | null {
  return direction === "in" ? stay.checkedInAt : stay.checkedOutAt;
}

/** Undefined if stays is empty. */
export function toHousehold([firstStay, ...otherStays]: readonly StayRead[]):
  Household | undefined {
  return firstStay && [firstStay, ...otherStays];
}

/** The households that are due at one time. Those whose movement is recorded come last. */
export function groupMovements(
  stays: readonly StayRead[],
  direction: MovementDirection,
): Household[] {
  const groups = groupBy(stays, (stay) =>
    [stay.clientId ?? stay.id, stay.status, stay.kind, getPlannedTime(stay, direction)].join(),
  );
  const households = compact(Object.values(groups).map(toHousehold));
  return sortBy(households, [([stay]) => getRecordedTime(stay, direction) !== null]);
}
