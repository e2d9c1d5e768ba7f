import { createMemoryPlatform } from "./memoryPlatform";
import { buildAppointment } from "./records";
import { ReportDraft } from "../../src/domains/clinical/drafts/ReportDraft";
import { getReportEditState } from "../../src/domains/clinical/drafts/unsavedReportInput";
import { listCacheEntries } from "../../src/offline/cache/RecordCache";
import { Workspace } from "../../src/offline/session/Workspace";

export const REPORT_LINKS = {
  animalId: "animal-1",
  appointmentId: "appointment-1",
  followUpOfId: null,
};

/** A workspace on memory storage that edits the report with id=report-1. Nothing is sent. */
export class ReportDevice {
  platform = createMemoryPlatform();
  workspace: Workspace;

  /** Opens the device's stored data, as an app launch does. */
  async launchApp() {
    const { platform } = this;
    this.workspace = new Workspace({ platform, tokens: {}, userId: "user-1", orgId: "org-1" });
    this.workspace.stopSync();
    await this.workspace.loadFromStorage();
    this.receiveRecords({ appointments: [buildAppointment()] });
  }

  receiveRecords(changes) {
    this.workspace.cache.mergeServerRecords(listCacheEntries(changes));
  }

  receiveReport(report) {
    this.receiveRecords({ visitReports: [report] });
  }

  listRequests() {
    return this.workspace.queue.mutations.map(({ request }) => request);
  }

  openDraft() {
    return new ReportDraft(this.workspace, "report-1", REPORT_LINKS);
  }

  getEditState() {
    return getReportEditState(this.workspace, "report-1");
  }

  async typeText(changes, draft = this.openDraft()) {
    await draft.setText({ ...draft.loadText(), ...changes });
    return draft;
  }

  rejectFirstMutation(code) {
    const { queue } = this.workspace;
    return queue.recordOutcome(queue.mutations[0], { rejection: { code } });
  }
}

export async function launchReportDevice() {
  const device = new ReportDevice();
  await device.launchApp();
  return device;
}
