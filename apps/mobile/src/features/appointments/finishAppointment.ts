import { buildStatusChange } from "@faunaday/shared/domains/workflows/actions/appointmentStatus";
import { isCollectedByClient } from "@faunaday/shared/domains/workflows/selectors/visitSteps";
import { t } from "@faunaday/shared/i18n/translate";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import type { AppointmentRead, AppointmentStatus } from "@faunaday/shared/types/api";

import { offerPayment } from "@/features/billing/payment/paymentRequests";
import { reportOutcome, showSnackbar } from "@/stores/feedback";

import { confirmVisitDate } from "./confirmVisitDate";

/** Sets the status "done" and offers to undo it. Every Collected and Mark done control calls this. */
export async function finishAppointment(
  workspace: Workspace,
  appointment: AppointmentRead,
  successMessage: string = t("appointments.statusChanged.done"),
): Promise<void> {
  function saveStatus(status: AppointmentStatus): Promise<boolean> {
    const current = workspace.cache.getRecord("appointments", appointment.id) ?? appointment;
    return reportOutcome(
      workspace.saveMutations(...buildStatusChange(workspace.cache, current, status)),
    );
  }

  if (!(await confirmVisitDate(workspace.cache, appointment.id, "markDone"))) return;
  if (!(await saveStatus("done"))) return;
  showSnackbar(successMessage, { label: t("common.undo"), onPress: () => saveStatus("booked") });
  if (isCollectedByClient(workspace.cache, appointment))
    offerPayment(workspace.cache, appointment.clientId);
}
