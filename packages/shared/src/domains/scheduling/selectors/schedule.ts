import { listAppointmentsInInterval } from "./appointments";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import {
  getDateInterval,
  hasOverlap,
  parseInterval,
  type TimeInterval,
} from "../../../time/intervals";
import { addDays, toLocalDate } from "../../../time/time";
import type { AppointmentRead, TimeOffRead } from "../../../types/api";
import { isWithinHours, listHoursIntervals } from "../../identity/rules/hours";
import { findMembership } from "../../identity/selectors/staff";
import {
  competesWithSlot,
  findConflicts,
  isTimeOffApplicable,
  listFreeStarts,
  type AppointmentSlot,
} from "../rules/appointments";
import { listNonWorkingIntervals } from "../rules/workingHours";

const FREE_TIME_SEARCH_DAYS = 14;

export interface ScheduleCheck {
  slot: AppointmentSlot;
  conflicts: AppointmentRead[];
  timeOff: TimeOffRead[];
  isOutsideWorkingHours: boolean;
  isOutsideOpeningHours: boolean;
  isOutsideBookableHours: boolean;
}

export function listTimeOff(
  cache: RecordCache,
  target: Pick<AppointmentSlot, "locationId" | "staffUserId">,
  interval: TimeInterval,
): TimeOffRead[] {
  return [null, target.staffUserId]
    .flatMap((staffUserId) => cache.listByField("timeOff", "staffUserId", staffUserId))
    .filter(
      (timeOff) =>
        isTimeOffApplicable(timeOff, target) && hasOverlap(interval, parseInterval(timeOff)),
    );
}

export function listStaffNonWorkingIntervals(
  cache: RecordCache,
  { locationId, staffUserId }: Pick<AppointmentSlot, "locationId" | "staffUserId">,
  interval: TimeInterval,
): TimeInterval[] {
  const location = cache.getRecord("locations", locationId);
  const membership = findMembership(cache, staffUserId);
  return location && membership
    ? listNonWorkingIntervals(membership.workingHours, interval, location.timezone)
    : [];
}

export function checkSchedule(cache: RecordCache, slot: AppointmentSlot): ScheduleCheck {
  const interval = parseInterval(slot);
  const location = cache.getRecord("locations", slot.locationId);
  return {
    slot,
    conflicts: findConflicts(slot, listAppointmentsInInterval(cache, interval)),
    timeOff: listTimeOff(cache, slot, interval),
    isOutsideWorkingHours: listStaffNonWorkingIntervals(cache, slot, interval).length > 0,
    isOutsideOpeningHours: location !== undefined && !isWithinHours(location, "opening", interval),
    isOutsideBookableHours:
      location !== undefined && !isWithinHours(location, "bookable", interval),
  };
}

/** Whether only a manager or an owner may save the slot. */
export function requiresManager(check: ScheduleCheck): boolean {
  return (
    check.conflicts.length > 0 ||
    check.timeOff.length > 0 ||
    check.isOutsideWorkingHours ||
    check.isOutsideOpeningHours
  );
}

export function hasScheduleWarning(check: ScheduleCheck): boolean {
  return requiresManager(check) || check.isOutsideBookableHours;
}

/** Lists up to count starts, from earliestMs on, to which slot could move without any warning. */
export function findNextFreeStarts(
  cache: RecordCache,
  slot: AppointmentSlot,
  earliestMs: number,
  count: number,
): number[] {
  const location = cache.getRecord("locations", slot.locationId);
  if (!location) return [];

  const { startMs, endMs } = parseInterval(slot);
  const freeStarts: number[] = [];
  for (
    let dayIndex = 0;
    dayIndex < FREE_TIME_SEARCH_DAYS && freeStarts.length < count;
    dayIndex += 1
  ) {
    const date = addDays(toLocalDate(earliestMs, location.timezone), dayIndex);
    const dayInterval = getDateInterval(date, location.timezone);
    const busyRecords = [
      ...listAppointmentsInInterval(cache, dayInterval).filter((other) =>
        competesWithSlot(other, slot),
      ),
      ...listTimeOff(cache, slot, dayInterval),
    ];
    const starts = listFreeStarts(
      listHoursIntervals(location, "bookable", date),
      [
        ...busyRecords.map(parseInterval),
        ...listStaffNonWorkingIntervals(cache, slot, dayInterval),
      ],
      endMs - startMs,
    );
    freeStarts.push(...starts.filter((freeStartMs) => freeStartMs >= earliestMs));
  }
  return freeStarts.slice(0, count);
}
