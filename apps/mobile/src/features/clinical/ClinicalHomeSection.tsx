import {
  getReportEditState,
  listUnfinishedReports,
} from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import {
  countDoneSessions,
  listPlansWithoutNextSession,
} from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { getVisitTime } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { formatRelativeDate } from "@faunaday/shared/formatters/dates";
import { formatHeadline } from "@faunaday/shared/formatters/headline";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { ListItem } from "@/components/ui/ListItem";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord, useWorkspaceSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { openSessionScheduler } from "./plans/navigation";

function UnfinishedReportItem({ reportId }: { reportId: string }): ReactNode {
  const { editedReport, needsNewReport } = useWorkspaceSelector((workspace) =>
    getReportEditState(workspace, reportId),
  );
  const animal = useRecord("animals", editedReport?.animalId);
  const visitTime = useCacheSelector((cache) => editedReport && getVisitTime(cache, editedReport));
  const { timezone } = useActiveLocation();
  const today = useToday();
  if (!editedReport || !visitTime) return null;

  const visitDate = toLocalDate(visitTime, timezone);
  return (
    <ListItem
      title={animal?.name ?? t("visitReports.title")}
      subtitle={joinDetails(
        formatRelativeDate(visitDate, today),
        formatHeadline(editedReport.reason),
      )}
      leading={<AnimalAvatar animal={animal} />}
      trailing={
        needsNewReport ? <Badge tone="danger" label={t("visitReports.unsaved.badge")} /> : undefined
      }
      onPress={() => router.push(`/visit-reports/${reportId}/edit`)}
    />
  );
}

function UnscheduledPlanItem({ plan }: { plan: TreatmentPlanRead }): ReactNode {
  const animal = useRecord("animals", plan.animalId);
  const client = useRecord("clients", animal?.clientId);
  const doneCount = useCacheSelector((cache) => countDoneSessions(cache, plan.id));
  const name = animal?.name ?? "";
  return (
    <ListItem
      title={name}
      subtitle={joinDetails(
        t("treatmentPlans.progressSummary", { doneCount, plannedCount: plan.plannedSessions }),
        formatClientName(client),
      )}
      leading={<AnimalAvatar animal={animal} />}
      action={
        <Button
          label={t("treatmentPlans.series.shortAction")}
          accessibilityLabel={t("treatmentPlans.series.actionFor", { name })}
          variant="secondary"
          size="small"
          onPress={() => openSessionScheduler(plan.id)}
        />
      }
      onPress={() => router.push(`/treatment-plans/${plan.id}`)}
    />
  );
}

export function ClinicalHomeSection(): ReactNode {
  const today = useToday();
  const reports = useWorkspaceSelector(listUnfinishedReports);
  const plans = useCacheSelector((cache) => listPlansWithoutNextSession(cache, today));

  return (
    <>
      <PreviewSection
        title={t("visitReports.unsignedDrafts")}
        rows={reports}
        renderRow={({ id }) => <UnfinishedReportItem reportId={id} />}
      />
      <PreviewSection
        title={t("treatmentPlans.withoutNextSession")}
        rows={plans}
        renderRow={(plan) => <UnscheduledPlanItem plan={plan} />}
      />
    </>
  );
}
