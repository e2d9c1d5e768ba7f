import { compact, omit, pick } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import {
  getTargetPatch,
  type Mutation,
  type QueuedMutation,
} from "../../../offline/queue/mutation";
import {
  buildCommandMutation,
  buildCreationPatch,
  buildPatch,
  buildUpdateMutation,
} from "../../../offline/queue/mutationBuilders";
import type { MutationQueue } from "../../../offline/queue/MutationQueue";
import type { Workspace } from "../../../offline/session/Workspace";
import { generateId } from "../../../offline/storage/ids";
import type { BookingAcceptance, BookingRequestRead, StayAcceptance } from "../../../types/api";
import type { CollectionName, RecordPatch } from "../../../types/records";
import { buildStayCreationBody } from "../../boarding/actions/stays";
import type { StayFields } from "../../boarding/rules/stays";
import { ANIMAL_DEFAULTS, NEW_ANIMAL_SERVER_FIELDS } from "../../records/actions/animals";
import { CLIENT_DEFAULTS, NEW_CLIENT_SERVER_FIELDS } from "../../records/actions/clients";
import {
  addStandardPrices,
  buildAppointmentFields,
  type AppointmentFields,
} from "../../scheduling/actions/appointments";
import { NO_VISIT_PROGRESS } from "../../scheduling/rules/visitProgress";

/** A clientId or an animalId that is not in the cache is created from the request. */
export interface AcceptanceChoices {
  appointmentId: string;
  clientId: string;
  animalId: string;
  staffUserId: string;
  start: string;
  /** Whether an existing client without an email gets that of the request. */
  addsEmail: boolean;
}

export function buildRequestedAppointment(
  request: BookingRequestRead,
  { appointmentId, animalId, clientId, staffUserId, start }: AcceptanceChoices,
): AppointmentFields {
  return buildAppointmentFields({
    ...request,
    id: appointmentId,
    animalId,
    clientId,
    seriesId: null,
    staffUserId,
    start,
    place: request.address ? "home" : "onsite",
    status: "booked",
  });
}

/** The client and the animal that an acceptance has to create. */
function buildNewRecords(
  cache: RecordCache,
  request: BookingRequestRead,
  { clientId, animalId }: AcceptanceChoices,
): { body: Pick<BookingAcceptance, "client" | "animal">; patches: RecordPatch[] } {
  const client = cache.getRecord("clients", clientId)
    ? undefined
    : {
        ...CLIENT_DEFAULTS,
        ...pick(request, ["firstName", "lastName", "email", "phone", "address"]),
        id: clientId,
      };
  const animal = cache.getRecord("animals", animalId)
    ? undefined
    : {
        ...ANIMAL_DEFAULTS,
        ...pick(request, ["species", "breed"]),
        id: animalId,
        clientId,
        name: request.animalName,
      };
  return {
    body: { client, animal },
    patches: compact([
      client && buildCreationPatch("clients", { ...client, ...NEW_CLIENT_SERVER_FIELDS }),
      animal && buildCreationPatch("animals", { ...animal, ...NEW_ANIMAL_SERVER_FIELDS }),
    ]),
  };
}

/** One command creates every record, so a rejection leaves no orphaned client. */
export function buildRequestAcceptance(
  cache: RecordCache,
  request: BookingRequestRead,
  choices: AcceptanceChoices,
  { allowOverlap }: { allowOverlap: boolean },
): Mutation {
  const newRecords = buildNewRecords(cache, request, choices);
  const appointment = addStandardPrices(cache, buildRequestedAppointment(request, choices));
  const body: BookingAcceptance = {
    ...newRecords.body,
    appointment: { ...omit(appointment, ["end"]), allowOverlap },
  };
  return buildCommandMutation("accept", body, [
    buildPatch("bookingRequests", request.id, {
      status: "accepted",
      appointmentId: appointment.id,
    }),
    ...newRecords.patches,
    buildCreationPatch("appointments", { ...appointment, ...NO_VISIT_PROGRESS }),
  ]);
}

export function buildStayAcceptance(
  cache: RecordCache,
  request: BookingRequestRead,
  choices: AcceptanceChoices,
  stay: StayFields,
): Mutation {
  const newRecords = buildNewRecords(cache, request, choices);
  const body: StayAcceptance = { ...newRecords.body, stay: buildStayCreationBody(stay) };
  return buildCommandMutation("accept-stay", body, [
    buildPatch("bookingRequests", request.id, { status: "accepted", stayId: stay.id }),
    ...newRecords.patches,
    buildCreationPatch("stays", stay),
  ]);
}

export function buildMissingEmailUpdate(
  cache: RecordCache,
  { email }: BookingRequestRead,
  { clientId, addsEmail }: AcceptanceChoices,
): Mutation | undefined {
  const client = cache.getRecord("clients", clientId);
  return addsEmail && client && !client.email
    ? buildUpdateMutation("clients", client, { email })
    : undefined;
}

export function buildRequestDecline(requestId: string): Mutation {
  return buildCommandMutation("decline", {}, [
    buildPatch("bookingRequests", requestId, { status: "declined" }),
  ]);
}

function findRejectedAnswer(queue: MutationQueue, requestId: string): QueuedMutation | undefined {
  return queue.rejectedMutations.find((mutation) => getTargetPatch(mutation).id === requestId);
}

/** Reuses the id from a rejected acceptance, because later queued changes may refer to it. */
export function getNewRecordId(
  queue: MutationQueue,
  requestId: string,
  collection: CollectionName,
): string {
  const patches = findRejectedAnswer(queue, requestId)?.recordPatches;
  return patches?.find((patch) => patch.collection === collection)?.id ?? generateId();
}

/** Replaces a rejected answer to the same request, which would otherwise block answer. */
export async function saveRequestAnswer(
  workspace: Workspace,
  answer: Mutation,
  clientUpdate?: Mutation,
): Promise<void> {
  const rejectedAnswer = findRejectedAnswer(workspace.queue, getTargetPatch(answer).id);
  if (!rejectedAnswer) return workspace.saveMutations(answer, clientUpdate);
  await workspace.queue.replaceRejected(rejectedAnswer, answer);
  await workspace.saveMutations(clientUpdate);
}
