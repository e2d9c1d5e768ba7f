import { sortBy } from "es-toolkit";

import { KILOGRAMS_PER_POUND } from "../../../formatters/quantities";
import { addDays, countDaysBetween, parseClockTime } from "../../../time/time";
import type { WeightEntryRead, WeightUnit } from "../../../types/api";

/** The axis spans at least this share of the highest weight, so a small change is not exaggerated. */
const MIN_AXIS_SHARE = 0.1;
const ROUND_STEP_FACTORS = [1, 2, 5];
const MINUTES_PER_DAY = 24 * 60;
const TARGET_STEP_COUNT = 3;
const GRAMS_PER_POUND = KILOGRAMS_PER_POUND * 1000;
/** Half an ounce to 8 ounces. */
const POUND_FRACTIONS = [1 / 32, 1 / 16, 1 / 8, 1 / 4, 1 / 2];

export interface WeightMeasurement extends Pick<WeightEntryRead, "measuredOn" | "weightKg"> {
  /** The local time on measuredOn. */
  clockTime?: string | null;
}

export interface WeightChartLayout {
  firstDate: string;
  lastDate: string;
  /** Evenly spaced round weights, highest first. */
  gridWeightsKg: number[];
  /** Both coordinates run from 0 to 1, from the top left corner. */
  getPosition(measurement: WeightMeasurement): { x: number; y: number };
  /** The date at the coordinate x. */
  getDate(x: number): string;
}

function roundUpStep(step: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(step, 1)));
  return (ROUND_STEP_FACTORS.find((factor) => factor * magnitude >= step) ?? 10) * magnitude;
}

function calculateStepGrams(minStepGrams: number, unit: WeightUnit): number {
  if (unit !== "lb") return roundUpStep(minStepGrams);
  const pounds = minStepGrams / GRAMS_PER_POUND;
  const stepPounds = POUND_FRACTIONS.find((fraction) => fraction >= pounds) ?? roundUpStep(pounds);
  return stepPounds * GRAMS_PER_POUND;
}

/** Returns undefined when there is nothing to draw. */
export function calculateWeightChartLayout(
  measurements: readonly WeightMeasurement[],
  unit: WeightUnit,
): WeightChartLayout | undefined {
  const dates = sortBy(measurements, ["measuredOn"]).map(({ measuredOn }) => measuredOn);
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return undefined;
  const getDayOffset = ({ measuredOn, clockTime }: WeightMeasurement): number =>
    countDaysBetween(firstDate, measuredOn) +
    parseClockTime(clockTime ?? "00:00") / MINUTES_PER_DAY;
  const dayOffsets = measurements.map(getDayOffset);
  const [minDayOffset, maxDayOffset] = [Math.min(...dayOffsets), Math.max(...dayOffsets)];
  const dayCount = maxDayOffset - minDayOffset;

  const grams = measurements.map(({ weightKg }) => Math.round(weightKg * 1000));
  const [minGrams, maxGrams] = [Math.min(...grams), Math.max(...grams)];
  const spanGrams = Math.max(maxGrams - minGrams, maxGrams * MIN_AXIS_SHARE, 1);
  const paddingGrams = (spanGrams - (maxGrams - minGrams)) / 2;
  const stepGrams = calculateStepGrams(spanGrams / TARGET_STEP_COUNT, unit);
  const topStep = Math.ceil((maxGrams + paddingGrams) / stepGrams);
  const stepCount = topStep - Math.max(0, Math.floor((minGrams - paddingGrams) / stepGrams));

  return {
    firstDate,
    lastDate,
    gridWeightsKg: Array.from(
      { length: stepCount + 1 },
      (_, index) => ((topStep - index) * stepGrams) / 1000,
    ),
    getPosition: (measurement) => ({
      x: dayCount === 0 ? 0.5 : (getDayOffset(measurement) - minDayOffset) / dayCount,
      y: (topStep - (measurement.weightKg * 1000) / stepGrams) / stepCount,
    }),
    getDate: (x) => addDays(firstDate, Math.floor((1 - x) * minDayOffset + x * maxDayOffset)),
  };
}
