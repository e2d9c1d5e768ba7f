import {
  getReport,
  type ReportLinks,
} from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";

import { ReportListItem } from "./ReportListItem";

/** Links a follow-up to the report that it follows. Renders nothing for any other report. */
export function OriginalReportSection({
  links: { animalId, followUpOfId },
}: {
  links: ReportLinks;
}): ReactNode {
  const historyStatus = useAnimalHistory([animalId]);
  const originalReport = useCacheSelector((cache) =>
    followUpOfId ? getReport(cache, followUpOfId) : undefined,
  );
  if (!followUpOfId) return null;

  return originalReport ? (
    <Section title={t("visitReports.followUpOf")}>
      <ListCard>
        <ReportListItem report={originalReport} />
      </ListCard>
    </Section>
  ) : (
    <HistoryNotice status={historyStatus} />
  );
}
