import { buildMediaDeletion } from "../../../src/domains/records/actions/media";
import { buildUpdateMutation } from "../../../src/offline/queue/mutationBuilders";
import { hasUploadFailed, MAX_FAILURE_COUNT } from "../../../src/offline/uploads/UploadQueue";
import { StorageError } from "../../../src/types/StorageError";
import { flushTasks, launchMediaDevice } from "../../support/mediaDevice";
import { JPEG_BYTES, MP4_BYTES } from "../../support/mediaFiles";
import { buildAppointment } from "../../support/records";

const HOUR_MS = 3_600_000;
const REJECTION = {
  status: 415,
  body: JSON.stringify({ code: "unsupported_media_type", message: "Rejected" }),
};

let device;

beforeEach(async () => {
  device = await launchMediaDevice();
});

const getUploadState = (file) => device.workspace.cache.getRecord("media", file.id).uploadState;

function stallUpload({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

function sendInThirtySeconds(request) {
  for (const second of [10, 20]) setTimeout(() => request.onProgress(second / 30), second * 1000);
  const completion = new Promise((resolve) =>
    setTimeout(() => resolve(device.acceptUpload(request)), 30_000),
  );
  return Promise.race([completion, stallUpload(request)]);
}

test("a photo added offline uploads intact after a cache purge and a restart", async () => {
  device.isOnline = false;
  const file = await device.addFile(JPEG_BYTES);
  device.fileSystem.purgePickerCache();
  device.isOnline = true;

  await device.launchApp();

  expect(device.sendUpload.mock.calls).toEqual([[expect.anything(), JPEG_BYTES]]);
  expect(getUploadState(file)).toBe("uploaded");
});

test("a running video upload does not block a mutation", async () => {
  device.sendUpload.mockImplementation(sendInThirtySeconds);
  const video = await device.addFile(MP4_BYTES);

  await device.workspace.saveMutations(
    buildUpdateMutation("appointments", buildAppointment(), { notes: "Early" }),
  );
  await flushTasks();

  expect(device.requestPaths).toContain("/appointments/appointment-1");
  expect(device.workspace.uploadSender.state.getState().activeId).toBe(video.id);
});

test("a video that takes 30 seconds is sent once, although syncs happen meanwhile", async () => {
  device.sendUpload.mockImplementation(sendInThirtySeconds);
  await device.addFile(MP4_BYTES);

  void device.workspace.syncWorkspace();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(device.sendUpload).toHaveBeenCalledTimes(1);
  expect([...device.serverMediaById.values()]).toMatchObject([{ uploadState: "uploaded" }]);
});

test("a file is not sent while its record is rejected", async () => {
  device.rejectionCode = "report_signed";

  await device.addFile();

  expect(device.sendUpload).not.toHaveBeenCalled();
});

test("the smallest file is sent first", async () => {
  device.isOnline = false;
  await device.addFile(MP4_BYTES);
  await device.addFile(JPEG_BYTES);
  device.isOnline = true;

  await device.workspace.syncWorkspace();

  expect(device.sendUpload.mock.calls.map(([, bytes]) => bytes)).toEqual([JPEG_BYTES, MP4_BYTES]);
});

test.each([
  ["a stall", stallUpload],
  ["a captive portal's page", async () => ({ status: 200, body: "<html>Sign in</html>" })],
  [
    "a full server disk",
    async () => ({ status: 503, body: '{"code":"storage_unavailable","message":""}' }),
  ],
])("an upload is retried after %s", async (_name, failUpload) => {
  device.sendUpload.mockImplementationOnce(failUpload);
  const file = await device.addFile();

  await jest.advanceTimersByTimeAsync(25_000);

  expect(getUploadState(file)).toBe("uploaded");
});

test("a file whose response is lost is not sent again", async () => {
  device.sendUpload.mockImplementationOnce(async (request) => {
    device.acceptUpload(request);
    throw new Error("Connection reset");
  });
  await device.addFile();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(device.sendUpload).toHaveBeenCalledTimes(1);
  expect(device.workspace.uploadQueue.uploads).toEqual([]);
});

describe("after repeated failures", () => {
  let file;

  beforeEach(async () => {
    for (let count = 0; count < MAX_FAILURE_COUNT; count += 1)
      device.sendUpload.mockRejectedValueOnce(new Error("Connection reset"));
    file = await device.addFile();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
  });

  test("the upload shows as failed", () => {
    expect(hasUploadFailed(device.workspace.uploadQueue.findUpload(file.id))).toBe(true);
  });

  test("the next foreground or background sync sends it", async () => {
    await device.workspace.syncWorkspace();

    expect(getUploadState(file)).toBe("uploaded");
  });
});

describe("a rejected file", () => {
  let file;

  beforeEach(async () => {
    device.sendUpload.mockResolvedValueOnce(REJECTION);
    file = await device.addFile();
  });

  test("is not sent again by a restart", async () => {
    await device.launchApp();

    expect(device.sendUpload).toHaveBeenCalledTimes(1);
  });

  test("does not block the next file", async () => {
    expect(getUploadState(await device.addFile(MP4_BYTES))).toBe("uploaded");
  });

  test("is sent again when the user retries", async () => {
    await device.workspace.retryUpload(file.id);

    expect(getUploadState(file)).toBe("uploaded");
  });

  test("counts as an unsent change", () => {
    expect(device.workspace.countUnsentChanges()).toBe(1);
  });
});

test("a file and its unsent record count as one change", async () => {
  device.isOnline = false;

  await device.addFile();

  expect(device.workspace.countUnsentChanges()).toBe(1);
});

test("deleting media cancels its running upload", async () => {
  device.sendUpload.mockImplementation(stallUpload);
  const { workspace } = device;
  const media = workspace.cache.getRecord("media", (await device.addFile()).id);

  await workspace.saveMutations(buildMediaDeletion(workspace.cache, media));
  await flushTasks();

  expect(device.sendUpload.mock.lastCall[0].signal.aborted).toBe(true);
  expect(workspace.uploadQueue.uploads).toEqual([]);
});

test("a full disk rejects the file before anything is queued", async () => {
  device.platform.stores.forEach((store) => (store.isFull = true));

  await expect(device.addFile()).rejects.toBeInstanceOf(StorageError);
  expect(device.workspace.countUnsentChanges()).toBe(0);
});

describe("a file that a proxy rejects mid-transfer", () => {
  beforeEach(() => device.sendUpload.mockResolvedValue({ status: 413, body: "<html></html>" }));

  test("is rejected as too large", async () => {
    await device.addFile();

    expect(device.workspace.uploadQueue.uploads).toMatchObject([
      { rejectionCode: "content_too_large" },
    ]);
  });

  test("is reported to the server as failed", async () => {
    const file = await device.addFile();

    expect(device.requestPaths).toContain(`/media/${file.id}/upload-failure`);
  });
});
