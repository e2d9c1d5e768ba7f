import {
  countDoneSessions,
  listPlansWithoutNextSession,
} from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Button } from "@/components/ui/Button";
import { ListItem } from "@/components/ui/ListItem";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

import { openPlan, openSessionScheduler } from "./plans/navigation";

function UnscheduledPlanItem({ plan }: { plan: TreatmentPlanRead }): ReactNode {
  const animal = useRecord("animals", plan.animalId);
  const client = useRecord("clients", animal?.clientId);
  const doneCount = useCacheSelector((cache) => countDoneSessions(cache, plan.id));
  const name = animal?.name ?? "";
  return (
    <ListItem
      title={name}
      subtitle={joinDetails(
        t("treatmentPlans.progressSummary", { doneCount, plannedCount: plan.plannedSessions }),
        formatClientName(client),
      )}
      leading={<AnimalAvatar animal={animal} />}
      action={
        <Button
          label={t("treatmentPlans.series.shortAction")}
          accessibilityLabel={t("treatmentPlans.series.actionFor", { name })}
          variant="secondary"
          size="small"
          onPress={() => openSessionScheduler(plan.id)}
        />
      }
      onPress={() => openPlan(plan.id)}
    />
  );
}

export function ClinicalHomeSection(): ReactNode {
  const today = useToday();
  const plans = useCacheSelector((cache) => listPlansWithoutNextSession(cache, today));

  return (
    <PreviewSection
      title={t("treatmentPlans.withoutNextSession")}
      rows={plans}
      renderRow={(plan) => <UnscheduledPlanItem plan={plan} />}
    />
  );
}
