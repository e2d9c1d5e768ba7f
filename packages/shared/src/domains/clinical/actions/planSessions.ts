import { v5 } from "uuid";

import { buildPlanStatusPatches } from "./treatmentPlans";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { getTargetPatch, type Mutation } from "../../../offline/queue/mutation";
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildPatch,
  buildUpdateMutation,
  pickChangedFields,
} from "../../../offline/queue/mutationBuilders";
import { toLocalDate } from "../../../time/time";
import type {
  PlanSessionRead,
  AppointmentRead,
  AppointmentStatus,
  TreatmentPlanRead,
} from "../../../types/api";
import type { RecordFields, RecordPatch } from "../../../types/records";
import {
  addStandardPrices,
  buildAppointmentCreation,
  type AppointmentFields,
} from "../../scheduling/actions/appointments";

const SESSION_ID_NAMESPACE = "b3d1f6a4-52c7-4e08-8a9d-7c41e0f25b63";

type SessionFields = RecordFields<"sessions">;

export function buildSessionCreation(cache: RecordCache, fields: SessionFields): Mutation {
  const { request, recordPatches } = buildCreateMutation("sessions", fields, {});
  const planPatches = buildPlanStatusPatches(cache, fields.planId, Number(fields.done));
  return { request, recordPatches: [...recordPatches, ...planPatches] };
}

/** A change of done also updates the status of the session's appointment. */
export function buildSessionUpdate(
  cache: RecordCache,
  session: PlanSessionRead,
  fields: Partial<SessionFields>,
): [Mutation | undefined, Mutation | undefined] {
  // session is the form's initial value, so session.done may be stale.
  const wasDone = (cache.getRecord("sessions", session.id) ?? session).done;
  const isDone = pickChangedFields(session, fields).done ?? wasDone;
  const otherPatches = buildPlanStatusPatches(
    cache,
    session.planId,
    Number(isDone) - Number(wasDone),
  );
  const appointment = cache.getRecord("appointments", session.appointmentId);
  const changesAppointment =
    isDone !== wasDone &&
    appointment?.status === (isDone ? "booked" : "done") &&
    !appointment.deletedAt;
  return [
    buildUpdateMutation("sessions", session, fields, { otherPatches }),
    changesAppointment
      ? buildUpdateMutation("appointments", appointment, { status: isDone ? "done" : "booked" })
      : undefined,
  ];
}

/** Predicts the server's updates to the linked sessions and plans when appointment gets status. */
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

export function buildSessionDeletion(cache: RecordCache, session: PlanSessionRead): Mutation {
  const planPatches = buildPlanStatusPatches(cache, session.planId, -Number(session.done));
  return buildDeleteMutation("sessions", session.id, planPatches);
}

/** Every device and the server derive the same id, so two links to one plan make one session. */
function deriveSessionId(cache: RecordCache, planId: string, appointmentId: string): string {
  let id = v5(`${planId} ${appointmentId}`, SESSION_ID_NAMESPACE);
  // A session that was deleted or unlinked still has its id.
  while (cache.getRecord("sessions", id) && !isLinked(cache, id, appointmentId))
    id = v5(id, SESSION_ID_NAMESPACE);
  return id;
}

function isLinked(cache: RecordCache, sessionId: string, appointmentId: string): boolean {
  return cache
    .listByField("sessions", "appointmentId", appointmentId)
    .some(({ id }) => id === sessionId);
}

export function buildAppointmentSession(
  cache: RecordCache,
  appointment: Pick<AppointmentRead, "id" | "start">,
  { planId, timezone }: { planId: string; timezone: string },
): Mutation {
  return buildSessionCreation(cache, {
    id: deriveSessionId(cache, planId, appointment.id),
    planId,
    appointmentId: appointment.id,
    date: toLocalDate(appointment.start, timezone),
    notes: "",
    done: false,
    measurements: [],
  });
}

/** Books appointment, and adds the session that it is for. */
export function buildSessionBooking(
  cache: RecordCache,
  appointment: AppointmentFields,
  { allowOverlap, ...options }: { planId: string; timezone: string; allowOverlap: boolean },
): Mutation[] {
  return [
    buildAppointmentCreation(addStandardPrices(cache, appointment), { allowOverlap }),
    buildAppointmentSession(cache, appointment, options),
  ];
}

/** Adds a session for each of appointmentCreations whose animal has one of plans. */
export function buildPlanJoins(
  cache: RecordCache,
  appointmentCreations: readonly Mutation[],
  { plans, timezone }: { plans: readonly TreatmentPlanRead[]; timezone: string },
): Mutation[] {
  return appointmentCreations.flatMap((creation) => {
    const appointment = getTargetPatch(creation).fields as AppointmentFields;
    const plan = plans.find(({ animalId }) => animalId === appointment.animalId);
    return plan ? buildAppointmentSession(cache, appointment, { planId: plan.id, timezone }) : [];
  });
}
