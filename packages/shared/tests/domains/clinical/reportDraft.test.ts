import { listUnfinishedReports } from "../../../src/domains/clinical/drafts/unsavedReportInput";
import { buildReport, buildSignedReport } from "../../support/clinicalRecords";
import { buildAppointment } from "../../support/records";
import { launchReportDevice, REPORT_LINKS } from "../../support/reportDevice";

let device;

beforeEach(async () => {
  device = await launchReportDevice();
});

describe("a new report", () => {
  test("queues nothing while it is blank", async () => {
    const draft = await device.typeText({ reason: " " });

    await draft.saveText();

    expect(device.listRequests()).toEqual([]);
  });

  test("is deleted if its text was cleared again", async () => {
    const draft = await device.typeText({ reason: "Lame" });
    await draft.saveText();
    await device.typeText({ reason: "" }, draft);

    await draft.deleteIfEmpty();

    expect(listUnfinishedReports(device.workspace)).toEqual([]);
  });

  test("is created once by concurrent setText calls", async () => {
    const draft = device.openDraft();

    await Promise.all(["L", "La", "Lam"].map((reason) => device.typeText({ reason }, draft)));

    expect(device.listRequests()).toHaveLength(1);
  });

  test("is listed with its text after a restart", async () => {
    await device.typeText({ findings: "Warm hoof" });

    await device.launchApp();

    expect(listUnfinishedReports(device.workspace)).toMatchObject([{ id: "report-1" }]);
    expect(device.openDraft().loadText().findings).toBe("Warm hoof");
  });

  test("reopens unsigned, with its text, when its creation is rejected", async () => {
    await (await device.typeText({ findings: "Warm hoof" })).signReport();

    await device.rejectFirstMutation("record_deleted");

    expect(device.getEditState().savedReport).toBeUndefined();
    expect(device.openDraft().loadText().findings).toBe("Warm hoof");
  });

  test("keeps the time of its rejected creation", async () => {
    await (await device.typeText({ findings: "Warm hoof" })).signReport();
    const { createdAt } = device.getEditState().savedReport;
    await device.rejectFirstMutation("linked_animal_mismatch");

    await (await device.typeText({ therapy: "Rest" })).saveText();

    expect(device.listRequests()).toMatchObject([{ body: { createdAt } }]);
  });

  test("replaces its rejected mutations with one creation", async () => {
    await (await device.typeText({ findings: "Warm hoof" })).saveText();
    await device.rejectFirstMutation("linked_animal_mismatch");
    device.receiveRecords({
      appointments: [buildAppointment({ animalId: "animal-2", syncVersion: 2 })],
    });

    await (await device.typeText({ therapy: "Rest" })).saveText();

    expect(device.listRequests()).toMatchObject([
      { method: "POST", body: { findings: "Warm hoof", therapy: "Rest", appointmentId: null } },
    ]);
  });
});

describe("a synced draft", () => {
  beforeEach(() => device.receiveReport(buildReport(REPORT_LINKS)));

  test("queues one update with the changed fields", async () => {
    const draft = await device.typeText({ findings: "Warm" });
    await device.typeText({ findings: "Warm hoof " }, draft);

    await draft.saveTypedText();
    await draft.saveTypedText();

    expect(device.listRequests().map(({ body }) => body)).toEqual([
      { findings: "Warm hoof", baseValues: { findings: "" } },
    ]);
  });

  test("keeps text that is too long on the device", async () => {
    const findings = "x".repeat(20_001);

    await (await device.typeText({ findings })).saveTypedText();

    expect(device.listRequests()).toEqual([]);
    expect(device.openDraft().loadText().findings).toBe(findings);
  });

  test("is signed with the base text of the edit, even after a restart", async () => {
    await device.typeText({ therapy: "Rest" });
    await device.launchApp();
    device.receiveReport(buildReport({ therapy: "Insulin at 18:00", syncVersion: 2 }));

    await (await device.typeText({})).signReport();

    expect(device.listRequests()).toMatchObject([
      { body: { therapy: "Rest", baseValues: { therapy: "" } } },
    ]);
  });

  test("shows its appointment as done once signed", async () => {
    await (await device.typeText({})).signReport();

    expect(device.workspace.cache.getRecord("appointments", "appointment-1").status).toBe("done");
  });

  test("needs no follow-up when only the response to its signature was lost", async () => {
    await (await device.typeText({ therapy: "Rest" })).signReport();

    device.receiveReport(buildSignedReport({ therapy: "Rest" }));

    expect(device.getEditState().needsNewReport).toBe(false);
  });
});

describe("a rejected edit of an unsigned report", () => {
  let draft;

  beforeEach(async () => {
    device.receiveReport(buildReport({ findings: "", therapy: "" }));
    draft = await device.typeText({ findings: "Warm hoof" });
    await draft.saveText();
  });

  test("is included in the open editor's next save", async () => {
    await device.typeText({ therapy: "Rest" }, draft);
    await device.rejectFirstMutation("internal_error");

    await draft.saveText();

    expect(device.listRequests()).toMatchObject([
      { body: { findings: "Warm hoof", therapy: "Rest" } },
    ]);
  });

  test("keeps its original baseValues after a concurrent edit", async () => {
    await device.rejectFirstMutation("permission_denied");
    device.receiveReport(buildReport({ findings: "Abscess", syncVersion: 99 }));

    await (await device.typeText({})).saveText();

    expect(device.listRequests()).toMatchObject([{ body: { baseValues: { findings: "" } } }]);
  });
});

describe("a stored draft that is older than the saved text", () => {
  async function getQueuedBaseText({ baseText, savedText, typedText }) {
    device.receiveReport(buildReport({ ...REPORT_LINKS, findings: baseText }));
    await device.typeText({ findings: typedText });
    device.receiveReport(buildReport({ ...REPORT_LINKS, findings: savedText, syncVersion: 2 }));
    await (await device.typeText({ findings: `${typedText}.` })).saveText();
    return device.listRequests()[0].body.baseValues.findings;
  }

  test.each([
    ["part", { baseText: "Warm", savedText: "Warm ho", typedText: "Warm hoof" }],
    ["all", { baseText: "Cold hoof", savedText: "Warm hoof", typedText: "Warm hoof" }],
  ])("continues from the saved text if that is %s of its own", async (_extent, texts) => {
    expect(await getQueuedBaseText(texts)).toBe(texts.savedText);
  });

  test("keeps its base if a colleague has shortened the text", async () => {
    const texts = { baseText: "Warm hoof", savedText: "Warm", typedText: "Warm hoof, left" };

    expect(await getQueuedBaseText(texts)).toBe(texts.baseText);
  });
});
