import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { CareLine, DiaryEntryRead, StayRead } from "../../../types/api";
import { hasMeal, isFood, isInRound, listRoundMedicines, type DatedRound } from "../rules/rounds";

export interface Dose {
  line: CareLine;
  /** More than one means that the dose may have been given twice. */
  entries: DiaryEntryRead[];
}

export interface RoundGuest {
  /** The stay's id. */
  id: string;
  stay: StayRead;
  /** Undefined if the guest is not fed in this round. */
  meal?: { lines: CareLine[]; entry?: DiaryEntryRead };
  doses: Dose[];
}

export interface RoundProgress {
  guestCount: number;
  doneCount: number;
  dueDoseCount: number;
}

/** taskId is the care line's id for a dose, and the stay's id for a meal. */
function buildTaskKey({ date, round }: DatedRound, taskId: string): string {
  return `${date} ${round} ${taskId}`;
}

function getTaskKeys({ roundResult, stayId }: DiaryEntryRead): string[] {
  return roundResult ? [buildTaskKey(roundResult, roundResult.careLineId ?? stayId)] : [];
}

/** In order of time. taskId is as for buildTaskKey. */
export function listTaskEntries(
  cache: RecordCache,
  datedRound: DatedRound,
  taskId: string,
): DiaryEntryRead[] {
  const entries = cache.listByKey("diaryEntries", getTaskKeys, buildTaskKey(datedRound, taskId));
  return sortBy(entries, [({ at }) => Date.parse(at), "id"]);
}

export function listDoses(cache: RecordCache, stay: StayRead, datedRound: DatedRound): Dose[] {
  return listRoundMedicines(stay, datedRound.round).map((line) => ({
    line,
    entries: listTaskEntries(cache, datedRound, line.id),
  }));
}

export function listRoundGuests(
  cache: RecordCache,
  stays: readonly StayRead[],
  datedRound: DatedRound,
): RoundGuest[] {
  const { round } = datedRound;
  return stays
    .filter((stay) => isInRound(stay, round))
    .map((stay) => {
      const lines = stay.careLines.filter((line) => isFood(line) && line.rounds.includes(round));
      const entry = listTaskEntries(cache, datedRound, stay.id).at(-1);
      return {
        id: stay.id,
        stay,
        meal: hasMeal(stay, round) ? { lines, entry } : undefined,
        doses: listDoses(cache, stay, datedRound),
      };
    });
}

export function isDoseDue({ entries }: Dose): boolean {
  return entries.length === 0;
}

function isGuestDone({ meal, doses }: RoundGuest): boolean {
  return (!meal || meal.entry !== undefined) && !doses.some(isDoseDue);
}

export function getRoundProgress(guests: readonly RoundGuest[]): RoundProgress {
  return {
    guestCount: guests.length,
    doneCount: guests.filter(isGuestDone).length,
    dueDoseCount: guests.flatMap(({ doses }) => doses).filter(isDoseDue).length,
  };
}
