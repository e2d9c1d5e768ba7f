import { formatLitterTiming } from "@faunaday/shared/domains/breeding/formatters/litters";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import type { ReactNode } from "react";

import { Badge, BadgeRow } from "@/components/ui/Badge";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useToday } from "@/stores/clock";
import type { Tone } from "@/theme/tones";

function getTimingTone({ litter, status }: LitterSummary, today: string): Tone {
  if (status === "expected") return litter.dueOn && litter.dueOn < today ? "danger" : "warning";
  return status === "current" ? "accent" : "neutral";
}

export function LitterBadges({ summary }: { summary: LitterSummary }): ReactNode {
  const today = useToday();

  return (
    <BadgeRow>
      <Badge label={formatLitterTiming(summary, today)} tone={getTimingTone(summary, today)} />

      <UnsentMarker recordId={summary.id} />
    </BadgeRow>
  );
}
