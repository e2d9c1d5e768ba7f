import { countDoneSessions } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { formatHeadline } from "@faunaday/shared/formatters/headline";
import { t } from "@faunaday/shared/i18n/translate";
import type { PlanStatus, TreatmentPlanRead } from "@faunaday/shared/types/api";
import { createEnumLookup } from "@faunaday/shared/types/enums";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import type { ReactNode } from "react";

import { Badge, BadgeRow } from "@/components/ui/Badge";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useCacheSelector } from "@/stores/records";
import type { Tone } from "@/theme/tones";

import { openPlan } from "./navigation";

const getStatusTone = createEnumLookup<PlanStatus, Tone>(
  {
    active: "accent",
    completed: "success",
    stopped: "neutral",
  },
  "neutral",
);

export function PlanStatusBadge({ status }: { status: PlanStatus }): ReactNode {
  return <Badge tone={getStatusTone(status)} label={t(`treatmentPlans.statuses.${status}`)} />;
}

export function PlanListItem({ plan }: { plan: TreatmentPlanRead }): ReactNode {
  const doneCount = useCacheSelector((cache) => countDoneSessions(cache, plan.id));
  return (
    <ListItem
      title={formatHeadline(plan.goal)}
      leading={<IconBadge icon={ClipboardList} tone={getStatusTone(plan.status)} />}
      onPress={() => openPlan(plan.id)}
    >
      <BadgeRow>
        <PlanStatusBadge status={plan.status} />
        <Badge
          label={t("treatmentPlans.progressSummary", {
            doneCount,
            plannedCount: plan.plannedSessions,
          })}
        />
        <UnsentMarker recordId={plan.id} />
      </BadgeRow>
    </ListItem>
  );
}
