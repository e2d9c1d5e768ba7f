import { t } from "@faunaday/shared/i18n/translate";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Divider } from "@/components/ui/Card";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { AnimalSummaryCard } from "@/features/animals/AnimalSummaryCard";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";

import { PlanStatusBadge } from "./PlanListItem";

/** Above this count, the segments would be too narrow to distinguish on a phone. */
const MAX_SEGMENT_COUNT = 20;

function SessionProgressBar({
  doneCount,
  plannedCount,
}: {
  doneCount: number;
  plannedCount: number;
}): ReactNode {
  const label = t("treatmentPlans.progressSummary", { doneCount, plannedCount });
  if (plannedCount > MAX_SEGMENT_COUNT)
    return <ProgressBar label={label} progress={doneCount / plannedCount} />;
  return (
    <View aria-hidden className="flex-row gap-1">
      {range(plannedCount).map((index) => (
        <View
          key={index}
          className={`h-2 flex-1 rounded-badge ${index < doneCount ? "bg-accent" : "bg-surfaceMuted"}`}
        />
      ))}
    </View>
  );
}

export function PlanSummaryCard({
  plan,
  doneCount,
}: {
  plan: TreatmentPlanRead;
  doneCount: number;
}): ReactNode {
  const plannedCount = plan.plannedSessions;
  return (
    <AnimalSummaryCard
      animalId={plan.animalId}
      badges={
        <>
          <PlanStatusBadge status={plan.status} />
          <UnsentMarker recordId={plan.id} />
        </>
      }
    >
      <Divider />
      <LabelledValue label={t("treatmentPlans.goal")} value={plan.goal} />
      <TextConflictNotice recordId={plan.id} field="goal" />
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="metric">{t("treatmentPlans.progress", { doneCount, plannedCount })}</Text>
        <Text variant="secondary">{t("treatmentPlans.progressCaption")}</Text>
      </View>
      <SessionProgressBar doneCount={doneCount} plannedCount={plannedCount} />
    </AnimalSummaryCard>
  );
}
