import {
  getReport,
  type ReportLinks,
} from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { useCacheSelector } from "@/stores/records";

import { ReportListItem } from "./ReportListItem";

/** Links a follow-up to the report that it follows. Renders nothing for any other report. */
export function OriginalReportSection({
  links: { followUpOfId },
}: {
  links: ReportLinks;
}): ReactNode {
  const originalReport = useCacheSelector((cache) =>
    followUpOfId ? getReport(cache, followUpOfId) : undefined,
  );
  if (!originalReport) return null;

  return (
    <Section title={t("visitReports.followUpOf")}>
      <ListCard>
        <ReportListItem report={originalReport} />
      </ListCard>
    </Section>
  );
}
