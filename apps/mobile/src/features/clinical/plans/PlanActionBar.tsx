import { buildSessionCreation } from "@faunaday/shared/domains/clinical/actions/planSessions";
import type { PlanProgress } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { t } from "@faunaday/shared/i18n/translate";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { Button } from "@/components/ui/Button";
import { useToday } from "@/stores/clock";
import { confirmAction, reportOutcome, showSnackbar } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import { finishSession } from "./finishSession";
import { openSession } from "./navigation";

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

  async function finishDueSession(): Promise<void> {
    const dialog = {
      title: t("treatmentPlans.sessions.confirmTitle", { ordinal }),
      message: t("treatmentPlans.sessions.repeatMessage"),
      confirmLabel: t("treatmentPlans.sessions.finish"),
    };
    // finishSession asks about a session on a later date.
    const isRepeat = hasSessionToday && (dueEntry?.date ?? today) <= today;
    if (isRepeat && !(await confirmAction(dialog))) return;
    if (dueEntry) return finishSession(workspace, dueEntry.session.id, today);

    const id = generateId();
    await workspace.saveMutations(
      buildSessionCreation(workspace.cache, {
        id,
        planId: plan.id,
        appointmentId: null,
        date: today,
        notes: "",
        done: true,
        measurements: [],
      }),
    );
    showSnackbar(t("treatmentPlans.sessions.finished"), {
      label: t("treatmentPlans.sessions.addNotes"),
      onPress: () => openSession(id),
    });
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
        label={t("treatmentPlans.sessions.finishNumbered", { ordinal })}
        className="flex-1"
        onPress={() => reportOutcome(finishDueSession())}
      />
    </ActionBar>
  );
}
