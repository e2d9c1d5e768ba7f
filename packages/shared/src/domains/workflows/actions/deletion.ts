import { union } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildPatch } from "../../../offline/queue/mutationBuilders";
import { getCurrentInstant } from "../../../time/time";
import type { AppointmentRead, StayRead } from "../../../types/api";
import type { RecordPatch } from "../../../types/records";
import {
  listAnimalAppointments,
  listClientAppointments,
} from "../../scheduling/selectors/appointments";

/** The records that the server's deletion cascade affects. */
interface DeletionImpact {
  futureAppointments: AppointmentRead[];
  reservedStays: StayRead[];
  /** The server rejects the deletion while one of the animals is checked in. */
  checkedInStay?: StayRead;
}

/** With clientId, it includes that client's visits to other animals. */
export function getDeletionImpact(
  cache: RecordCache,
  animalIds: readonly string[],
  clientId?: string,
): DeletionImpact {
  const stays = animalIds.flatMap((animalId) => cache.listByField("stays", "animalId", animalId));
  const appointments = union(
    listAnimalAppointments(cache, animalIds),
    clientId ? listClientAppointments(cache, clientId) : [],
  );
  return {
    futureAppointments: appointments.filter(
      ({ start, status }) => status === "booked" && Date.parse(start) > Date.now(),
    ),
    reservedStays: stays.filter((stay) => stay.status === "reserved"),
    checkedInStay: stays.find((stay) => stay.status === "in"),
  };
}

/** The shared deletedAt marks the records that a restoration brings back together. */
function buildBookingPatches(
  { futureAppointments, reservedStays }: DeletionImpact,
  deletedAt: string,
): RecordPatch[] {
  return [
    ...futureAppointments.map(({ id }) => buildPatch("appointments", id, { deletedAt })),
    ...reservedStays.map(({ id }) =>
      buildPatch("stays", id, { status: "cancelled", animalDeletedAt: deletedAt }),
    ),
  ];
}

export function buildAnimalDeletion(cache: RecordCache, animalId: string): Mutation {
  const deletedAt = getCurrentInstant();
  return {
    request: { method: "DELETE", path: `/animals/${animalId}` },
    recordPatches: [
      buildPatch("animals", animalId, { deletedAt }),
      ...buildBookingPatches(getDeletionImpact(cache, [animalId]), deletedAt),
    ],
  };
}

export function buildClientDeletion(cache: RecordCache, clientId: string): Mutation {
  const animalIds = cache.listByField("animals", "clientId", clientId).map(({ id }) => id);
  const deletedAt = getCurrentInstant();
  return {
    request: { method: "DELETE", path: `/clients/${clientId}` },
    recordPatches: [
      buildPatch("clients", clientId, { deletedAt }),
      ...animalIds.map((animalId) => buildPatch("animals", animalId, { deletedAt })),
      ...buildBookingPatches(getDeletionImpact(cache, animalIds, clientId), deletedAt),
    ],
  };
}
