import { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import { getReportEditState } from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import { isReportLocked } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import { pick } from "es-toolkit";

import { pickRecord } from "./recordActions";

async function typeReportText({ random, editLog }, draft) {
  const text = draft.loadText();
  const fieldName = random.pickItem(["findings", "therapy"]);
  await draft.setText({ ...text, [fieldName]: editLog.typeText(text[fieldName]) });
  await (random.drawBoolean(30) ? draft.signReport() : draft.saveText());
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
