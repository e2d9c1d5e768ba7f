import { uniq } from "es-toolkit";

import { isUpcoming, listAppointmentsInInterval } from "./appointments";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { parseInterval } from "../../../time/intervals";
import type { AppointmentRead } from "../../../types/api";
import { findConflicts } from "../rules/appointments";

function getTreatmentTypeIds(appointment: AppointmentRead): string[] {
  return uniq(appointment.items.map((item) => item.treatmentTypeId));
}

function isFutureBooking(appointment: AppointmentRead, nowMs: number): boolean {
  return appointment.status === "booked" && Date.parse(appointment.start) > nowMs;
}

/** Checks cached appointments only. On DELETE, the server deactivates a type that older ones use. */
export function isTreatmentTypeInUse(cache: RecordCache, treatmentTypeId: string): boolean {
  return cache.listByKey("appointments", getTreatmentTypeIds, treatmentTypeId).length > 0;
}

/** The server also counts the bookings that this member may not see. */
export function isLocationInUse(cache: RecordCache, locationId: string, nowMs: number): boolean {
  const appointments = cache.listByField("appointments", "locationId", locationId);
  const stays = cache
    .listByField("boxes", "locationId", locationId)
    .flatMap((box) => cache.listByField("stays", "boxId", box.id));
  return (
    appointments.some((appointment) => isUpcoming(appointment, nowMs)) ||
    cache
      .listByField("bookingRequests", "status", "pending")
      .some((request) => request.locationId === locationId) ||
    stays.some(({ status }) => status === "reserved" || status === "in")
  );
}

export function listFutureStaffAppointments(
  cache: RecordCache,
  staffUserId: string,
  nowMs: number,
): AppointmentRead[] {
  return cache
    .listByField("appointments", "staffUserId", staffUserId)
    .filter((appointment) => isFutureBooking(appointment, nowMs));
}

/** Counts the appointments that would overlap one that staffUserId already has. */
export function countReassignmentOverlaps(
  cache: RecordCache,
  appointments: readonly AppointmentRead[],
  staffUserId: string,
): number {
  return appointments.filter((appointment) =>
    findConflicts(
      { ...appointment, staffUserId },
      listAppointmentsInInterval(cache, parseInterval(appointment)),
    ).some((conflict) => conflict.staffUserId === staffUserId),
  ).length;
}
