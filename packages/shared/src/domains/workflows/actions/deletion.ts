import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCommandMutation,
  buildDeleteMutation,
  buildDeletionPatch,
  buildPatch,
} from "../../../offline/queue/mutationBuilders";
import { getCurrentInstant } from "../../../time/time";
import type { AnimalRead, AppointmentRead, ClientRead, StayRead } from "../../../types/api";
import type { RecordPatch } from "../../../types/records";
import { listAnimalsDeletedWithClient } from "../../records/selectors/deletedRecords";
import { listAnimalAppointments } from "../../scheduling/selectors/appointments";

/** The records that the server's deletion cascade affects. */
interface DeletionImpact {
  futureAppointments: AppointmentRead[];
  reservedStays: StayRead[];
  /** The server rejects the deletion while one of the animals is checked in. */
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
  // An equal deletedAt identifies an animal that was deleted together with its client.
  const deletedAt = getCurrentInstant();
  return {
    request: { method: "DELETE", path: `/clients/${clientId}` },
    recordPatches: [
      buildPatch("clients", clientId, { deletedAt }),
      ...animalIds.map((animalId) => buildPatch("animals", animalId, { deletedAt })),
      ...buildBookingPatches(cache, animalIds),
    ],
  };
}

/** Also restores the animals that were deleted with the client. */
export function buildClientRestoration(cache: RecordCache, client: ClientRead): Mutation {
  return buildCommandMutation("restore", {}, [
    buildPatch("clients", client.id, { deletedAt: null }),
    ...listAnimalsDeletedWithClient(cache, client).map(({ id }) =>
      buildPatch("animals", id, { deletedAt: null }),
    ),
  ]);
}

/** Also restores the animal's client, because an active animal needs an active client. */
export function buildAnimalRestoration({ id, clientId }: AnimalRead): Mutation {
  return buildCommandMutation("restore", {}, [
    buildPatch("animals", id, { deletedAt: null }),
    ...(clientId ? [buildPatch("clients", clientId, { deletedAt: null })] : []),
  ]);
}
