import { groupBy, range, sortBy, uniqBy } from "es-toolkit";

import { listAppointmentsInInterval } from "./appointments";
import { listUnavailablePeriods } from "./availability";
import { listWaitingRequests } from "./waitingRequests";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { getDateInterval, parseInterval, type TimeInterval } from "../../../time/intervals";
import { addDays, getWeekday, MINUTE_MS, toLocalDate } from "../../../time/time";
import type { AppointmentRead, LocationRead } from "../../../types/api";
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

/** What every person's search of one date shares. */
interface SearchedDay {
  date: string;
  interval: TimeInterval;
  windows: TimeInterval[];
  appointmentsByUserId: Record<string, AppointmentRead[]>;
  /** Those of the query's animals, with any person. */
  animalAppointments: AppointmentRead[];
}

/** A location without hours can be booked at any time, but night-time is not worth suggesting. */
function listWindows(location: LocationRead, date: string): TimeInterval[] {
  return location.hoursRules.length > 0
    ? listHoursIntervals(location, "bookable", date)
    : listRuleIntervals([{ weekday: getWeekday(date), ...DEFAULT_HOURS }], date, location.timezone);
}

function listBusyIntervals(
  cache: RecordCache,
  { location, requestId, nowMs }: FreeTimeQuery,
  staffUserId: string,
  day: SearchedDay,
): TimeInterval[] {
  const appointments = [
    ...(day.appointmentsByUserId[staffUserId] ?? []),
    ...day.animalAppointments,
  ];
  const requests = listWaitingRequests(cache, staffUserId, day.interval, nowMs).filter(
    ({ id }) => id !== requestId,
  );
  return [
    ...appointments.map(parseInterval),
    ...requests.map(parseInterval),
    ...listUnavailablePeriods(cache, location, staffUserId, day.date),
  ];
}

/** The first start of each of one person's gaps, and further starts within a long gap. */
function listCandidates(
  cache: RecordCache,
  query: FreeTimeQuery,
  staffUserId: string,
  day: SearchedDay,
): (FreeTime & { gapOffsetMs: number })[] {
  const starts = listFreeStarts(
    day.windows,
    listBusyIntervals(cache, query, staffUserId, day),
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
  const interval = getDateInterval(date, query.location.timezone);
  const appointments = listAppointmentsInInterval(cache, interval).filter(
    ({ id, status }) => id !== query.appointmentId && status !== "cancelled",
  );
  const day = {
    date,
    interval,
    windows: listWindows(query.location, date),
    appointmentsByUserId: groupBy(appointments, ({ staffUserId }) => staffUserId),
    animalAppointments: appointments.filter(({ animalId }) => query.animalIds.includes(animalId)),
  };
  const candidates = query.staffUserIds.flatMap((staffUserId) =>
    listCandidates(cache, query, staffUserId, day),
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
