import { t } from "@faunaday/shared/i18n/translate";
import { Redirect, router } from "expo-router";
import { useState, type ReactNode } from "react";

import { FormScrollView } from "@/components/forms/FormScrollView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { AnimalPicker } from "@/features/animals/picker/AnimalPicker";
import { useRecord } from "@/stores/records";

import { buildNewReportHref, type NewReportParameters } from "./navigation";

/** Asks for the animal, unless parameters name one, and then opens the editor. */
export function NewReportScreen({ parameters }: { parameters: NewReportParameters }): ReactNode {
  const appointment = useRecord("appointments", parameters.appointmentId);
  const animalId = parameters.animalId ?? appointment?.animalId;
  const [editorHref] = useState(() => buildNewReportHref({ ...parameters, animalId }));
  if (animalId) return <Redirect href={editorHref} />;

  return (
    <Screen header={<ScreenHeader title={t("visitReports.new")} isForm />} isScrollable={false}>
      <FormScrollView>
        <Section title={t("visitReports.chooseAnimal")}>
          <AnimalPicker
            animalId=""
            onChange={(selectedId) => router.replace(buildNewReportHref({ animalId: selectedId }))}
          />
        </Section>
      </FormScrollView>
    </Screen>
  );
}
