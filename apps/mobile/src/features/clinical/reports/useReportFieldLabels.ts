import type { ReportText } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import { t } from "@faunaday/shared/i18n/translate";
import type { VisitReportRead } from "@faunaday/shared/types/api";

import { useAccess } from "@/stores/access";

export type ReportFieldLabels = Record<keyof ReportText, string>;

/**
 * A physiotherapist does not diagnose, so without the clinic permission that field is an assessment.
 * A signed report keeps its signer's label.
 */
export function useReportFieldLabels(report?: VisitReportRead): ReportFieldLabels {
  const access = useAccess();
  const isAssessment = report?.signedDetails?.isAssessment ?? !access.clinic;
  return {
    reason: t("visitReports.fields.reason"),
    findings: t("visitReports.fields.findings"),
    diagnosis: t(isAssessment ? "visitReports.fields.assessment" : "visitReports.fields.diagnosis"),
    therapy: t("visitReports.fields.therapy"),
  };
}
