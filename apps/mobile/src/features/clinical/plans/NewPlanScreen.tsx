import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { AnimalChoiceScreen } from "../AnimalChoiceScreen";
import { PlanEditorScreen } from "./PlanEditorScreen";

/** Shows the animal picker unless animalId is set, then the editor. */
export function NewPlanScreen({ animalId }: { animalId?: string }): ReactNode {
  if (animalId) return <PlanEditorScreen animalId={animalId} />;
  return (
    <AnimalChoiceScreen
      title={t("treatmentPlans.new")}
      question={t("treatmentPlans.chooseAnimal")}
      onSelect={(selectedId) => router.setParams({ animalId: selectedId })}
    />
  );
}
