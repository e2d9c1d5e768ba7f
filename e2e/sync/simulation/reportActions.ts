import { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import { getReportEditState } from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import { isReportLocked } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import { pick } from "es-toolkit";

import { pickRecord } from "./recordActions";

/** The user reads the confirmation, then double-taps Sign. */
async function signReport({ device, editLog }, draft) {
  editLog.recordShown(device, draft.listChangedFields());
  device.openEditor = undefined;
  await Promise.all([draft.signReport(), draft.signReport()]);
}

async function typeReportText(context, draft) {
  const { device, random, editLog } = context;
  const text = draft.loadText();
  const fieldName = random.pickItem(["findings", "therapy"]);
  const typedText = { ...text, [fieldName]: editLog.typeText(text[fieldName]) };
  editLog.recordShown(device, [text, typedText]);
  device.openEditor = { workspace: device.workspace, draft };
  await draft.setText(typedText);
  await (random.drawBoolean(20) ? signReport(context, draft) : draft.saveText());
}

/** Signs, without typing, in an editor that an earlier step left open. */
export async function signOpenReport(context) {
  const { device, random, editLog } = context;
  const { workspace, draft } = device.openEditor ?? {};
  if (workspace !== device.workspace) return;
  const { savedReport, rejectedMutations } = getReportEditState(workspace, draft.reportId);
  if (!savedReport || isReportLocked(savedReport)) return;
  // Otherwise the signature precedes the editor's update.
  if (random.drawBoolean()) editLog.recordShown(device, await draft.receiveChanges());
  editLog.recordWithdrawal(rejectedMutations);
  await signReport(context, draft);
}

export async function createReport(context) {
  const appointment = pickRecord(context, "appointments");
  if (!appointment) return;
  const links = {
    animalId: appointment.animalId,
    appointmentId: appointment.id,
    followUpOfId: null,
  };
  await typeReportText(context, new ReportDraft(context.device.workspace, generateId(), links));
}

export async function openReport(context, reportId) {
  const { workspace } = context.device;
  const { savedReport, editedReport, rejectedMutations, needsNewReport } = getReportEditState(
    workspace,
    reportId,
  );
  if (!editedReport || (isReportLocked(savedReport) && !needsNewReport)) return;

  const links = pick(editedReport, ["animalId", "appointmentId", "followUpOfId"]);
  const draft = new ReportDraft(workspace, reportId, links);
  context.editLog.recordWithdrawal(rejectedMutations);
  if (!needsNewReport) return typeReportText(context, draft);
  draft.loadText();
  await draft.moveToNewReport();
}

export async function editReport(context) {
  const report = pickRecord(context, "visitReports");
  if (report) await openReport(context, report.id);
}
