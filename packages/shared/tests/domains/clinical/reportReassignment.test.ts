import { reassignReport } from "../../../src/domains/clinical/drafts/reportReassignment";
import { listUnfinishedReports } from "../../../src/domains/clinical/drafts/unsavedReportInput";
import { getReportContents } from "../../../src/domains/clinical/selectors/reportLines";
import { addMedia } from "../../../src/domains/records/actions/media";
import { buildReport } from "../../support/clinicalRecords";
import { buildHealthRecord, buildMedicine, buildWeightEntry } from "../../support/healthRecords";
import { buildMedia, JPEG_BYTES } from "../../support/mediaFiles";
import { buildAnimal, buildAppointment, buildLocation } from "../../support/records";
import { launchReportDevice, REPORT_LINKS } from "../../support/reportDevice";

const report = buildReport(REPORT_LINKS);
const lineLinks = { animalId: "animal-1", visitReportId: "report-1" };
let device;

beforeEach(async () => {
  device = await launchReportDevice();
  device.receiveRecords({
    locations: [buildLocation()],
    animals: [buildAnimal({ weightKg: 9 }), buildAnimal({ id: "animal-2", weightKg: null })],
    visitReports: [report],
    healthRecords: [buildHealthRecord(lineLinks)],
    medicines: [buildMedicine(lineLinks)],
    weightEntries: [buildWeightEntry(lineLinks)],
  });
});

const moveReport = () => reassignReport(device.workspace, report, "animal-2");

async function attachPhoto() {
  const pickedFile = device.platform.fileSystem.addPickedFile("ear", JPEG_BYTES);
  const details = { ...pickedFile, mimeType: "image/jpeg" };
  const file = await device.workspace.uploadQueue.importFile(pickedFile.uri, details);
  await addMedia(device.workspace, [file], lineLinks);
}

test("the copy has the text that was only typed", async () => {
  await device.typeText({ findings: "Warm hoof" });

  const copy = device.workspace.cache.getRecord("visitReports", await moveReport());

  expect(copy).toMatchObject({ animalId: "animal-2", findings: "Warm hoof" });
});

test("the copy has the lines and attachments", async () => {
  await attachPhoto();

  const contents = getReportContents(device.workspace.cache, await moveReport());

  expect(contents).toMatchObject({
    healthRecords: [{ animalId: "animal-2", name: "Rabies" }],
    medicines: [{ animalId: "animal-2", name: "Meloxicam" }],
    weightEntries: [{ animalId: "animal-2", weightKg: 9 }],
    media: [{ animalId: "animal-2" }],
  });
});

test("only the copy is listed as unfinished", async () => {
  await device.typeText({ findings: "Warm hoof" });

  const copyId = await moveReport();

  expect(listUnfinishedReports(device.workspace)).toMatchObject([{ id: copyId }]);
});

test("the first animal loses the report's weight", async () => {
  await moveReport();

  expect(device.workspace.cache.getRecord("animals", "animal-1").weightKg).toBeNull();
});

test("the copy is linked to its animal's appointment of the same date", async () => {
  device.receiveRecords({
    appointments: [buildAppointment({ id: "appointment-2", animalId: "animal-2" })],
  });

  const copy = device.workspace.cache.getRecord("visitReports", await moveReport());

  expect(copy.appointmentId).toBe("appointment-2");
});

test("a copy without an appointment is sent with the time of the original's visit", async () => {
  const { start } = device.workspace.cache.getRecord("appointments", report.appointmentId);

  await moveReport();

  expect(device.workspace.queue.mutations[0].request.body).toMatchObject({
    appointmentId: null,
    createdAt: start,
  });
});

test("nothing is queued if an attachment cannot be downloaded", async () => {
  device.receiveRecords({ media: [buildMedia(lineLinks)] });

  await expect(moveReport()).rejects.toThrow();

  expect(device.listRequests()).toEqual([]);
});
