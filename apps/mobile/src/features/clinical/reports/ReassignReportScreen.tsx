import { reassignReport } from "@faunaday/shared/domains/clinical/drafts/reportReassignment";
import { getReportEditState } from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import { isReportLocked } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import { useRef, type ReactNode } from "react";

import { goBack } from "@/components/layout/navigation";
import { reportOutcome, showSnackbar } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import { AnimalChoiceScreen } from "../AnimalChoiceScreen";

export function ReassignReportScreen({ reportId }: { reportId: string }): ReactNode {
  const workspace = useWorkspace();
  // Copying the attachments takes time, during which another row can be pressed.
  const isRunningRef = useRef(false);

  async function moveReport(animalId: string): Promise<void> {
    const { savedReport, editedReport } = getReportEditState(workspace, reportId);
    // The editor explains a signature or a deletion that has arrived meanwhile.
    if (!editedReport || isReportLocked(savedReport) || editedReport.animalId === animalId)
      return goBack();
    const newReportId = await reassignReport(workspace, editedReport, animalId);
    const name = workspace.cache.getRecord("animals", animalId)?.name ?? "";
    showSnackbar(t("visitReports.reassignment.success", { name }));
    router.dismissTo(`/visit-reports/${newReportId}/edit`);
  }

  async function selectAnimal(animalId: string): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    if (!(await reportOutcome(moveReport(animalId)))) isRunningRef.current = false;
  }

  return (
    <AnimalChoiceScreen
      title={t("visitReports.reassignment.action")}
      question={t("visitReports.chooseAnimal")}
      onSelect={selectAnimal}
    />
  );
}
