import type { ReportLinks } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import { router, type Href } from "expo-router";

export type NewReportParameters = Partial<Record<keyof ReportLinks, string>>;

/** reportId is in the URL from the start, so that a reload reopens the same draft. */
export function buildNewReportHref(parameters: NewReportParameters): Href {
  return {
    pathname: "/visit-reports/[reportId]/edit",
    params: { ...parameters, reportId: generateId() },
  };
}

export function openNewReport(parameters: NewReportParameters): void {
  router.push(buildNewReportHref(parameters));
}

export function getReportHref({ id, signedAt }: VisitReportRead): Href {
  return signedAt ? `/visit-reports/${id}` : `/visit-reports/${id}/edit`;
}
