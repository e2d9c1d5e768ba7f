import { buildAnimalCreation } from "../../../src/domains/records/actions/animals";
import { buildClientCreation } from "../../../src/domains/records/actions/clients";
import { buildAppointmentCreation } from "../../../src/domains/scheduling/actions/appointments";
import { calculateRetryDelayMs } from "../../../src/offline/queue/backoff";
import { findNextSendable } from "../../../src/offline/queue/blocking";
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildUpdateMutation,
} from "../../../src/offline/queue/mutationBuilders";
import { StorageError } from "../../../src/types/StorageError";
import { MemoryStore } from "../../support/memoryPlatform";
import { createQueue, createQueueWithRejection } from "../../support/mutationQueues";
import { buildAnimal, buildAppointment, buildClient } from "../../support/records";

const clientCreation = buildClientCreation(buildClient());
const animalCreation = buildAnimalCreation(buildAnimal());
const appointmentCreation = buildAppointmentCreation(buildAppointment(), { allowOverlap: false });

test("an update sends only changed fields, with baseValues for free text", () => {
  const mutation = buildUpdateMutation("clients", buildClient({ notes: "Old" }), {
    firstName: "Hannah",
    notes: "New",
  });

  expect(mutation.request.body).toEqual({ notes: "New", baseValues: { notes: "Old" } });
});

test("a mutation that cannot be stored fails and is not queued", async () => {
  const queue = createQueue(Object.assign(new MemoryStore(), { isFull: true }));

  await expect(queue.enqueueMutations([clientCreation])).rejects.toThrow(StorageError);
  expect(queue.mutations).toEqual([]);
});

test("a rejected creation blocks its dependents but not other mutations", async () => {
  const otherCreation = buildClientCreation({ id: "client-2", firstName: "Kenji" });

  const queue = await createQueueWithRejection(
    clientCreation,
    animalCreation,
    appointmentCreation,
    otherCreation,
  );

  expect(findNextSendable(queue.mutations)).toMatchObject(otherCreation);
});

test("a rejected update does not block records that refer to its record", async () => {
  const queue = await createQueueWithRejection(
    buildUpdateMutation("clients", buildClient(), { phone: "111" }),
    animalCreation,
  );

  expect(findNextSendable(queue.mutations)).toMatchObject(animalCreation);
});

test("a correction is sent first, with a new idempotency key", async () => {
  const queue = await createQueueWithRejection(clientCreation, animalCreation);
  const [rejectedMutation] = queue.mutations;

  await queue.replaceRejected(rejectedMutation, clientCreation);

  expect(findNextSendable(queue.mutations)).toMatchObject(clientCreation);
  expect(queue.mutations.map(({ id }) => id)).not.toContain(rejectedMutation.id);
});

test("a pending edit does not overwrite the correction that followed it", async () => {
  const buildEdit = (fields) => buildUpdateMutation("clients", buildClient(), fields);
  const queue = await createQueueWithRejection(
    buildEdit({ phone: "111" }),
    buildEdit({ phone: "222", address: "4 Mill Lane" }),
  );

  await queue.replaceRejected(queue.mutations[0], buildEdit({ phone: "333" }));

  expect(queue.mutations[1].request.body).toEqual({ address: "4 Mill Lane", baseValues: {} });
});

test("a correction keeps the rejected mutation's baseValues", async () => {
  const buildEdit = (savedNotes) =>
    buildUpdateMutation("clients", buildClient({ notes: savedNotes }), { notes: "Likes treats" });
  const queue = await createQueueWithRejection(buildEdit("Shy"));

  await queue.replaceRejected(queue.mutations[0], buildEdit("Insulin at 18:00"));

  expect(queue.mutations[0].request.body.baseValues).toEqual({ notes: "Shy" });
});

test("a pending deletion does not erase the correction that followed it", async () => {
  const queue = await createQueueWithRejection(
    appointmentCreation,
    buildDeleteMutation("appointments", "appointment-1"),
  );

  await queue.replaceRejected(queue.mutations[0], appointmentCreation);

  expect(queue.mutations).toMatchObject([appointmentCreation]);
});

test("discarding a creation discards the mutations that require it", async () => {
  const queue = await createQueueWithRejection(clientCreation, animalCreation, appointmentCreation);

  await queue.discardRejected(queue.mutations[0]);

  expect(queue.mutations).toEqual([]);
});

test("discarding an appointment clears a queued report's appointmentId", async () => {
  const reportCreation = buildCreateMutation(
    "visitReports",
    { id: "report-1", appointmentId: "appointment-1", findings: "Warm hoof" },
    {},
  );
  const queue = await createQueueWithRejection(appointmentCreation, reportCreation);

  await queue.discardRejected(queue.mutations[0]);

  expect(findNextSendable(queue.mutations).request.body).toEqual({
    id: "report-1",
    appointmentId: null,
    findings: "Warm hoof",
  });
});

test("discarding a new photo removes profileMediaId from a queued update", async () => {
  const queue = await createQueueWithRejection(
    buildCreateMutation("media", { id: "media-2" }, {}),
    buildUpdateMutation("animals", buildAnimal({ profileMediaId: "media-1" }), {
      profileMediaId: "media-2",
      name: "Pepper",
    }),
  );

  await queue.discardRejected(queue.mutations[0]);

  expect(queue.mutations[0].request.body).toEqual({ name: "Pepper", baseValues: {} });
});

test("a response does not restore a mutation that was discarded in flight", async () => {
  const queue = createQueue();
  await queue.enqueueMutations([clientCreation]);
  const [sentMutation] = queue.mutations;
  await queue.discardRejected(sentMutation);

  await queue.recordOutcome(sentMutation, { serverErrorCount: 1 });

  expect(queue.mutations).toEqual([]);
});

test.each([1, 3, 50])(
  "the retry delay after %i failures is between 2 and 60 seconds",
  (failureCount) => {
    const delayMs = calculateRetryDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(2_000);
    expect(delayMs).toBeLessThanOrEqual(60_000);
  },
);
