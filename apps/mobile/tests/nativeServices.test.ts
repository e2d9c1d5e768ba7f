/** Tests createNativeServices against native module fakes that reproduce their failure modes. */
import { buildClientCreation } from "@faunaday/shared/domains/records/actions/clients";
import { getCalendars } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import { defineTask } from "expo-task-manager";
import { Appearance, AppState } from "react-native";

import { defineBackgroundSync } from "@/platform/native/backgroundSync";
import { createNativeServices } from "@/platform/native/createNativeServices";
import { createRuntime } from "@/stores/runtime";

import { createDeviceServices, CREDENTIALS, device } from "./support/nativeDevice";

jest.useFakeTimers({ advanceTimers: true });

const ORG_IDS = ["org-1", "org-2"];

const listClientCreationOrgIds = () =>
  device.server.requests.filter(({ path }) => path === "/clients").map(({ orgId }) => orgId);
const listReadBatchKeys = () => device.readMmkvKeys.filter((key) => key.includes("/batch:"));

function launchApp() {
  device.readMmkvKeys = [];
  return createRuntime(createDeviceServices()).sessions;
}

async function runBackgroundLaunch() {
  AppState.currentState = "background";
  const sessions = launchApp();
  defineBackgroundSync(() => sessions.sendQueuedChanges());
  const [, runTask] = defineTask.mock.lastCall;
  await runTask();
}

async function launchSignedIn() {
  const sessions = launchApp();
  await sessions.resumeSync();
  await sessions.signIn(CREDENTIALS, "org-1");
  await sessions.resumeSync();
  return sessions;
}

/** Signs in, then saves one client in each organisation without a connection. */
async function launchWithQueuedClients() {
  const sessions = await launchSignedIn();
  device.isOnline = false;
  for (const orgId of ORG_IDS) {
    await sessions.session
      .getWorkspace(orgId)
      .saveMutations(buildClientCreation({ id: `${orgId}-client`, firstName: "Hannah" }));
  }
  await sessions.resumeSync();
  return sessions;
}

async function signInAndTerminate() {
  (await launchWithQueuedClients()).session.stopSync();
}

beforeEach(() => {
  jest.clearAllTimers();
  device.server.orgIds = ORG_IDS;
});

test("a background launch on a locked phone sends every organisation's queue", async () => {
  await signInAndTerminate();
  Object.assign(device, { lockState: "afterFirstUnlock", isOnline: true });

  await runBackgroundLaunch();

  expect(listClientCreationOrgIds()).toEqual(ORG_IDS);
});

test("a background launch with empty queues loads no cache and sends no request", async () => {
  (await launchSignedIn()).session.stopSync();
  device.server.requests = [];

  await runBackgroundLaunch();

  expect(listReadBatchKeys()).toEqual([]);
  expect(device.server.requests).toEqual([]);
});

test("a foreground launch loads only the active organisation's cache", async () => {
  (await launchSignedIn()).session.stopSync();

  await launchApp().resumeSync();

  expect(listReadBatchKeys()).toEqual([expect.stringContaining("org-1")]);
});

test("a launch before the first unlock does not sign the user out", async () => {
  await signInAndTerminate();
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  device.lockState = "beforeFirstUnlock";
  const sessions = launchApp();
  await sessions.resumeSync();

  device.lockState = "unlocked";
  await sessions.resumeSync();

  expect(sessions.state.getState().status).toBe("signedIn");
});

test("a launch without a connection reads the stored records", async () => {
  await signInAndTerminate();
  const sessions = launchApp();

  await sessions.restoreSession();

  const workspace = sessions.session.getWorkspace("org-2");
  await workspace.loadFromStorage();
  expect(workspace.cache.getRecord("organisations", "org-2")).toBeDefined();
});

test("tokens that survive a reinstall download the records again", async () => {
  await signInAndTerminate();
  Object.assign(device, { mmkvFiles: {}, isOnline: true });
  const sessions = launchApp();

  await sessions.resumeSync();

  const { cache } = sessions.session.getWorkspace("org-2");
  expect(cache.getRecord("organisations", "org-2")).toBeDefined();
});

test("a connectivity event sends the queues even if it wrongly reports no connection", async () => {
  await launchWithQueuedClients();
  device.isOnline = true;
  const [reportNetworkState] = addNetworkStateListener.mock.lastCall;

  reportNetworkState({ isConnected: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(listClientCreationOrgIds()).toEqual(ORG_IDS);
});

test("returning to the foreground sends the queues", async () => {
  await launchWithQueuedClients();
  device.isOnline = true;
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  reportAppState("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(listClientCreationOrgIds()).toEqual(ORG_IDS);
});

test.each([
  { dayName: "Sunday", systemWeekday: 1, expectedWeekday: 6 },
  { dayName: "Monday", systemWeekday: 2, expectedWeekday: 0 },
])("a week that starts on $dayName is read as such", ({ systemWeekday, expectedWeekday }) => {
  getCalendars.mockReturnValueOnce([{ firstWeekday: systemWeekday }]);

  expect(createNativeServices().locale.firstWeekday).toBe(expectedWeekday);
});

test("the system theme is restored without null, which crashes Android", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  createNativeServices().setSystemTheme("system");

  expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
});

test("a trailing slash is removed from the server address", () => {
  expect(createNativeServices().apiUrl).toBe("https://faunaday.example.com");
});

test("a missing server address is reported by its variable name", () => {
  delete process.env.EXPO_PUBLIC_API_URL;

  expect(createNativeServices).toThrow("EXPO_PUBLIC_API_URL");
});
