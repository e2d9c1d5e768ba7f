import {
  getPlanProgress,
  listAnimalPlans,
} from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import {
  getVisitTime,
  listReports,
} from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { formatHeadline } from "@faunaday/shared/formatters/headline";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { formatInstant, toInstantMs } from "@faunaday/shared/time/time";
import type { TreatmentPlanRead, VisitReportRead } from "@faunaday/shared/types/api";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";

import type { HistoryEntry, HistoryQuery } from "@/features/animals/HistoryEntry";

import { formatSessionTitle } from "./plans/SessionListItem";
import { getReportHref } from "./reports/navigation";
import { getReportIcon } from "./reports/ReportListItem";

function buildReportEntry(cache: RecordCache, report: VisitReportRead): HistoryEntry {
  return {
    id: report.id,
    occurredAt: getVisitTime(cache, report),
    title: joinDetails(
      t(report.followUpOfId ? "visitReports.followUp" : "visitReports.title"),
      !report.signedAt && t("visitReports.draft"),
    ),
    detail: formatHeadline(report.diagnosis || report.reason),
    ...getReportIcon(report),
    href: getReportHref(report),
    appointmentId: report.appointmentId,
  };
}

function listSessionHistory(
  cache: RecordCache,
  plan: TreatmentPlanRead,
  timezone: string,
): HistoryEntry[] {
  return getPlanProgress(cache, plan)
    .entries.filter((entry) => entry.state === "done")
    .map((entry) => ({
      id: entry.session.id,
      occurredAt:
        entry.appointment?.start ?? formatInstant(toInstantMs(entry.date, "12:00", timezone)),
      title: formatSessionTitle(entry),
      detail: formatHeadline(entry.session.notes || plan.goal),
      icon: ClipboardCheck,
      tone: "accent",
      href: `/treatment-plans/${plan.id}`,
      appointmentId: entry.session.appointmentId,
    }));
}

export function listClinicalHistory(
  cache: RecordCache,
  { animalId, timezone }: HistoryQuery,
): HistoryEntry[] {
  return [
    ...listReports(cache, "animalId", animalId).map((report) => buildReportEntry(cache, report)),
    ...listAnimalPlans(cache, animalId).flatMap((plan) =>
      listSessionHistory(cache, plan, timezone),
    ),
  ];
}
