import { sortBy } from "es-toolkit";

import { getCreationTimeMs } from "./health";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { MedicineRead } from "../../../types/api";
import { haveSameName } from "../rules/health";

/** Lines of one report never replace each other, because they may be the steps of a tapering dose. */
function replacesMedicine(laterMedicine: MedicineRead, medicine: MedicineRead): boolean {
  return (
    laterMedicine.visitReportId !== medicine.visitReportId && haveSameName(laterMedicine, medicine)
  );
}

/** The animal's medicines that have not ended before date, been stopped or been prescribed again. */
export function listCurrentMedicines(
  cache: RecordCache,
  animalId: string,
  date: string,
): MedicineRead[] {
  const medicines = sortBy(cache.listByField("medicines", "animalId", animalId), [
    "startsOn",
    getCreationTimeMs,
    "id",
  ]);
  return medicines.filter(
    (medicine, index) =>
      medicine.stoppedOn === null &&
      (medicine.endsOn === null || medicine.endsOn >= date) &&
      !medicines.slice(index + 1).some((later) => replacesMedicine(later, medicine)),
  );
}
