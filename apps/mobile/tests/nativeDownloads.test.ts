import { NetworkError } from "@faunaday/shared/http/errors";
import { StorageError } from "@faunaday/shared/types/StorageError";
import { fetch } from "expo/fetch";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { openNativeFileStore } from "@/platform/native/fileStore";
import { shareDownload } from "@/platform/native/sharing";

import { buildFetchResponse, listFileUris } from "./support/nativeDevice";

const REQUEST = { url: "http://localhost/file", headers: { Authorization: "Bearer token" } };
const EXPORT_REQUEST = { ...REQUEST, fileName: "Export.zip", mimeType: "application/zip" };

const store = openNativeFileStore("user-1.org-1", "purgeable");

test("a finished download has its final name and every chunk", async () => {
  fetch.mockResolvedValueOnce(buildFetchResponse(200, "image/jpeg", "photo"));

  await store.downloadFile("media-1.jpg", REQUEST);

  expect(await new File(await store.findUri("media-1.jpg")).text()).toBe("photo");
});

test("an interrupted download leaves no file", async () => {
  async function* generateChunks() {
    yield Uint8Array.of(1);
    throw new Error("Connection reset");
  }
  const body = ReadableStream.from(generateChunks());
  fetch.mockResolvedValueOnce({ ...buildFetchResponse(200, "image/jpeg", ""), body });

  await expect(store.downloadFile("media-1.jpg", REQUEST)).rejects.toBeInstanceOf(NetworkError);
  expect(listFileUris(Paths.cache)).toEqual([]);
});

test("a download may take 90 seconds to start", async () => {
  jest.useFakeTimers();
  fetch.mockImplementationOnce(async (_url, { signal }) => {
    jest.advanceTimersByTime(90_000);
    jest.useRealTimers();
    if (signal.aborted) throw new Error("The operation was aborted.");
    return buildFetchResponse(200, "application/zip", "PK");
  });

  await shareDownload(EXPORT_REQUEST);

  expect(shareAsync).toHaveBeenCalled();
});

test("a rejected download reports the server's error code", async () => {
  const envelope = { code: "forbidden", message: "role=operator cannot export" };
  fetch.mockResolvedValueOnce(
    buildFetchResponse(403, "application/json", JSON.stringify(envelope)),
  );

  await expect(shareDownload(EXPORT_REQUEST)).rejects.toMatchObject({
    status: 403,
    body: envelope,
  });
});

test.each([
  ["an export", () => shareDownload(EXPORT_REQUEST)],
  ["a photo", () => store.downloadFile("media-1.jpg", REQUEST)],
])("a captive portal's page is not saved as %s", async (_description, startDownload) => {
  fetch.mockResolvedValueOnce(buildFetchResponse(200, "text/html; charset=utf-8", "<h1>Wi-Fi"));

  await expect(startDownload()).rejects.toBeInstanceOf(NetworkError);
  expect(listFileUris(Paths.cache)).toEqual([]);
});

test("a full disk is not reported as a network failure", async () => {
  fetch.mockResolvedValueOnce(buildFetchResponse(200, "application/zip", "PK"));
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });

  await expect(shareDownload(EXPORT_REQUEST)).rejects.toBeInstanceOf(StorageError);
});
