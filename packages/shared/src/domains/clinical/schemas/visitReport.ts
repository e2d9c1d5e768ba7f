import { z } from "zod";

import { longTextField, nameField } from "../../../forms/fields";

export const reportTextSchema = z.object({
  reason: longTextField,
  findings: longTextField,
  diagnosis: longTextField,
  therapy: longTextField,
});

export type ReportText = z.output<typeof reportTextSchema>;

export const reportTemplateSchema = reportTextSchema.extend({ name: nameField });

export type ReportTemplateValues = z.output<typeof reportTemplateSchema>;

export const lineWithdrawalSchema = z.object({ reason: nameField });

export const REPORT_TEXT_FIELDS = reportTextSchema.keyof().options;
export const EMPTY_REPORT_TEXT: ReportText = {
  reason: "",
  findings: "",
  diagnosis: "",
  therapy: "",
};

export function hasReportText(text: ReportText): boolean {
  return REPORT_TEXT_FIELDS.some((name) => text[name].trim() !== "");
}
