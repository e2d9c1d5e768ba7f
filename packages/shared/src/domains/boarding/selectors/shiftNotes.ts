/** What the next shift must know about the guests on site, from yesterday and today. */
import { compact, pick, sortBy } from "es-toolkit";

import { listOnSiteStays } from "./onSite";
import { listTaskEntries } from "./round";
import { getArrivalTime } from "./stays";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { addDays, toLocalDate } from "../../../time/time";
import type { CareLine, DiaryEntryRead, LocationRead, StayRead } from "../../../types/api";
import {
  getRoundEndMs,
  isDoseExpected,
  isMedicine,
  ROUNDS,
  type DatedRound,
} from "../rules/rounds";

const KINDS_BY_URGENCY = [
  "repeatedDose",
  "missedDose",
  "unconfirmedMedicine",
  "uneatenMeal",
  "health",
] as const;

const HEALTHY_TEXT = t("boarding.diary.commonEntries.well");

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
  /** A medicine has one missedDose note, whose datedRound is the latest of this many. */
  missedDoseCount?: number;
}

interface TimedRound {
  datedRound: DatedRound;
  endMs: number;
}

function listMedicineNotes(
  cache: RecordCache,
  stay: StayRead,
  line: CareLine,
  { rounds, nowMs }: { rounds: readonly TimedRound[]; nowMs: number },
): ShiftNote[] {
  const arrivalMs = Date.parse(getArrivalTime(stay));
  const note = { id: `${stay.id}:${line.id}`, stay, medicineName: line.name };
  const doses = rounds.map(({ datedRound, endMs }) => ({
    datedRound,
    timeMs: endMs,
    entries: listTaskEntries(cache, datedRound, line.id),
  }));
  const missedDoses = doses
    .filter(({ timeMs, entries }) => timeMs <= nowMs && entries.length === 0)
    .filter(({ datedRound, timeMs }) => isDoseExpected(stay, line, datedRound.round, timeMs));
  const lastMissedDose = missedDoses.at(-1);

  return compact<ShiftNote | false | undefined>([
    ...doses
      .filter(({ entries }) => entries.length > 1)
      .map((dose): ShiftNote => ({
        ...note,
        ...dose,
        id: `${note.id}:${dose.timeMs}`,
        kind: "repeatedDose",
      })),
    lastMissedDose && {
      ...note,
      ...lastMissedDose,
      kind: "missedDose",
      missedDoseCount: missedDoses.length,
    },
    !line.confirmedAt && { ...note, kind: "unconfirmedMedicine", timeMs: arrivalMs, entries: [] },
  ]);
}

/** Undefined for an entry that needs no note, such as an uneaten meal that was corrected. */
function getEntryNoteKind(
  cache: RecordCache,
  entry: DiaryEntryRead,
): ShiftNote["kind"] | undefined {
  const { category, text, roundResult, stayId } = entry;
  if (!roundResult) return category === "health" && text !== HEALTHY_TEXT ? "health" : undefined;
  const isUneaten =
    roundResult.outcome === "none" && listTaskEntries(cache, roundResult, stayId).at(-1) === entry;
  return isUneaten ? "uneatenMeal" : undefined;
}

function listEntryNotes(
  cache: RecordCache,
  stay: StayRead,
  { firstDate, timezone }: { firstDate: string; timezone: string },
): ShiftNote[] {
  return cache.listByField("diaryEntries", "stayId", stay.id).flatMap((entry) => {
    const { id, at, roundResult } = entry;
    const kind = getEntryNoteKind(cache, entry);
    if (!kind || (roundResult?.date ?? toLocalDate(at, timezone)) < firstDate) return [];
    const datedRound = roundResult ? pick(roundResult, ["date", "round"]) : undefined;
    return { id, kind, stay, timeMs: Date.parse(at), entries: [entry], datedRound };
  });
}

/** The most urgent kind first, and within a kind the latest first. */
export function listShiftNotes(
  cache: RecordCache,
  { id: locationId, timezone }: LocationRead,
  nowMs: number,
): ShiftNote[] {
  const today = toLocalDate(nowMs, timezone);
  const yesterday = addDays(today, -1);
  const rounds = [yesterday, today]
    .flatMap((date) => ROUNDS.map((round) => ({ date, round })))
    .map((datedRound) => ({ datedRound, endMs: getRoundEndMs(datedRound, timezone) }));
  const notes = listOnSiteStays(cache, locationId).flatMap((stay) => [
    ...stay.careLines
      .filter(isMedicine)
      .flatMap((line) => listMedicineNotes(cache, stay, line, { rounds, nowMs })),
    ...listEntryNotes(cache, stay, { firstDate: yesterday, timezone }),
  ]);
  return sortBy(notes, [({ kind }) => KINDS_BY_URGENCY.indexOf(kind), ({ timeMs }) => -timeMs]);
}
