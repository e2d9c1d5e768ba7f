import { buildStatusChange } from "./appointmentStatus";
import { getDeletionImpact } from "./deletion";
import { buildStayTransition } from "./stays";
import type { Mutation } from "../offline/mutation";
import { buildUpdateMutation } from "../offline/mutationBuilders";
import type { RecordCache } from "../offline/RecordCache";
import type { AnimalRead } from "../types/api";

/** Also cancels the future bookings, so that the client is not reminded of them. */
export function buildDeathRecording(
  cache: RecordCache,
  animal: AnimalRead,
  deceasedOn: string,
): (Mutation | undefined)[] {
  const { futureAppointments, reservedStays } = getDeletionImpact(cache, [animal.id]);
  return [
    buildUpdateMutation("animals", animal, { deceasedOn }),
    ...futureAppointments.flatMap((appointment) =>
      buildStatusChange(cache, appointment, "cancelled"),
    ),
    ...reservedStays.map(({ id }) => buildStayTransition(id, "cancelled")),
  ];
}
