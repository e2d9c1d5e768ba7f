import { listAnimalPlans } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { Section } from "@/components/ui/Section";
import { useCacheSelector } from "@/stores/records";

import { PlanListItem } from "./plans/PlanListItem";

export function AnimalPlansSection({ animal }: { animal: AnimalRead }): ReactNode {
  const plans = useCacheSelector((cache) => listAnimalPlans(cache, animal.id));
  const canAdd = isBookable(animal);

  function openNewPlan(): void {
    router.push({ pathname: "/treatment-plans/new", params: { animalId: animal.id } });
  }

  if (plans.length > 0) {
    return (
      <PreviewSection
        title={t("treatmentPlans.sectionTitle")}
        action={canAdd ? { label: t("treatmentPlans.new"), onPress: openNewPlan } : undefined}
        rows={plans}
        renderRow={(plan) => <PlanListItem plan={plan} />}
      />
    );
  }
  return (
    canAdd && (
      <Section title={t("treatmentPlans.sectionTitle")}>
        <ListCard>
          <AddListItem
            title={t("treatmentPlans.start")}
            subtitle={t("treatmentPlans.startHint")}
            onPress={openNewPlan}
          />
        </ListCard>
      </Section>
    )
  );
}
