import { compact } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AppointmentRead } from "../../../types/api";

/** "Bath, Nails" */
export function formatTreatmentNames(cache: RecordCache, { items }: AppointmentRead): string {
  return compact(
    items.map(({ treatmentTypeId }) => cache.getRecord("treatmentTypes", treatmentTypeId)?.name),
  ).join(", ");
}
