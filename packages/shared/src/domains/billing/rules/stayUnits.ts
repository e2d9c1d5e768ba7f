import { countDaysBetween, toLocalDate } from "../../../time/time";
import type { StayKind } from "../../../types/api";

/** The nights of a boarding stay, at least one. Daycare is always one day. */
export function countBillableUnits(
  kind: StayKind,
  start: string,
  end: string,
  timezone: string,
): number {
  if (kind === "daycare") return 1;
  return Math.max(1, countDaysBetween(toLocalDate(start, timezone), toLocalDate(end, timezone)));
}
