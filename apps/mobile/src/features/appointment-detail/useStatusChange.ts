import type { NoticeChannel } from "@faunaday/shared/domains/scheduling/schemas/appointment";
import {
  checkSchedule,
  requiresManager,
} from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { buildStatusChange } from "@faunaday/shared/domains/workflows/actions/appointmentStatus";
import { addEmailNotice } from "@faunaday/shared/domains/workflows/actions/clientNotice";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead, AppointmentStatus } from "@faunaday/shared/types/api";

import { composeClientText } from "@/features/appointments/clientTexts";
import { useAccess } from "@/stores/access";
import { confirmAction, reportOutcome, showMessage } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

/** Returns the function that reopens an appointment or marks a no-show, after any required confirmation. */
export function useStatusChange(
  appointment: AppointmentRead,
): (
  status: Extract<AppointmentStatus, "booked" | "noshow">,
  channel?: NoticeChannel,
) => Promise<void> {
  const workspace = useWorkspace();
  const access = useAccess();

  async function confirmReinstatement(): Promise<boolean> {
    const title = t("appointments.detail.timeTakenTitle");
    if (access.manager)
      return confirmAction({
        title,
        message: t("appointments.detail.timeTakenMessage"),
        confirmLabel: t("appointments.detail.restoreAnyway"),
      });
    await showMessage(title, t("appointments.editor.managerOnly"));
    return false;
  }

  return async (status, channel) => {
    const check =
      appointment.status === "cancelled" ? checkSchedule(workspace.cache, appointment) : undefined;
    if (check && requiresManager(check) && !(await confirmReinstatement())) return;

    const mutations = buildStatusChange(workspace.cache, appointment, status, {
      allowOverlap: Boolean(check?.conflicts.length),
    });
    const isSaved = await reportOutcome(
      workspace.saveMutations(...(channel === "email" ? addEmailNotice(mutations) : mutations)),
      t(`appointments.statusChanged.${status}`),
    );
    if (isSaved && channel === "text") composeClientText(workspace.cache, appointment, "restored");
  };
}
