/**
 * A phone whose native modules are fakes that behave as their source does, and its server.
 * expo-file-system supplies its own in-memory mock.
 */
import { buildMedia, JPEG_BYTES } from "@faunaday/shared/testing/mediaFiles";
import { buildOrganisation } from "@faunaday/shared/testing/records";
import { AxiosError } from "axios";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { AppState } from "react-native";
import { createMMKV } from "react-native-mmkv";

import { createNativeServices } from "@/platform/native/createNativeServices";

export const CREDENTIALS = {
  accessToken: "access",
  refreshToken: "refresh",
  user: { id: "user-1", email: "owner@example.org", displayName: "Maya Ortiz", theme: "system" },
};

/** The state that survives a process kill. It is reset before each test. */
export const device = {};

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
    getString(key) {
      device.readMmkvKeys.push(`${id}/${key}`);
      return values.get(key);
    },
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    clearAll: () => values.clear(),
  };
});

export function writeCacheFile(directoryName, fileName, bytes) {
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

ImageManipulator.manipulate.mockImplementation(() => {
  const context = {
    resize(size) {
      device.photoSize = size;
      return context;
    },
    renderAsync: async () => ({
      ...device.photoSize,
      saveAsync: async () => writeCacheFile("ImageManipulator", "scaled.jpg", JPEG_BYTES),
      release() {},
    }),
    release() {},
  };
  return context;
});

/** The camera app writes bytes to the picker's output file, and the promise never settles. */
export function interruptNextCameraLaunch(bytes = JPEG_BYTES) {
  return new Promise((resolveLaunch) => {
    launchCameraAsync.mockImplementationOnce(() => {
      resolveLaunch(writeCacheFile("ImagePicker", "output.jpeg", bytes).uri);
      return new Promise(() => {});
    });
  });
}

export function listFileUris(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : entry.uri));
}

export function buildFetchResponse(status, contentType, text) {
  return {
    status,
    ok: status < 300,
    headers: new Headers({ "Content-Type": contentType }),
    json: async () => JSON.parse(text),
    body: ReadableStream.from([...text].map((character) => Uint8Array.of(character.charCodeAt(0)))),
  };
}

function saveServerMedia(fields) {
  const { server } = device;
  server.syncVersion += 1;
  server.media = [buildMedia({ ...server.media[0], ...fields, syncVersion: server.syncVersion })];
}

async function receiveUpload(_url, { parameters }) {
  device.server.uploadedFiles.push(await this.bytes());
  saveServerMedia({ uploadState: "uploaded" });
  return { status: 201, body: JSON.stringify({ id: parameters.id }) };
}

async function answerRequest(config) {
  if (!device.isOnline) throw new AxiosError("Network Error");
  const { server } = device;
  const orgId = config.headers["X-Organisation-Id"];
  server.requests.push({ path: config.url, orgId });
  if (config.url === "/media/pending")
    saveServerMedia({ ...JSON.parse(config.data), uploadState: "pending" });
  const bodiesByPath = {
    "/auth/refresh": CREDENTIALS,
    "/me": CREDENTIALS.user,
    "/organisations": { items: server.orgIds.map((id) => buildOrganisation({ id })) },
    "/sync/changes": {
      changes: { organisations: [buildOrganisation({ id: orgId, orgId })], media: server.media },
      cursor: String(server.syncVersion),
      syncVersion: server.syncVersion,
      hasMore: false,
      serverTime: new Date().toISOString(),
    },
  };
  const headers = { "x-sync-version": String(server.syncVersion) };
  return { status: 200, headers, data: bodiesByPath[config.url] ?? {}, config };
}

export function createDeviceServices() {
  return {
    ...createNativeServices(),
    httpAdapter: answerRequest,
    openSocket: () => ({ addEventListener() {}, close() {} }),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_API_URL = "https://faunaday.example.com/";
  AppState.currentState = "active";
  Object.assign(device, {
    keychain: new Map(),
    mmkvFiles: {},
    readMmkvKeys: [],
    lockState: "unlocked",
    isOnline: true,
    photoSize: { width: 4032, height: 3024 },
    server: { orgIds: ["org-1"], requests: [], media: [], uploadedFiles: [], syncVersion: 1 },
  });
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
  jest.spyOn(File.prototype, "upload").mockImplementation(receiveUpload);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: "granted" });
  // A low-memory kill skips onDestroy, in which the pending request would be persisted.
  getPendingResultAsync.mockResolvedValue(null);
});
