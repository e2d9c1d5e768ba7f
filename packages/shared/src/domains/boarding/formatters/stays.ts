import {
  formatDate,
  formatNearbyDate,
  formatTime,
  formatTimeRange,
} from "../../../formatters/dates";
import { t } from "../../../i18n/translate";
import { addDays, countDaysBetween, toLocalDate, type InstantInput } from "../../../time/time";
import { isStayOverdue, type StayFields } from "../rules/stays";
import { isBoxFree, type StayAvailability } from "../selectors/stayAvailability";
import { getArrivalTime, getDepartureTime } from "../selectors/stays";

const MAX_LISTED_RUN_COUNT = 3;
const WEEKDAY_NAME_DAY_COUNT = 6;

export function formatDateRange(firstDate: string, lastDate: string, today: string): string {
  const lastText = formatNearbyDate(lastDate, today, "dayMonth");
  if (firstDate === lastDate) return lastText;
  // The first date omits a year that it shares with the last.
  return `${formatNearbyDate(firstDate, lastDate, "dayMonth")} – ${lastText}`;
}

export function formatStayDates(stay: StayFields, timezone: string, today: string): string {
  return formatDateRange(
    toLocalDate(getArrivalTime(stay), timezone),
    toLocalDate(getDepartureTime(stay), timezone),
    today,
  );
}

/** Joins consecutive dates: "5 May – 8 May, 12 May". */
export function formatDateRuns(sortedDates: readonly string[], today: string): string {
  const runs: { firstDate: string; lastDate: string }[] = [];
  for (const date of sortedDates) {
    const previousRun = runs.at(-1);
    if (previousRun && addDays(previousRun.lastDate, 1) === date) previousRun.lastDate = date;
    else runs.push({ firstDate: date, lastDate: date });
  }
  const dates = runs
    .slice(0, MAX_LISTED_RUN_COUNT)
    .map(({ firstDate, lastDate }) => formatDateRange(firstDate, lastDate, today))
    .join(", ");
  return runs.length > MAX_LISTED_RUN_COUNT
    ? t("boarding.availability.andLater", { dates })
    : dates;
}

function countNights(stay: StayFields, end: InstantInput, timezone: string): number {
  return countDaysBetween(toLocalDate(getArrivalTime(stay), timezone), toLocalDate(end, timezone));
}

export function formatNightCount(stay: StayFields, timezone: string): string {
  return t("boarding.nights", { count: countNights(stay, getDepartureTime(stay), timezone) });
}

/** The hours of a daycare stay, or "3 nights", or "2 nights so far" while the guest is in. */
export function formatStayLength(stay: StayFields, timezone: string, nowMs: number): string {
  if (stay.kind === "daycare")
    return formatTimeRange({ start: getArrivalTime(stay), end: getDepartureTime(stay) }, timezone);
  return stay.status === "in"
    ? t("boarding.nightsSoFar", { count: countNights(stay, nowMs, timezone) })
    : formatNightCount(stay, timezone);
}

/** "Due 17:00" for today, then "Due yesterday" and "Due 2 May". */
export function formatDueTime(instant: string, timezone: string, today: string): string {
  const date = toLocalDate(instant, timezone);
  if (date === addDays(today, -1)) return t("boarding.dueYesterday");
  const time =
    date === today ? formatTime(instant, timezone) : formatNearbyDate(date, today, "dayMonth");
  return t("boarding.due", { time });
}

/** The stay's next event as of date: "Due 11:00", "Until Fri", "Out 16:00". */
export function formatNextEvent(
  stay: StayFields,
  date: string,
  timezone: string,
  nowMs: number,
): string {
  const departure = getDepartureTime(stay);
  const departureDate = toLocalDate(departure, timezone);
  const arrivalDate = toLocalDate(getArrivalTime(stay), timezone);

  if (isStayOverdue(stay, nowMs) && date >= departureDate) return t("boarding.overdue");
  if (stay.status === "reserved" && (arrivalDate === date || date <= toLocalDate(nowMs, timezone)))
    return formatDueTime(stay.plannedIn, timezone, date);
  if (departureDate === date) {
    const time = formatTime(departure, timezone);
    return t(stay.status === "out" ? "boarding.board.leftAt" : "boarding.outAt", { time });
  }
  if (arrivalDate === date)
    return t("boarding.inAt", { time: formatTime(getArrivalTime(stay), timezone) });
  const style =
    countDaysBetween(date, departureDate) > WEEKDAY_NAME_DAY_COUNT ? "dayMonth" : "weekday";
  return t("boarding.board.until", { date: formatDate(departureDate, style) });
}

/** Returns the validation message for the stays, or undefined if they are valid. */
export function formatAvailabilityRejection({
  boxes,
  selectedBox,
  overlappingStays,
}: StayAvailability): string | undefined {
  if (boxes.length === 0) return t("boarding.availability.boxRequired");
  if (overlappingStays.length > 0) return t("boarding.errors.animal_stay_overlap");
  if (!selectedBox) return t("boarding.availability.choiceRequired");
  return isBoxFree(selectedBox)
    ? undefined
    : t("boarding.availability.atCapacity", { box: selectedBox.box.name });
}
