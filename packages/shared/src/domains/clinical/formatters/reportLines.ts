import { joinDetails } from "../../../formatters/names";
import { formatWeight } from "../../../formatters/quantities";
import { t } from "../../../i18n/translate";
import type { WeightUnit } from "../../../types/api";
import type { RecordOf } from "../../../types/records";
import { formatMedicineDetails, formatVaccineDetails } from "../../records/formatters/health";
import type { LineCollection, ReportContents } from "../selectors/reportLines";

export function formatReportLine(line: RecordOf<LineCollection>, weightUnit: WeightUnit): string {
  if ("weightKg" in line) return formatWeight(line.weightKg, weightUnit);
  const details = "givenOn" in line ? formatVaccineDetails(line) : formatMedicineDetails(line);
  return joinDetails(line.name, details);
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
