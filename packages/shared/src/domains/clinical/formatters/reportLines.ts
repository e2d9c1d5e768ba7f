import { joinDetails } from "../../../formatters/names";
import { formatWeight } from "../../../formatters/quantities";
import { t } from "../../../i18n/translate";
import type { WeightUnit } from "../../../types/api";
import { formatMedicineCourse, formatVaccineDetails } from "../../records/formatters/health";
import type { ReportContents, ReportLine } from "../selectors/reportLines";

export function describeReportLine(
  line: ReportLine,
  weightUnit: WeightUnit,
): { title: string; details?: string } {
  if ("weightKg" in line) return { title: formatWeight(line.weightKg, weightUnit) };
  if ("givenOn" in line) return { title: line.name, details: formatVaccineDetails(line) };
  return { title: line.name, details: joinDetails(line.directions, formatMedicineCourse(line)) };
}

export function formatReportLine(line: ReportLine, weightUnit: WeightUnit): string {
  const { title, details } = describeReportLine(line, weightUnit);
  return joinDetails(title, details);
}

/** A bullet for each vaccine, medicine and weight, and one for all attachments. */
export function formatReportContents(contents: ReportContents, weightUnit: WeightUnit): string {
  const { healthRecords, medicines, weightEntries, media } = contents;
  return [
    ...[...healthRecords, ...medicines, ...weightEntries].map((line) =>
      formatReportLine(line, weightUnit),
    ),
    ...(media.length > 0 ? [t("visitReports.attachmentCount", { count: media.length })] : []),
  ]
    .map((text) => `• ${text}`)
    .join("\n");
}
