import { buildPlanDeletion, buildPlanUpdate } from "@faunaday/shared/actions/treatmentPlans";
import { t } from "@faunaday/shared/i18n/translate";
import { getPlanProgress } from "@faunaday/shared/selectors/treatmentPlans";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { IconButton } from "@/components/ui/IconButton";
import { ListItem } from "@/components/ui/ListItem";
import { MenuButton } from "@/components/ui/MenuSheet";
import { Section } from "@/components/ui/Section";
import { useAccess } from "@/stores/access";
import { reportOutcome } from "@/stores/feedback";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useSyncedDownload } from "@/stores/useSyncedDownload";
import { useWorkspace } from "@/stores/workspace";

import { confirmRemoval } from "./confirmRemoval";
import { PlanActionBar } from "./PlanActionBar";
import { PlanSummaryCard } from "./PlanSummaryCard";
import { SessionListItem } from "./SessionListItem";

function PlanDetail({ plan }: { plan: TreatmentPlanRead }): ReactNode {
  const workspace = useWorkspace();
  const { cache } = workspace;
  const animal = useRecord("animals", plan.animalId);
  const progress = useCacheSelector(() => getPlanProgress(cache, plan));
  const { entries, doneCount, unscheduledCount } = progress;
  // An old appointment may show that its session was missed.
  useAnimalHistory([plan.animalId]);
  const { startDownload, isDownloading } = useSyncedDownload({
    recordIds: [plan.id, ...entries.map(({ session }) => session.id)],
  });
  const isActive = plan.status === "active";
  const canSchedule = useAccess().calendar && isActive && !animal?.deletedAt;

  const openEditor = (): void => router.push(`/treatment-plans/${plan.id}/edit`);
  const openScheduler = (): void => router.push(`/treatment-plans/${plan.id}/schedule`);

  async function stopPlan(): Promise<void> {
    await confirmRemoval(workspace, {
      kind: "stop",
      entries,
      mutation: buildPlanUpdate(cache, plan, { status: "stopped" }),
    });
  }

  async function resumePlan(): Promise<void> {
    await reportOutcome(
      workspace.saveMutations(buildPlanUpdate(cache, plan, { status: "active" })),
      t("treatmentPlans.resumed"),
    );
  }

  async function deletePlan(): Promise<void> {
    const mutation = buildPlanDeletion(cache, plan.id);
    if (await confirmRemoval(workspace, { kind: "deletion", entries, mutation })) goBack();
  }

  const header = (
    <ScreenHeader title={t("treatmentPlans.title")}>
      <IconButton
        icon={Share}
        label={t("visitReports.pdf.share")}
        isDisabled={isDownloading}
        onPress={() =>
          startDownload({
            path: `/treatment-plans/${plan.id}/pdf`,
            title: t("treatmentPlans.fileTitle", { name: animal?.name ?? "" }),
            format: "pdf",
          })
        }
      />
      <MenuButton
        title={t("treatmentPlans.title")}
        actions={[
          { icon: Pencil, label: t("treatmentPlans.edit"), onPress: openEditor },
          canSchedule && {
            icon: CalendarPlus,
            label: t("treatmentPlans.series.title"),
            onPress: openScheduler,
          },
          isActive && {
            icon: CircleStop,
            label: t("treatmentPlans.stop.action"),
            onPress: stopPlan,
          },
          {
            icon: Trash,
            label: t("treatmentPlans.deletion.action"),
            isDestructive: true,
            onPress: deletePlan,
          },
        ]}
      />
    </ScreenHeader>
  );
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
          onPress={openEditor}
        />
      )}
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <PlanSummaryCard plan={plan} doneCount={doneCount} />
      {(entries.length > 0 || canSchedule) && (
        <Section title={t("treatmentPlans.sessions.title")}>
          <ListCard>
            {entries.map((entry) => (
              <SessionListItem key={entry.session.id} entry={entry} />
            ))}
            {canSchedule && unscheduledCount > 0 && (
              <ListItem
                title={t("treatmentPlans.series.title")}
                titleColor="accentText"
                subtitle={t("treatmentPlans.sessions.unscheduled", { count: unscheduledCount })}
                leading={<IconBadge icon={CalendarPlus} />}
                onPress={openScheduler}
              />
            )}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}

export function PlanScreen({ planId }: { planId: string }): ReactNode {
  const plan = useRecord("treatmentPlans", planId);
  return plan && !plan.deletedAt ? <PlanDetail plan={plan} /> : <NotFoundScreen />;
}
