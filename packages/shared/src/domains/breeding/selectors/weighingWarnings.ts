import { getGrowth } from "./growth";
import { formatWeight } from "../../../formatters/quantities";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { countDaysBetween } from "../../../time/time";
import type { WeightUnit } from "../../../types/api";
import { getMeasurementTime, type LitterWeightsValues } from "../schemas/litterWeights";

const MAX_WEIGHT_RATIO = 2;
const MAX_RATIO_INCREASE_PER_DAY = 0.4;

/** The bounds are wide enough for any real growth, and catch a missing or an extra digit. */
function isPlausibleRatio(weightRatio: number, elapsedDays: number): boolean {
  return (
    weightRatio >= 1 / MAX_WEIGHT_RATIO &&
    weightRatio <= MAX_WEIGHT_RATIO + elapsedDays * MAX_RATIO_INCREASE_PER_DAY
  );
}

/** One line for each weight that is implausible after the animal's previous one. */
export function listWeighingWarnings(
  cache: RecordCache,
  values: LitterWeightsValues,
  { timezone, weightUnit }: { timezone: string; weightUnit: WeightUnit },
): string[] {
  const time = getMeasurementTime(values, timezone);
  return Object.entries(values.gramsByAnimalId).flatMap(([animalId, grams]) => {
    const { latestEntry } = getGrowth(cache, animalId, time);
    if (grams === null || !latestEntry) return [];

    const weightKg = grams / 1000;
    const elapsedDays = countDaysBetween(latestEntry.measuredOn, values.measuredOn);
    if (isPlausibleRatio(weightKg / latestEntry.weightKg, elapsedDays)) return [];
    return t("breeding.weights.implausible.line", {
      name: cache.getRecord("animals", animalId)?.name ?? "",
      previousWeight: formatWeight(latestEntry.weightKg, weightUnit),
      weight: formatWeight(weightKg, weightUnit),
    });
  });
}
