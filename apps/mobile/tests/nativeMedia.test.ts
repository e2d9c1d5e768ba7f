/** The phone's adapters, on expo-file-system's own in-memory mock. */
import { JPEG_BYTES } from "@faunaday/shared/testing/mediaFiles";
import { File, Paths, UploadType } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { AppState } from "react-native";

import { PermissionDeniedError } from "@/platform/mediaPicking";
import { openNativeFileStore } from "@/platform/native/fileStore";
import { pickMedia, recoverPickedMedia } from "@/platform/native/mediaPicker";
import { eraseSharedFiles, openFile, shareFile } from "@/platform/native/sharing";

import { device, interruptNextCameraLaunch, writeCacheFile } from "./support/nativeDevice";

const REQUEST = { url: "http://localhost/media", headers: { Authorization: "Bearer token" } };

const store = openNativeFileStore("user-1.org-1", "durable");
const pickedFile = new File(Paths.cache, "picked.jpg");
const source = { uri: pickedFile.uri, mimeType: "image/jpeg" };

beforeEach(() => {
  pickedFile.write(JPEG_BYTES);
});

test("an imported file moves from the picker's cache to the documents directory", async () => {
  await store.importFile("media-1.jpg", source);

  const storedFile = new File(await store.findUri("media-1.jpg"));
  expect(storedFile.uri).toContain(Paths.document.uri);
  expect([await storedFile.bytes(), pickedFile.exists]).toEqual([JPEG_BYTES, false]);
});

test("the store lists names and sizes", async () => {
  await store.importFile("media-1.jpg", source);

  expect(await store.listFiles()).toMatchObject([
    { name: "media-1.jpg", sizeBytes: JPEG_BYTES.length },
  ]);
});

test("an upload is multipart, with the token and the record's fields", async () => {
  const upload = jest
    .spyOn(File.prototype, "upload")
    .mockResolvedValueOnce({ status: 201, body: "{}" });

  await store.uploadFile("media-1.jpg", { ...REQUEST, fields: { id: "media-1" } });

  expect(upload.mock.lastCall).toMatchObject([
    REQUEST.url,
    {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      headers: REQUEST.headers,
      parameters: { id: "media-1" },
    },
  ]);
});

test.each([
  ["active", "background"],
  ["background", "foreground"],
])("an upload in the %s app state uses a %s session", async (appState, expectedSessionType) => {
  const upload = jest.spyOn(File.prototype, "upload").mockResolvedValueOnce({ status: 201 });
  AppState.currentState = appState;

  await store.uploadFile("media-1.jpg", REQUEST);

  expect(upload.mock.lastCall[1].sessionType).toBe(expectedSessionType);
});

test("the copy made for the share sheet can be erased", async () => {
  await shareFile({ ...source, fileName: "Biscuit.jpg" });

  await eraseSharedFiles();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

test("a file that no app can view falls back to the share sheet", async () => {
  startActivityAsync.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));

  await openFile({ ...source, fileName: "scan.pdf" });

  expect(shareAsync.mock.lastCall[0]).toMatch(/scan\.pdf$/);
});

test("the camera stays closed without permission", async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, status: "denied" });

  await expect(pickMedia({ source: "camera" })).rejects.toBeInstanceOf(PermissionDeniedError);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("the picker requests a representation other than HEIC", async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  await pickMedia({ source: "library" });

  expect(launchImageLibraryAsync.mock.lastCall).toMatchObject([
    { preferredAssetRepresentationMode: "compatible" },
  ]);
});

test("a picked file's size is read from the file, not from the picker", async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: pickedFile.uri, fileSize: 1 }] });

  expect(await pickMedia({ source: "library" })).toMatchObject([{ sizeBytes: JPEG_BYTES.length }]);
});

test("a pending camera result is recovered", async () => {
  getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: pickedFile.uri }] });

  expect(await recoverPickedMedia()).toMatchObject([{ header: JPEG_BYTES }]);
});

test("a cancelled camera launch recovers no earlier file after a kill", async () => {
  writeCacheFile("ImagePicker", "earlier.jpeg", JPEG_BYTES);
  const launch = interruptNextCameraLaunch(new Uint8Array());
  void pickMedia({ source: "camera" });
  await launch;

  expect(await recoverPickedMedia()).toEqual([]);
});

test("a recording is limited to one minute", async () => {
  launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  await pickMedia({ source: "videoCamera" });

  expect(launchCameraAsync.mock.lastCall).toMatchObject([{ videoMaxDuration: 60 }]);
});

describe("a photo from the library", () => {
  beforeEach(() => {
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: pickedFile.uri }] });
  });

  test("is replaced by a smaller file if it is large", async () => {
    device.photoSize = { width: 3024, height: 4032 };

    const [{ uri }] = await pickMedia({ source: "library" });

    expect(device.photoSize).toEqual({ width: 1920, height: 2560 });
    expect([new File(uri).name, pickedFile.exists]).toEqual(["scaled.jpg", false]);
  });

  test("is unchanged if it is small", async () => {
    device.photoSize = { width: 2560, height: 1440 };

    expect(await pickMedia({ source: "library" })).toMatchObject([{ uri: pickedFile.uri }]);
  });

  test("is unchanged if it cannot be decoded", async () => {
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    ImageManipulator.manipulate.mockReturnValueOnce({
      renderAsync: () => Promise.reject(new Error("Could not load the image")),
      release() {},
    });

    expect(await pickMedia({ source: "library" })).toMatchObject([{ uri: pickedFile.uri }]);
  });
});
