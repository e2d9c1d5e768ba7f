/** What the next shift must know about the guests on site, from yesterday and today. */
import { sortBy } from "es-toolkit";

import { listOnSiteStays } from "./onSite";
import { listDoses, listTaskEntries, type Dose } from "./round";
import { getArrivalTime } from "./stays";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { addDays, toInstantMs, toLocalDate } from "../../../time/time";
import type { DiaryEntryRead, LocationRead, StayRead } from "../../../types/api";
import { getRoundEndMs, ROUNDS, type DatedRound } from "../rules/rounds";

const KINDS_BY_URGENCY = [
  "repeatedDose",
  "missedDose",
  "unconfirmedMedicine",
  "uneatenMeal",
  "health",
] as const;

export interface ShiftNote {
  id: string;
  kind: (typeof KINDS_BY_URGENCY)[number];
  stay: StayRead;
  timeMs: number;
  /** Empty for a missed dose or an unconfirmed medicine. */
  entries: DiaryEntryRead[];
  /** Undefined for a health note or an unconfirmed medicine. */
  datedRound?: DatedRound;
  medicineName?: string;
}

/** A dose is not missed in a round that ended before the arrival or the line's confirmation. */
function isDoseMissed({ line, entries }: Dose, stay: StayRead, roundEndMs: number): boolean {
  if (entries.length > 0 || !line.confirmedAt) return false;
  return Math.max(Date.parse(line.confirmedAt), Date.parse(getArrivalTime(stay))) < roundEndMs;
}

function listDoseNotes(
  cache: RecordCache,
  stay: StayRead,
  datedRound: DatedRound,
  { timezone, nowMs }: { timezone: string; nowMs: number },
): ShiftNote[] {
  const endMs = getRoundEndMs(datedRound, timezone);
  return listDoses(cache, stay, datedRound).flatMap((dose): ShiftNote[] => {
    const { line, entries } = dose;
    const id = `${stay.id}:${line.id}:${endMs}`;
    const note = { id, stay, entries, datedRound, timeMs: endMs, medicineName: line.name };
    if (entries.length > 1) return [{ ...note, kind: "repeatedDose" }];
    const isMissed = endMs <= nowMs && isDoseMissed(dose, stay, endMs);
    return isMissed ? [{ ...note, kind: "missedDose" }] : [];
  });
}

/** An unconfirmed medicine is never reported as missed, so it needs a note of its own. */
function listUnconfirmedMedicineNotes(stay: StayRead): ShiftNote[] {
  return stay.careLines
    .filter(({ confirmedAt }) => !confirmedAt)
    .map(({ id, name }) => ({
      id: `${stay.id}:${id}`,
      kind: "unconfirmedMedicine",
      stay,
      timeMs: Date.parse(getArrivalTime(stay)),
      entries: [],
      medicineName: name,
    }));
}

function buildEntryNote(kind: ShiftNote["kind"], stay: StayRead, entry: DiaryEntryRead): ShiftNote {
  const datedRound = entry.roundResult ?? undefined;
  return { id: entry.id, kind, stay, timeMs: Date.parse(entry.at), entries: [entry], datedRound };
}

function listMealNotes(cache: RecordCache, stay: StayRead, datedRound: DatedRound): ShiftNote[] {
  const entry = listTaskEntries(cache, datedRound, stay.id).at(-1);
  return entry?.roundResult?.outcome === "none" ? [buildEntryNote("uneatenMeal", stay, entry)] : [];
}

function listHealthNotes(cache: RecordCache, stay: StayRead, startMs: number): ShiftNote[] {
  return cache
    .listByField("diaryEntries", "stayId", stay.id)
    .filter(({ category, roundResult }) => category === "health" && !roundResult)
    .filter(({ at }) => Date.parse(at) >= startMs)
    .map((entry) => buildEntryNote("health", stay, entry));
}

/** The most urgent kind first, and within a kind the latest first. */
export function listShiftNotes(
  cache: RecordCache,
  { id: locationId, timezone }: LocationRead,
  nowMs: number,
): ShiftNote[] {
  const today = toLocalDate(nowMs, timezone);
  const yesterday = addDays(today, -1);
  const startMs = toInstantMs(yesterday, "00:00", timezone);
  const rounds = [yesterday, today].flatMap((date) => ROUNDS.map((round) => ({ date, round })));
  const notes = listOnSiteStays(cache, locationId).flatMap((stay) => [
    ...rounds.flatMap((round) => listDoseNotes(cache, stay, round, { timezone, nowMs })),
    ...listUnconfirmedMedicineNotes(stay),
    ...rounds.flatMap((round) => listMealNotes(cache, stay, round)),
    ...listHealthNotes(cache, stay, startMs),
  ]);
  return sortBy(notes, [({ kind }) => KINDS_BY_URGENCY.indexOf(kind), ({ timeMs }) => -timeMs]);
}
