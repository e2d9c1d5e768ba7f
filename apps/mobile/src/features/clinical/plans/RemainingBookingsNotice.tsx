import {
  getPlanProgress,
  listPlansWithRemainingBookings,
  listRemainingBookings,
} from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { t } from "@faunaday/shared/i18n/translate";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { confirmRemoval } from "./confirmRemoval";

/** Offers to cancel the upcoming appointments of a plan that has ended, on whichever device. */
export function RemainingBookingsNotice({ plan }: { plan: TreatmentPlanRead }): ReactNode {
  const workspace = useWorkspace();
  const nowMs = useNowMs();
  const name = useRecord("animals", plan.animalId)?.name ?? "";
  const count = useCacheSelector((cache) => listRemainingBookings(cache, plan, nowMs).length);
  if (count === 0) return null;

  async function cancelBookings(): Promise<void> {
    const { entries } = getPlanProgress(workspace.cache, plan);
    await confirmRemoval(workspace, { kind: "bookingCancellation", entries });
  }

  const outcome = plan.status === "completed" ? "completed" : "stopped";
  return (
    <Notice
      tone="warning"
      icon={CalendarX}
      title={t(`treatmentPlans.remainingBookings.${outcome}`, { name })}
      message={t("treatmentPlans.remainingBookings.message", { count })}
    >
      <Button
        label={t("treatmentPlans.remainingBookings.action", { count })}
        size="small"
        onPress={cancelBookings}
      />
    </Notice>
  );
}

export function RemainingBookingsSection(): ReactNode {
  const nowMs = useNowMs();
  const plans = useCacheSelector((cache) => listPlansWithRemainingBookings(cache, nowMs));
  if (plans.length === 0) return null;
  return (
    <Section title={t("treatmentPlans.remainingBookings.title")}>
      {plans.map((plan) => (
        <RemainingBookingsNotice key={plan.id} plan={plan} />
      ))}
    </Section>
  );
}
