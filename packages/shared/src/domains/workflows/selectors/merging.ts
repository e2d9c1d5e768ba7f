import { zip } from "es-toolkit";

import type { AnimalMergeField, ClientMergeField, MergeField } from "../../../api/records";
import { formatDate } from "../../../formatters/dates";
import { formatMicrochip } from "../../../formatters/names";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "../../../types/api";
import { isOpenStay } from "../../boarding/rules/stays";
import { listParentRoles } from "../../records/selectors/animals";

export type MergeableRecord = ClientRead | AnimalRead;

/** One field of both records, as text. An empty field is "". */
export interface FieldComparison {
  field: MergeField;
  label: string;
  sourceText: string;
  targetText: string;
}

const CLIENT_FIELDS: readonly ClientMergeField[] = [
  "firstName",
  "lastName",
  "phone",
  "email",
  "address",
  "emergencyContact",
];
const ANIMAL_FIELDS: readonly AnimalMergeField[] = [
  "name",
  "species",
  "breed",
  "sex",
  "birthDate",
  "microchip",
  "isNeutered",
  "coatColor",
  "vetContact",
  "keptAtAddress",
  "registrationNumber",
  "deceasedOn",
];

function formatAnimalField(animal: AnimalRead, field: AnimalMergeField): string {
  switch (field) {
    case "species":
      return t(`animals.species.${animal.species}`);
    case "sex":
      return animal.sex === "unknown" ? "" : t(`animals.sexes.${animal.sex}`);
    case "isNeutered":
      if (animal.isNeutered === null) return "";
      return t(animal.isNeutered ? "animals.neutered.yes" : "animals.neutered.no");
    case "birthDate":
    case "deceasedOn":
      return animal[field] ? formatDate(animal[field], "dayMonthYear") : "";
    case "microchip":
      return formatMicrochip(animal.microchip ?? "");
    default:
      return animal[field] ?? "";
  }
}

function listFieldTexts(
  record: MergeableRecord,
): { field: MergeField; label: string; text: string }[] {
  if ("species" in record)
    return ANIMAL_FIELDS.map((field) => ({
      field,
      label: t(`animals.fields.${field}`),
      text: formatAnimalField(record, field),
    }));
  return CLIENT_FIELDS.map((field) => ({
    field,
    label: t(`clients.fields.${field}`),
    text: record[field] ?? "",
  }));
}

/** source and target are two clients or two animals. */
export function compareRecords(
  source: MergeableRecord,
  target: MergeableRecord,
): FieldComparison[] {
  return zip(listFieldTexts(source), listFieldTexts(target)).map(
    ([{ field, label, text }, targetField]) => ({
      field,
      label,
      sourceText: text,
      targetText: targetField.text,
    }),
  );
}

/** The server fills a field that only one record has. */
export function needsChoice({ sourceText, targetText }: FieldComparison): boolean {
  return sourceText !== "" && targetText !== "" && sourceText !== targetText;
}

/** The error code with which the server would reject a merge of record. */
export function findMergeErrorCode(
  cache: RecordCache,
  record: MergeableRecord,
): string | undefined {
  if (!("species" in record)) return undefined;
  const { id, damId, sireId, litterId } = record;
  if (damId || sireId || litterId || listParentRoles(cache, id).length > 0) return "merge_pedigree";
  return cache.listByField("stays", "animalId", id).some(isOpenStay)
    ? "merge_open_stay"
    : undefined;
}
