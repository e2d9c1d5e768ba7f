import { compact } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation, RecordPatch } from "../../../offline/queue/mutation";
import { buildPatch, buildUpdateMutation } from "../../../offline/queue/mutationBuilders";
import type { AppointmentRead, AppointmentStatus } from "../../../types/api";
import { buildPlanStatusPatches } from "../../clinical/actions/treatmentPlans";

/** Shows what the server does to an appointment's plan sessions, and their plans, on a new status. */
export function buildLinkedSessionPatches(
  cache: RecordCache,
  appointment: AppointmentRead,
  status: AppointmentStatus,
): RecordPatch[] {
  const isDone = status === "done";
  const wasDone = appointment.status === "done";
  if (isDone === wasDone) return [];
  return cache
    .listByField("sessions", "appointmentId", appointment.id)
    .filter((session) => session.done !== isDone)
    .flatMap((session) => [
      buildPatch("sessions", session.id, { done: isDone }),
      ...buildPlanStatusPatches(cache, session.planId, isDone ? 1 : -1),
    ]);
}

export function buildStatusChange(
  cache: RecordCache,
  appointment: AppointmentRead,
  status: AppointmentStatus,
  requestOptions = { allowOverlap: false },
): Mutation[] {
  const otherPatches = buildLinkedSessionPatches(cache, appointment, status);
  return compact([
    buildUpdateMutation("appointments", appointment, { status }, { requestOptions, otherPatches }),
  ]);
}
