import { findPreviousVisit } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Section } from "@/components/ui/Section";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { copyActiveItems } from "./editorValues";
import { TreatmentPicker, type TreatmentPickerProps } from "./TreatmentPicker";

interface TreatmentSectionProps extends TreatmentPickerProps {
  animalId: string;
  namesAnimal: boolean;
  /** Offers to copy the animal's last visit before this time. Undefined offers nothing. */
  previousVisitBeforeMs?: number;
}

export function TreatmentSection({
  animalId,
  namesAnimal,
  previousVisitBeforeMs,
  ...pickerProps
}: TreatmentSectionProps): ReactNode {
  const workspace = useWorkspace();
  const name = useRecord("animals", animalId)?.name ?? "";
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
        <TreatmentPicker {...pickerProps} />
      </Section>
    </View>
  );
}
