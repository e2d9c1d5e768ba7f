import type { Mutation } from "../offline/mutation";
import { buildUpdateMutation } from "../offline/mutationBuilders";
import { RecordCache } from "../offline/RecordCache";
import type { AppointmentRead, AppointmentStatus } from "../types/api";
import { buildAppointmentUpdate } from "./appointments";

/** Marking an appointment done, or undoing that, also marks the plan sessions linked to it. */
export function buildStatusChange(
  cache: RecordCache,
  appointment: AppointmentRead,
  status: AppointmentStatus,
  options = { allowOverlap: false },
): (Mutation | undefined)[] {
  const changesDoneState = status === "done" || appointment.status === "done";
  const linkedSessions = changesDoneState
    ? cache.listByField("sessions", "appointmentId", appointment.id)
    : [];
  return [
    buildAppointmentUpdate(appointment, { ...appointment, status }, options),
    ...linkedSessions.map((session) =>
      buildUpdateMutation("sessions", session, { done: status === "done" }),
    ),
  ];
}
