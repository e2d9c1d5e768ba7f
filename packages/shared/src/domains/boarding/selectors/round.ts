import { sortBy } from "es-toolkit";

import { listOnSiteStays } from "./onSite";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { addDays, toLocalDate } from "../../../time/time";
import type {
  CareLine,
  DiaryEntryRead,
  LocationRead,
  RoundOutcome,
  StayRead,
} from "../../../types/api";
import {
  filterRoundStays,
  getRoundEndMs,
  hasMeal,
  isDoseExpected,
  isFood,
  listRoundMedicines,
  listStartedRounds,
  ROUNDS,
  type DatedRound,
} from "../rules/rounds";

export interface Dose {
  line: CareLine;
  /** More than one means that the dose may have been given twice. */
  entries: DiaryEntryRead[];
}

export interface RoundDoses {
  datedRound: DatedRound;
  doses: Dose[];
}

/** What one guest needs in one round. */
export interface RoundTasks {
  /** Undefined if the guest is not fed in this round. */
  meal?: { lines: CareLine[]; outcome?: RoundOutcome };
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

function listDoses(cache: RecordCache, stay: StayRead, datedRound: DatedRound): Dose[] {
  return listRoundMedicines(stay, datedRound.round).map((line) => ({
    line,
    entries: listTaskEntries(cache, datedRound, line.id),
  }));
}

export function getRoundTasks(
  cache: RecordCache,
  stay: StayRead,
  datedRound: DatedRound,
): RoundTasks {
  const { round } = datedRound;
  const lines = stay.careLines.filter((line) => isFood(line) && line.rounds.includes(round));
  const entry = listTaskEntries(cache, datedRound, stay.id).at(-1);
  return {
    meal: hasMeal(stay, round) ? { lines, outcome: entry?.roundResult?.outcome } : undefined,
    doses: listDoses(cache, stay, datedRound),
  };
}

/** The checked-in stays that have a meal or a dose in datedRound, in box order. */
export function listRoundStays(
  cache: RecordCache,
  { id, timezone }: LocationRead,
  datedRound: DatedRound,
): StayRead[] {
  return filterRoundStays(listOnSiteStays(cache, id), datedRound, timezone);
}

/** The stay's confirmed doses in each of today's started rounds that has any. */
export function listTodayDoses(
  cache: RecordCache,
  stay: StayRead,
  timezone: string,
  nowMs: number,
): RoundDoses[] {
  return listStartedRounds(timezone, nowMs)
    .filter((datedRound) => filterRoundStays([stay], datedRound, timezone).length > 0)
    .map((datedRound) => ({
      datedRound,
      doses: listDoses(cache, stay, datedRound).filter(({ line }) => line.confirmedAt),
    }))
    .filter(({ doses }) => doses.length > 0);
}

function isDoseDue({ entries }: Dose): boolean {
  return entries.length === 0;
}

/** Whether dose was recorded on a later date than that of its round. */
export function isRecordedLate({ entries }: Dose, { date }: DatedRound, timezone: string): boolean {
  return entries.some(({ at }) => toLocalDate(at, timezone) > date);
}

/** Yesterday's doses that are unrecorded, and those recorded today, which can still be undone. */
export function listLateDoses(
  cache: RecordCache,
  stay: StayRead,
  timezone: string,
  nowMs: number,
): RoundDoses[] {
  const date = addDays(toLocalDate(nowMs, timezone), -1);
  return ROUNDS.map((round) => {
    const datedRound = { date, round };
    const endMs = getRoundEndMs(datedRound, timezone);
    const doses = listDoses(cache, stay, datedRound)
      .filter(({ line }) => isDoseExpected(stay, line, round, endMs))
      .filter((dose) => isDoseDue(dose) || isRecordedLate(dose, datedRound, timezone));
    return { datedRound, doses };
  }).filter(({ doses }) => doses.length > 0);
}

function areTasksDone({ meal, doses }: RoundTasks): boolean {
  return (!meal || meal.outcome !== undefined) && !doses.some(isDoseDue);
}

export function getRoundProgress(
  cache: RecordCache,
  stays: readonly StayRead[],
  datedRound: DatedRound,
): RoundProgress {
  const guestTasks = stays.map((stay) => getRoundTasks(cache, stay, datedRound));
  return {
    guestCount: stays.length,
    doneCount: guestTasks.filter(areTasksDone).length,
    dueDoseCount: guestTasks.flatMap(({ doses }) => doses).filter(isDoseDue).length,
  };
}

export function hasRecordedMeal(
  cache: RecordCache,
  stays: readonly StayRead[],
  datedRound: DatedRound,
): boolean {
  return stays.some(({ id }) => listTaskEntries(cache, datedRound, id).length > 0);
}
