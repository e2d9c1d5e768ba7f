import { median, sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { addDays, countDaysBetween } from "../../../time/time";
import type { AnimalRead, HealthRecordRead } from "../../../types/api";
import type { BreedingKind } from "../../records/rules/health";
import { isLivingOwnAnimal } from "../rules/litters";

const MAX_INTERVAL_COUNT = 5;
const MIN_INTERVAL_DAYS = 10;
const MIN_DOG_INTERVAL_DAYS = 30;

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

/** Latest first. An entry within the minimum interval of the previous one repeats that heat. */
function listHeatStartDates(cache: RecordCache, { id, species }: AnimalRead): string[] {
  const minIntervalDays = species === "dog" ? MIN_DOG_INTERVAL_DAYS : MIN_INTERVAL_DAYS;
  const dates = listBreedingRecords(cache, id, "heat").map(({ givenOn }) => givenOn);
  return dates.filter((date, index) => {
    const previousDate = dates[index + 1];
    return !previousDate || countDaysBetween(previousDate, date) >= minIntervalDays;
  });
}

/** Uses the median of her recent intervals, so that one unrecorded heat does not distort it. */
export function estimateNextHeat(
  cache: RecordCache,
  animal: AnimalRead,
): { date: string; intervalDays: number } | undefined {
  if (!isLivingOwnAnimal(animal) || animal.isNeutered) return undefined;
  const dates = listHeatStartDates(cache, animal);
  const intervals = dates.slice(0, MAX_INTERVAL_COUNT).flatMap((date, index) => {
    const previousDate = dates[index + 1];
    return previousDate ? countDaysBetween(previousDate, date) : [];
  });
  if (!dates[0] || intervals.length === 0) return undefined;
  const intervalDays = Math.round(median(intervals));
  return { date: addDays(dates[0], intervalDays), intervalDays };
}
