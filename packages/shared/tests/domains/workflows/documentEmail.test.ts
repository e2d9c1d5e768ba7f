import { delay } from "es-toolkit";

import { buildDocumentEmail } from "../../../src/domains/workflows/actions/documentEmail";
import { buildCreateMutation } from "../../../src/offline/queue/mutationBuilders";
import { flushTasks, launchMediaDevice } from "../../support/mediaDevice";
import { JPEG_BYTES } from "../../support/mediaFiles";
import { buildAnimal } from "../../support/records";

const UPLOAD_DURATION_MS = 1000;
const REPORT = { kind: "visit_report", animal: buildAnimal(), recordId: "report-1" };

let device;

beforeEach(async () => {
  device = await launchMediaDevice();
});

afterEach(() => device.workspace.stopSync());

async function queueEmail() {
  await device.workspace.saveMutations(buildDocumentEmail(device.workspace, REPORT, "client-1"));
  await flushTasks();
}

async function saveRejectedMedicine(visitReportId) {
  device.rejectionCode = "invalid_input";
  await device.workspace.saveMutations(
    buildCreateMutation("medicines", { id: "medicine-1", animalId: "animal-1", visitReportId }, {}),
  );
  await flushTasks();
  device.rejectionCode = undefined;
}

const countEmails = () =>
  device.requestPaths.filter((path) => path.endsWith("/email-document")).length;

test("an email queued twice offline is sent once after a restart", async () => {
  device.isOnline = false;
  await queueEmail();
  await queueEmail();

  device.isOnline = true;
  await device.launchApp();

  expect(countEmails()).toBe(1);
});

test("an email is sent only after its report's photo is uploaded", async () => {
  device.sendUpload.mockImplementation((request) =>
    delay(UPLOAD_DURATION_MS).then(() => device.acceptUpload(request)),
  );
  await device.addFile(JPEG_BYTES, { visitReportId: "report-1" });
  await queueEmail();
  const countDuringUpload = countEmails();

  await jest.advanceTimersByTimeAsync(UPLOAD_DURATION_MS);

  expect([countDuringUpload, countEmails()]).toEqual([0, 1]);
});

test.each([
  ["report-1", 0],
  ["report-2", 1],
])(
  "with a rejected line of %s, %i emails of report-1 are sent",
  async (reportId, expectedCount) => {
    await saveRejectedMedicine(reportId);

    await queueEmail();

    expect(countEmails()).toBe(expectedCount);
  },
);
