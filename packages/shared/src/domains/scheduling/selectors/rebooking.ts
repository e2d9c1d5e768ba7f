import { compact, median, minBy, windowed } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { DAY_MS } from "../../../time/time";
import type { AnimalRead, AppointmentRead } from "../../../types/api";
import { isBookable } from "../../records/selectors/animals";

const RECENT_INTERVAL_COUNT = 5;
/** Applies at a salon to an animal with one visit. */
const DEFAULT_GROOMING_INTERVAL_DAYS = 56;
/** An animal that is overdue by more than this has left the business. */
const MAX_OVERDUE_DAYS = 365;

export interface DueRebooking {
  animal: AnimalRead;
  lastVisit: AppointmentRead;
}

interface VisitPattern {
  /** In the future if the animal has a booking. */
  lastVisit?: AppointmentRead;
  lastStartMs: number;
  usualIntervalDays?: number;
}

/** Keyed by the cache's list of an animal's appointments, which is replaced when one changes. */
const visitPatterns = new WeakMap<readonly AppointmentRead[], VisitPattern>();

/** The median of the latest intervals between appointments, which must be sorted by start. */
export function calculateUsualIntervalDays(
  appointments: readonly AppointmentRead[],
): number | undefined {
  const startsMs = appointments.map(({ start }) => Date.parse(start));
  const intervals = windowed(startsMs, 2)
    .map(([earlierMs = 0, laterMs = 0]) => Math.round((laterMs - earlierMs) / DAY_MS))
    .filter((dayCount) => dayCount > 0);
  return intervals.length > 0 ? median(intervals.slice(-RECENT_INTERVAL_COUNT)) : undefined;
}

function getVisitPattern(cache: RecordCache, animalId: string): VisitPattern {
  const appointments = cache.listByField("appointments", "animalId", animalId);
  let pattern = visitPatterns.get(appointments);
  if (!pattern) {
    const visits = appointments
      .filter(({ status }) => status === "booked" || status === "done")
      .sort((first, second) => (first.start < second.start ? -1 : 1));
    const lastVisit = visits.at(-1);
    pattern = {
      lastVisit,
      lastStartMs: lastVisit ? Date.parse(lastVisit.start) : 0,
      usualIntervalDays: calculateUsualIntervalDays(visits),
    };
    visitPatterns.set(appointments, pattern);
  }
  return pattern;
}

function getDueRebooking(
  cache: RecordCache,
  animal: AnimalRead,
  nowMs: number,
): DueRebooking | undefined {
  const { lastVisit, lastStartMs, usualIntervalDays } = getVisitPattern(cache, animal.id);
  if (!lastVisit) return undefined;

  const hasGrooming = cache.getRecord("organisations", cache.orgId)?.modules.includes("grooming");
  if (usualIntervalDays === undefined && !hasGrooming) return undefined;

  const elapsedDays = Math.floor((nowMs - lastStartMs) / DAY_MS);
  const overdueDays = elapsedDays - (usualIntervalDays ?? DEFAULT_GROOMING_INTERVAL_DAYS);
  return overdueDays > 0 && overdueDays <= MAX_OVERDUE_DAYS ? { animal, lastVisit } : undefined;
}

/** Of the animals with nothing booked and past their usual interval, the one seen longest ago. */
export function findDueRebooking(
  cache: RecordCache,
  animals: readonly AnimalRead[],
  nowMs: number,
): DueRebooking | undefined {
  return minBy(
    compact(animals.filter(isBookable).map((animal) => getDueRebooking(cache, animal, nowMs))),
    ({ lastVisit }) => Date.parse(lastVisit.start),
  );
}
