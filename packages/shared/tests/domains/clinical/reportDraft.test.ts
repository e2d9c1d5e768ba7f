import { ReportDraft } from "../../../src/domains/clinical/drafts/ReportDraft";
import {
  getReportEditState,
  listUnfinishedReports,
} from "../../../src/domains/clinical/drafts/unsavedReportInput";
import { getReport } from "../../../src/domains/clinical/selectors/visitReports";
import { buildHealthRecordCreation } from "../../../src/domains/records/actions/health";
import { listCacheEntries } from "../../../src/offline/cache/RecordCache";
import { findNextSendable } from "../../../src/offline/queue/blocking";
import { Workspace } from "../../../src/offline/session/Workspace";
import { buildReport, buildSignedReport } from "../../support/clinicalRecords";
import { createMemoryPlatform } from "../../support/memoryPlatform";
import { buildAppointment } from "../../support/records";

const LINKS = { animalId: "animal-1", appointmentId: "appointment-1", followUpOfId: null };

let platform;
let workspace;

/** Opens the device's stored data, as an app launch does. Nothing is sent. */
async function launchApp() {
  workspace = new Workspace({ platform, tokens: {}, userId: "user-1", orgId: "org-1" });
  workspace.stopSync();
  await workspace.loadFromStorage();
  receiveRecords({ appointments: [buildAppointment()] });
}

function receiveRecords(changes) {
  workspace.cache.mergeServerRecords(listCacheEntries(changes));
}

const receiveReport = (report) => receiveRecords({ visitReports: [report] });
const listRequests = () => workspace.queue.mutations.map(({ request }) => request);
const openDraft = () => new ReportDraft(workspace, "report-1", LINKS);
const getEditState = () => getReportEditState(workspace, "report-1");

async function typeText(changes, draft = openDraft()) {
  await draft.setText({ ...draft.loadText(), ...changes });
  return draft;
}

function rejectFirstMutation(code) {
  return workspace.queue.recordOutcome(workspace.queue.mutations[0], { rejection: { code } });
}

beforeEach(() => {
  platform = createMemoryPlatform();
  return launchApp();
});

describe("a new report", () => {
  test("queues nothing while it is blank", async () => {
    const draft = await typeText({ reason: " " });

    await draft.saveText();

    expect(listRequests()).toEqual([]);
  });

  test("is deleted if its text was cleared again", async () => {
    const draft = await typeText({ reason: "Lame" });
    await draft.saveText();
    await typeText({ reason: "" }, draft);

    await draft.deleteIfEmpty();

    expect(listUnfinishedReports(workspace)).toEqual([]);
  });

  test("is created once by concurrent setText calls", async () => {
    const draft = openDraft();

    await Promise.all(["L", "La", "Lam"].map((reason) => typeText({ reason }, draft)));

    expect(listRequests()).toHaveLength(1);
  });

  test("is listed with its text after a restart", async () => {
    await typeText({ findings: "Warm hoof" });

    await launchApp();

    expect(listUnfinishedReports(workspace)).toMatchObject([{ id: "report-1" }]);
    expect(openDraft().loadText().findings).toBe("Warm hoof");
  });

  test("reopens unsigned, with its text, when its creation is rejected", async () => {
    await (await typeText({ findings: "Warm hoof" })).signReport();

    await rejectFirstMutation("record_deleted");

    expect(getEditState().savedReport).toBeUndefined();
    expect(openDraft().loadText().findings).toBe("Warm hoof");
  });

  test("replaces its rejected mutations with one creation", async () => {
    await (await typeText({ findings: "Warm hoof" })).saveText();
    await rejectFirstMutation("linked_animal_mismatch");
    receiveRecords({ appointments: [buildAppointment({ animalId: "animal-2", syncVersion: 2 })] });

    await (await typeText({ therapy: "Rest" })).saveText();

    expect(listRequests()).toMatchObject([
      { method: "POST", body: { findings: "Warm hoof", therapy: "Rest", appointmentId: null } },
    ]);
  });
});

describe("a synced draft", () => {
  beforeEach(() => receiveReport(buildReport(LINKS)));

  test("queues one update with the changed fields", async () => {
    const draft = await typeText({ findings: "Warm" });
    await typeText({ findings: "Warm hoof " }, draft);

    await draft.saveTypedText();
    await draft.saveTypedText();

    expect(listRequests().map(({ body }) => body)).toEqual([
      { findings: "Warm hoof", baseValues: { findings: "" } },
    ]);
  });

  test("keeps text that is too long on the device", async () => {
    const findings = "x".repeat(20_001);

    await (await typeText({ findings })).saveTypedText();

    expect(listRequests()).toEqual([]);
    expect(openDraft().loadText().findings).toBe(findings);
  });

  test("is signed with the base text of the edit, even after a restart", async () => {
    await typeText({ therapy: "Rest" });
    await launchApp();
    receiveReport(buildReport({ therapy: "Insulin at 18:00", syncVersion: 2 }));

    await (await typeText({})).signReport();

    expect(listRequests()).toMatchObject([
      { body: { therapy: "Rest", baseValues: { therapy: "" } } },
    ]);
  });

  test("shows its appointment as done once signed", async () => {
    await (await typeText({})).signReport();

    expect(workspace.cache.getRecord("appointments", "appointment-1").status).toBe("done");
  });

  test("needs no follow-up when only the response to its signature was lost", async () => {
    await (await typeText({ therapy: "Rest" })).signReport();

    receiveReport(buildSignedReport({ therapy: "Rest" }));

    expect(getEditState().needsNewReport).toBe(false);
  });

  test("shows a colleague's signed text, not this device's queued signature", async () => {
    await (await typeText({ therapy: "Rest" })).signReport();
    const signedReport = buildSignedReport({ signedById: "user-2" });

    receiveReport(signedReport);

    expect(getReport(workspace.cache, "report-1")).toEqual(signedReport);
  });

  test("stays listed if it has a stored draft when another member signs it", async () => {
    const draft = await typeText({ therapy: "Rest" });
    receiveReport(buildSignedReport());

    await draft.saveTypedText();

    expect(listRequests()).toEqual([]);
    expect(listUnfinishedReports(workspace)).toMatchObject([{ id: "report-1" }]);
  });

  test("converts a rejected edit and the blocked signature into one follow-up", async () => {
    const draft = await typeText({ findings: "Warm hoof" });
    await draft.saveText();
    await (await typeText({ therapy: "Rest" }, draft)).signReport();
    await rejectFirstMutation("report_signed");
    receiveReport(buildSignedReport());

    await (await typeText({})).moveToNewReport();

    expect(listRequests()).toMatchObject([
      {
        path: "/visit-reports",
        body: { followUpOfId: "report-1", findings: "Warm hoof", therapy: "Rest" },
      },
    ]);
  });

  test("becomes a new report for the same appointment when a colleague deletes it", async () => {
    const draft = await typeText({ therapy: "Rest" });
    receiveReport(buildReport({ deletedAt: "2027-05-04T07:00:00Z", syncVersion: 2 }));

    await draft.moveToNewReport();

    expect(listRequests()).toMatchObject([{ body: { ...LINKS, therapy: "Rest" } }]);
  });

  test("does not restore discarded text when the editor closes", async () => {
    const draft = await typeText({ therapy: "Rest" });
    receiveReport(buildSignedReport());
    await draft.discardInput();

    await draft.saveTypedText();

    expect(listUnfinishedReports(workspace)).toEqual([]);
  });

  test("is not listed when a colleague signed exactly the typed text", async () => {
    await typeText({ therapy: "Rest" });

    receiveReport(buildSignedReport({ therapy: "Rest" }));

    expect(listUnfinishedReports(workspace)).toEqual([]);
  });
});

describe("a rejected edit of an unsigned report", () => {
  let draft;

  beforeEach(async () => {
    receiveReport(buildReport({ findings: "", therapy: "" }));
    draft = await typeText({ findings: "Warm hoof" });
    await draft.saveText();
  });

  test("is included in the open editor's next save", async () => {
    await typeText({ therapy: "Rest" }, draft);
    await rejectFirstMutation("internal_error");

    await draft.saveText();

    expect(listRequests()).toMatchObject([{ body: { findings: "Warm hoof", therapy: "Rest" } }]);
  });

  test("keeps its original baseValues after a concurrent edit", async () => {
    await rejectFirstMutation("permission_denied");
    receiveReport(buildReport({ findings: "Abscess", syncVersion: 99 }));

    await (await typeText({})).saveText();

    expect(listRequests()).toMatchObject([{ body: { baseValues: { findings: "" } } }]);
  });
});

describe("a draft that a colleague corrects while it is open", () => {
  let draft;
  const receiveCorrection = () =>
    receiveReport(buildReport({ therapy: "Insulin 2 IU", syncVersion: 2 }));

  beforeEach(async () => {
    receiveReport(buildReport({ therapy: "Insulin 20 IU" }));
    draft = await typeText({ findings: "Thin" });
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

    expect(listRequests()).toMatchObject([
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
    await typeText({ therapy: "Insulin 20 IU daily" }, draft);
    receiveCorrection();

    await draft.receiveChanges();

    expect(draft.listChangedFields()).toEqual([
      { name: "therapy", text: "Insulin 20 IU daily", conflictTexts: ["Insulin 2 IU"] },
    ]);
  });

  test("keeps its own rejected text", async () => {
    await draft.saveText();
    await rejectFirstMutation("permission_denied");

    expect(await draft.receiveChanges()).toEqual({});
  });

  describe("after a stale signature", () => {
    beforeEach(async () => {
      await draft.signReport();
      await rejectFirstMutation("report_changed");
      receiveCorrection();
    });

    test("sends only the signer's own changes", () => {
      expect(findNextSendable(workspace.queue.mutations).request).toEqual({
        method: "PATCH",
        path: "/visit-reports/report-1",
        body: { findings: "Thin", baseValues: { findings: "" } },
      });
    });

    test("reopens unsigned with both people's text", () => {
      expect(getEditState().savedReport.signedAt).toBeNull();
      expect(openDraft().loadText()).toMatchObject({ findings: "Thin", therapy: "Insulin 2 IU" });
    });

    test("marks the field that changed", async () => {
      expect((await typeText({})).getReplacedText()).toEqual({ therapy: "Insulin 20 IU" });
    });

    test("a new signature replaces the rejected one", async () => {
      await (await typeText({})).signReport();

      expect(listRequests()).toMatchObject([
        { method: "PATCH" },
        { body: { baseValues: { findings: "Thin", therapy: "Insulin 2 IU" } } },
      ]);
    });
  });
});

describe("a draft with a vaccine", () => {
  const vaccine = { name: "DHPPi", givenOn: "2027-05-04", batchNumber: "A4471", nextDueOn: null };

  beforeEach(() => {
    receiveReport(buildReport({ ...LINKS, reason: "" }));
    const links = { id: "dose-1", animalId: "animal-1", visitReportId: "report-1" };
    return workspace.saveMutations(
      buildHealthRecordCreation({ ...links, kind: "vaccination", ...vaccine }),
    );
  });

  test("is not empty", async () => {
    await openDraft().deleteIfEmpty();

    expect(listUnfinishedReports(workspace)).toHaveLength(1);
  });

  test("states the vaccine in its signature", async () => {
    await openDraft().signReport();

    expect(listRequests().at(-1).body.seenLines).toEqual({ "dose-1": vaccine });
  });

  test("locks the vaccine before the signature is sent", async () => {
    await openDraft().signReport();

    expect(workspace.cache.getRecord("healthRecords", "dose-1").signedAt).not.toBeNull();
  });

  test("removes the vaccine from the animal's record when it is deleted", async () => {
    await openDraft().deleteReport();

    expect(workspace.cache.listRecords("healthRecords")).toEqual([]);
  });

  test("moves the vaccine to a follow-up if a colleague signed first", async () => {
    await rejectFirstMutation("report_signed");
    receiveReport(buildSignedReport(LINKS));

    const visitReportId = await openDraft().moveToNewReport();

    expect(listRequests()).toMatchObject([
      { path: "/visit-reports", body: { followUpOfId: "report-1" } },
      { path: "/health-records", body: { ...vaccine, visitReportId } },
    ]);
  });
});
