import { groupBy, uniq } from "es-toolkit";

import { listScheduledAppointments } from "./appointments";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { parseInterval } from "../../../time/intervals";
import type { AppointmentRead, LocationRead } from "../../../types/api";
import { listActiveStaff } from "../../identity/selectors/staff";
import { assignLanes, clipToDate, type LanePosition, type MinuteRange } from "../rules/dayLayout";

/** The minimum rendered duration, so that an appointment's label fits. */
const MIN_EVENT_MINUTES = 15;

export interface StaffColumnData {
  staffUserId: string;
  appointments: AppointmentRead[];
}

/** ownUserId, the other active staff, then revoked members with an appointment on date. */
export function listStaffColumns(
  cache: RecordCache,
  location: LocationRead,
  date: string,
  ownUserId: string,
): StaffColumnData[] {
  const appointmentsByUserId = groupBy(
    listScheduledAppointments(cache, location, date),
    (appointment) => appointment.staffUserId,
  );
  const userIds = uniq([
    ownUserId,
    ...listActiveStaff(cache).map((member) => member.userId),
    ...Object.keys(appointmentsByUserId),
  ]);
  return userIds.map((staffUserId) => ({
    staffUserId,
    appointments: appointmentsByUserId[staffUserId] ?? [],
  }));
}

/** Lays out one column's appointments, with overlapping ones in separate lanes. */
export function positionAppointments(
  appointments: readonly AppointmentRead[],
  date: string,
  timezone: string,
): (MinuteRange & LanePosition & { appointment: AppointmentRead })[] {
  return assignLanes(
    appointments.map((appointment) => {
      const { startMinute, endMinute } = clipToDate(parseInterval(appointment), date, timezone);
      return {
        appointment,
        startMinute,
        endMinute: Math.max(endMinute, startMinute + MIN_EVENT_MINUTES),
      };
    }),
  );
}
