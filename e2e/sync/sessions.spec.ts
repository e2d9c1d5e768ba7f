import { FAULTS, test } from "./device";
import { ApiUser } from "../support/api";
import { expect } from "../support/fixtures";

const readStoredText = (device) =>
  [...device.platform.stores.values()].flatMap((store) => [...store.values.values()]).join();

test("a queued mutation is sent to the organisation that it was created in", async ({
  owner,
  createDevice,
}) => {
  const client = await owner.createClient();
  const device = await createDevice(owner);
  await device.queueEdit("clients", client.id, { phone: "111" });

  const secondOrganisation = await owner.createOrganisation({ name: "Meadow Kennels" });
  await device.sessions.session.openNewOrganisation(secondOrganisation.id);
  await device.syncChanges();

  owner.orgId = client.orgId;
  expect(await owner.listRecords("/clients")).toMatchObject([{ phone: "111" }]);
});

test("revocation erases the organisation from the device's storage", async ({
  owner,
  createDevice,
}) => {
  await owner.createClient();
  const member = await owner.addMember();
  const device = await createDevice(member);
  expect(readStoredText(device)).toContain("Hannah");

  await owner.revokeMember(member);
  await device.syncChanges();

  expect(readStoredText(device)).not.toMatch(/Hannah|Suds/);
});

test("revocation reports the count of unacknowledged mutations", async ({
  owner,
  createDevice,
}) => {
  const client = await owner.createClient();
  const member = await owner.addMember();
  const device = await createDevice(member);
  await owner.revokeMember(member);

  await device.queueEdit("clients", client.id, { phone: "111" });
  await device.syncChanges();

  expect(device.sessions.session.state.getState().revocationNotice).toEqual({
    organisationName: "Suds & Snips",
    unsentChangeCount: 1,
  });
});

test("deleting the account erases it from another device", async ({ owner, createDevice }) => {
  await owner.createClient();
  const device = await createDevice(owner);

  await owner.sendRequest("DELETE", "/me");
  await device.syncChanges();

  expect(device.status).toBe("accountDeleted");
  expect(readStoredText(device)).toBe("");
});

test("deleting the account erases it from a device whose sign-in had ended", async ({
  owner,
  createDevice,
}) => {
  await owner.createClient();
  const device = await createDevice(owner);
  const { refreshToken } = await device.platform.credentialStore.readCredentials();
  await owner.sendRequest("POST", "/auth/logout", { refreshToken });
  await device.syncChanges();
  await device.restartApp();
  expect(device.status).toBe("signedOut");

  await owner.sendRequest("DELETE", "/me");
  await device.syncChanges();

  expect(device.status).toBe("accountDeleted");
  expect(readStoredText(device)).toBe("");
});

test("another device is told of the deletion of an account without an organisation", async ({
  request,
  createDevice,
}) => {
  const user = new ApiUser(request);
  await user.signUp("Maya Ortiz");
  const device = await createDevice(user);

  await user.sendRequest("DELETE", "/me");
  await device.syncChanges();

  expect(device.status).toBe("accountDeleted");
});

test("an account that a restored backup lacks keeps its records on the device", async ({
  owner,
  createDevice,
}) => {
  await owner.createClient();
  const device = await createDevice(owner);
  await device.expireAccessToken();
  device.faults["/auth/refresh"] = FAULTS.answerWith(401, {
    code: "account_not_found",
    message: "",
  });

  await device.syncChanges();

  expect(device.status).toBe("expired");
  expect(readStoredText(device)).toContain("Hannah");
});

test("a theme propagates to another device at its next sync", async ({ owner, createDevice }) => {
  const [firstDevice, secondDevice] = [await createDevice(owner), await createDevice(owner)];

  await firstDevice.sessions.session.profile.setTheme("dark");
  await firstDevice.syncChanges();
  await secondDevice.syncChanges();

  expect(secondDevice.sessions.session.profile.theme).toBe("dark");
});

test("an unsent theme is not replaced by the account's older one", async ({
  owner,
  createDevice,
}) => {
  const device = await createDevice(owner);
  device.faults = { "/me": FAULTS.dropRequest };
  await device.sessions.session.profile.setTheme("dark");
  await device.syncChanges();

  device.faults = {};
  await device.syncChanges();

  expect(device.sessions.session.profile.theme).toBe("dark");
});

test("a theme selected during the previous theme's request takes precedence", async ({
  owner,
  createDevice,
}) => {
  const device = await createDevice(owner);

  await device.sessions.session.profile.setTheme("dark");
  await device.sessions.session.profile.setTheme("light");
  await device.syncChanges();

  expect(await owner.sendRequest("GET", "/me")).toMatchObject({ theme: "light" });
});
