import { listReports } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { useCacheSelector } from "@/stores/records";

import { ReportsSection } from "./reports/ReportsSection";

export function AnimalReportsSection({ animal }: { animal: AnimalRead }): ReactNode {
  const reports = useCacheSelector((cache) => listReports(cache, "animalId", animal.id));
  return (
    <ReportsSection
      title={t("visitReports.sectionTitle")}
      reports={reports}
      parameters={{ animalId: animal.id }}
    />
  );
}
