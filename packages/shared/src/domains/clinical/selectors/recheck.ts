import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { TreatmentTypeRead } from "../../../types/api";

/** In order of preference. */
const RECHECK_NAME_PATTERNS = [
  /\bre-?(check|exam|assess)/i,
  /\bfollow.?up/i,
  /\bcheck.?up/i,
  /\bconsult/i,
  /\bassessment/i,
];

/** Chosen by name, because a recheck must not repeat the visit's vaccination or surgery. */
export function findRecheckTreatment(cache: RecordCache): TreatmentTypeRead | undefined {
  const treatments = cache.listByField("treatmentTypes", "active", true);
  return RECHECK_NAME_PATTERNS.flatMap((pattern) =>
    treatments.filter(({ name }) => pattern.test(name)),
  )[0];
}
