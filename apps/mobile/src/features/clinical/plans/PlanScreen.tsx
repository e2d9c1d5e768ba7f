import { buildPlanUpdate } from "@faunaday/shared/domains/clinical/actions/treatmentPlans";
import { listReadings } from "@faunaday/shared/domains/clinical/selectors/measures";
import {
  getPlanProgress,
  listUnlinkedBookings,
} from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { t } from "@faunaday/shared/i18n/translate";
import { toInstantMs } from "@faunaday/shared/time/time";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { TwoColumnScreen } from "@/components/layout/TwoColumnScreen";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { reportOutcome } from "@/stores/feedback";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

import { HomeExercisesItem } from "./HomeExercisesItem";
import { MeasureChart } from "./measures/MeasureChart";
import { openPlanEditor, openSessionScheduler } from "./navigation";
import { PlanActionBar } from "./PlanActionBar";
import { PlanHeader } from "./PlanHeader";
import { PlanSummaryCard } from "./PlanSummaryCard";
import { ReferralSection } from "./ReferralSection";
import { RemainingBookingsNotice } from "./RemainingBookingsNotice";
import { SessionListItem } from "./SessionListItem";
import { UnlinkedBookingItem } from "./UnlinkedBookingItem";

const MAX_UNLINKED_BOOKING_COUNT = 2;

function PlanDetail({ plan }: { plan: TreatmentPlanRead }): ReactNode {
  const { workspace, location } = useActiveOrganisation();
  const { cache } = workspace;
  const animal = useRecord("animals", plan.animalId);
  const progress = useCacheSelector(() => getPlanProgress(cache, plan));
  const { entries, doneCount, unscheduledCount } = progress;
  // A session's status can depend on an appointment from before the history cutoff.
  useAnimalHistory([plan.animalId]);
  const isActive = plan.status === "active";
  const canSchedule = useAccess().calendar && isActive && !animal?.deletedAt;
  const todayStartMs = toInstantMs(useToday(), "00:00", location.timezone);
  const unlinkedBookings = useCacheSelector(() =>
    canSchedule && unscheduledCount > 0
      ? listUnlinkedBookings(cache, plan.animalId, todayStartMs).slice(
          0,
          MAX_UNLINKED_BOOKING_COUNT,
        )
      : [],
  );

  async function resumePlan(): Promise<void> {
    await reportOutcome(
      workspace.saveMutations(buildPlanUpdate(cache, plan, { status: "active" })),
      t("treatmentPlans.resumed"),
    );
  }

  const footer = isActive ? (
    <PlanActionBar plan={plan} progress={progress} />
  ) : (
    <ActionBar>
      {plan.status === "stopped" ? (
        <Button label={t("treatmentPlans.resume")} className="flex-1" onPress={resumePlan} />
      ) : (
        <Button
          label={t("treatmentPlans.extend")}
          variant="secondary"
          className="flex-1"
          onPress={() => openPlanEditor(plan.id)}
        />
      )}
    </ActionBar>
  );

  return (
    <TwoColumnScreen
      header={<PlanHeader plan={plan} entries={entries} canSchedule={canSchedule} />}
      footer={!animal?.deletedAt && footer}
      firstColumn={
        <>
          <RemainingBookingsNotice plan={plan} />
          <PlanSummaryCard plan={plan} doneCount={doneCount} />
          {plan.measures.map((measure) => (
            <MeasureChart
              key={measure.measureId}
              measure={measure}
              readings={listReadings(entries, measure.measureId)}
            />
          ))}
        </>
      }
    >
      <Section title={t("treatmentPlans.sessions.title")}>
        <ListCard>
          {entries.map((entry) => (
            <SessionListItem
              key={entry.session.id}
              entry={entry}
              isReadOnly={Boolean(animal?.deletedAt)}
            />
          ))}
          {unlinkedBookings.map((appointment) => (
            <UnlinkedBookingItem key={appointment.id} planId={plan.id} appointment={appointment} />
          ))}
          {entries.length === 0 && !canSchedule && (
            <Text color="textMuted" className="p-cardPadding">
              {t("treatmentPlans.sessions.empty")}
            </Text>
          )}
          {canSchedule && unscheduledCount > 0 && (
            <ListItem
              title={t("treatmentPlans.series.title")}
              titleColor="accentText"
              subtitle={t("treatmentPlans.sessions.unscheduled", { count: unscheduledCount })}
              leading={<IconBadge icon={CalendarPlus} />}
              onPress={() => openSessionScheduler(plan.id)}
            />
          )}
        </ListCard>
      </Section>
      <ListCard>
        <HomeExercisesItem plan={plan} />
      </ListCard>
      <TextConflictNotice recordId={plan.id} field="homeExercises" />
      <ReferralSection plan={plan} isReadOnly={Boolean(animal?.deletedAt)} />
    </TwoColumnScreen>
  );
}

export function PlanScreen({ planId }: { planId: string }): ReactNode {
  const plan = useRecord("treatmentPlans", planId);
  return plan && !plan.deletedAt ? <PlanDetail plan={plan} /> : <NotFoundScreen />;
}
