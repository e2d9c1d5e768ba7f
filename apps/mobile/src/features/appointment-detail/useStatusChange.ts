import {
  checkSchedule,
  requiresManager,
} from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { buildStatusChange } from "@faunaday/shared/domains/workflows/actions/appointmentStatus";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead, AppointmentStatus } from "@faunaday/shared/types/api";

import { useAccess } from "@/stores/access";
import { confirmAction, reportOutcome, showMessage } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

/** Returns the function that sets any status but "done", after any required confirmation. */
export function useStatusChange(
  appointment: AppointmentRead,
): (status: Exclude<AppointmentStatus, "done">) => Promise<void> {
  const workspace = useWorkspace();
  const access = useAccess();

  function confirmCancellation(): Promise<boolean> {
    return confirmAction({
      title: t("appointments.detail.cancelTitle"),
      message: t("appointments.detail.cancelMessage"),
      confirmLabel: t("appointments.detail.cancel"),
      cancelLabel: t("appointments.detail.keep"),
      isDestructive: true,
    });
  }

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

  return async (status) => {
    if (status === "cancelled" && !(await confirmCancellation())) return;

    const check =
      appointment.status === "cancelled" ? checkSchedule(workspace.cache, appointment) : undefined;
    if (check && requiresManager(check) && !(await confirmReinstatement())) return;

    const mutations = buildStatusChange(workspace.cache, appointment, status, {
      allowOverlap: Boolean(check?.conflicts.length),
    });
    await reportOutcome(
      workspace.saveMutations(...mutations),
      t(`appointments.statusChanged.${status}`),
    );
  };
}
