import { groupBy, range, sortBy, sumBy } from "es-toolkit";

import { getArrivalTime, getDepartureTime, listStaysOnDate } from "./stays";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { getDateInterval, type TimeInterval } from "../../../time/intervals";
import { addDays } from "../../../time/time";
import type { BoxRead, LocationRead, StayRead } from "../../../types/api";
import { foldText } from "../../records/rules/textSearch";
import { countSimultaneous, getOccupiedInterval, isOpenStay } from "../rules/stays";

const SORT_KEY_DIGIT_COUNT = 12;

export interface BoxOccupancy {
  box: BoxRead;
  stays: StayRead[];
  occupiedCount: number;
}

/** Sorts "Box 2" before "Box 10" without localeCompare, which is slow on Hermes. */
function getNaturalSortKey(name: string): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, "0"));
}

/** Active or not, in natural order. */
export function listLocationBoxes(cache: RecordCache, locationId: string): readonly BoxRead[] {
  const entries = cache
    .listByField("boxes", "locationId", locationId)
    .map((box) => ({ box, sortKey: getNaturalSortKey(box.name) }));
  return sortBy(entries, ["sortKey"]).map(({ box }) => box);
}

function getActualInterval(stay: StayRead, nowMs: number): TimeInterval {
  const endMs = stay.status === "in" ? nowMs : Date.parse(getDepartureTime(stay));
  return { startMs: Date.parse(stay.boxMoves.at(-1)?.movedAt ?? getArrivalTime(stay)), endMs };
}

/**
 * The active boxes, and the inactive ones that have a stay on date. occupiedCount includes
 * checked-out stays only if date is in the past.
 */
export function listBoxOccupancy(
  cache: RecordCache,
  location: LocationRead,
  date: string,
  nowMs: number,
): BoxOccupancy[] {
  const day = getDateInterval(date, location.timezone);
  const options = { ...location, nowMs };
  const staysByBoxId = groupBy(listStaysOnDate(cache, location, date, nowMs), (stay) => stay.boxId);
  return listLocationBoxes(cache, location.id)
    .filter((box) => box.active || box.id in staysByBoxId)
    .map((box) => {
      const stays = staysByBoxId[box.id] ?? [];
      const intervals =
        day.endMs <= nowMs
          ? stays.map((stay) => getActualInterval(stay, nowMs))
          : stays.filter(isOpenStay).map((stay) => getOccupiedInterval(stay, options));
      return { box, stays, occupiedCount: countSimultaneous(intervals, day) };
    });
}

export function countFreePlaces({ box, occupiedCount }: BoxOccupancy): number {
  return box.active ? Math.max(0, box.capacity - occupiedCount) : 0;
}

/** The free capacity on each of seven dates from weekStart. A date without boxes is omitted. */
export function countWeekFreePlaces(
  cache: RecordCache,
  location: LocationRead,
  weekStart: string,
  nowMs: number,
): Map<string, number> {
  const countsByDate = new Map<string, number>();
  for (const dayIndex of range(7)) {
    const date = addDays(weekStart, dayIndex);
    const boxes = listBoxOccupancy(cache, location, date, nowMs);
    if (boxes.length > 0) countsByDate.set(date, sumBy(boxes, countFreePlaces));
  }
  return countsByDate;
}

export function isOverCapacity({ box, occupiedCount }: BoxOccupancy): boolean {
  return occupiedCount > box.capacity;
}
