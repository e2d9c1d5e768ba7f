import { listAppointmentsInInterval } from "./appointments";
import { memoiseByIdentity } from "../../../offline/cache/memoiseByIdentity";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { hasOverlap, parseInterval, type TimeInterval } from "../../../time/intervals";
import type { AppointmentRead, TimeOffRead } from "../../../types/api";
import { isWithinHours } from "../../identity/rules/hours";
import { findMembership } from "../../identity/selectors/staff";
import { findConflicts, isTimeOffApplicable, type AppointmentSlot } from "../rules/appointments";
import { listNonWorkingIntervals } from "../rules/workingHours";

export interface ScheduleCheck {
  slot: AppointmentSlot;
  conflicts: AppointmentRead[];
  timeOff: TimeOffRead[];
  isOutsideWorkingHours: boolean;
  isOutsideOpeningHours: boolean;
  isOutsideBookableHours: boolean;
}

const parseTimeOff = memoiseByIdentity((records: readonly TimeOffRead[]) =>
  records.map((timeOff) => ({ timeOff, ...parseInterval(timeOff) })),
);

export function listTimeOff(
  cache: RecordCache,
  target: Pick<AppointmentSlot, "locationId" | "staffUserId">,
  interval: TimeInterval,
): TimeOffRead[] {
  return [null, target.staffUserId].flatMap((staffUserId) =>
    parseTimeOff(cache.listByField("timeOff", "staffUserId", staffUserId))
      .filter((entry) => hasOverlap(interval, entry) && isTimeOffApplicable(entry.timeOff, target))
      .map(({ timeOff }) => timeOff),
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

/** For slots that are saved together: the times that they leave are no conflict. */
export function checkSchedules(
  cache: RecordCache,
  slots: readonly AppointmentSlot[],
): ScheduleCheck[] {
  const movedIds = new Set(slots.map(({ id }) => id));
  return slots.map((slot) => {
    const check = checkSchedule(cache, slot);
    return { ...check, conflicts: check.conflicts.filter(({ id }) => !movedIds.has(id)) };
  });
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
