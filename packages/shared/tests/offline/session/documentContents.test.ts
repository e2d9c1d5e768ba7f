import { buildStayTransition } from "../../../src/domains/boarding/actions/stays";
import {
  listMissingContents,
  sendDocumentContents,
} from "../../../src/offline/session/documentContents";
import { launchMediaDevice } from "../../support/mediaDevice";

let device;

beforeEach(async () => {
  device = await launchMediaDevice();
});

afterEach(() => device.workspace.stopSync());

test.each([
  [{ stays: true }, 1],
  [{ visitReports: true }, 0],
])("contents=%j lacks %i rejected check-outs", async (contents, expectedCount) => {
  device.rejectionCode = "permission_denied";
  await device.workspace.saveMutations(buildStayTransition("stay-1", "out"));

  await sendDocumentContents(device.workspace, contents);

  expect(listMissingContents(device.workspace, contents).mutations).toHaveLength(expectedCount);
});

test("a document waits for its photo's upload", async () => {
  device.isOnline = false;
  await device.addFile();
  device.isOnline = true;

  await sendDocumentContents(device.workspace, { media: true });

  expect(listMissingContents(device.workspace, { media: true })).toEqual({
    mutations: [],
    media: [],
    recordIds: [],
  });
});

test("a photo that another device has not uploaded is missing", async () => {
  device.saveServerMedia({ id: "media-2", uploadState: "pending" });

  await sendDocumentContents(device.workspace, "all");

  expect(listMissingContents(device.workspace, "all").media).toMatchObject([{ id: "media-2" }]);
});
