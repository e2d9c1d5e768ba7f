import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { StayKind } from "../../../types/api";

/** The current price of one night or one daycare day. A stay keeps the rate of its booking. */
export function getStandardRate(cache: RecordCache, kind: StayKind): number | null {
  const organisation = cache.getRecord("organisations", cache.orgId);
  return organisation?.[kind === "daycare" ? "daycarePriceMinor" : "nightPriceMinor"] ?? null;
}
