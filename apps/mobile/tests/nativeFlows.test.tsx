/** The whole app on the native adapters, for the flows that a browser cannot run. */
import { t } from "@faunaday/shared/i18n/translate";
import { JPEG_BYTES } from "@faunaday/shared/testing/mediaFiles";
import { buildAnimal, buildClient } from "@faunaday/shared/testing/records";
import { fetch } from "expo/fetch";
import { File, Paths } from "expo-file-system";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { AppState, Linking } from "react-native";

import { createRuntime } from "@/stores/runtime";

import {
  buildFetchResponse,
  createDeviceServices,
  device,
  interruptNextCameraLaunch,
  listFileUris,
  writeCacheFile,
} from "./support/nativeDevice";
import { pickDateTime } from "./support/pickDateTime";
import { fillField, pressControl, renderApp } from "./support/renderApp";

const MEDIA_URL = "/animals/animal-1/media";

function launchOffline(url) {
  device.isOnline = false;
  return renderApp(url, {
    records: { clients: [buildClient()], animals: [buildAnimal()] },
    serviceOverrides: createDeviceServices(),
  });
}

/** Reads the credentials and records that an earlier launch has stored. */
function relaunchApp(url) {
  return renderApp(url, { isSignedIn: false, serviceOverrides: createDeviceServices() });
}

function killApp({ workspace }) {
  workspace.stopSync();
  screen.unmount();
}

async function openCamera() {
  await pressControl("Add media");
  await pressControl("Take photo");
}

async function queuePhotoAndKillApp() {
  const app = await launchOffline(MEDIA_URL);
  launchCameraAsync.mockImplementationOnce(async () => ({
    assets: [writeCacheFile("ImagePicker", "photo.jpeg", JPEG_BYTES)],
  }));
  await openCamera();
  await screen.findByText("Added to Biscuit’s record");
  killApp(app);
}

test("a photo is uploaded after a low-memory kill while the camera is open", async () => {
  const app = await launchOffline(MEDIA_URL);
  void interruptNextCameraLaunch();
  await openCamera();
  killApp(app);
  device.isOnline = true;

  await relaunchApp("/settings");

  await waitFor(() => expect(device.server.uploadedFiles).toEqual([JPEG_BYTES]));
  expect(device.server.media).toMatchObject([{ animalId: "animal-1" }]);
});

test("a background launch on a locked phone uploads a queued photo", async () => {
  await queuePhotoAndKillApp();
  Object.assign(device, { isOnline: true, lockState: "afterFirstUnlock" });
  AppState.currentState = "background";

  await createRuntime(createDeviceServices()).sessions.sendQueuedChanges();

  expect(device.server.uploadedFiles).toEqual([JPEG_BYTES]);
});

test("an uploaded photo leaves the documents directory", async () => {
  await queuePhotoAndKillApp();
  device.isOnline = true;

  await relaunchApp(MEDIA_URL);

  await waitFor(() => expect(listFileUris(Paths.document)).toEqual([]));
  expect(listFileUris(Paths.cache)).toHaveLength(1);
});

test("a denied camera permission leads to the system settings", async () => {
  await launchOffline(MEDIA_URL);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: "denied" });
  await openCamera();

  await pressControl("Open settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a picked date does not shift with the device's time zone", async () => {
  const { listQueuedRequests } = await launchOffline("/weight-entries/new?animalId=animal-1");
  await fillField(t("animals.fields.weightKg"), "4,5");

  await pickDateTime("Weighed on", new Date("2027-05-02T00:30:00Z"));
  await pressControl("Save");

  expect(listQueuedRequests()[0].body).toMatchObject({ measuredOn: "2027-05-02" });
});

test("an animal's PDF is downloaded and passed to the share sheet", async () => {
  killApp(await launchOffline(MEDIA_URL));
  device.isOnline = true;
  await relaunchApp("/animals/animal-1");
  fetch.mockResolvedValueOnce(buildFetchResponse(200, "application/pdf", "%PDF"));

  await pressControl(t("common.moreActions"));
  await pressControl(t("documents.sendDocument"));
  await pressControl(/^Share PDF/);

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(shareAsync.mock.lastCall[0]);
  expect([file.name, await file.text()]).toEqual([expect.stringMatching(/^Biscuit.*pdf$/), "%PDF"]);
});

test("signing out erases MMKV, the secure store and the files", async () => {
  await queuePhotoAndKillApp();
  const { sessions } = createRuntime(createDeviceServices());
  await sessions.resumeSync();

  await sessions.signOut();

  expect(Object.values(device.mmkvFiles).flatMap((values) => [...values.keys()])).toEqual([]);
  expect(device.keychain.size).toBe(0);
  expect([Paths.document, Paths.cache].flatMap(listFileUris)).toEqual([]);
});
