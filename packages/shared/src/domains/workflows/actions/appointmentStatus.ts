import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildUpdateMutation } from "../../../offline/queue/mutationBuilders";
import type { AppointmentRead, AppointmentStatus } from "../../../types/api";
import { buildLinkedSessionPatches } from "../../clinical/actions/planSessions";

export function buildStatusChange(
  cache: RecordCache,
  appointment: AppointmentRead,
  status: AppointmentStatus,
  requestOptions = { allowOverlap: false },
): Mutation[] {
  const otherPatches = buildLinkedSessionPatches(cache, appointment, status);
  const mutation = buildUpdateMutation(
    "appointments",
    appointment,
    { status },
    { requestOptions, otherPatches },
  );
  return mutation ? [{ ...mutation, isDestructive: status === "cancelled" }] : [];
}
