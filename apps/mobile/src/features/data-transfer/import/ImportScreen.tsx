import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { useLeaveConfirmation } from "@/components/layout/useLeaveConfirmation";
import { confirmAction } from "@/stores/feedback";

import { ImportColumnsStep } from "./ImportColumnsStep";
import { ImportDoneStep } from "./ImportDoneStep";
import { ImportFileStep } from "./ImportFileStep";
import { ImportQuestionsStep } from "./ImportQuestionsStep";
import { ImportReviewStep } from "./ImportReviewStep";
import { ImportRunningStep } from "./ImportRunningStep";
import { useImportWizard } from "./useImportWizard";

export function ImportScreen(): ReactNode {
  const wizard = useImportWizard();
  const { previewedFile, summary, isImporting } = wizard;

  useLeaveConfirmation(previewedFile !== undefined && summary === undefined, () =>
    confirmAction({
      title: t("dataTransfer.import.leave.title"),
      message: t(`dataTransfer.import.leave.${isImporting ? "runningMessage" : "message"}`),
      confirmLabel: t("dataTransfer.import.leave.confirm"),
      cancelLabel: t("dataTransfer.import.leave.cancel"),
    }),
  );

  if (!previewedFile) return <ImportFileStep wizard={wizard} />;
  if (summary) return <ImportDoneStep summary={summary} />;
  if (isImporting) return <ImportRunningStep rowCount={previewedFile.preview.rowCount} />;

  switch (wizard.stepName) {
    case "columns":
      return <ImportColumnsStep wizard={wizard} {...previewedFile} />;
    case "questions":
      return <ImportQuestionsStep wizard={wizard} preview={previewedFile.preview} />;
    case "review":
      return <ImportReviewStep wizard={wizard} preview={previewedFile.preview} />;
  }
}
