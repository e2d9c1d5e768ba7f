import {
  getReportEditState,
  listUnfinishedReports,
} from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import { getVisitTime } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { formatRelativeDate } from "@faunaday/shared/formatters/dates";
import { formatHeadline } from "@faunaday/shared/formatters/headline";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge } from "@/components/ui/Badge";
import { ListItem } from "@/components/ui/ListItem";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord, useWorkspaceSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

/** Keeps the day's first visit on the first screen of Home. */
const PREVIEW_ROW_COUNT = 2;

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

export function UnfinishedReportsSection(): ReactNode {
  return (
    <PreviewSection
      title={t("visitReports.unsignedDrafts")}
      rows={useWorkspaceSelector(listUnfinishedReports)}
      maxRowCount={PREVIEW_ROW_COUNT}
      renderRow={({ id }) => <UnfinishedReportItem reportId={id} />}
    />
  );
}
