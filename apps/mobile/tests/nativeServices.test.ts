/** The phone's services, on fakes of the native modules that fail as the real ones can. */
import { buildClientCreation } from "@faunaday/shared/domains/records/actions/clients";
import { buildOrganisation } from "@faunaday/shared/testing/records";
import { AxiosError } from "axios";
import { getCalendars } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { defineTask } from "expo-task-manager";
import { Appearance, AppState } from "react-native";
import { createMMKV } from "react-native-mmkv";

import { defineBackgroundSync } from "@/platform/native/backgroundSync";
import { createNativeServices } from "@/platform/native/createNativeServices";
import { createRuntime } from "@/stores/runtime";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async () => {},
}));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{}]),
  getLocales: () => [{ languageTag: "en-GB" }],
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));
jest.mock("@/platform/native/IosPdfView", () => ({}));
jest.mock("@/platform/native/NativeDateTimeTrigger", () => ({}));
jest.useFakeTimers({ advanceTimers: true });

const CREDENTIALS = { accessToken: "access", refreshToken: "refresh", user: { id: "user-1" } };
const ORG_IDS = ["org-1", "org-2"];

let device;
let clientCreationOrgIds;

setItemAsync.mockImplementation(async (key, value, { keychainAccessible }) => {
  device.keychain.set(key, { value, keychainAccessible });
});
deleteItemAsync.mockImplementation(async (key) => device.keychain.delete(key));
getItemAsync.mockImplementation(async (key) => {
  const item = device.keychain.get(key);
  if (item && !["unlocked", item.keychainAccessible].includes(device.lockState))
    throw new Error("User interaction is not allowed");
  return item?.value ?? null;
});

createMMKV.mockImplementation(({ id }) => {
  const values = (device.mmkvFiles[id] ??= new Map());
  return {
    getAllKeys: () => [...values.keys()],
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    clearAll: () => values.clear(),
  };
});

async function answerRequest(config) {
  if (!device.isOnline) throw new AxiosError("Network Error");
  const orgId = config.headers["X-Organisation-Id"];
  if (config.url === "/clients") clientCreationOrgIds.push(orgId);
  const bodiesByPath = {
    "/organisations": { items: ORG_IDS.map((id) => buildOrganisation({ id })) },
    "/sync/changes": {
      changes: { organisations: [buildOrganisation({ id: orgId, orgId })] },
      cursor: "1",
      syncVersion: 1,
      hasMore: false,
      serverTime: new Date().toISOString(),
    },
    "/me": CREDENTIALS.user,
  };
  const headers = { "x-sync-version": "1" };
  return { status: 200, headers, data: bodiesByPath[config.url] ?? {}, config };
}

function launchApp() {
  return createRuntime({ ...createNativeServices(), httpAdapter: answerRequest }).sessions;
}

/** Signs in, then saves one client in each organisation without a connection. */
async function launchWithQueuedClients() {
  const sessions = launchApp();
  await sessions.resumeSync();
  const session = await sessions.signIn(CREDENTIALS);
  await sessions.resumeSync();
  device.isOnline = false;
  for (const orgId of ORG_IDS) {
    await session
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
  process.env.EXPO_PUBLIC_API_URL = "https://faunaday.example.com/";
  device = { keychain: new Map(), mmkvFiles: {}, lockState: "unlocked", isOnline: true };
  clientCreationOrgIds = [];
});

test("a background launch on a locked phone sends every organisation's queue", async () => {
  await signInAndTerminate();
  Object.assign(device, { lockState: "afterFirstUnlock", isOnline: true });
  const sessions = launchApp();
  defineBackgroundSync(() => sessions.resumeSync());
  const [, runTask] = defineTask.mock.lastCall;

  await runTask();

  expect(clientCreationOrgIds).toEqual(ORG_IDS);
});

test("a launch before the first unlock does not sign the user out", async () => {
  await signInAndTerminate();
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

test("signing out removes the tokens from the keychain", async () => {
  const sessions = await launchWithQueuedClients();

  await sessions.signOut();

  expect(device.keychain.size).toBe(0);
});

test("a connectivity event sends the queues even if it wrongly reports no connection", async () => {
  await launchWithQueuedClients();
  device.isOnline = true;
  const [reportNetworkState] = addNetworkStateListener.mock.lastCall;

  reportNetworkState({ isConnected: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(clientCreationOrgIds).toEqual(ORG_IDS);
});

test("returning to the foreground sends the queues", async () => {
  await launchWithQueuedClients();
  device.isOnline = true;
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  reportAppState("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(clientCreationOrgIds).toEqual(ORG_IDS);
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
