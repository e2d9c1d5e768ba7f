import { findPreviousVisit } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Section } from "@/components/ui/Section";
import { AnimalAlert } from "@/features/animals/AnimalAlert";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { copyActiveItems } from "./editorValues";
import { TreatmentPicker, type TreatmentPickerProps } from "./TreatmentPicker";

interface TreatmentSectionProps extends TreatmentPickerProps {
  animalId: string;
  namesAnimal: boolean;
  /** For an animal that has no row of its own in the form. */
  showsAlert?: boolean;
  /** Offers to copy the animal's last visit before this time. Undefined offers nothing. */
  previousVisitBeforeMs?: number;
}

export function TreatmentSection({
  animalId,
  namesAnimal,
  showsAlert,
  previousVisitBeforeMs,
  ...pickerProps
}: TreatmentSectionProps): ReactNode {
  const workspace = useWorkspace();
  const animal = useRecord("animals", animalId);
  const name = animal?.name ?? "";
  const previousVisit = useCacheSelector((cache) =>
    previousVisitBeforeMs === undefined
      ? undefined
      : findPreviousVisit(cache, animalId, previousVisitBeforeMs),
  );
  const title = namesAnimal
    ? t("appointments.editor.treatmentsFor", { name })
    : t("appointments.treatments");

  return (
    <View role="group" aria-label={title}>
      <Section
        title={title}
        action={
          previousVisit && {
            label: t("appointments.editor.sameAsLastTime"),
            onPress: () => pickerProps.onChange(copyActiveItems(workspace.cache, previousVisit)),
          }
        }
      >
        {showsAlert && animal && <AnimalAlert animal={animal} />}
        <TreatmentPicker {...pickerProps} />
      </Section>
    </View>
  );
}
