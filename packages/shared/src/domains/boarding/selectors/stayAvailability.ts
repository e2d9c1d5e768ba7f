import { groupBy, minBy, partition, sumBy, uniq, uniqBy } from "es-toolkit";

import { listLocationBoxes } from "./boxes";
import { getGuest, listAnimalStays, listCandidateStays } from "./stays";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { hasOverlap, type TimeInterval } from "../../../time/intervals";
import type { BoxRead, LocationRead } from "../../../types/api";
import {
  areGuestsCompatible,
  suggestBox,
  type BoxCandidate,
  type Guest,
} from "../rules/boxSuggestion";
import {
  countSimultaneous,
  findOverlappingStays,
  getOccupiedInterval,
  isOpenStay,
  listFullDates,
  type StayFields,
} from "../rules/stays";

export interface BoxAvailability extends BoxCandidate {
  box: BoxRead;
  fullDates: string[];
  /** The overlapping stays of another client or species. Always empty for a group area. */
  incompatibleStays: StayFields[];
}

/** The result of checking one animal's stays against the cache. */
export interface StayAvailability {
  boxes: BoxAvailability[];
  /** Undefined if the location has no active box, or if the user has to choose an unsuitable one. */
  selectedBox?: BoxAvailability;
  /** Whether selectedBox is full only because same-day changeover is off. */
  needsChangeover: boolean;
  overlappingStays: StayFields[];
}

interface BoxQuery {
  /** One animal's stay, or the days of its repeated daycare. Their boxId is ignored. */
  stays: readonly StayFields[];
  savedStay?: StayFields;
  /** Unsaved stays of the client's other animals. They replace their saved versions. */
  companionStays?: readonly StayFields[];
  /** For an animal that is not in the cache yet. */
  newGuest?: Guest;
  location: LocationRead;
  nowMs: number;
}

interface AvailabilityQuery extends BoxQuery {
  animalId: string;
  /** If undefined, a box is suggested. */
  boxId?: string;
  /** The animal, plus the companions that the suggestion should leave room for. */
  guestCount?: number;
}

/** The open stays, other than excludedId, that hold a box during interval. */
function groupConcurrentStays(
  cache: RecordCache,
  interval: TimeInterval,
  excludedId: string,
  { companionStays = [], location, nowMs }: BoxQuery,
): Record<string, StayFields[]> {
  const options = { ...location, nowMs };
  const stays = uniqBy([...companionStays, ...listCandidateStays(cache, interval)], ({ id }) => id)
    .filter((stay) => stay.id !== excludedId && isOpenStay(stay))
    .filter((stay) => hasOverlap(interval, getOccupiedInterval(stay, options)));
  return groupBy(stays, ({ boxId }) => boxId);
}

/** The result has the order of boxes. */
function checkStayInBoxes(
  cache: RecordCache,
  stay: StayFields,
  boxes: readonly BoxRead[],
  query: BoxQuery,
): BoxAvailability[] {
  const { savedStay, newGuest, location, nowMs } = query;
  const options = { ...location, nowMs };
  const guest = newGuest ?? getGuest(cache, stay);
  const interval = getOccupiedInterval(stay, options);
  const remainingInterval = stay.status === "in" ? { ...interval, startMs: nowMs } : interval;
  const staysByBoxId = groupConcurrentStays(cache, interval, stay.id, query);

  return boxes.map((box) => {
    const { capacity } = box;
    const otherStays = staysByBoxId[box.id] ?? [];
    const fullDates = listFullDates(
      { ...stay, boxId: box.id },
      { savedStay, otherStays, capacity, options },
    );
    const concurrentStays = otherStays.filter((other) =>
      hasOverlap(remainingInterval, getOccupiedInterval(other, options)),
    );
    const peakCount = countSimultaneous(
      concurrentStays.map((other) => getOccupiedInterval(other, options)),
      remainingInterval,
    );
    return {
      box,
      fullDates,
      // A saved stay keeps its place in a box that an overdue guest has filled.
      freePlaceCount: fullDates.length > 0 ? 0 : Math.max(1, capacity - peakCount),
      occupants: concurrentStays.map((other) => getGuest(cache, other)),
      incompatibleStays: concurrentStays.filter(
        (other) => !box.isGroupArea && !areGuestsCompatible(guest, getGuest(cache, other)),
      ),
    };
  });
}

function checkBoxes(
  cache: RecordCache,
  boxes: readonly BoxRead[],
  query: BoxQuery,
): BoxAvailability[] {
  const resultsByStay = query.stays.map((stay) => checkStayInBoxes(cache, stay, boxes, query));
  return boxes.map((box, index) => {
    const results = resultsByStay.flatMap((stayResults) => stayResults[index] ?? []);
    return {
      box,
      fullDates: results.flatMap(({ fullDates }) => fullDates),
      freePlaceCount: Math.min(
        box.capacity,
        ...results.map(({ freePlaceCount }) => freePlaceCount),
      ),
      occupants: results.flatMap(({ occupants }) => occupants),
      incompatibleStays: uniq(results.flatMap(({ incompatibleStays }) => incompatibleStays)),
    };
  });
}

/** If every box is full, returns the least full one, whose dates explain the rejection. */
function selectDefaultBox(
  cache: RecordCache,
  boxes: readonly BoxAvailability[],
  { animalId, stays: [firstStay], newGuest, guestCount = 1 }: AvailabilityQuery,
): BoxAvailability | undefined {
  if (!firstStay) return undefined;
  if (!boxes.some(isBoxFree)) return minBy(boxes, ({ fullDates }) => fullDates.length);

  const { kind } = firstStay;
  const previousStay = listAnimalStays(cache, animalId)
    .filter((stay) => stay.kind === kind)
    .at(-1);
  const guest = newGuest ?? getGuest(cache, firstStay);
  return suggestBox(boxes, { guest, kind, guestCount, previousBoxId: previousStay?.boxId });
}

export function checkStayAvailability(
  cache: RecordCache,
  query: AvailabilityQuery,
): StayAvailability {
  const { animalId, stays, savedStay, boxId, location, nowMs } = query;
  const usableBoxes = listLocationBoxes(cache, location.id).filter(
    (box) => box.active || box.id === savedStay?.boxId,
  );
  const boxes = checkBoxes(cache, usableBoxes, query);
  const selectedBox =
    boxes.find(({ box }) => box.id === boxId) ?? selectDefaultBox(cache, boxes, query);

  const fullBoxes = selectedBox?.fullDates.length ? [selectedBox.box] : [];
  const changeoverQuery = { ...query, location: { ...location, allowSameDayChangeover: true } };
  const otherStays = listAnimalStays(cache, animalId);
  const change = { savedStay, otherStays, options: { ...location, nowMs } };
  return {
    boxes,
    selectedBox,
    needsChangeover:
      fullBoxes.length > 0 && checkBoxes(cache, fullBoxes, changeoverQuery).some(isBoxFree),
    overlappingStays: uniq(stays.flatMap((stay) => findOverlappingStays(stay, change))),
  };
}

export interface Vacancies {
  emptyBoxCount: number;
  /** The free places of the group areas. Undefined if the location has none. */
  daycarePlaceCount?: number;
}

/** What is vacant throughout all of query.stays. */
export function countVacancies(cache: RecordCache, query: BoxQuery): Vacancies {
  const activeBoxes = listLocationBoxes(cache, query.location.id).filter(({ active }) => active);
  const [groupAreas, boxes] = partition(activeBoxes, ({ isGroupArea }) => isGroupArea);
  const options = { ...query.location, nowMs: query.nowMs };
  const occupiedBoxIds = new Set(
    query.stays.flatMap((stay) =>
      Object.keys(groupConcurrentStays(cache, getOccupiedInterval(stay, options), stay.id, query)),
    ),
  );
  return {
    emptyBoxCount: boxes.filter(({ id }) => !occupiedBoxIds.has(id)).length,
    daycarePlaceCount:
      groupAreas.length > 0
        ? sumBy(checkBoxes(cache, groupAreas, query), ({ freePlaceCount }) => freePlaceCount)
        : undefined,
  };
}

export function isBoxFree({ fullDates }: BoxAvailability): boolean {
  return fullDates.length === 0;
}
