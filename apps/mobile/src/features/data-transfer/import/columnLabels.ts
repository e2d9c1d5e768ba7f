import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ImportColumn, ImportField } from "@faunaday/shared/types/api";

import type { ChoiceOption } from "@/components/ui/Chip";

export function formatColumnTitle({ header, index }: ImportColumn): string {
  return header || t("dataTransfer.columns.untitled", { columnNumber: index + 1 });
}

export function formatSampleValues({ sampleValues }: ImportColumn): string {
  return joinDetails(...sampleValues) || t("dataTransfer.columns.empty");
}

export function createFieldOption(field: ImportField): ChoiceOption<ImportField> {
  return { value: field, label: t(`dataTransfer.fields.${field}`) };
}
