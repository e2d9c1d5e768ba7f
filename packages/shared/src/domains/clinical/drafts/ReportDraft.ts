import { Mutex, pick } from "es-toolkit";

import { discardRejectedAttachments, moveRejectedAttachments } from "./rejectedAttachments";
import { discardRejectedLines, moveRejectedLines } from "./rejectedLines";
import {
  getBaseText,
  getReportDraftKey,
  getReportEditState,
  getTextOfStaleSignature,
  type ReportEditState,
} from "./unsavedReportInput";
import type { Draft } from "../../../offline/drafts/draft";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildUpdateMutation, pickChangedFields } from "../../../offline/queue/mutationBuilders";
import { getOriginalBaseValues } from "../../../offline/queue/mutationDependencies";
import type { Workspace } from "../../../offline/session/Workspace";
import { generateId } from "../../../offline/storage/ids";
import { runWithLock } from "../../../offline/storage/locks";
import {
  buildReportCreation,
  buildReportDeletion,
  buildReportSignature,
} from "../actions/visitReports";
import {
  EMPTY_REPORT_TEXT,
  hasReportText,
  REPORT_TEXT_FIELDS,
  reportTextSchema,
  type ReportText,
} from "../schemas/visitReport";
import { getReportContents, hasReportLines, type ReportContents } from "../selectors/reportLines";
import { isReportLocked, type ReportLinks } from "../selectors/visitReports";

/** A field that another device has written, which the user must see before signing or deleting. */
export interface ChangedField {
  name: keyof ReportText;
  text: string;
  conflictTexts: string[];
}

/**
 * An open report editor's text. Each keystroke is stored on the device; saveText and signReport
 * move the text to the mutation queue, and receiveChanges adds what other devices have written.
 */
export class ReportDraft {
  private text = EMPTY_REPORT_TEXT;
  /** The text that the user's unqueued edits started from. */
  private baseText = EMPTY_REPORT_TEXT;
  /** What each field showed before another device's latest change to it. */
  private replacedText: Partial<ReportText> = {};
  private readonly mutex = new Mutex();

  constructor(
    private readonly workspace: Workspace,
    readonly reportId: string,
    readonly links: ReportLinks,
  ) {}

  private get editState(): ReportEditState {
    return getReportEditState(this.workspace, this.reportId);
  }

  private get draftKey(): string {
    return getReportDraftKey(this.reportId);
  }

  private get storedDraft(): Draft<ReportText> | undefined {
    return this.workspace.drafts.getDraft(this.draftKey);
  }

  /** Returns what the form starts with, including input that was rejected or never queued. */
  loadText(): ReportText {
    const { savedReport, editedReport, rejectedMutations } = this.editState;
    this.baseText = getBaseText(savedReport ?? EMPTY_REPORT_TEXT, this.storedDraft);
    this.text = {
      ...pick(editedReport ?? EMPTY_REPORT_TEXT, REPORT_TEXT_FIELDS),
      ...this.storedDraft?.changes,
    };
    this.replacedText = {
      ...pickChangedFields(this.text, getTextOfStaleSignature(rejectedMutations)),
      ...this.replacedText,
    };
    return this.text;
  }

  /** What the user last saw in each field that another device has changed since. */
  getReplacedText(): Partial<ReportText> {
    return this.replacedText;
  }

  /** Updates the fields that have no unqueued input, and returns the new text of those that changed. */
  receiveChanges(): Promise<Partial<ReportText>> {
    return runWithLock(this.mutex, () => {
      const untouchedNames = REPORT_TEXT_FIELDS.filter(
        (name) => this.text[name].trim() === this.baseText[name],
      );
      const currentText = pick(this.editState.queuedReport ?? this.baseText, untouchedNames);
      const changes = pickChangedFields(this.baseText, currentText);
      const text = { ...this.text, ...changes };
      this.replacedText = { ...this.replacedText, ...pickChangedFields(text, this.text) };
      this.baseText = { ...this.baseText, ...changes };
      this.text = text;
      return Promise.resolve(changes);
    });
  }

  getContents(): ReportContents {
    return getReportContents(this.workspace.cache, this.reportId);
  }

  listChangedFields(): ChangedField[] {
    return REPORT_TEXT_FIELDS.map((name) => ({
      name,
      text: this.text[name].trim(),
      conflictTexts: this.listConflictTexts(name),
    })).filter(({ name, conflictTexts }) => name in this.replacedText || conflictTexts.length > 0);
  }

  /** The first text also creates the report, so that it is listed after a process termination. */
  async setText(text: ReportText): Promise<void> {
    this.text = { ...text };
    await this.storeDraft();
    if (hasReportText(text)) await this.ensureCreated();
  }

  ensureCreated(): Promise<void> {
    return runWithLock(this.mutex, async () => {
      if (!this.editState.editedReport)
        await this.workspace.saveMutations(this.buildCreation(this.reportId, EMPTY_REPORT_TEXT));
    });
  }

  /** Invalid text, and text for a locked report, is not queued and remains in the stored draft. */
  saveText(): Promise<void> {
    return runWithLock(this.mutex, async () => {
      const text = reportTextSchema.safeParse(this.text).data;
      const { savedReport, editedReport } = this.editState;
      if (!text || isReportLocked(savedReport)) return;
      if (editedReport || hasReportText(text)) await this.queueText(text);
      await this.markQueued(text);
    });
  }

  /** Unlike saveText, does not replace a rejected mutation unless a stored draft exists. */
  async saveTypedText(): Promise<void> {
    if (this.storedDraft) await this.saveText();
  }

  /** Resolves to false, and keeps the text, if the report was signed or deleted meanwhile. */
  signReport(): Promise<boolean> {
    // Read at once, because a line that arrives during the awaits below has not been seen.
    const contents = this.getContents();
    return runWithLock(this.mutex, async () => {
      const text = reportTextSchema.parse(this.text);
      if (isReportLocked(this.editState.savedReport)) return false;
      if (!this.editState.savedReport || this.editState.rejectedMutations.length > 0)
        await this.queueText(text);

      const { cache, userId } = this.workspace;
      const baseReport = { id: this.reportId, ...this.links, ...this.baseText };
      await this.workspace.saveMutations(
        buildReportSignature(cache, baseReport, text, userId, contents),
      );
      await this.markQueued(text);
      return true;
    });
  }

  /**
   * Moves the text and the rejected lines and attachments to a new draft, and returns its id. The
   * draft is a follow-up of a signed report, or takes the links of a deleted one.
   */
  async moveToNewReport(): Promise<string> {
    const newReportId = generateId();
    const links = this.editState.savedReport?.signedAt
      ? { ...this.links, appointmentId: null, followUpOfId: this.reportId }
      : this.links;
    await this.workspace.saveMutations(
      this.buildCreation(newReportId, reportTextSchema.parse(this.text), links),
    );
    await moveRejectedLines(this.workspace, this.reportId, newReportId);
    await moveRejectedAttachments(this.workspace, this.reportId, newReportId);
    await this.discardText();
    return newReportId;
  }

  /** Removes everything that moveToNewReport would keep. */
  async discardInput(): Promise<void> {
    await discardRejectedLines(this.workspace, this.reportId);
    await discardRejectedAttachments(this.workspace, this.reportId);
    await this.discardText();
  }

  deleteReport(): Promise<void> {
    return runWithLock(this.mutex, async () => {
      await this.discardText();
      if (this.editState.savedReport)
        await this.workspace.saveMutations(
          buildReportDeletion(this.workspace.cache, this.reportId),
        );
    });
  }

  async deleteIfEmpty(): Promise<void> {
    const { savedReport, editedReport } = this.editState;
    const contents = this.getContents();
    const hasContents = hasReportLines(contents) || contents.media.length > 0;
    const isEmpty = editedReport && !hasReportText(editedReport) && !hasContents;
    if (isEmpty && !isReportLocked(savedReport)) await this.deleteReport();
  }

  /** The field's stored conflicts, and another device's text that unqueued input is hiding. */
  private listConflictTexts(name: keyof ReportText): string[] {
    const storedTexts = this.workspace.cache
      .listByField("textConflicts", "recordId", this.reportId)
      .filter(({ field }) => field === name)
      .map(({ text }) => text);
    const savedText = this.editState.queuedReport?.[name] ?? "";
    const isHidden = !["", this.baseText[name], this.text[name].trim()].includes(savedText);
    return isHidden ? [...storedTexts, savedText] : storedTexts;
  }

  private buildCreation(id: string, text: ReportText, links = this.links): Mutation {
    const { cache, userId } = this.workspace;
    const appointment = cache.getRecord("appointments", links.appointmentId);
    // appointment.animalId may have changed since the editor opened.
    const appointmentId = appointment?.animalId === links.animalId ? appointment.id : null;
    // A draft that was rejected or deleted keeps its date. A follow-up is new.
    const { savedReport, queuedReport } = this.editState;
    const earlierDate = queuedReport && !savedReport?.signedAt && pick(queuedReport, ["createdAt"]);
    return buildReportCreation(
      cache,
      { id, ...links, appointmentId, ...earlierDate, ...text },
      userId,
    );
  }

  /** Queues text as one mutation, which replaces any rejected ones. */
  private async queueText(text: ReportText): Promise<void> {
    const { queue, coordinator } = this.workspace;
    const { savedReport, rejectedMutations } = this.editState;
    const [rejectedMutation, ...blockedMutations] = rejectedMutations;
    // The server never applied rejectedMutations, so the replacement uses their baseValues.
    this.baseText = { ...this.baseText, ...getOriginalBaseValues(rejectedMutations) };
    const mutation = savedReport
      ? buildUpdateMutation("visitReports", { ...savedReport, ...this.baseText }, text)
      : this.buildCreation(this.reportId, text);
    if (!rejectedMutation) return this.workspace.saveMutations(mutation);

    // The blocked mutations may hold the only stored copy of the text.
    await this.storeDraft();
    for (const blockedMutation of blockedMutations) await queue.discardRejected(blockedMutation);
    await queue.replaceRejected(rejectedMutation, mutation);
    void coordinator.requestSync();
  }

  private async discardText(): Promise<void> {
    for (const mutation of this.editState.rejectedMutations.reverse())
      await this.workspace.queue.discardRejected(mutation);
    await this.workspace.drafts.removeValue(this.draftKey);
  }

  private markQueued(text: ReportText): Promise<void> {
    this.baseText = text;
    return this.storeDraft();
  }

  private storeDraft(): Promise<void> {
    return this.workspace.drafts.saveDraft(this.draftKey, this.baseText, this.text);
  }
}
