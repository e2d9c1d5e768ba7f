import { buildStayTransition } from "@faunaday/shared/domains/boarding/actions/stays";
import { buildClientCreation } from "@faunaday/shared/domains/records/actions/clients";
import {
  buildAppointmentCreation,
  buildAppointmentFields,
} from "@faunaday/shared/domains/scheduling/actions/appointments";
import { buildDeleteMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import { DAY_MS } from "@faunaday/shared/time/time";
import { expect } from "@playwright/test";

import { FAULTS, test } from "./device";
import { buildInstant, WORKDAY } from "../support/api";
import { createBox, createStay } from "../support/boarding";

const queueClient = (device) =>
  device.queueMutations(buildClientCreation({ id: generateId(), firstName: "Ana" }));

test("the last write wins despite a clock skew of one day", async ({ createDevice, owner }) => {
  const animal = await owner.createAnimal();
  const devices = [];
  for (const [clockSkewMs, weightKg] of [
    [DAY_MS, 8.0],
    [0, 8.4],
    [-DAY_MS, 8.6],
  ]) {
    const device = Object.assign(await createDevice(owner), { clockSkewMs });
    await device.syncChanges();
    await device.queueEdit("animals", animal.id, { weightKg });
    devices.push(device);
  }

  for (const device of [...devices.toReversed(), ...devices]) await device.syncChanges();

  expect(
    devices.map(({ workspace }) => workspace.cache.getRecord("animals", animal.id).weightKg),
  ).toEqual([8.6, 8.6, 8.6]);
});

test("an operator's booking whose response is lost is saved once, without a conflict", async ({
  createDevice,
  owner,
}) => {
  const earlierAppointment = await owner.createAppointment();
  const device = await createDevice(await owner.addMember());
  const fields = buildAppointmentFields({
    ...earlierAppointment,
    id: generateId(),
    start: buildInstant(WORKDAY, "14:00"),
  });
  await device.queueMutations(buildAppointmentCreation(fields, { allowOverlap: false }));
  device.faults = { "/appointments": FAULTS.loseResponse };
  await device.syncChanges();

  device.faults = {};
  await device.syncChanges();

  expect(await owner.listRecords("/appointments")).toMatchObject([
    { id: earlierAppointment.id },
    { id: fields.id },
  ]);
  expect(device.workspace.queue.mutations).toEqual([]);
});

test("an offline edit of a deleted client is rejected with its reason", async ({
  createDevice,
  owner,
}) => {
  const client = await owner.createClient();
  const device = await createDevice(owner);
  await owner.sendRequest("DELETE", `/clients/${client.id}`);
  await device.queueEdit("clients", client.id, { phone: "111" });

  await device.syncChanges();

  expect(device.workspace.cache.listRecords("clients")).toEqual([]);
  expect(device.workspace.queue.rejectedMutations).toMatchObject([
    { rejection: { code: "record_deleted" } },
  ]);
});

test("deleting a record that a colleague has deleted leaves no rejected mutation", async ({
  createDevice,
  owner,
}) => {
  const { id } = await owner.createAppointment();
  const device = await createDevice(owner);
  await owner.sendRequest("DELETE", `/appointments/${id}`);
  await device.queueMutations(buildDeleteMutation("appointments", id));

  await device.syncChanges();

  expect(device.workspace.queue.mutations).toEqual([]);
});

test("cancelling a stay that a colleague has since changed is rejected", async ({
  createDevice,
  owner,
}) => {
  await owner.sendRequest("PATCH", `/organisations/${owner.orgId}`, {
    modules: ["calendar", "boarding"],
  });
  const { id } = await createStay(owner, await createBox(owner));
  const device = await createDevice(owner);
  await device.queueMutations(buildStayTransition(id, "cancelled"));
  await owner.sendRequest("PATCH", `/stays/${id}`, { careNotes: "Insulin at 18:00" });

  await device.syncChanges();

  expect(device.workspace.queue.rejectedMutations).toMatchObject([
    { rejection: { code: "record_changed" } },
  ]);
});

// The connectivity listener calls resumeSync whatever state it reports.
test("the offline state clears as soon as the server responds", async ({ createDevice, owner }) => {
  const device = await createDevice(owner);
  await queueClient(device);
  device.faults = { "/clients": FAULTS.dropRequest };
  await device.syncChanges();
  expect(device.workspace.coordinator.state.getState().hasFailed).toBe(true);

  device.faults = {};
  await device.syncChanges();

  expect(device.workspace.coordinator.state.getState().hasFailed).toBe(false);
  expect(await owner.listRecords("/clients")).toHaveLength(1);
});

for (const [description, status, body] of [
  ["a captive portal's page", 200, "<html>Sign in to Wi-Fi</html>"],
  ["a proxy's rejection", 403, "Forbidden"],
  ["a redirect that turned it into a GET", 200, { items: [], nextCursor: null }],
  ["a period without a membership", 403, { code: "not_a_member", message: "" }],
  ["a rate limit", 429, { code: "rate_limited", message: "" }],
  ["a busy database", 503, { code: "database_unavailable", message: "" }],
]) {
  test(`a mutation is retried after ${description}`, async ({ createDevice, owner }) => {
    const device = await createDevice(owner);
    await queueClient(device);
    device.faults = { "/clients": FAULTS.answerWith(status, body) };
    await device.syncChanges();

    device.faults = {};
    await device.syncChanges();

    expect(await owner.listRecords("/clients")).toHaveLength(1);
  });
}

test("a mutation is marked rejected after five server errors", async ({ createDevice, owner }) => {
  const device = await createDevice(owner);
  await queueClient(device);
  device.faults = { "/clients": FAULTS.answerWith(500, { code: "internal_error", message: "" }) };

  for (let attempt = 0; attempt < 6; attempt += 1) await device.syncChanges();

  expect(device.workspace.queue.rejectedMutations).toMatchObject([{ serverErrorCount: 5 }]);
});
