import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";

/** The values of a catalogue text that is plural by count and shows it with digit grouping. */
export function getCountValues(count: number): { count: number; formattedCount: string } {
  return { count, formattedCount: count.toLocaleString(getDeviceLocale().languageTag) };
}

export function formatRowCount(rowCount: number): string {
  return t("dataTransfer.import.rows", getCountValues(rowCount));
}
