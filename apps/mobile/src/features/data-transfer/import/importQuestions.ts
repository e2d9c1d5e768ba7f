import type {
  ImportColumn,
  ImportOptions,
  ImportPreview,
  ImportQuestionCode,
} from "@faunaday/shared/types/api";

export const ANSWER_NAMES = {
  ambiguous_date_order: "dateOrder",
  ambiguous_weight_unit: "weightUnit",
  missing_species: "defaultSpecies",
} as const satisfies Record<ImportQuestionCode, keyof ImportOptions>;

/** Omits a column that the user has set to something other than its close readings. */
export function listUncertainColumns({ columns }: ImportPreview): ImportColumn[] {
  return columns.filter(({ field, closeFields }) => closeFields.includes(field));
}

export function countQuestions(preview: ImportPreview): number {
  return preview.questions.length + listUncertainColumns(preview).length;
}

export function hasAllAnswers(preview: ImportPreview, options: ImportOptions): boolean {
  return (
    preview.questions.every(({ code }) => options[ANSWER_NAMES[code]]) &&
    listUncertainColumns(preview).every(({ index }) => options.columnMapping?.[index])
  );
}
