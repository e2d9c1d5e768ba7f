import { t } from "@faunaday/shared/i18n/translate";
import type { ImportPreview, ImportSheet } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";

import { formatRowCount } from "./importCounts";
import type { ImportWizard } from "./useImportWizard";

function formatSheetStatus({ status, rowCount }: ImportSheet): string {
  return status === "read" ? formatRowCount(rowCount) : t(`dataTransfer.sheets.reasons.${status}`);
}

export function ImportSheetList({
  wizard,
  preview: { sheets, options },
}: {
  wizard: ImportWizard;
  preview: ImportPreview;
}): ReactNode {
  if (sheets.length < 2) return null;
  const readCount = sheets.filter(({ status }) => status === "read").length;

  function selectSheet({ index }: ImportSheet, isSelected: boolean): void {
    const sheetSelection = { ...options.sheetSelection, [index]: isSelected };
    // A column's index depends on which sheets are read.
    wizard.changeOptions({ sheetSelection, columnMapping: {} });
  }

  return (
    <Section title={t("dataTransfer.sheets.title")}>
      <Card>
        {sheets.map((sheet) => (
          <SwitchRow
            key={sheet.index}
            label={sheet.name}
            description={formatSheetStatus(sheet)}
            value={sheet.status === "read"}
            isDisabled={
              wizard.isReading ||
              sheet.status === "empty" ||
              (sheet.status === "read" && readCount === 1)
            }
            onChange={(isSelected) => selectSheet(sheet, isSelected)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function SkippedSheetsNotice({ sheets }: { sheets: ImportSheet[] }): ReactNode {
  const skippedSheets = sheets.filter(({ status }) => status !== "read");
  if (skippedSheets.length === 0) return null;
  return (
    <Notice
      tone="neutral"
      title={t("dataTransfer.sheets.skipped", { count: skippedSheets.length })}
      message={skippedSheets
        .map((sheet) => `${sheet.name}: ${formatSheetStatus(sheet)}`)
        .join("\n")}
    />
  );
}
