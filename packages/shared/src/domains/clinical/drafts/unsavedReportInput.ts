import { compact, mapValues, pick, sortBy, uniqBy } from "es-toolkit";

import { listRejectedAttachments } from "./rejectedAttachments";
import { listRejectedLines } from "./rejectedLines";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Draft } from "../../../offline/drafts/draft";
import { AUTOSAVE_KEY_PREFIX } from "../../../offline/drafts/DraftStore";
import { listBlockedMutations } from "../../../offline/queue/blocking";
import {
  getTargetPatch,
  isUnacknowledged,
  type QueuedMutation,
} from "../../../offline/queue/mutation";
import { isStaleSignature } from "../../../offline/queue/staleSignature";
import type { Workspace } from "../../../offline/session/Workspace";
import type { VisitReportRead } from "../../../types/api";
import { REPORT_TEXT_FIELDS, type ReportText } from "../schemas/visitReport";
import {
  getServerReport,
  getVisitTime,
  isReportLocked,
  listAuthoredDrafts,
} from "../selectors/visitReports";

export interface ReportEditState {
  /** The report without its rejected changes. Undefined until it has been created. */
  savedReport?: VisitReportRead;
  /** savedReport, plus the text that was rejected. */
  queuedReport?: VisitReportRead;
  /** queuedReport, plus the text that has only been typed. */
  editedReport?: VisitReportRead;
  /** In queue order: those that the server rejected, will reject, or that a rejection blocks. */
  rejectedMutations: QueuedMutation[];
  /** Whether the report is signed or deleted, and this device has unsaved input for it. */
  needsNewReport: boolean;
}

export function getReportDraftKey(reportId: string): string {
  return AUTOSAVE_KEY_PREFIX + reportId;
}

function listRejectedMutations({ cache, queue }: Workspace, reportId: string): QueuedMutation[] {
  const unacknowledgedEdits = queue.mutations.filter(
    (mutation) =>
      isUnacknowledged(mutation) &&
      getTargetPatch(mutation).id === reportId &&
      mutation.request.method !== "DELETE",
  );
  if (isReportLocked(getServerReport(cache, reportId))) return unacknowledgedEdits;
  const blockedMutations = listBlockedMutations(queue.mutations);
  return unacknowledgedEdits.filter(
    (mutation) => mutation.rejection ?? blockedMutations.includes(mutation),
  );
}

/** The text that the user tried to sign, if the report had changed by then. */
export function getTextOfStaleSignature(
  rejectedMutations: readonly QueuedMutation[],
): Partial<ReportText> {
  const body: Partial<ReportText> = rejectedMutations.find(isStaleSignature)?.request.body ?? {};
  return pick(body, REPORT_TEXT_FIELDS);
}

/**
 * The text that draft's edits started from. If the app was terminated after it had queued part of
 * the typed text, draft.baseValues is stale and that part is the base.
 */
export function getBaseText(
  savedReport: ReportText,
  draft: Draft<ReportText> | undefined,
): ReportText {
  return mapValues(pick(savedReport, REPORT_TEXT_FIELDS), (savedText, name) => {
    const baseText = draft?.baseValues[name] ?? savedText;
    const typedText = draft?.changes[name]?.trim() ?? savedText;
    const isPartlySaved = savedText.startsWith(baseText) && typedText.startsWith(savedText);
    return savedText === typedText || isPartlySaved ? savedText : baseText;
  });
}

function applyMutations(
  cache: RecordCache,
  reportId: string,
  mutations: readonly QueuedMutation[],
): VisitReportRead | undefined {
  const patches = mutations.map(getTargetPatch).filter((patch) => patch.id === reportId);
  return cache.applyPatches(reportId, patches) as VisitReportRead | undefined;
}

export function getReportEditState(workspace: Workspace, reportId: string): ReportEditState {
  const { cache, queue, drafts } = workspace;
  const rejectedMutations = listRejectedMutations(workspace, reportId);
  const acceptedMutations = isReportLocked(getServerReport(cache, reportId))
    ? []
    : queue.mutations.filter(
        (mutation) => !mutation.rejection && !rejectedMutations.includes(mutation),
      );
  const savedReport = applyMutations(cache, reportId, acceptedMutations);
  const queuedReport = applyMutations(cache, reportId, [
    ...acceptedMutations,
    ...rejectedMutations,
  ]);
  const draft = drafts.getDraft<ReportText>(getReportDraftKey(reportId));
  const editedReport = queuedReport && { ...queuedReport, ...draft?.changes };

  const hasUnsavedInput =
    REPORT_TEXT_FIELDS.some((name) => editedReport?.[name].trim() !== savedReport?.[name]) ||
    rejectedMutations.some((mutation) => mutation.rejection) ||
    listRejectedLines(workspace, reportId).length > 0 ||
    listRejectedAttachments(workspace, reportId).length > 0;
  return {
    savedReport,
    queuedReport,
    editedReport,
    rejectedMutations,
    needsNewReport: isReportLocked(savedReport) && hasUnsavedInput,
  };
}

/** The user's unsigned drafts, and any other report with text that was typed on this device. */
export function listUnfinishedReports(workspace: Workspace): VisitReportRead[] {
  const { cache, drafts, userId } = workspace;
  const typedReports = drafts
    .listAutosavedRecordIds()
    .map((reportId) => getReportEditState(workspace, reportId))
    .filter(({ savedReport, needsNewReport }) => needsNewReport || !isReportLocked(savedReport))
    .map(({ editedReport }) => editedReport);
  const reports = uniqBy(
    [...listAuthoredDrafts(cache, userId), ...compact(typedReports)],
    ({ id }) => id,
  );
  return sortBy(reports, [(report) => getVisitTime(cache, report)]).reverse();
}
