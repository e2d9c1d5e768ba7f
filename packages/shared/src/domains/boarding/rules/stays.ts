/** Stay transitions, box capacity and animal overlap. The server enforces the same rules. */
import { sortBy, uniq } from "es-toolkit";

import {
  getDateInterval,
  hasOverlap,
  subtractIntervals,
  type TimeInterval,
} from "../../../time/intervals";
import { listDates, toLocalDate } from "../../../time/time";
import type { StayStatus } from "../../../types/api";
import { createEnumLookup } from "../../../types/enums";
import type { RecordFields } from "../../../types/records";

export type StayFields = RecordFields<"stays">;
export type StayPeriod = Pick<StayFields, "plannedIn" | "plannedOut">;

/** The fields that the server sets on a new stay. */
export const RESERVATION_DEFAULTS = {
  status: "reserved",
  seriesId: null,
  checkedInAt: null,
  checkedOutAt: null,
  animalDeletedAt: null,
  boxMoves: [],
  corrections: [],
} satisfies Partial<StayFields>;

export interface OccupancyOptions {
  timezone: string;
  allowSameDayChangeover: boolean;
  nowMs: number;
}

interface StayChange {
  /** The stay before the edit. Undefined for a new stay. */
  savedStay?: StayFields;
  otherStays: readonly StayFields[];
  options: OccupancyOptions;
}

const listNextStatuses = createEnumLookup<StayStatus, readonly StayStatus[]>(
  {
    reserved: ["in", "cancelled"],
    in: ["out"],
    out: [],
    cancelled: [],
  },
  [],
);

export function isTransitionAllowed(status: StayStatus, nextStatus: StayStatus): boolean {
  return listNextStatuses(status).includes(nextStatus);
}

export function isOpenStay({ status }: StayFields): boolean {
  return status === "reserved" || status === "in";
}

export function isStayOverdue({ status, plannedOut }: StayFields, nowMs: number): boolean {
  return status === "in" && Date.parse(plannedOut) < nowMs;
}

/** Whether stay ended before today without a check-in or a cancellation. */
export function isNoShow(
  { status, plannedOut }: StayFields,
  timezone: string,
  nowMs: number,
): boolean {
  return (
    status === "reserved" &&
    Date.parse(plannedOut) < nowMs &&
    toLocalDate(plannedOut, timezone) !== toLocalDate(nowMs, timezone)
  );
}

/** The interval in which an open stay occupies any box. An overdue stay's ends with today. */
function getStayInterval(stay: StayFields, options: OccupancyOptions): TimeInterval {
  const { timezone, allowSameDayChangeover, nowMs } = options;
  const getDay = (instantMs: number): TimeInterval =>
    getDateInterval(toLocalDate(instantMs, timezone), timezone);

  let startMs = Math.min(
    Date.parse(stay.plannedIn),
    Date.parse(stay.checkedInAt ?? stay.plannedIn),
  );
  let endMs = Date.parse(stay.plannedOut);
  if (!allowSameDayChangeover) {
    startMs = getDay(startMs).startMs;
    endMs = getDay(endMs).endMs;
  }
  return { startMs, endMs: isStayOverdue(stay, nowMs) ? getDay(nowMs).endMs : endMs };
}

/** When an open stay holds its current box: for a moved guest, from the last move. */
export function getOccupiedInterval(stay: StayFields, options: OccupancyOptions): TimeInterval {
  const interval = getStayInterval(stay, options);
  const lastMove = stay.boxMoves.at(-1);
  return lastMove ? { ...interval, startMs: Date.parse(lastMove.movedAt) } : interval;
}

/** The stay with the box, and the moves, that it had just before instantMs. */
export function getStayBefore<Stay extends StayFields>(stay: Stay, instantMs: number): Stay {
  const moveIndex = stay.boxMoves.findIndex(({ movedAt }) => Date.parse(movedAt) >= instantMs);
  const nextMove = stay.boxMoves[moveIndex];
  if (!nextMove) return stay;
  return { ...stay, boxId: nextMove.fromBoxId, boxMoves: stay.boxMoves.slice(0, moveIndex) };
}

/** The largest number of intervals that share one instant of period. */
export function countSimultaneous(
  intervals: readonly TimeInterval[],
  period: TimeInterval,
): number {
  const overlappingIntervals = intervals.filter((interval) => hasOverlap(interval, period));
  if (overlappingIntervals.length <= 1) return overlappingIntervals.length;

  const changes = overlappingIntervals.flatMap(({ startMs, endMs }) => [
    { instantMs: startMs, delta: 1 },
    { instantMs: endMs, delta: -1 },
  ]);
  let count = 0;
  let peakCount = 0;
  for (const { delta } of sortBy(changes, ["instantMs", "delta"])) {
    count += delta;
    peakCount = Math.max(peakCount, count);
  }
  return peakCount;
}

function listOtherOpenStays(stay: StayFields, stays: readonly StayFields[]): StayFields[] {
  return stays.filter((other) => other.id !== stay.id && isOpenStay(other));
}

function splitByDate({ startMs, endMs }: TimeInterval, timezone: string): TimeInterval[] {
  return listDates(toLocalDate(startMs, timezone), toLocalDate(endMs - 1, timezone))
    .map((date) => getDateInterval(date, timezone))
    .map((day) => ({ startMs: Math.max(startMs, day.startMs), endMs: Math.min(endMs, day.endMs) }));
}

/** The dates that stay adds to savedStay and on which otherStays fill its box's capacity. */
export function listFullDates(
  stay: StayFields,
  { savedStay, otherStays, capacity, options }: StayChange & { capacity: number },
): string[] {
  const otherOpenStays = listOtherOpenStays(stay, otherStays);
  if (otherOpenStays.length < capacity) return [];

  const otherIntervals = otherOpenStays.map((other) => getOccupiedInterval(other, options));
  let addedIntervals = subtractIntervals(
    getOccupiedInterval(stay, options),
    savedStay ? [getOccupiedInterval(savedStay, options)] : [],
  );
  if (savedStay && savedStay.boxId !== stay.boxId) {
    const { startMs, endMs } = getOccupiedInterval(stay, options);
    // A checked-in stay occupies the new box only from the current time.
    addedIntervals = [{ startMs: stay.status === "in" ? options.nowMs : startMs, endMs }];
  }
  return uniq(
    addedIntervals
      .flatMap((interval) => splitByDate(interval, options.timezone))
      .filter((period) => countSimultaneous(otherIntervals, period) >= capacity)
      .map((period) => toLocalDate(period.startMs, options.timezone)),
  );
}

/** The animal's otherStays that overlap the exact times that stay adds to savedStay. */
export function findOverlappingStays(
  stay: StayFields,
  { savedStay, otherStays, options }: StayChange,
): StayFields[] {
  const exactOptions = { ...options, allowSameDayChangeover: true };
  const addedIntervals = subtractIntervals(
    getStayInterval(stay, exactOptions),
    savedStay ? [getStayInterval(savedStay, exactOptions)] : [],
  );
  return listOtherOpenStays(stay, otherStays).filter((other) =>
    addedIntervals.some((interval) => hasOverlap(interval, getStayInterval(other, exactOptions))),
  );
}

/** The minimum box capacity that stays require from the current time onward. */
export function calculateRequiredCapacity(
  openStays: readonly StayFields[],
  options: OccupancyOptions,
): number {
  const intervals = openStays.map((stay) => getOccupiedInterval(stay, options));
  return countSimultaneous(intervals, { startMs: options.nowMs, endMs: Infinity });
}
