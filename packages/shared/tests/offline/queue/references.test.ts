import { buildRequestAcceptance } from "../../../src/domains/online-booking/actions/bookingRequests";
import { buildAnimalCreation } from "../../../src/domains/records/actions/animals";
import { buildClientCreation } from "../../../src/domains/records/actions/clients";
import { buildAppointmentCreation } from "../../../src/domains/scheduling/actions/appointments";
import { findNextSendable } from "../../../src/offline/queue/blocking";
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildDeletionPatch,
} from "../../../src/offline/queue/mutationBuilders";
import { buildBookingRequest } from "../../support/bookingRequests";
import { createQueueWithRejection } from "../../support/mutationQueues";
import {
  buildAnimal,
  buildAppointment,
  buildCache,
  buildClient,
  buildTreatmentType,
} from "../../support/records";

const clientCreation = buildClientCreation(buildClient());

async function isBlockedBy(rejectedMutation, mutation) {
  const queue = await createQueueWithRejection(rejectedMutation, mutation);
  await queue.loadFromStorage();
  return findNextSendable(queue.mutations) === undefined;
}

test("an id inside free text is not a reference", async () => {
  const mutation = buildClientCreation({ id: "other", firstName: "Kenji", notes: "client-1" });

  expect(await isBlockedBy(clientCreation, mutation)).toBe(false);
});

test("an appointment references the treatment types of its items", async () => {
  const treatmentCreation = buildCreateMutation("treatmentTypes", buildTreatmentType(), {});
  const mutation = buildAppointmentCreation(buildAppointment(), { allowOverlap: false });

  expect(await isBlockedBy(treatmentCreation, mutation)).toBe(true);
});

test("a command has the references of the records that it creates", async () => {
  const request = buildBookingRequest();
  const mutation = buildRequestAcceptance(
    buildCache({ clients: [buildClient()] }),
    request,
    { ...request, appointmentId: "appointment-1", clientId: "client-1", animalId: "animal-1" },
    { allowOverlap: false },
  );

  expect(await isBlockedBy(clientCreation, mutation)).toBe(true);
});

test("a predicted side effect is not a reference", async () => {
  const mutation = buildDeleteMutation("clients", "client-1", [
    buildDeletionPatch("animals", "animal-1"),
  ]);

  expect(await isBlockedBy(buildAnimalCreation(buildAnimal()), mutation)).toBe(false);
});

test("otherReferencedIds are stored as references", async () => {
  const mutation = { ...buildDeleteMutation("clients", "other"), otherReferencedIds: ["client-1"] };

  expect(await isBlockedBy(clientCreation, mutation)).toBe(true);
});
