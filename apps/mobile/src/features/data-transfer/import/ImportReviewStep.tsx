import { t } from "@faunaday/shared/i18n/translate";
import type { ImportPreview } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";

import { formatRowCount } from "./importCounts";
import { ImportCountTiles } from "./ImportCountTiles";
import { formatImportError } from "./importErrors";
import { ImportProblemList } from "./ImportProblemList";
import { ImportSampleCard } from "./ImportSampleCard";
import { ImportStepLayout } from "./ImportStepLayout";
import type { ImportWizard } from "./useImportWizard";

export function ImportReviewStep({
  wizard,
  preview,
}: {
  wizard: ImportWizard;
  preview: ImportPreview;
}): ReactNode {
  if (preview.newClientCount + preview.newAnimalCount === 0) {
    return (
      <ImportStepLayout
        wizard={wizard}
        stepName="review"
        heading={{
          title: t("dataTransfer.review.nothingNewTitle"),
          message: t("dataTransfer.review.nothingNewMessage"),
        }}
        action={{ label: t("dataTransfer.review.chooseAnother"), onPress: wizard.chooseFile }}
      >
        <ImportCountTiles summary={preview} />
      </ImportStepLayout>
    );
  }

  const failureNotice = wizard.importError && (
    <Notice
      tone="danger"
      title={t("dataTransfer.review.interrupted")}
      message={`${formatImportError(wizard.importError)} ${t("dataTransfer.review.retryHint")}`}
    />
  );

  return (
    <ImportStepLayout
      wizard={wizard}
      stepName="review"
      heading={{
        title: t("dataTransfer.review.title"),
        message: t("dataTransfer.review.message", { rows: formatRowCount(preview.rowCount) }),
      }}
      notice={failureNotice}
      action={{ label: t("dataTransfer.review.submit"), onPress: wizard.startImport }}
    >
      <ImportCountTiles summary={preview} />
      <ImportProblemList summary={preview} />
      <Section title={t("dataTransfer.review.samples")}>
        {preview.samples.map((sample, index) => (
          <ImportSampleCard key={index} sample={sample} />
        ))}
      </Section>
    </ImportStepLayout>
  );
}
