import { formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { useWeightUnit } from "@/stores/workspace";

/** Highlights a weight change of zero or less. */
export function WeightGainBadge({ gainGrams }: { gainGrams: number }): ReactNode {
  const amount = formatWeight(Math.abs(gainGrams) / 1000, useWeightUnit());
  if (gainGrams === 0) return <Badge tone="warning" label={t("breeding.weights.noChange")} />;
  return gainGrams > 0 ? (
    <Badge tone="success" icon={TrendingUp} label={`+${amount}`} />
  ) : (
    <Badge tone="danger" icon={TrendingDown} label={`−${amount}`} />
  );
}
