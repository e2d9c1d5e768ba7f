import { findPlanToJoin } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import type { AppointmentFormInput } from "@faunaday/shared/domains/scheduling/schemas/appointment";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";

import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";

import type { AppointmentPrefill } from "./editorValues";

/** At most one active treatment plan for each animal of the booking. */
export function usePlansToJoin(
  values: AppointmentFormInput,
  { planId, copyOfId }: AppointmentPrefill,
): TreatmentPlanRead[] {
  const access = useAccess();
  return useCacheSelector((cache) => {
    if (!access.clinical) return [];
    const [copiedSession] = copyOfId
      ? cache.listByField("sessions", "appointmentId", copyOfId)
      : [];
    return [values, ...values.companions].flatMap(
      ({ animalId }) => findPlanToJoin(cache, animalId, planId ?? copiedSession?.planId) ?? [],
    );
  });
}
