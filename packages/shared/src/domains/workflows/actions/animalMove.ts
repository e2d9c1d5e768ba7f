import { getDeletionImpact } from "./deletion";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildPatch,
  buildUpdateMutation,
  type UpdateBody,
  type UpdateOptions,
} from "../../../offline/queue/mutationBuilders";
import type { AnimalRead } from "../../../types/api";

/** Only the upcoming bookings of the previous client follow the animal. History keeps its client. */
export function buildAnimalMove(
  cache: RecordCache,
  animal: AnimalRead,
  fields: UpdateBody<"animals"> & Pick<AnimalRead, "clientId">,
  options: Omit<UpdateOptions<"animals">, "otherPatches"> = {},
): Mutation | undefined {
  const { futureAppointments, reservedStays } = getDeletionImpact(cache, [animal.id]);
  const { clientId } = fields;
  const isForPreviousClient = (booking: Pick<AnimalRead, "clientId">): boolean =>
    booking.clientId === animal.clientId;
  return buildUpdateMutation("animals", animal, fields, {
    ...options,
    otherPatches: [
      ...futureAppointments
        .filter((appointment) => appointment.clientId !== null && isForPreviousClient(appointment))
        .map(({ id }) => buildPatch("appointments", id, { clientId })),
      ...reservedStays
        .filter(isForPreviousClient)
        .map(({ id }) => buildPatch("stays", id, { clientId })),
    ],
  });
}
