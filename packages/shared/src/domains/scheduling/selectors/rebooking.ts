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

function getDueRebooking(
  cache: RecordCache,
  animal: AnimalRead,
  nowMs: number,
): DueRebooking | undefined {
  const visits = cache
    .listByField("appointments", "animalId", animal.id)
    .filter(({ status }) => status === "booked" || status === "done")
    .sort((first, second) => (first.start < second.start ? -1 : 1));
  const lastVisit = visits.at(-1);
  if (!lastVisit) return undefined;
  const elapsedDays = Math.floor((nowMs - Date.parse(lastVisit.start)) / DAY_MS);
  if (elapsedDays <= 0) return undefined;

  const usualIntervalDays = calculateUsualIntervalDays(visits);
  const hasGrooming = cache.getRecord("organisations", cache.orgId)?.modules.includes("grooming");
  if (usualIntervalDays === undefined && !hasGrooming) return undefined;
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
