import { t } from "@faunaday/shared/i18n/translate";
import { Redirect, router } from "expo-router";
import { useState, type ReactNode } from "react";

import { useRecord } from "@/stores/records";

import { AnimalChoiceScreen } from "../AnimalChoiceScreen";
import { buildNewReportHref, type NewReportParameters } from "./navigation";

/** Shows the animal picker unless parameters.animalId is set, then the editor. */
export function NewReportScreen({ parameters }: { parameters: NewReportParameters }): ReactNode {
  const appointment = useRecord("appointments", parameters.appointmentId);
  const animalId = parameters.animalId ?? appointment?.animalId;
  const [editorHref] = useState(() => buildNewReportHref({ ...parameters, animalId }));
  if (animalId) return <Redirect href={editorHref} />;

  return (
    <AnimalChoiceScreen
      title={t("visitReports.new")}
      question={t("visitReports.chooseAnimal")}
      onSelect={(selectedId) => router.replace(buildNewReportHref({ animalId: selectedId }))}
    />
  );
}
