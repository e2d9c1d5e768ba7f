import { t } from "@faunaday/shared/i18n/translate";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";

/** Highlights a weight change of zero or less. */
export function WeightGainBadge({ gainGrams }: { gainGrams: number }): ReactNode {
  const amount = t("units.grams", { grams: Math.abs(gainGrams) });
  if (gainGrams === 0) return <Badge tone="warning" label={t("breeding.weights.noChange")} />;
  return gainGrams > 0 ? (
    <Badge tone="success" icon={TrendingUp} label={`+${amount}`} />
  ) : (
    <Badge tone="danger" icon={TrendingDown} label={`−${amount}`} />
  );
}
