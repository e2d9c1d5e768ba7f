import { differenceBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { normaliseHealthRecordName } from "../../records/rules/health";
import { listCurrentHealthRecords } from "../../records/selectors/health";

export interface VaccinationWarning {
  name: string;
  /** The latest dose. Undefined if a required vaccination has no record. */
  dose?: { id: string; nextDueOn: string };
}

/** The vaccinations that are due before date, then the required ones that have no record. */
export function listVaccinationWarnings(
  cache: RecordCache,
  animalId: string,
  date: string,
): VaccinationWarning[] {
  const animal = cache.getRecord("animals", animalId);
  const [organisation] = cache.listRecords("organisations");
  const doses = listCurrentHealthRecords(cache, animalId).filter(
    ({ kind }) => kind === "vaccination",
  );
  const requiredVaccinations =
    organisation?.requiredVaccinations.filter(({ species }) => species === animal?.species) ?? [];
  const missingVaccinations = differenceBy(requiredVaccinations, doses, ({ name }) =>
    normaliseHealthRecordName(name),
  );
  return [
    ...doses.flatMap(({ id, name, nextDueOn }) =>
      nextDueOn && nextDueOn < date ? [{ name, dose: { id, nextDueOn } }] : [],
    ),
    ...missingVaccinations.map(({ name }) => ({ name })),
  ];
}
