import { formatDecimal } from "../../../formatters/quantities";
import { t } from "../../../i18n/translate";
import type { MeasureReading } from "../selectors/measures";

/** Returns "154°" or "38.5 cm". */
export function formatMeasuredValue(value: number, unit: string): string {
  const separator = /^([°%/]|$)/.test(unit) ? "" : " ";
  return `${formatDecimal(value)}${separator}${unit}`;
}

export function formatMeasureChange(
  first: MeasureReading,
  last: MeasureReading,
  unit: string,
): string {
  const { ordinal } = first;
  const difference = last.value - first.value;
  if (difference === 0) return t("treatmentPlans.measures.unchanged", { ordinal });
  const change = `${difference > 0 ? "+" : "−"}${formatMeasuredValue(Math.abs(difference), unit)}`;
  return t("treatmentPlans.measures.change", { change, ordinal });
}
