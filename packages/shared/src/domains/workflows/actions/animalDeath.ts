import { buildStatusChange } from "./appointmentStatus";
import { getDeletionImpact } from "./deletion";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildUpdateMutation } from "../../../offline/queue/mutationBuilders";
import type { AnimalRead } from "../../../types/api";
import { buildStayTransition } from "../../boarding/actions/stays";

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
