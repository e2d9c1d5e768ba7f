import type {
  ChangedField,
  ReportDraft,
} from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import { formatReportContents } from "@faunaday/shared/domains/clinical/formatters/reportLines";
import { buildSeenContents } from "@faunaday/shared/domains/clinical/selectors/reportLines";
import { t } from "@faunaday/shared/i18n/translate";
import type { WeightUnit } from "@faunaday/shared/types/api";
import { compact, isEqual } from "es-toolkit";

import { confirmAction, type DialogOptions } from "@/stores/feedback";
import { useWeightUnit } from "@/stores/workspace";

import { useReportFieldLabels, type ReportFieldLabels } from "./useReportFieldLabels";

function describeChangedField(
  { name, text, conflictTexts }: ChangedField,
  labels: ReportFieldLabels,
): string {
  return [
    t("visitReports.changed.field", {
      field: labels[name],
      text: text || t("visitReports.emptyField"),
    }),
    ...conflictTexts.map((conflictText) =>
      t("visitReports.changed.otherVersion", { text: conflictText }),
    ),
  ].join("\n");
}

async function confirmCurrentText(
  draft: ReportDraft,
  formats: { labels: ReportFieldLabels; weightUnit: WeightUnit },
  options: DialogOptions,
): Promise<boolean> {
  const changedFields = draft.listChangedFields();
  const contents = draft.getContents();
  const paragraphs = compact([
    formatReportContents(contents, formats.weightUnit),
    changedFields.length > 0 && t("visitReports.changed.summary"),
    ...changedFields.map((field) => describeChangedField(field, formats.labels)),
    options.message,
  ]);
  if (!(await confirmAction({ ...options, message: paragraphs.join("\n\n") }))) return false;
  const isUnchanged =
    isEqual(changedFields, draft.listChangedFields()) &&
    isEqual(buildSeenContents(contents), buildSeenContents(draft.getContents()));
  return isUnchanged || confirmCurrentText(draft, formats, options);
}

/**
 * Confirms a signature or a deletion. The dialog lists the report's lines, quotes what other
 * devices have written, and opens again if either changed while it was open.
 */
export function useConfirmCurrentText(
  draft: ReportDraft,
): (options: DialogOptions) => Promise<boolean> {
  const labels = useReportFieldLabels();
  const weightUnit = useWeightUnit();
  return (options) => confirmCurrentText(draft, { labels, weightUnit }, options);
}
