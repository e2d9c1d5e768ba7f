import type { ReportText } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import { t } from "@faunaday/shared/i18n/translate";

import { useAccess } from "@/stores/access";

export type ReportFieldLabels = Record<keyof ReportText, string>;

/** A physiotherapist does not diagnose, so without the clinic module that field is an assessment. */
export function useReportFieldLabels(): ReportFieldLabels {
  const access = useAccess();
  return {
    reason: t("visitReports.fields.reason"),
    findings: t("visitReports.fields.findings"),
    diagnosis: t(
      access.clinic ? "visitReports.fields.diagnosis" : "visitReports.fields.assessment",
    ),
    therapy: t("visitReports.fields.therapy"),
  };
}
