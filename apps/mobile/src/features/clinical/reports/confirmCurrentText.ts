import type {
  ChangedField,
  ReportDraft,
} from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import { t } from "@faunaday/shared/i18n/translate";
import { isEqual } from "es-toolkit";

import { confirmAction, type DialogOptions } from "@/stores/feedback";

function describeChangedField({ name, text, conflictTexts }: ChangedField): string {
  return [
    t("visitReports.changed.field", {
      field: t(`visitReports.fields.${name}`),
      text: text || t("visitReports.emptyField"),
    }),
    ...conflictTexts.map((conflictText) =>
      t("visitReports.changed.otherVersion", { text: conflictText }),
    ),
  ].join("\n");
}

/**
 * Confirms a signature or a deletion. The dialog quotes what other devices have written, and opens
 * again if more arrived while it was open.
 */
export async function confirmCurrentText(
  draft: ReportDraft,
  options: DialogOptions,
): Promise<boolean> {
  const changedFields = draft.listChangedFields();
  const paragraphs =
    changedFields.length > 0
      ? [t("visitReports.changed.summary"), ...changedFields.map(describeChangedField)]
      : [];
  const message = [...paragraphs, options.message].join("\n\n");
  if (!(await confirmAction({ ...options, message }))) return false;
  return isEqual(changedFields, draft.listChangedFields()) || confirmCurrentText(draft, options);
}
