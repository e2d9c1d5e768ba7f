import { buildSessionUpdate } from "@faunaday/shared/domains/clinical/actions/planSessions";
import { findSessionEntry } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { t } from "@faunaday/shared/i18n/translate";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";

import { confirmLaterVisit } from "@/features/appointments/confirmVisitDate";
import { finishAppointment } from "@/features/appointments/finishAppointment";
import { reportOutcome, showSnackbar } from "@/stores/feedback";

/** Resolves to whether the change was saved. */
export async function saveSessionDone(
  workspace: Workspace,
  sessionId: string,
  done: boolean,
): Promise<boolean> {
  const session = workspace.cache.getRecord("sessions", sessionId);
  if (!session) return false;
  return reportOutcome(
    workspace.saveMutations(...buildSessionUpdate(workspace.cache, session, { done })),
  );
}

/** Marks the session and its appointment done, and offers to undo it. The user may cancel. */
export async function finishSession(
  workspace: Workspace,
  sessionId: string,
  today: string,
): Promise<void> {
  const { cache } = workspace;
  const entry = findSessionEntry(cache, cache.getRecord("sessions", sessionId));
  if (!entry) return;
  const message = t("treatmentPlans.sessions.finished");
  const { appointment, date } = entry;
  if (appointment?.status === "booked" && !appointment.deletedAt)
    return finishAppointment(workspace, appointment, message);

  if (date > today && !(await confirmLaterVisit(date, "markDone"))) return;
  if (await saveSessionDone(workspace, sessionId, true))
    showSnackbar(message, {
      label: t("common.undo"),
      onPress: () => saveSessionDone(workspace, sessionId, false),
    });
}
