import {
  discardRejectedAttachments,
  moveRejectedAttachments,
} from "../../../src/domains/clinical/drafts/rejectedAttachments";
import { UNUSED_FILE_LIFETIME_MS } from "../../../src/offline/session/uploadLifecycle";
import { MAX_DOWNLOADED_BYTES } from "../../../src/offline/uploads/MediaFiles";
import { flushTasks, launchMediaDevice } from "../../support/mediaDevice";
import { buildMedia, JPEG_BYTES } from "../../support/mediaFiles";

let device;

beforeEach(async () => {
  device = await launchMediaDevice();
});

const findOriginal = (media) => device.workspace.mediaFiles.findUri(media, "original");
const fetchOriginal = (media) => device.workspace.mediaFiles.fetchUri(media, "original");

test("an uploaded file stays on the device that added it", async () => {
  const file = await device.addFile(JPEG_BYTES);

  await device.launchApp();

  expect(device.fileSystem.readFile(await findOriginal(file))).toEqual(JPEG_BYTES);
});

test("an uploaded file moves to the purgeable store", async () => {
  const file = await device.addFile();

  expect(await findOriginal(file)).toContain("purgeable");
  expect(device.fileSystem.listUris("memory://durable")).toEqual([]);
});

test("a file that has not been uploaded stays in the durable store", async () => {
  device.sendUpload.mockRejectedValue(new Error("Connection reset"));

  const file = await device.addFile();

  expect(await findOriginal(file)).toContain("durable");
});

test("a durable file without an upload entry is moved at launch", async () => {
  device.fileSystem.bytesByUri.set("memory://durable/user-1.org-1/media-1.jpg", JPEG_BYTES);

  await device.launchApp();

  expect(await findOriginal(buildMedia())).toContain("purgeable");
});

test("concurrent and later requests share one download", async () => {
  await Promise.all([fetchOriginal(buildMedia()), fetchOriginal(buildMedia())]);
  await fetchOriginal(buildMedia());

  expect(device.fetchDownload).toHaveBeenCalledTimes(1);
});

test("the oldest downloads are removed when the cache is over its limit", async () => {
  device.fetchDownload.mockResolvedValue({ length: MAX_DOWNLOADED_BYTES });
  await fetchOriginal(buildMedia({ id: "older" }));
  const newerUri = await fetchOriginal(buildMedia({ id: "newer" }));

  await device.launchApp();

  expect(device.fileSystem.listUris()).toEqual([newerUri]);
});

test("the file of deleted media is removed at the next launch", async () => {
  const file = await device.addFile();
  device.saveServerMedia({ id: file.id, deletedAt: "2027-05-04T08:00:00Z" });

  await device.launchApp();

  expect(await findOriginal(file)).toBeUndefined();
});

test("the only copy of a file is kept when another device deletes its record", async () => {
  device.sendUpload.mockRejectedValueOnce(new Error("Connection reset"));
  const file = await device.addFile();
  device.saveServerMedia({ id: file.id, deletedAt: "2027-05-04T08:00:00Z" });

  await device.launchApp();

  expect(await findOriginal(file)).toBeDefined();
  expect(device.workspace.uploadQueue.uploads).toMatchObject([{ rejectionCode: "record_deleted" }]);
});

test("a picked file that was never saved expires", async () => {
  const pickedFile = device.fileSystem.addPickedFile("walk.jpg");
  const file = await device.workspace.uploadQueue.importFile(pickedFile.uri, {
    ...pickedFile,
    mimeType: "image/jpeg",
  });
  jest.setSystemTime(Date.now() + UNUSED_FILE_LIFETIME_MS + 1);

  await device.launchApp();

  expect(await findOriginal(file)).toBeUndefined();
});

test("erasing the workspace removes added and downloaded files", async () => {
  await device.addFile();
  await fetchOriginal(buildMedia());
  device.fileSystem.purgePickerCache();

  await device.workspace.eraseData();

  expect(device.fileSystem.listUris()).toEqual([]);
});

test("a download that ends after the workspace was erased leaves no file", async () => {
  device.fetchDownload.mockImplementation(() =>
    device.workspace.eraseData().then(() => JPEG_BYTES),
  );

  await expect(fetchOriginal(buildMedia())).rejects.toThrow("is erased");
  expect(device.fileSystem.listUris()).toEqual([]);
});

describe("an attachment that a signed report rejected", () => {
  let file;

  beforeEach(async () => {
    device.rejectionCode = "report_signed";
    file = await device.addFile(JPEG_BYTES, { visitReportId: "report-1" });
    device.rejectionCode = undefined;
  });

  test("does not expire", async () => {
    jest.setSystemTime(Date.now() + UNUSED_FILE_LIFETIME_MS + 1);

    await device.launchApp();

    expect(await findOriginal(file)).toBeDefined();
  });

  test("can be moved to a follow-up report", async () => {
    await moveRejectedAttachments(device.workspace, "report-1", "report-2");
    await flushTasks();

    expect([...device.serverMediaById.values()]).toMatchObject([
      { visitReportId: "report-2", uploadState: "uploaded" },
    ]);
    expect(device.workspace.countUnsentChanges()).toBe(0);
  });

  test("can be discarded with its file", async () => {
    await discardRejectedAttachments(device.workspace, "report-1");

    expect(await findOriginal(file)).toBeUndefined();
    expect(device.workspace.countUnsentChanges()).toBe(0);
  });
});
