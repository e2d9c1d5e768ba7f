import type { RecordCache } from "../../../offline/cache/RecordCache";
import { hasOverlap, parseInterval, type TimeInterval } from "../../../time/intervals";
import type { BookingRequestRead } from "../../../types/api";

/** One person's unanswered booking requests that overlap interval, at every location. */
export function listWaitingRequests(
  cache: RecordCache,
  staffUserId: string,
  interval: TimeInterval,
  nowMs: number,
): BookingRequestRead[] {
  return cache
    .listByField("bookingRequests", "status", "pending")
    .filter(
      (request) =>
        request.staffUserId === staffUserId &&
        Date.parse(request.expiresAt) > nowMs &&
        hasOverlap(interval, parseInterval(request)),
    );
}
