import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import type { ImportResult, RecentImport } from "@faunaday/shared/types/api";

/** What a preview and a finished import have in common. */
export type ImportSummary = Omit<ImportResult, "importId">;

export type RecordCounts = Pick<RecentImport, "clientCount" | "animalCount" | "vaccinationCount">;

/** The values of a catalogue text that is plural by count and shows it with digit grouping. */
export function getCountValues(count: number): { count: number; formattedCount: string } {
  return { count, formattedCount: count.toLocaleString(getDeviceLocale().languageTag) };
}

export function formatRowCount(rowCount: number): string {
  return t("dataTransfer.import.rows", getCountValues(rowCount));
}

export function countNewRecords(summary: ImportSummary): number {
  return summary.newClientCount + summary.newAnimalCount + summary.newVaccinationCount;
}

/** Returns "2 clients and 3 animals", or an empty string if every count is zero. */
export function formatRecordCounts(counts: RecordCounts): string {
  const parts = (["clientCount", "animalCount", "vaccinationCount"] as const)
    .filter((name) => counts[name] > 0)
    .map((name) => t(`dataTransfer.counts.${name}`, getCountValues(counts[name])));
  const last = parts.pop() ?? "";
  return parts.length > 0
    ? t("dataTransfer.counts.list", { others: parts.join(", "), last })
    : last;
}
