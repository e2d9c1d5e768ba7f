import { t } from "@faunaday/shared/i18n/translate";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { EmptySection } from "@/components/ui/EmptySection";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { useRecord } from "@/stores/records";

import { openNewReport, type NewReportParameters } from "./navigation";
import { ReportListItem } from "./ReportListItem";

interface ReportsSectionProps {
  title: string;
  reports: readonly VisitReportRead[];
  /** The links of a report that is created from this section. */
  parameters: NewReportParameters;
}

export function ReportsSection({ title, reports, parameters }: ReportsSectionProps): ReactNode {
  const canAdd = !useRecord("animals", parameters.animalId)?.deletedAt;
  const addAction = { label: t("visitReports.new"), onPress: () => openNewReport(parameters) };

  if (reports.length === 0)
    return canAdd && <EmptySection label={t("visitReports.write")} onPress={addAction.onPress} />;
  return (
    <PreviewSection
      title={title}
      action={canAdd ? addAction : undefined}
      rows={reports}
      renderRow={(report) => <ReportListItem report={report} />}
    />
  );
}
