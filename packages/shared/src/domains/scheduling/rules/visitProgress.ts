import type { AppointmentRead } from "../../../types/api";

export type VisitStep = "arrived" | "ready" | "collected";

/** "collected" has no field of its own: it is the status "done". */
export const VISIT_STEP_FIELDS = { arrived: "arrivedAt", ready: "readyAt" } as const;

export const NO_VISIT_PROGRESS = { arrivedAt: null, readyAt: null };

/** The latest step that was recorded. Earlier steps may have been skipped. */
export function getVisitStep({
  status,
  arrivedAt,
  readyAt,
}: AppointmentRead): VisitStep | undefined {
  if (status === "done") return "collected";
  if (status !== "booked") return undefined;
  if (readyAt) return "ready";
  return arrivedAt ? "arrived" : undefined;
}

export function isOnPremises(appointment: AppointmentRead): boolean {
  const step = getVisitStep(appointment);
  return step === "arrived" || step === "ready";
}

/** Those of steps that follow the latest recorded one. */
export function listRemainingSteps(
  appointment: AppointmentRead,
  steps: readonly VisitStep[],
): readonly VisitStep[] {
  if (appointment.status !== "booked") return [];
  const step = getVisitStep(appointment);
  if (!step) return steps;
  return steps.includes(step) ? steps.slice(steps.indexOf(step) + 1) : [];
}
