import { sum } from "es-toolkit";

import { hasOverlap, parseInterval, type TimeInterval } from "../../../time/intervals";
import { formatInstant, MINUTE_MS } from "../../../time/time";
import type { AppointmentRead, TimeOffRead } from "../../../types/api";

export const SLOT_STEP_MINUTES = 15;

export type AppointmentSlot = Pick<
  AppointmentRead,
  "id" | "locationId" | "staffUserId" | "animalId" | "start" | "end"
>;

export function calculateEnd(start: string, itemMinutes: readonly number[]): string {
  return formatInstant(Date.parse(start) + sum(itemMinutes) * MINUTE_MS);
}

/** Whether other would conflict with slot if their times overlapped. */
function competesWithSlot(other: AppointmentRead, slot: AppointmentSlot): boolean {
  return (
    other.id !== slot.id &&
    other.status !== "cancelled" &&
    (other.staffUserId === slot.staffUserId || other.animalId === slot.animalId)
  );
}

export function findConflicts(
  slot: AppointmentSlot,
  others: readonly AppointmentRead[],
): AppointmentRead[] {
  const interval = parseInterval(slot);
  return others.filter(
    (other) => competesWithSlot(other, slot) && hasOverlap(interval, parseInterval(other)),
  );
}

/** A person's absence applies at every location; a closure applies to every person. */
export function isTimeOffApplicable(
  timeOff: TimeOffRead,
  { locationId, staffUserId }: Pick<AppointmentSlot, "locationId" | "staffUserId">,
): boolean {
  return timeOff.staffUserId
    ? timeOff.staffUserId === staffUserId
    : timeOff.locationId === locationId;
}

/** Lists the starts, in steps from each window's start, at which the whole duration is free. */
export function listFreeStarts(
  windows: readonly TimeInterval[],
  busyIntervals: readonly TimeInterval[],
  durationMs: number,
): number[] {
  const freeStarts: number[] = [];
  for (const window of windows) {
    for (
      let startMs = window.startMs;
      startMs + durationMs <= window.endMs;
      startMs += SLOT_STEP_MINUTES * MINUTE_MS
    ) {
      const slot = { startMs, endMs: startMs + durationMs };
      if (!busyIntervals.some((busyInterval) => hasOverlap(slot, busyInterval)))
        freeStarts.push(startMs);
    }
  }
  return freeStarts;
}
