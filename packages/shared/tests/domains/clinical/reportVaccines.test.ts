import { listUnfinishedReports } from "../../../src/domains/clinical/drafts/unsavedReportInput";
import { buildHealthRecordCreation } from "../../../src/domains/records/actions/health";
import { buildReport, buildSignedReport } from "../../support/clinicalRecords";
import { launchReportDevice, REPORT_LINKS } from "../../support/reportDevice";

let device;

beforeEach(async () => {
  device = await launchReportDevice();
});

describe("a draft with a vaccine", () => {
  const vaccine = { name: "DHPPi", givenOn: "2027-05-04", batchNumber: "A4471", nextDueOn: null };

  beforeEach(() => {
    device.receiveReport(buildReport({ ...REPORT_LINKS, reason: "" }));
    const links = { id: "dose-1", animalId: "animal-1", visitReportId: "report-1" };
    return device.workspace.saveMutations(
      buildHealthRecordCreation({ ...links, kind: "vaccination", ...vaccine }),
    );
  });

  test("is not empty", async () => {
    await device.openDraft().deleteIfEmpty();

    expect(listUnfinishedReports(device.workspace)).toHaveLength(1);
  });

  test("states the vaccine in its signature", async () => {
    await device.openDraft().signReport();

    expect(device.listRequests().at(-1).body.seenLines).toEqual({ "dose-1": vaccine });
  });

  test("locks the vaccine before the signature is sent", async () => {
    await device.openDraft().signReport();

    expect(device.workspace.cache.getRecord("healthRecords", "dose-1").signedAt).not.toBeNull();
  });

  test("removes the vaccine from the animal's record when it is deleted", async () => {
    await device.openDraft().deleteReport();

    expect(device.workspace.cache.listRecords("healthRecords")).toEqual([]);
  });

  test("moves the vaccine to a follow-up if a colleague signed first", async () => {
    await device.rejectFirstMutation("report_signed");
    device.receiveReport(buildSignedReport(REPORT_LINKS));

    const visitReportId = await device.openDraft().moveToNewReport();

    expect(device.listRequests()).toMatchObject([
      { path: "/visit-reports", body: { followUpOfId: "report-1" } },
      { path: "/health-records", body: { ...vaccine, visitReportId } },
    ]);
  });
});
