import { median, sortBy, uniq } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { addDays, countDaysBetween } from "../../../time/time";
import type { AnimalRead, HealthRecordRead } from "../../../types/api";
import type { BreedingKind } from "../../records/rules/health";
import { isLivingOwnAnimal } from "../rules/litters";

const MAX_INTERVAL_COUNT = 5;

/** Latest first. */
export function listBreedingRecords(
  cache: RecordCache,
  animalId: string,
  kind: BreedingKind,
): HealthRecordRead[] {
  const records = cache
    .listByField("healthRecords", "animalId", animalId)
    .filter((record) => record.kind === kind);
  return sortBy(records, ["givenOn", "id"]).reverse();
}

/** Uses the median of her recent intervals, so that one unrecorded heat does not distort it. */
export function estimateNextHeat(
  cache: RecordCache,
  animal: AnimalRead,
): { date: string; intervalDays: number } | undefined {
  if (!isLivingOwnAnimal(animal) || animal.isNeutered) return undefined;
  const dates = uniq(listBreedingRecords(cache, animal.id, "heat").map(({ givenOn }) => givenOn));
  const intervals = dates.slice(0, MAX_INTERVAL_COUNT).flatMap((date, index) => {
    const previousDate = dates[index + 1];
    return previousDate ? countDaysBetween(previousDate, date) : [];
  });
  if (!dates[0] || intervals.length === 0) return undefined;
  const intervalDays = Math.round(median(intervals));
  return { date: addDays(dates[0], intervalDays), intervalDays };
}
