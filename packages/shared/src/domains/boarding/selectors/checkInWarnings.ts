/** What to confirm before a check-in. The server accepts a check-in regardless. */
import { compact } from "es-toolkit";

import { getGuest, listAnimalStays, listCandidateStays } from "./stays";
import { listVaccinationWarnings, type VaccinationWarning } from "./vaccinations";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { hasOverlap, parseInterval, type TimeInterval } from "../../../time/intervals";
import { toLocalDate } from "../../../time/time";
import type { StayRead } from "../../../types/api";
import { areGuestsCompatible } from "../rules/boxSuggestion";
import { countSimultaneous, isNoShow, isOpenStay } from "../rules/stays";

export type CheckInWarning = { stay: StayRead } & (
  | { kind: "vaccination"; vaccination: VaccinationWarning }
  | { kind: "medicine"; medicineName: string }
  | { kind: "alreadyIn"; otherStay: StayRead }
  | { kind: "boxOccupied"; otherStays: StayRead[]; isFull: boolean }
  | { kind: "early" | "noShow" }
);

/** Checks the box from nowMs until the planned arrival. The reservation has checked the rest. */
function findBoxWarning(
  cache: RecordCache,
  stay: StayRead,
  arrivingStays: readonly StayRead[],
  nowMs: number,
): CheckInWarning | undefined {
  const box = cache.getRecord("boxes", stay.boxId);
  if (!box) return undefined;

  const interval = { startMs: nowMs, endMs: Math.max(nowMs + 1, Date.parse(stay.plannedIn)) };
  const boxArrivals = arrivingStays.filter(({ boxId }) => boxId === box.id);
  // A checked-in guest is in the box now, whatever its recorded and planned times are.
  const getInterval = (other: StayRead): TimeInterval =>
    other.status === "in"
      ? { startMs: nowMs, endMs: Math.max(nowMs + 1, Date.parse(other.plannedOut)) }
      : parseInterval({ start: other.plannedIn, end: other.plannedOut });
  const boxStays = listCandidateStays(cache, interval).filter(
    (other) =>
      other.boxId === box.id &&
      isOpenStay(other) &&
      hasOverlap(getInterval(other), interval) &&
      !boxArrivals.some(({ animalId }) => animalId === other.animalId),
  );

  const isFull =
    countSimultaneous(boxStays.map(getInterval), interval) + boxArrivals.length > box.capacity;
  const guest = getGuest(cache, stay);
  const otherStays = boxStays.filter(
    (other) => isFull || !(box.isGroupArea || areGuestsCompatible(guest, getGuest(cache, other))),
  );
  return otherStays.length > 0 ? { kind: "boxOccupied", stay, otherStays, isFull } : undefined;
}

/** The warnings for stays that check in together. Each box and date warning is listed once. */
export function listCheckInWarnings(
  cache: RecordCache,
  stays: readonly StayRead[],
  timezone: string,
  nowMs: number,
): CheckInWarning[] {
  const today = toLocalDate(nowMs, timezone);
  return stays.flatMap((stay, index) => {
    const otherStay = listAnimalStays(cache, stay.animalId).find(({ status }) => status === "in");
    const isFirstInBox = stays.findIndex(({ boxId }) => boxId === stay.boxId) === index;
    return compact<CheckInWarning | false | undefined>([
      index === 0 && isNoShow(stay, timezone, nowMs) && { kind: "noShow", stay },
      index === 0 && toLocalDate(stay.plannedIn, timezone) > today && { kind: "early", stay },
      otherStay && { kind: "alreadyIn", stay, otherStay },
      ...listVaccinationWarnings(cache, stay.animalId, today).map(
        (vaccination) => ({ kind: "vaccination", stay, vaccination }) as const,
      ),
      ...stay.careLines
        .filter(({ confirmedAt }) => !confirmedAt)
        .map(({ name }) => ({ kind: "medicine", stay, medicineName: name }) as const),
      isFirstInBox && findBoxWarning(cache, stay, stays, nowMs),
    ]);
  });
}
