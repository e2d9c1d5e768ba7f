import {
  findWeightAnomaly,
  type WeighedAnimal,
  type WeightInput,
} from "@faunaday/shared/domains/records/selectors/weightAnomaly";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";

import { confirmAction } from "@/stores/feedback";
import { useWeightUnit, useWorkspace } from "@/stores/workspace";

/** The returned function opens a dialog only for a weight that is probably mistyped. */
export function useConfirmWeight(): (
  animal: WeighedAnimal,
  input: WeightInput,
) => Promise<boolean> {
  const { cache } = useWorkspace();
  const weightUnit = useWeightUnit();

  return async (animal, input) => {
    const anomaly = findWeightAnomaly(cache, animal, input);
    if (!anomaly) return true;
    return confirmAction({
      title: t("health.weight.anomaly.title", {
        name: animal.name,
        weight: formatWeight(input.weightKg, weightUnit),
      }),
      message:
        anomaly.kind === "change"
          ? t("health.weight.anomaly.change", {
              weight: formatWeight(anomaly.previousEntry.weightKg, weightUnit),
              date: formatDate(anomaly.previousEntry.measuredOn, "dayMonthYear"),
            })
          : t("health.weight.anomaly.species"),
      confirmLabel: t("health.weight.anomaly.confirm"),
      cancelLabel: t("health.weight.anomaly.cancel"),
    });
  };
}
