import {
  formatTimeSince,
  formatWeightLoss,
} from "@faunaday/shared/domains/breeding/formatters/growth";
import type { WeightLoss } from "@faunaday/shared/domains/breeding/selectors/growth";
import TrendingDown from "lucide-react-native/icons/trending-down";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useToday } from "@/stores/clock";
import { useActiveLocation, useWeightUnit } from "@/stores/workspace";

export function WeightLossNotices({ losses }: { losses: readonly WeightLoss[] }): ReactNode {
  const today = useToday();
  const { timezone } = useActiveLocation();
  const weightUnit = useWeightUnit();
  return losses.map((loss) => (
    <Notice
      key={loss.animal.id}
      tone="danger"
      icon={TrendingDown}
      title={`${formatWeightLoss(loss, weightUnit)} ${formatTimeSince(loss.previousEntry, today, timezone)}`}
    />
  ));
}
