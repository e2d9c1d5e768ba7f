import { formatWeightChange } from "@faunaday/shared/domains/breeding/formatters/growth";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { useWeightUnit } from "@/stores/workspace";

interface WeightGainBadgeProps {
  gainGrams: number;
  /** A gain has the warning tone while the weight is below the birth weight. */
  isBelowBirthWeight: boolean;
}

export function WeightGainBadge({
  gainGrams,
  isBelowBirthWeight,
}: WeightGainBadgeProps): ReactNode {
  const label = formatWeightChange(gainGrams, useWeightUnit());
  if (gainGrams === 0) return <Badge tone="warning" label={t("breeding.weights.noChange")} />;
  if (gainGrams < 0) return <Badge tone="danger" label={label} />;
  return <Badge tone={isBelowBirthWeight ? "warning" : "success"} label={label} />;
}
