import { groupBy, sortBy, uniq } from "es-toolkit";

import { listLocationBoxes } from "./boxes";
import { listAnimalStays, listCandidateStays } from "./stays";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { BoxRead, LocationRead } from "../../../types/api";
import {
  findOverlappingStays,
  getOccupiedInterval,
  listFullDates,
  type StayFields,
} from "../rules/stays";

export interface BoxAvailability {
  box: BoxRead;
  fullDates: string[];
}

/** The result of checking one animal's stays against the cache. */
export interface StayAvailability {
  boxes: BoxAvailability[];
  /** Undefined when the location has no active box. */
  selectedBox?: BoxAvailability;
  /** Whether selectedBox is full only because same-day changeover is off. */
  needsChangeover: boolean;
  overlappingStays: StayFields[];
}

interface AvailabilityQuery {
  animalId: string;
  /** One stay, or the days of a repeated daycare. Their boxId is ignored. */
  stays: readonly StayFields[];
  savedStay?: StayFields;
  /** Unsaved stays of the client's other animals. */
  companionStays?: readonly StayFields[];
  /** If undefined, a free box is suggested. */
  boxId?: string;
  location: LocationRead;
  nowMs: number;
}

function checkBoxes(
  cache: RecordCache,
  boxes: readonly BoxRead[],
  { stays, savedStay, companionStays = [], location, nowMs }: AvailabilityQuery,
): BoxAvailability[] {
  const options = { ...location, nowMs };
  const checks = stays.map((stay) => {
    const candidates = listCandidateStays(cache, getOccupiedInterval(stay, options));
    return {
      stay,
      staysByBoxId: groupBy([...candidates, ...companionStays], ({ boxId }) => boxId),
    };
  });
  return boxes.map((box) => ({
    box,
    fullDates: checks.flatMap(({ stay, staysByBoxId }) =>
      listFullDates(
        { ...stay, boxId: box.id },
        { savedStay, otherStays: staysByBoxId[box.id] ?? [], capacity: box.capacity, options },
      ),
    ),
  }));
}

/** Priority among the least occupied boxes: a companion's, the usual one, then capacity for daycare. */
function suggestBox(
  boxes: readonly BoxAvailability[],
  animalStays: readonly StayFields[],
  { stays, companionStays }: AvailabilityQuery,
): BoxAvailability | undefined {
  const kind = stays[0]?.kind;
  const companionBoxId = companionStays?.at(-1)?.boxId;
  const usualBoxId = animalStays.filter((stay) => stay.kind === kind).at(-1)?.boxId;
  return sortBy(boxes, [
    ({ fullDates }) => fullDates.length,
    ({ box }) => box.id !== companionBoxId,
    ({ box }) => box.id !== usualBoxId,
    ({ box }) => (kind === "daycare" ? -box.capacity : 0),
  ])[0];
}

export function checkStayAvailability(
  cache: RecordCache,
  query: AvailabilityQuery,
): StayAvailability {
  const { animalId, stays, savedStay, boxId, location, nowMs } = query;
  const animalStays = listAnimalStays(cache, animalId);
  const usableBoxes = listLocationBoxes(cache, location.id).filter(
    (box) => box.active || box.id === savedStay?.boxId,
  );
  const boxes = checkBoxes(cache, usableBoxes, query);
  const selectedBox =
    boxes.find(({ box }) => box.id === boxId) ?? suggestBox(boxes, animalStays, query);

  const fullBoxes = selectedBox?.fullDates.length ? [selectedBox.box] : [];
  const changeoverQuery = { ...query, location: { ...location, allowSameDayChangeover: true } };
  const change = { savedStay, otherStays: animalStays, options: { ...location, nowMs } };
  return {
    boxes,
    selectedBox,
    needsChangeover: checkBoxes(cache, fullBoxes, changeoverQuery).some(isBoxFree),
    overlappingStays: uniq(stays.flatMap((stay) => findOverlappingStays(stay, change))),
  };
}

export function isBoxFree({ fullDates }: BoxAvailability): boolean {
  return fullDates.length === 0;
}
