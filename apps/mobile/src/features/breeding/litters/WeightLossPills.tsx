import { summariseWeightLosses } from "@faunaday/shared/domains/breeding/formatters/growth";
import { listWeightLosses } from "@faunaday/shared/domains/breeding/selectors/growth";
import { listActiveLitters } from "@faunaday/shared/domains/breeding/selectors/litters";
import TrendingDown from "lucide-react-native/icons/trending-down";
import type { ReactNode } from "react";

import { AttentionPill } from "@/components/ui/AttentionPill";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useWeightUnit } from "@/stores/workspace";

import { openLitter } from "../navigation";

/** One pill on Home for each litter in which an animal has lost weight. */
export function WeightLossPills(): ReactNode {
  const hasAccess = useAccess().breeding;
  const today = useToday();
  const weightUnit = useWeightUnit();
  const pills = useCacheSelector((cache) =>
    (hasAccess ? listActiveLitters(cache, today) : []).flatMap((summary) => {
      const label = summariseWeightLosses(listWeightLosses(cache, summary), weightUnit);
      return label ? { litterId: summary.id, label } : [];
    }),
  );
  return pills.map(({ litterId, label }) => (
    <AttentionPill
      key={litterId}
      label={label}
      icon={TrendingDown}
      tone="danger"
      onPress={() => openLitter(litterId)}
    />
  ));
}
