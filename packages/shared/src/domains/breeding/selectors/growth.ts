import { sortBy } from "es-toolkit";

import type { LitterSummary } from "./litters";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, WeightEntryRead } from "../../../types/api";
import {
  isMeasuredBy,
  listWeightEntries,
  type MeasurementTime,
} from "../../records/selectors/health";
import { isLivingOwnAnimal } from "../rules/litters";

export function convertToGrams(weightKg: number): number {
  return Math.round(weightKg * 1000);
}

export interface Growth {
  birthEntry?: WeightEntryRead;
  previousEntry?: WeightEntryRead;
  latestEntry?: WeightEntryRead;
  /** From previousEntry to latestEntry. */
  gainGrams?: number;
}

/** Ignores the entries after endTime, if it is given. */
export function getGrowth(cache: RecordCache, animalId: string, endTime?: MeasurementTime): Growth {
  const entries = listWeightEntries(cache, animalId).filter(
    (entry) => !endTime || isMeasuredBy(entry, endTime),
  );
  const [previousEntry, latestEntry] = [entries.at(-2), entries.at(-1)];
  return {
    birthEntry: entries.find(({ isBirthWeight }) => isBirthWeight),
    previousEntry,
    latestEntry,
    gainGrams:
      previousEntry && latestEntry && convertToGrams(latestEntry.weightKg - previousEntry.weightKg),
  };
}

export interface WeightLoss {
  animal: AnimalRead;
  lostGrams: number;
  previousEntry: WeightEntryRead;
}

/** The remaining young whose latest weight is below the one before it, largest loss first. */
export function listWeightLosses(
  cache: RecordCache,
  { young, status }: LitterSummary,
): WeightLoss[] {
  if (status !== "current") return [];
  const losses = young.filter(isLivingOwnAnimal).flatMap((animal) => {
    const { previousEntry, gainGrams = 0 } = getGrowth(cache, animal.id);
    return previousEntry && gainGrams < 0 ? { animal, lostGrams: -gainGrams, previousEntry } : [];
  });
  return sortBy(losses, [({ lostGrams }) => -lostGrams]);
}
