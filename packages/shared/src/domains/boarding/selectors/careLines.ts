import { differenceBy } from "es-toolkit";

import { listAnimalStays } from "./stays";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { CareLine, MedicineRead } from "../../../types/api";
import { normaliseHealthRecordName } from "../../records/rules/health";
import { listCurrentMedicines } from "../../records/selectors/medicines";
import { isFood, isMedicine } from "../rules/rounds";
import { MAX_CARE_LINE_COUNT } from "../schemas/careLines";
import type { StaySchedule } from "../schemas/stay";

function getNameKey({ name }: { name: string }): string {
  return normaliseHealthRecordName(name);
}

/** A name in preferredLines replaces every line of that name in otherLines. */
function mergeByName(preferredLines: CareLine[], otherLines: CareLine[]): CareLine[] {
  const ids = preferredLines.map(({ id }) => id);
  const remainingLines = differenceBy(otherLines, preferredLines, getNameKey);
  return [...preferredLines, ...remainingLines.filter(({ id }) => !ids.includes(id))];
}

function isConfirmedSince(line: CareLine, medicine: MedicineRead): boolean {
  const isSameMedicine = line.id === medicine.id || getNameKey(line) === getNameKey(medicine);
  if (!isSameMedicine || !line.confirmedAt) return false;
  return Date.parse(line.confirmedAt) > Date.parse(medicine.createdAt);
}

/** The rounds are never derived from the directions: the user chooses them. */
function convertMedicine({ id, name, directions }: MedicineRead): CareLine {
  return {
    id,
    kind: "medicine",
    name,
    directions: directions ?? "",
    rounds: [],
    confirmedAt: null,
  };
}

/**
 * The food of the last stay of the same kind. Then, all unconfirmed, the medicines of that stay, of the
 * last attended stay, of the last reserved one and of the animal's record. A line keeps its id, so that
 * a dose counts for two stays that share a round.
 */
export function listOfferedCareLines(
  cache: RecordCache,
  animalId: string,
  { kind, arrivalDate }: Pick<StaySchedule, "kind" | "arrivalDate">,
): CareLine[] {
  const stays = listAnimalStays(cache, animalId).filter(({ status }) => status !== "cancelled");
  const lastLines = stays.at(-1)?.careLines ?? [];
  const sameKindLines = stays.filter((stay) => stay.kind === kind).at(-1)?.careLines ?? [];
  const attendedLines = stays.filter(({ checkedInAt }) => checkedInAt).at(-1)?.careLines ?? [];
  const stayMedicines = [attendedLines, lastLines, sameKindLines]
    .map((lines) => lines.filter(isMedicine))
    .reduce(mergeByName);
  const prescribedMedicines = listCurrentMedicines(cache, animalId, arrivalDate)
    .filter((medicine) => !stayMedicines.some((line) => isConfirmedSince(line, medicine)))
    .map(convertMedicine);
  const medicines = mergeByName(prescribedMedicines, stayMedicines);
  return [
    ...sameKindLines.filter(isFood),
    ...medicines.map((line) => ({ ...line, confirmedAt: null })),
  ].slice(0, MAX_CARE_LINE_COUNT);
}
