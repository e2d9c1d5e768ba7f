import { groupBy, partition, sortBy, sumBy } from "es-toolkit";

import { getArrivalTime, getDepartureTime, listStaysOnDate } from "./stays";
import { memoiseByIdentity } from "../../../offline/cache/memoiseByIdentity";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { getDateInterval, type TimeInterval } from "../../../time/intervals";
import type { BoxRead, LocationRead, StayRead } from "../../../types/api";
import { foldText } from "../../records/rules/textSearch";
import { countSimultaneous, getOccupiedInterval, isOpenStay } from "../rules/stays";

const SORT_KEY_DIGIT_COUNT = 12;

export interface BoxOccupancy {
  box: BoxRead;
  stays: StayRead[];
  /** Without the stays that have checked out, unless the date is in the past. */
  occupyingStays: StayRead[];
  occupiedCount: number;
}

/** Sorts "Box 2" before "Box 10" without localeCompare, which is slow on Hermes. */
function getNaturalSortKey(name: string): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, "0"));
}

const sortBoxes = memoiseByIdentity((boxes: readonly BoxRead[]) => {
  const entries = boxes.map((box) => ({ box, sortKey: getNaturalSortKey(box.name) }));
  return sortBy(entries, ["sortKey"]).map(({ box }) => box);
});

/** Active or not, in natural order. */
export function listLocationBoxes(cache: RecordCache, locationId: string): readonly BoxRead[] {
  return sortBoxes(cache.listByField("boxes", "locationId", locationId));
}

function getActualInterval(stay: StayRead, nowMs: number): TimeInterval {
  const endMs = stay.status === "in" ? nowMs : Date.parse(getDepartureTime(stay));
  return { startMs: Date.parse(stay.boxMoves.at(-1)?.movedAt ?? getArrivalTime(stay)), endMs };
}

/** The active boxes, and the inactive ones that have a stay on date. */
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
      const isPast = day.endMs <= nowMs;
      const occupyingStays = isPast ? stays : stays.filter(isOpenStay);
      const intervals = occupyingStays.map((stay) =>
        isPast ? getActualInterval(stay, nowMs) : getOccupiedInterval(stay, options),
      );
      return { box, stays, occupyingStays, occupiedCount: countSimultaneous(intervals, day) };
    });
}

export function countFreePlaces({ box, occupiedCount }: BoxOccupancy): number {
  return box.active ? Math.max(0, box.capacity - occupiedCount) : 0;
}

export interface OccupancySummary {
  /** These two exclude the group areas. */
  boxCount: number;
  emptyBoxCount: number;
  groupAreaCapacity: number;
  groupAreaOccupiedCount: number;
}

export function summariseOccupancy(occupancies: readonly BoxOccupancy[]): OccupancySummary {
  const [groupAreas, boxes] = partition(
    occupancies.filter(({ box }) => box.active),
    ({ box }) => box.isGroupArea,
  );
  return {
    boxCount: boxes.length,
    emptyBoxCount: boxes.filter(({ occupiedCount }) => occupiedCount === 0).length,
    groupAreaCapacity: sumBy(groupAreas, ({ box }) => box.capacity),
    groupAreaOccupiedCount: sumBy(groupAreas, ({ occupiedCount }) => occupiedCount),
  };
}

export function isOverCapacity({ box, occupiedCount }: BoxOccupancy): boolean {
  return occupiedCount > box.capacity;
}
