import { groupBy, partition, uniq } from "es-toolkit";

import { listScheduledAppointments } from "./appointments";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { parseInterval } from "../../../time/intervals";
import type { AppointmentRead, LocationRead } from "../../../types/api";
import { listAppointmentStaff } from "../../identity/selectors/staff";
import { assignLanes, clipToDate, type LanePosition, type MinuteRange } from "../rules/dayLayout";

/** The minimum rendered duration, so that an appointment's label fits. */
const MIN_EVENT_MINUTES = 15;

export interface StaffColumnData {
  staffUserId: string;
  appointments: AppointmentRead[];
}

/**
 * Everyone who takes appointments or has one on date, with ownUserId first. If there is no such
 * person, ownUserId has the only column.
 */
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
  const staffUserIds = uniq([
    ...listAppointmentStaff(cache).map((member) => member.userId),
    ...Object.keys(appointmentsByUserId),
  ]);
  const [ownUserIds, otherUserIds] = partition(staffUserIds, (userId) => userId === ownUserId);
  const userIds = staffUserIds.length > 0 ? [...ownUserIds, ...otherUserIds] : [ownUserId];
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
