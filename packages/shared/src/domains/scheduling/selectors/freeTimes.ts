import { range, sortBy, uniqBy } from "es-toolkit";

import { listAppointmentsInInterval } from "./appointments";
import { listUnavailablePeriods } from "./availability";
import { listWaitingRequests } from "./waitingRequests";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { getDateInterval, parseInterval, type TimeInterval } from "../../../time/intervals";
import { addDays, getWeekday, MINUTE_MS, toLocalDate } from "../../../time/time";
import type { LocationRead } from "../../../types/api";
import { listHoursIntervals, listRuleIntervals } from "../../identity/rules/hours";
import { DEFAULT_HOURS } from "../../identity/rules/hoursEditing";
import { listFreeStarts, SLOT_STEP_MINUTES } from "../rules/appointments";

export const FREE_TIME_SEARCH_DAYS = 60;
const MAX_TIMES_PER_DAY = 3;
/** A long gap offers another start after each such interval. */
const LONG_GAP_STEP_MS = 180 * MINUTE_MS;

export interface FreeTimeQuery {
  location: LocationRead;
  /** In order of preference: a start that is free for several goes to the first. */
  staffUserIds: readonly string[];
  animalIds: readonly string[];
  durationMs: number;
  /** The appointment that is being moved, whose present time counts as free. */
  appointmentId?: string;
  /** The booking request that is being answered, whose time counts as free. */
  requestId?: string;
  /** A past date means today. */
  firstDate: string;
  nowMs: number;
}

export interface FreeTime {
  startMs: number;
  staffUserId: string;
}

export interface FreeDay {
  date: string;
  times: FreeTime[];
}

/** A location without hours can be booked at any time, but night-time is not worth suggesting. */
function listWindows(location: LocationRead, date: string): TimeInterval[] {
  return location.hoursRules.length > 0
    ? listHoursIntervals(location, "bookable", date)
    : listRuleIntervals([{ weekday: getWeekday(date), ...DEFAULT_HOURS }], date, location.timezone);
}

function listBusyIntervals(
  cache: RecordCache,
  { location, animalIds, appointmentId, requestId, nowMs }: FreeTimeQuery,
  staffUserId: string,
  date: string,
): TimeInterval[] {
  const day = getDateInterval(date, location.timezone);
  const appointments = listAppointmentsInInterval(cache, day).filter(
    (other) =>
      other.id !== appointmentId &&
      other.status !== "cancelled" &&
      (other.staffUserId === staffUserId || animalIds.includes(other.animalId)),
  );
  const requests = listWaitingRequests(cache, staffUserId, day, nowMs).filter(
    ({ id }) => id !== requestId,
  );
  return [
    ...appointments.map(parseInterval),
    ...requests.map(parseInterval),
    ...listUnavailablePeriods(cache, location, staffUserId, date),
  ];
}

/** The first start of each of one person's gaps, and further starts within a long gap. */
function listCandidates(
  cache: RecordCache,
  query: FreeTimeQuery,
  staffUserId: string,
  date: string,
): (FreeTime & { gapOffsetMs: number })[] {
  const starts = listFreeStarts(
    listWindows(query.location, date),
    listBusyIntervals(cache, query, staffUserId, date),
    query.durationMs,
  ).filter((startMs) => startMs >= query.nowMs);

  let gapStartMs = 0;
  return starts.flatMap((startMs, index) => {
    if (starts[index - 1] !== startMs - SLOT_STEP_MINUTES * MINUTE_MS) gapStartMs = startMs;
    const gapOffsetMs = startMs - gapStartMs;
    return gapOffsetMs % LONG_GAP_STEP_MS === 0 ? [{ startMs, staffUserId, gapOffsetMs }] : [];
  });
}

/** Prefers the starts of different gaps, which also leave no short remainder before them. */
function listFreeTimes(cache: RecordCache, query: FreeTimeQuery, date: string): FreeTime[] {
  const candidates = query.staffUserIds.flatMap((staffUserId) =>
    listCandidates(cache, query, staffUserId, date),
  );
  const preferredTimes = uniqBy(
    sortBy(candidates, ["gapOffsetMs", "startMs"]),
    ({ startMs }) => startMs,
  );
  return sortBy(preferredTimes.slice(0, MAX_TIMES_PER_DAY), ["startMs"]);
}

/** The first dayCount days that have times which can be booked without any warning. */
export function listFreeDays(
  cache: RecordCache,
  query: FreeTimeQuery,
  dayCount: number,
): FreeDay[] {
  const today = toLocalDate(query.nowMs, query.location.timezone);
  const firstDate = query.firstDate > today ? query.firstDate : today;
  const freeDays: FreeDay[] = [];
  for (const dayIndex of range(FREE_TIME_SEARCH_DAYS)) {
    const date = addDays(firstDate, dayIndex);
    const times = listFreeTimes(cache, query, date);
    if (times.length > 0) freeDays.push({ date, times });
    if (freeDays.length === dayCount) break;
  }
  return freeDays;
}
