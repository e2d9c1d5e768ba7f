import { formatWeight } from "../../../formatters/quantities";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { WeightUnit } from "../../../types/api";
import { findWeightAnomaly } from "../../records/selectors/weightAnomaly";
import type { LitterWeightsValues } from "../schemas/litterWeights";

/** One line for each weight that is probably mistyped. */
export function listWeighingWarnings(
  cache: RecordCache,
  { measuredOn, gramsByAnimalId }: LitterWeightsValues,
  weightUnit: WeightUnit,
): string[] {
  return Object.entries(gramsByAnimalId).flatMap(([animalId, grams]) => {
    const animal = cache.getRecord("animals", animalId);
    if (!animal || grams === null) return [];
    const weightKg = grams / 1000;
    const anomaly = findWeightAnomaly(cache, animal, { measuredOn, weightKg });
    if (!anomaly) return [];

    const texts = { name: animal.name, weight: formatWeight(weightKg, weightUnit) };
    if (anomaly.kind === "species") return t("breeding.weights.anomaly.species", texts);
    const previousWeight = formatWeight(anomaly.previousEntry.weightKg, weightUnit);
    return t("breeding.weights.anomaly.change", { ...texts, previousWeight });
  });
}
