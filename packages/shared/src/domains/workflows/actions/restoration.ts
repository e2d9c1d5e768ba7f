import { partition } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildCommandMutation, buildPatch } from "../../../offline/queue/mutationBuilders";
import type { AnimalRead, AppointmentRead, ClientRead, StayRead } from "../../../types/api";
import { checkStayAvailability, isBoxFree } from "../../boarding/selectors/stayAvailability";
import { listActiveStaff } from "../../identity/selectors/staff";
import { listAnimalsDeletedWithClient } from "../../records/selectors/deletedRecords";
import { checkSchedule } from "../../scheduling/selectors/schedule";

export interface RestorationPlan {
  mutations: Mutation[];
  restoredBookingCount: number;
  /** Removed with the record, but their time has passed or is no longer free. */
  lostBookings: (AppointmentRead | StayRead)[];
}

const UNDELETED = { deletedAt: null };

/** The appointments of animals, and the client's visits to animals that are not deleted. */
function listRemovedAppointments(
  cache: RecordCache,
  animals: readonly AnimalRead[],
  client: ClientRead | undefined,
): AppointmentRead[] {
  return cache.listDeletedRecords("appointments").filter(({ animalId, clientId, deletedAt }) => {
    const animal = cache.getRecord("animals", animalId);
    if (animal?.deletedAt) return animals.includes(animal) && deletedAt === animal.deletedAt;
    return clientId === client?.id && deletedAt === client.deletedAt;
  });
}

function listCancelledStays(cache: RecordCache, { id, deletedAt }: AnimalRead): StayRead[] {
  return cache
    .listByField("stays", "animalId", id)
    .filter((stay) => stay.status === "cancelled" && stay.animalDeletedAt === deletedAt);
}

function canRestoreAppointment(cache: RecordCache, appointment: AppointmentRead): boolean {
  return (
    Date.parse(appointment.end) > Date.now() &&
    !cache.getRecord("locations", appointment.locationId)?.deletedAt &&
    listActiveStaff(cache).some(({ userId }) => userId === appointment.staffUserId) &&
    checkSchedule(cache, appointment).conflicts.length === 0
  );
}

function canRestoreStay(cache: RecordCache, stay: StayRead): boolean {
  const nowMs = Date.now();
  const location = cache.getRecord("locations", cache.getRecord("boxes", stay.boxId)?.locationId);
  if (!location || location.deletedAt || Date.parse(stay.plannedOut) <= nowMs) return false;
  const { boxes } = checkStayAvailability(cache, {
    animalId: stay.animalId,
    stays: [stay],
    location,
    nowMs,
  });
  return boxes.filter(isBoxFree).some(({ box }) => box.id === stay.boxId);
}

function buildRestoration(...recordPatches: Mutation["recordPatches"]): Mutation {
  return buildCommandMutation("restore", {}, recordPatches);
}

/**
 * A client comes back with the animals that were deleted with them, and an animal with its client.
 * The server restores their bookings too. Each expected booking also gets its own command, which is
 * rejected with the reason if the server has found its time or box taken.
 */
export function planRestoration(
  cache: RecordCache,
  record: ClientRead | AnimalRead,
): RestorationPlan {
  const isAnimal = "species" in record;
  const client = isAnimal ? cache.getRecord("clients", record.clientId) : record;
  const animals = isAnimal ? [record] : listAnimalsDeletedWithClient(cache, record);
  const [appointments, lostAppointments] = partition(
    listRemovedAppointments(cache, animals, client),
    (appointment) => canRestoreAppointment(cache, appointment),
  );
  const [stays, lostStays] = partition(
    animals.flatMap((animal) => listCancelledStays(cache, animal)),
    (stay) => canRestoreStay(cache, stay),
  );

  const recordRestoration = isAnimal
    ? buildRestoration(
        buildPatch("animals", record.id, UNDELETED),
        ...(client ? [buildPatch("clients", client.id, UNDELETED)] : []),
      )
    : buildRestoration(
        buildPatch("clients", record.id, UNDELETED),
        ...animals.map(({ id }) => buildPatch("animals", id, UNDELETED)),
      );
  return {
    mutations: [
      recordRestoration,
      ...appointments.map(({ id }) => buildRestoration(buildPatch("appointments", id, UNDELETED))),
      ...stays.map(({ id }) =>
        buildRestoration(buildPatch("stays", id, { status: "reserved", animalDeletedAt: null })),
      ),
    ],
    restoredBookingCount: appointments.length + stays.length,
    lostBookings: [...lostAppointments, ...lostStays],
  };
}
