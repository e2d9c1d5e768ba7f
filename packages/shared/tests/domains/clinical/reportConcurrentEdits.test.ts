import { listUnfinishedReports } from "../../../src/domains/clinical/drafts/unsavedReportInput";
import { getReport } from "../../../src/domains/clinical/selectors/visitReports";
import { findNextSendable } from "../../../src/offline/queue/blocking";
import { buildReport, buildSignedReport } from "../../support/clinicalRecords";
import { launchReportDevice, REPORT_LINKS } from "../../support/reportDevice";

let device;

beforeEach(async () => {
  device = await launchReportDevice();
});

describe("a draft that a colleague corrects while it is open", () => {
  let draft;
  const receiveCorrection = () =>
    device.receiveReport(buildReport({ therapy: "Insulin 2 IU", syncVersion: 2 }));

  beforeEach(async () => {
    device.receiveReport(buildReport({ therapy: "Insulin 20 IU" }));
    draft = await device.typeText({ findings: "Thin" });
  });

  test("receives the correction in an untouched field", async () => {
    receiveCorrection();

    expect(await draft.receiveChanges()).toEqual({ therapy: "Insulin 2 IU" });
    expect(draft.getReplacedText()).toEqual({ therapy: "Insulin 20 IU" });
  });

  test("is signed with the received correction", async () => {
    receiveCorrection();
    await draft.receiveChanges();

    await draft.signReport();

    expect(device.listRequests()).toMatchObject([
      {
        body: {
          findings: "Thin",
          therapy: "Insulin 2 IU",
          baseValues: { therapy: "Insulin 2 IU" },
        },
      },
    ]);
  });

  test("keeps a touched field, and lists the correction for review", async () => {
    await device.typeText({ therapy: "Insulin 20 IU daily" }, draft);
    receiveCorrection();

    await draft.receiveChanges();

    expect(draft.listChangedFields()).toEqual([
      { name: "therapy", text: "Insulin 20 IU daily", conflictTexts: ["Insulin 2 IU"] },
    ]);
  });

  test("keeps its own rejected text", async () => {
    await draft.saveText();
    await device.rejectFirstMutation("permission_denied");

    expect(await draft.receiveChanges()).toEqual({});
  });

  describe("after a stale signature", () => {
    beforeEach(async () => {
      await draft.signReport();
      await device.rejectFirstMutation("report_changed");
      receiveCorrection();
    });

    test("sends only the signer's own changes", () => {
      expect(findNextSendable(device.workspace.queue.mutations).request).toEqual({
        method: "PATCH",
        path: "/visit-reports/report-1",
        body: { findings: "Thin", baseValues: { findings: "" } },
      });
    });

    test("reopens unsigned with both people's text", () => {
      expect(device.getEditState().savedReport.signedAt).toBeNull();
      expect(device.openDraft().loadText()).toMatchObject({
        findings: "Thin",
        therapy: "Insulin 2 IU",
      });
    });

    test("marks the field that changed", async () => {
      expect((await device.typeText({})).getReplacedText()).toEqual({ therapy: "Insulin 20 IU" });
    });

    test("a new signature replaces the rejected one", async () => {
      await (await device.typeText({})).signReport();

      expect(device.listRequests()).toMatchObject([
        { method: "PATCH" },
        { body: { baseValues: { findings: "Thin", therapy: "Insulin 2 IU" } } },
      ]);
    });
  });
});

describe("a draft that a colleague signs or deletes", () => {
  beforeEach(() => device.receiveReport(buildReport(REPORT_LINKS)));

  test("shows a colleague's signed text, not this device's queued signature", async () => {
    await (await device.typeText({ therapy: "Rest" })).signReport();
    const signedReport = buildSignedReport({ signedById: "user-2" });

    device.receiveReport(signedReport);

    expect(getReport(device.workspace.cache, "report-1")).toEqual(signedReport);
  });

  test("stays listed if it has a stored draft when another member signs it", async () => {
    const draft = await device.typeText({ therapy: "Rest" });
    device.receiveReport(buildSignedReport());

    await draft.saveTypedText();

    expect(device.listRequests()).toEqual([]);
    expect(listUnfinishedReports(device.workspace)).toMatchObject([{ id: "report-1" }]);
  });

  test("converts a rejected edit and the blocked signature into one follow-up", async () => {
    const draft = await device.typeText({ findings: "Warm hoof" });
    await draft.saveText();
    await (await device.typeText({ therapy: "Rest" }, draft)).signReport();
    await device.rejectFirstMutation("report_signed");
    device.receiveReport(buildSignedReport());

    await (await device.typeText({})).moveToNewReport();

    expect(device.listRequests()).toMatchObject([
      {
        path: "/visit-reports",
        body: { followUpOfId: "report-1", findings: "Warm hoof", therapy: "Rest" },
      },
    ]);
  });

  test("becomes a new report for the same appointment when a colleague deletes it", async () => {
    const draft = await device.typeText({ therapy: "Rest" });
    device.receiveReport(buildReport({ deletedAt: "2027-05-04T07:00:00Z", syncVersion: 2 }));

    await draft.moveToNewReport();

    expect(device.listRequests()).toMatchObject([{ body: { ...REPORT_LINKS, therapy: "Rest" } }]);
  });

  test("does not give a follow-up the signed report's date", async () => {
    const draft = await device.typeText({ therapy: "Rest" });
    device.receiveReport(buildSignedReport());

    await draft.moveToNewReport();

    expect(device.listRequests()[0].body).not.toHaveProperty("createdAt");
  });

  test("does not restore discarded text when the editor closes", async () => {
    const draft = await device.typeText({ therapy: "Rest" });
    device.receiveReport(buildSignedReport());
    await draft.discardInput();

    await draft.saveTypedText();

    expect(listUnfinishedReports(device.workspace)).toEqual([]);
  });

  test("is not listed when a colleague signed exactly the typed text", async () => {
    await device.typeText({ therapy: "Rest" });

    device.receiveReport(buildSignedReport({ therapy: "Rest" }));

    expect(listUnfinishedReports(device.workspace)).toEqual([]);
  });
});
