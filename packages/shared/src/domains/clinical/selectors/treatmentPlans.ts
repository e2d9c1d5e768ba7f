import { compact, sortBy, uniq } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { toClockTime, toLocalDate } from "../../../time/time";
import type { AppointmentRead, PlanSessionRead, TreatmentPlanRead } from "../../../types/api";
import { isBookable } from "../../records/selectors/animals";
import { isUpcoming, listAnimalAppointments } from "../../scheduling/selectors/appointments";

/** A session is missed when its appointment was cancelled, deleted or a no-show. */
export type SessionState = "done" | "open" | "missed";

export interface SessionEntry {
  session: PlanSessionRead;
  appointment?: AppointmentRead;
  /** The appointment's date, which session.date follows only after a sync. */
  date: string;
  clockTime?: string;
  state: SessionState;
  /** Counts from 1. A missed session has none. */
  ordinal?: number;
}

export interface PlanProgress {
  /** In order of date and time. */
  entries: SessionEntry[];
  openEntries: SessionEntry[];
  doneCount: number;
  /** Planned sessions that have no date yet. */
  unscheduledCount: number;
}

function getSessionState(
  session: PlanSessionRead,
  appointment: AppointmentRead | undefined,
): SessionState {
  if (session.done) return "done";
  const isMissed =
    appointment?.deletedAt ||
    appointment?.status === "cancelled" ||
    appointment?.status === "noshow";
  return isMissed ? "missed" : "open";
}

function getSessionEntry(cache: RecordCache, session: PlanSessionRead): SessionEntry {
  const appointment = cache.getRecord("appointments", session.appointmentId);
  const timezone = cache.getRecord("locations", appointment?.locationId)?.timezone ?? "UTC";
  return {
    session,
    appointment,
    date: appointment ? toLocalDate(appointment.start, timezone) : session.date,
    clockTime: appointment && toClockTime(appointment.start, timezone),
    state: getSessionState(session, appointment),
  };
}

export function countDoneSessions(cache: RecordCache, planId: string): number {
  return cache.listByField("sessions", "planId", planId).filter((session) => session.done).length;
}

export function getPlanProgress(cache: RecordCache, plan: TreatmentPlanRead): PlanProgress {
  const entries = sortBy(
    cache
      .listByField("sessions", "planId", plan.id)
      .map((session) => getSessionEntry(cache, session)),
    ["date", (entry) => entry.clockTime ?? "", (entry) => entry.session.id],
  );
  const countedEntries = entries.filter((entry) => entry.state !== "missed");
  countedEntries.forEach((entry, index) => (entry.ordinal = index + 1));
  return {
    entries,
    openEntries: entries.filter((entry) => entry.state === "open"),
    doneCount: countDoneSessions(cache, plan.id),
    unscheduledCount: Math.max(0, plan.plannedSessions - countedEntries.length),
  };
}

export function findSessionEntry(
  cache: RecordCache,
  session: PlanSessionRead | undefined,
): SessionEntry | undefined {
  const plan = cache.getRecord("treatmentPlans", session?.planId);
  return (
    plan && getPlanProgress(cache, plan).entries.find((entry) => entry.session.id === session?.id)
  );
}

function hasNextSession(cache: RecordCache, planId: string, today: string): boolean {
  return cache
    .listByField("sessions", "planId", planId)
    .filter((session) => !session.done)
    .map((session) => getSessionEntry(cache, session))
    .some(({ state, date }) => state === "open" && date >= today);
}

/** The appointments that become obsolete when the sessions of entries are stopped or deleted. */
export function listUpcomingBookings(
  entries: readonly SessionEntry[],
  nowMs: number,
): AppointmentRead[] {
  return compact(entries.map((entry) => entry.appointment)).filter((appointment) =>
    isUpcoming(appointment, nowMs),
  );
}

/** Active plans come first, then the newest. */
export function listAnimalPlans(cache: RecordCache, animalId: string): TreatmentPlanRead[] {
  return sortBy(cache.listByField("treatmentPlans", "animalId", animalId), [
    (plan) => plan.status === "active",
    "createdAt",
  ]).reverse();
}

export function listPlansWithoutNextSession(
  cache: RecordCache,
  today: string,
): TreatmentPlanRead[] {
  const plans = cache.listByField("treatmentPlans", "status", "active").filter((plan) => {
    const animal = cache.getRecord("animals", plan.animalId);
    return animal && isBookable(animal) && !hasNextSession(cache, plan.id, today);
  });
  return sortBy(plans, ["createdAt"]).reverse();
}

/** The active plan that a new booking joins: preferredPlanId, or else the newest. */
export function findPlanToJoin(
  cache: RecordCache,
  animalId: string,
  preferredPlanId?: string,
): TreatmentPlanRead | undefined {
  const plans = listAnimalPlans(cache, animalId).filter(({ status }) => status === "active");
  return plans.find(({ id }) => id === preferredPlanId) ?? plans[0];
}

/** The upcoming appointments of a plan that is completed or stopped. */
export function listRemainingBookings(
  cache: RecordCache,
  plan: TreatmentPlanRead,
  nowMs: number,
): AppointmentRead[] {
  if (plan.status === "active" || plan.deletedAt) return [];
  return listUpcomingBookings(getPlanProgress(cache, plan).entries, nowMs);
}

export function listPlansWithRemainingBookings(
  cache: RecordCache,
  nowMs: number,
): TreatmentPlanRead[] {
  const planIds = uniq(cache.listByField("sessions", "done", false).map(({ planId }) => planId));
  return compact(planIds.map((planId) => cache.getRecord("treatmentPlans", planId))).filter(
    (plan) => listRemainingBookings(cache, plan, nowMs).length > 0,
  );
}

/** The animal's booked appointments that start at fromMs or later, and are a session of no plan. */
export function listUnlinkedBookings(
  cache: RecordCache,
  animalId: string,
  fromMs: number,
): AppointmentRead[] {
  return listAnimalAppointments(cache, [animalId]).filter(
    ({ id, status, start }) =>
      status === "booked" &&
      Date.parse(start) >= fromMs &&
      cache.listByField("sessions", "appointmentId", id).length === 0,
  );
}
