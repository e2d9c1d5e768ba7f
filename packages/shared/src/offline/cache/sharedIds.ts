import { memoize } from "es-toolkit";

import type { AnyRecord } from "../../types/records";

/** Returns the first equal string that it was given. */
const internId = memoize((id: string) => id);

/**
 * JSON.parse gives each record its own copy of the few ids that most records hold. Replacing the
 * copies with one string saves about an eighth of a large cache's memory.
 */
export function internSharedIds(record: AnyRecord): void {
  record.orgId = internId(record.orgId);
  if ("locationId" in record) record.locationId &&= internId(record.locationId);
  if ("staffUserId" in record) record.staffUserId &&= internId(record.staffUserId);
}
