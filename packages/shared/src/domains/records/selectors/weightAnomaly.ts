/** Detects a probable typing error, such as a missing decimal separator or the wrong unit. */
import { listWeightEntries } from "./health";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { countDaysBetween } from "../../../time/time";
import type { AnimalRead, Species, WeightEntryRead } from "../../../types/api";

const MAX_CHANGE_FACTOR = 2;
const MAX_USUAL_WEIGHT_KG: Partial<Record<Species, number>> = {
  dog: 110,
  cat: 15,
  rabbit: 12,
  horse: 1400,
};
/** Added to an age, so that the ratio of two ages is finite for a birth weight. */
const AGE_OFFSET_DAYS = 7;

export type WeighedAnimal = Pick<AnimalRead, "id" | "name" | "species" | "birthDate">;

export interface WeightInput extends Pick<WeightEntryRead, "weightKg" | "measuredOn"> {
  /** The entry that this input edits. */
  id?: string;
}

export type WeightAnomaly =
  { kind: "change"; previousEntry: WeightEntryRead } | { kind: "species" };

/** A growing animal's weight is roughly proportional to its age. For an adult, this is about 1. */
function estimateGrowthFactor(birthDate: string | null, fromDate: string, toDate: string): number {
  if (birthDate === null) return 1;
  const getAgeDays = (date: string): number =>
    Math.max(0, countDaysBetween(birthDate, date)) + AGE_OFFSET_DAYS;
  return getAgeDays(toDate) / getAgeDays(fromDate);
}

function isUsualChange(
  { birthDate }: WeighedAnimal,
  entry: WeightEntryRead,
  input: WeightInput,
): boolean {
  const factor = input.weightKg / entry.weightKg;
  const growthFactor = estimateGrowthFactor(birthDate, entry.measuredOn, input.measuredOn);
  return factor >= 1 / MAX_CHANGE_FACTOR && factor <= MAX_CHANGE_FACTOR * growthFactor;
}

export function findWeightAnomaly(
  cache: RecordCache,
  animal: WeighedAnimal,
  input: WeightInput,
): WeightAnomaly | undefined {
  // Two entries are compared, because input may be correcting the latest one.
  const recentEntries = listWeightEntries(cache, animal.id)
    .filter(({ id, measuredOn }) => id !== input.id && measuredOn <= input.measuredOn)
    .slice(-2);
  const previousEntry = recentEntries.at(-1);
  if (previousEntry && !recentEntries.some((entry) => isUsualChange(animal, entry, input)))
    return { kind: "change", previousEntry };
  const maxWeightKg = MAX_USUAL_WEIGHT_KG[animal.species] ?? Infinity;
  return input.weightKg > maxWeightKg ? { kind: "species" } : undefined;
}
