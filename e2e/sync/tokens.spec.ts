import { buildClientCreation } from "@faunaday/shared/domains/records/actions/clients";
import { SessionManager } from "@faunaday/shared/offline/session/SessionManager";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import { expect } from "@playwright/test";

import { FAULTS, test } from "./device";

function queueThreeClients(device) {
  return device.queueMutations(
    ...["Ana", "Ben", "Cleo"].map((firstName) =>
      buildClientCreation({ id: generateId(), firstName }),
    ),
  );
}

async function endSignInOnServer(device, user) {
  const { refreshToken } = await device.platform.credentialStore.readCredentials();
  await user.sendRequest("POST", "/auth/logout", { refreshToken });
  await device.syncChanges();
}

test("one refresh serves three requests that receive 401 concurrently", async ({
  createDevice,
  owner,
}) => {
  const device = await createDevice(owner);
  await device.expireAccessToken();

  await Promise.all(
    ["/clients", "/animals", "/locations"].map((path) => device.workspace.http.get(path)),
  );

  expect(device.requestPaths.filter((path) => path === "/auth/refresh")).toHaveLength(1);
});

for (const faultName of ["dropRequest", "loseResponse"]) {
  test(`a refresh that fails with ${faultName} keeps the session`, async ({
    createDevice,
    owner,
  }) => {
    const device = await createDevice(owner);
    await queueThreeClients(device);
    await device.expireAccessToken();
    device.faults = { "/auth/refresh": FAULTS[faultName] };
    await device.syncChanges();

    device.faults = {};
    await device.syncChanges();

    expect(device.status).toBe("signedIn");
    expect(await owner.listRecords("/clients")).toHaveLength(3);
  });
}

test("after a rejected refresh, the queue is sent when the same user signs in", async ({
  createDevice,
  owner,
}) => {
  const device = await createDevice(owner);
  await queueThreeClients(device);
  await endSignInOnServer(device, owner);
  expect(device.status).toBe("expired");

  await device.signIn(owner);

  expect(await owner.listRecords("/clients")).toHaveLength(3);
});

test("another user neither sees nor sends the previous user's queue", async ({
  createDevice,
  owner,
}) => {
  const device = await createDevice(owner);
  await queueThreeClients(device);
  await endSignInOnServer(device, owner);

  await device.signIn(await owner.addMember());

  expect(device.workspace.cache.listRecords("clients")).toEqual([]);
  expect(await owner.listRecords("/clients")).toEqual([]);
});

test("a credential store that fails on a locked phone is read again later", async ({
  createDevice,
  owner,
}) => {
  const device = await createDevice(owner);
  const { credentialStore } = device.platform;
  device.platform.credentialStore = {
    readCredentials: () => Promise.reject(new Error("User interaction is not allowed")),
  };
  device.sessions = new SessionManager(device.platform);
  await device.syncChanges();

  device.platform.credentialStore = credentialStore;
  await device.syncChanges();

  expect(device.status).toBe("signedIn");
});

test("tokens retained across a reinstall repopulate the cache", async ({ createDevice, owner }) => {
  await owner.createClient();
  const device = await createDevice(owner);
  device.platform.stores.clear();
  device.sessions = new SessionManager(device.platform);

  await device.syncChanges();

  expect(device.workspace.cache.listRecords("clients")).toHaveLength(1);
});

test("signing out erases the device's data", async ({ createDevice, owner }) => {
  const device = await createDevice(owner);
  await queueThreeClients(device);

  await device.sessions.signOut();

  expect([...device.platform.stores.values()].flatMap((store) => [...store.values])).toEqual([]);
});
