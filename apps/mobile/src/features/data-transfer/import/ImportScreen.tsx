import { t } from "@faunaday/shared/i18n/translate";
import { useState, type ReactNode } from "react";

import { useLeaveConfirmation } from "@/components/layout/useLeaveConfirmation";
import { confirmAction } from "@/stores/feedback";

import { ImportColumnsStep } from "./ImportColumnsStep";
import { ImportDoneStep } from "./ImportDoneStep";
import { ImportFileStep } from "./ImportFileStep";
import { ImportQuestionsStep } from "./ImportQuestionsStep";
import { ImportReviewStep } from "./ImportReviewStep";
import { ImportRunningStep } from "./ImportRunningStep";
import { ImportUndoneStep } from "./ImportUndoneStep";
import { useImportUndo } from "./useImportUndo";
import { useImportWizard } from "./useImportWizard";

export function ImportScreen(): ReactNode {
  const [restartCount, setRestartCount] = useState(0);
  return <ImportSteps key={restartCount} onRestart={() => setRestartCount(restartCount + 1)} />;
}

function ImportSteps({ onRestart }: { onRestart: () => void }): ReactNode {
  const wizard = useImportWizard();
  const undo = useImportUndo();
  const { previewedFile, result, isImporting } = wizard;

  useLeaveConfirmation(previewedFile !== undefined && result === undefined, () =>
    confirmAction({
      title: t("dataTransfer.import.leave.title"),
      message: t(`dataTransfer.import.leave.${isImporting ? "runningMessage" : "message"}`),
      confirmLabel: t("dataTransfer.import.leave.confirm"),
      cancelLabel: t("dataTransfer.import.leave.cancel"),
    }),
  );

  if (undo.result) return <ImportUndoneStep result={undo.result} onRestart={onRestart} />;
  if (!previewedFile) return <ImportFileStep wizard={wizard} undo={undo} />;
  if (result) return <ImportDoneStep result={result} undo={undo} />;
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
