import { listAnimalPlans } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptySection } from "@/components/ui/EmptySection";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { useCacheSelector } from "@/stores/records";

import { PlanListItem } from "./plans/PlanListItem";

export function AnimalPlansSection({ animal }: { animal: AnimalRead }): ReactNode {
  const plans = useCacheSelector((cache) => listAnimalPlans(cache, animal.id));
  const canAdd = isBookable(animal);

  function openNewPlan(): void {
    router.push({ pathname: "/treatment-plans/new", params: { animalId: animal.id } });
  }

  if (plans.length === 0)
    return canAdd && <EmptySection label={t("treatmentPlans.start")} onPress={openNewPlan} />;
  return (
    <PreviewSection
      title={t("treatmentPlans.sectionTitle")}
      action={canAdd ? { label: t("treatmentPlans.new"), onPress: openNewPlan } : undefined}
      rows={plans}
      renderRow={(plan) => <PlanListItem plan={plan} />}
    />
  );
}
