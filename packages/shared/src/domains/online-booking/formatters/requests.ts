import { formatTimeRange } from "../../../formatters/dates";
import { toLocalDate } from "../../../time/time";
import type { BookingRequestRead } from "../../../types/api";
import { formatDateRange } from "../../boarding/formatters/stays";

/** The dates of a stay, or the times of an appointment. */
export function formatRequestedPeriod(
  request: Pick<BookingRequestRead, "stayKind" | "start" | "end">,
  timezone: string,
  today: string,
): string {
  const { stayKind, start, end } = request;
  return stayKind
    ? formatDateRange(toLocalDate(start, timezone), toLocalDate(end, timezone), today)
    : formatTimeRange(request, timezone);
}
