import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { WeightEntryRead } from "../../../types/api";
import { listWeightEntries } from "../../records/selectors/health";

export function convertToGrams(weightKg: number): number {
  return Math.round(weightKg * 1000);
}

/** The last entry made on date, and the last one before it. */
export function findWeightEntries(
  cache: RecordCache,
  animalId: string,
  date: string,
): { sameDayEntry?: WeightEntryRead; previousEntry?: WeightEntryRead } {
  const entries = listWeightEntries(cache, animalId);
  return {
    sameDayEntry: entries.filter(({ measuredOn }) => measuredOn === date).at(-1),
    previousEntry: entries.filter(({ measuredOn }) => measuredOn < date).at(-1),
  };
}

/** Returns undefined for an animal with fewer than two entries. */
export function getLatestGainGrams(cache: RecordCache, animalId: string): number | undefined {
  const [previousEntry, latestEntry] = listWeightEntries(cache, animalId).slice(-2);
  return (
    previousEntry &&
    latestEntry &&
    convertToGrams(latestEntry.weightKg) - convertToGrams(previousEntry.weightKg)
  );
}
