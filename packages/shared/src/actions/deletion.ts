import type { Mutation, RecordPatch } from "../offline/mutation";
import { buildDeleteMutation, buildDeletionPatch, buildPatch } from "../offline/mutationBuilders";
import type { RecordCache } from "../offline/RecordCache";
import { listAnimalAppointments } from "../selectors/appointments";
import type { AppointmentRead, StayRead } from "../types/api";

/** What the server removes together with some animals. */
export interface DeletionImpact {
  futureAppointments: AppointmentRead[];
  reservedStays: StayRead[];
  /** The server refuses the deletion while one of the animals is checked in. */
  checkedInStay?: StayRead;
}

export function getDeletionImpact(
  cache: RecordCache,
  animalIds: readonly string[],
): DeletionImpact {
  const stays = animalIds.flatMap((animalId) => cache.listByField("stays", "animalId", animalId));
  return {
    futureAppointments: listAnimalAppointments(cache, animalIds).filter(
      ({ start, status }) => status === "booked" && Date.parse(start) > Date.now(),
    ),
    reservedStays: stays.filter((stay) => stay.status === "reserved"),
    checkedInStay: stays.find((stay) => stay.status === "in"),
  };
}

function buildBookingPatches(cache: RecordCache, animalIds: readonly string[]): RecordPatch[] {
  const { futureAppointments, reservedStays } = getDeletionImpact(cache, animalIds);
  return [
    ...futureAppointments.map(({ id }) => buildDeletionPatch("appointments", id)),
    ...reservedStays.map(({ id }) => buildPatch("stays", id, { status: "cancelled" })),
  ];
}

export function buildAnimalDeletion(cache: RecordCache, animalId: string): Mutation {
  return buildDeleteMutation("animals", animalId, buildBookingPatches(cache, [animalId]));
}

export function buildClientDeletion(cache: RecordCache, clientId: string): Mutation {
  const animalIds = cache.listByField("animals", "clientId", clientId).map(({ id }) => id);
  return buildDeleteMutation("clients", clientId, [
    ...animalIds.map((animalId) => buildDeletionPatch("animals", animalId)),
    ...buildBookingPatches(cache, animalIds),
  ]);
}
