import { isEqual } from "es-toolkit";

import { buildUpdateMutation } from "../../../offline/queue/mutationBuilders";
import type { Workspace } from "../../../offline/session/Workspace";
import type { AppointmentRead } from "../../../types/api";

type NoteValues = Pick<AppointmentRead, "notes">;

function getDraftKey(appointmentId: string): string {
  return `visitNote:${appointmentId}`;
}

export function getNoteDraft({ drafts }: Workspace, appointmentId: string): string | undefined {
  return drafts.getDraft<NoteValues>(getDraftKey(appointmentId))?.changes.notes;
}

/** The draft keeps the text on which the edit began, so that the server detects a concurrent edit. */
export function storeNoteDraft(
  { drafts }: Workspace,
  appointment: AppointmentRead,
  notes: string,
): Promise<void> {
  const draftKey = getDraftKey(appointment.id);
  const baseNotes = drafts.getDraft<NoteValues>(draftKey)?.baseValues.notes ?? appointment.notes;
  return drafts.saveDraft(draftKey, { notes: baseNotes }, { notes });
}

/** Queues the draft, if there is one, and then removes it. */
export async function saveNoteDraft(workspace: Workspace, appointmentId: string): Promise<void> {
  const { cache, drafts } = workspace;
  const draftKey = getDraftKey(appointmentId);
  const draft = drafts.getDraft<NoteValues>(draftKey);
  const appointment = cache.getRecord("appointments", appointmentId);
  if (!draft || !appointment) return;

  const baseAppointment = { ...appointment, ...draft.baseValues };
  await workspace.saveMutations(
    buildUpdateMutation("appointments", baseAppointment, { notes: draft.changes.notes?.trim() }),
  );
  if (isEqual(drafts.getDraft(draftKey), draft)) await drafts.removeValue(draftKey);
}
