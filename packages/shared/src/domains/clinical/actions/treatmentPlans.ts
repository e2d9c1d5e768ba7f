import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildDeletionPatch,
  buildPatch,
  buildUpdateMutation,
  pickChangedFields,
  type UpdateBody,
} from "../../../offline/queue/mutationBuilders";
import type { TreatmentPlanRead } from "../../../types/api";
import type { RecordPatch } from "../../../types/records";
import { calculatePlanStatus } from "../rules/treatmentPlans";
import type { TreatmentPlanValues } from "../schemas/treatmentPlan";
import { countDoneSessions } from "../selectors/treatmentPlans";

export function buildPlanCreation(
  fields: TreatmentPlanValues & Pick<TreatmentPlanRead, "id" | "animalId">,
): Mutation {
  return buildCreateMutation("treatmentPlans", fields, { status: "active" });
}

export function buildPlanUpdate(
  cache: RecordCache,
  plan: TreatmentPlanRead,
  fields: UpdateBody<"treatmentPlans">,
): Mutation | undefined {
  const status = calculatePlanStatus({ ...plan, ...fields }, countDoneSessions(cache, plan.id));
  return buildUpdateMutation("treatmentPlans", plan, fields, {
    derivedFields: pickChangedFields(plan, { status }),
  });
}

export function buildPlanDeletion(cache: RecordCache, planId: string): Mutation {
  const sessions = cache.listByField("sessions", "planId", planId);
  return buildDeleteMutation(
    "treatmentPlans",
    planId,
    sessions.map(({ id }) => buildDeletionPatch("sessions", id)),
  );
}

/** Predicts the plan status that the server derives after doneCountChange. */
export function buildPlanStatusPatches(
  cache: RecordCache,
  planId: string,
  doneCountChange: number,
): RecordPatch[] {
  const plan = cache.getRecord("treatmentPlans", planId);
  if (!plan) return [];
  const status = calculatePlanStatus(plan, countDoneSessions(cache, planId) + doneCountChange);
  return status === plan.status ? [] : [buildPatch("treatmentPlans", planId, { status })];
}
