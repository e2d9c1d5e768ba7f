/** When each round takes place, and what a stay needs in it. */
import type { StayFields } from "./stays";
import { toClockTime, toInstantMs, toLocalDate } from "../../../time/time";
import type { CareLine, Round, RoundOutcome, RoundResult } from "../../../types/api";

export const ROUNDS = ["morning", "midday", "evening"] as const satisfies Round[];
export const MEAL_OUTCOMES = ["all", "half", "none"] as const satisfies RoundOutcome[];

export type MealOutcome = (typeof MEAL_OUTCOMES)[number];
export type DatedRound = Pick<RoundResult, "date" | "round">;

const ROUND_HOURS = {
  morning: { from: "00:00", to: "11:00" },
  midday: { from: "11:00", to: "15:00" },
  evening: { from: "15:00", to: "24:00" },
};

export function getRoundEndMs({ date, round }: DatedRound, timezone: string): number {
  return toInstantMs(date, ROUND_HOURS[round].to, timezone);
}

export function isFood({ kind }: CareLine): boolean {
  return kind === "food";
}

export function isMedicine({ kind }: CareLine): boolean {
  return kind === "medicine";
}

/** A boarder without food lines is fed in the morning and in the evening. */
export function hasMeal(stay: StayFields, round: Round): boolean {
  const foods = stay.careLines.filter(isFood);
  if (foods.length === 0) return stay.kind === "boarding" && round !== "midday";
  return foods.some(({ rounds }) => rounds.includes(round));
}

/** An unconfirmed medicine that has no rounds yet is in every round, so that it is not overlooked. */
export function listRoundMedicines(stay: StayFields, round: Round): CareLine[] {
  return stay.careLines
    .filter(isMedicine)
    .filter(({ rounds }) => rounds.length === 0 || rounds.includes(round));
}

/** Whether line had a dose in a round that ends at endMs, after the check-in and its confirmation. */
export function isDoseExpected(
  { checkedInAt }: StayFields,
  { rounds, confirmedAt }: CareLine,
  round: Round,
  endMs: number,
): boolean {
  return (
    rounds.includes(round) &&
    [checkedInAt, confirmedAt].every((instant) => instant && Date.parse(instant) < endMs)
  );
}

/** Omits a guest that arrived after the round ended, whose meal and dose were its owner's to give. */
export function filterRoundStays<Stay extends StayFields>(
  stays: readonly Stay[],
  datedRound: DatedRound,
  timezone: string,
): Stay[] {
  const { round } = datedRound;
  const endMs = getRoundEndMs(datedRound, timezone);
  return stays
    .filter(({ checkedInAt }) => checkedInAt !== null && Date.parse(checkedInAt) < endMs)
    .filter((stay) => hasMeal(stay, round) || listRoundMedicines(stay, round).length > 0);
}

/** Today's rounds up to the one that contains nowMs. */
export function listStartedRounds(timezone: string, nowMs: number): DatedRound[] {
  const [date, clockTime] = [toLocalDate(nowMs, timezone), toClockTime(nowMs, timezone)];
  return ROUNDS.filter((round) => ROUND_HOURS[round].from <= clockTime).map((round) => ({
    date,
    round,
  }));
}

/** Today's latest round that has started, preferring one in which any of stays takes part. */
export function getCurrentRound(
  stays: readonly StayFields[],
  timezone: string,
  nowMs: number,
): DatedRound {
  const rounds = listStartedRounds(timezone, nowMs);
  const usedRounds = rounds.filter((round) => filterRoundStays(stays, round, timezone).length > 0);
  return (
    usedRounds.at(-1) ?? rounds.at(-1) ?? { date: toLocalDate(nowMs, timezone), round: "morning" }
  );
}
