import { buildClientCreation } from "@faunaday/shared/domains/records/actions/clients";
import { SessionManager } from "@faunaday/shared/offline/session/SessionManager";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import { expect } from "@playwright/test";

import { test } from "./device";

const queueClients = (device, ...firstNames) =>
  device.queueMutations(
    ...firstNames.map((firstName) => buildClientCreation({ id: generateId(), firstName })),
  );
const listFirstNames = (clients) => clients.map(({ firstName }) => firstName).sort();

function truncateValues({ values }, keys = [...values.keys()]) {
  for (const key of keys) values.set(key, values.get(key).slice(0, 20));
}

test("a device whose feed is reset keeps and sends its queue", async ({ createDevice, owner }) => {
  const device = await createDevice(await owner.addMember());
  await queueClients(device, "Ana");
  const { id } = (await owner.listRecords("/memberships")).find(({ role }) => role === "operator");
  await owner.sendRequest("PATCH", `/memberships/${id}`, { role: "manager" });
  await device.workspace.feed.pullChanges();
  expect(device.workspace.feed.state.getState().resetCount).toBe(1);
  expect(listFirstNames(device.workspace.cache.listRecords("clients"))).toEqual(["Ana"]);

  await device.syncChanges();

  expect(listFirstNames(await owner.listRecords("/clients"))).toEqual(["Ana"]);
});

test("a corrupt cache is rebuilt", async ({ createDevice, owner }) => {
  const client = await owner.createClient();
  const device = await createDevice(owner);
  truncateValues(device.getStore("cache"));

  await device.restartApp();
  await device.syncChanges();

  await device.restartApp();
  expect(device.workspace.cache.listRecords("clients")).toEqual([client]);
});

test("a corrupt cache does not modify the queue", async ({ createDevice, owner }) => {
  const device = await createDevice(owner);
  await queueClients(device, "Ana");
  truncateValues(device.getStore("cache"));

  await device.restartApp();
  await device.syncChanges();

  expect(listFirstNames(await owner.listRecords("/clients"))).toEqual(["Ana"]);
});

test("a corrupt queue entry does not block the others", async ({ createDevice, owner }) => {
  const device = await createDevice(owner);
  await queueClients(device, "Ana", "Ben");
  truncateValues(device.getStore("queue"), [device.workspace.queue.mutations[0].id]);

  await device.restartApp();
  await device.syncChanges();

  expect(listFirstNames(await owner.listRecords("/clients"))).toEqual(["Ben"]);
});

test("a corrupt upload entry does not block start-up", async ({ createDevice, owner }) => {
  const device = await createDevice(owner);
  device.getStore("uploads").values.set(generateId(), '{"formatVer');

  await device.restartApp();

  expect(device.status).toBe("signedIn");
});

test("the queue is sent although the account state is corrupt", async ({ createDevice, owner }) => {
  const device = await createDevice(owner);
  await queueClients(device, "Ana");
  truncateValues(device.platform.stores.get(`${owner.userId}.account`));

  await device.restartApp();
  await device.syncChanges();

  expect(listFirstNames(await owner.listRecords("/clients"))).toEqual(["Ana"]);
});

test("the whole queue is sent while the disk is full", async ({ createDevice, owner }) => {
  const device = await createDevice(owner);
  await queueClients(device, "Ana", "Ben");
  device.getStore("queue").isFull = true;

  await device.syncChanges();

  expect(listFirstNames(await owner.listRecords("/clients"))).toEqual(["Ana", "Ben"]);
});

test("the sign-out warning counts another browser tab's changes", async ({
  createDevice,
  owner,
}) => {
  const device = await createDevice(owner);
  const secondTab = new SessionManager(device.platform);
  await secondTab.restoreSession();

  await queueClients(device, "Ana");

  expect(await secondTab.session.countUnsentChanges()).toBe(1);
});
