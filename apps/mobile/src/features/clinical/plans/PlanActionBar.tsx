import {
  buildSessionCreation,
  buildSessionUpdate,
} from "@faunaday/shared/domains/clinical/actions/planSessions";
import type { PlanProgress } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { Button } from "@/components/ui/Button";
import { offerVisitPayment } from "@/features/billing/payment/paymentRequests";
import { useToday } from "@/stores/clock";
import { confirmAction, reportOutcome, showSnackbar } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

/** The actions of an active plan. */
export function PlanActionBar({
  plan,
  progress,
}: {
  plan: TreatmentPlanRead;
  progress: PlanProgress;
}): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const dueEntry =
    progress.openEntries.find((entry) => entry.date === today) ?? progress.openEntries[0];
  const ordinal = dueEntry?.ordinal ?? progress.doneCount + 1;
  const hasSessionToday = progress.entries.some(
    (entry) => entry.state === "done" && entry.date === today,
  );

  /** Returns the warning to confirm before marking the session done, if there is one. */
  function getWarning(): string | undefined {
    if (dueEntry && dueEntry.date > today)
      return t("treatmentPlans.sessions.earlyMessage", {
        date: formatNearbyDate(dueEntry.date, today),
      });
    return hasSessionToday ? t("treatmentPlans.sessions.repeatMessage") : undefined;
  }

  async function markSessionDone(): Promise<void> {
    const message = getWarning();
    const dialog = {
      title: t("treatmentPlans.sessions.confirmTitle", { ordinal }),
      message,
      confirmLabel: t("appointments.detail.markDone"),
    };
    if (message && !(await confirmAction(dialog))) return;

    const { cache } = workspace;
    const id = dueEntry?.session.id ?? generateId();
    const mutations = dueEntry
      ? buildSessionUpdate(cache, dueEntry.session, { done: true })
      : [
          buildSessionCreation(cache, {
            id,
            planId: plan.id,
            appointmentId: null,
            date: today,
            notes: "",
            done: true,
          }),
        ];
    await workspace.saveMutations(...mutations);
    showSnackbar(t("treatmentPlans.sessions.markedDone", { ordinal }), {
      label: t("treatmentPlans.sessions.addNotes"),
      onPress: () => router.push(`/sessions/${id}/edit`),
    });
    offerVisitPayment(cache, dueEntry?.session.appointmentId);
  }

  return (
    <ActionBar>
      <Button
        label={t("treatmentPlans.sessions.add")}
        variant="secondary"
        className="flex-1"
        onPress={() => router.push({ pathname: "/sessions/new", params: { planId: plan.id } })}
      />
      <Button
        label={t("treatmentPlans.sessions.markDone", { ordinal })}
        className="flex-1"
        onPress={() => reportOutcome(markSessionDone())}
      />
    </ActionBar>
  );
}
