import { compact, sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { VisitReportRead } from "../../../types/api";

export type ReportLinks = Pick<VisitReportRead, "animalId" | "appointmentId" | "followUpOfId">;

/** Returns the report as the server last sent it, without this device's queued changes. */
export function getServerReport(cache: RecordCache, reportId: string): VisitReportRead | undefined {
  return cache.applyPatches(reportId, []) as VisitReportRead | undefined;
}

/** Queued changes never show on a report that the server holds as signed: it will reject them. */
export function getReport(cache: RecordCache, reportId: string): VisitReportRead | undefined {
  const serverReport = getServerReport(cache, reportId);
  return serverReport?.signedAt ? serverReport : cache.getRecord("visitReports", reportId);
}

export function isReportLocked(report: VisitReportRead | undefined): boolean {
  return Boolean(report?.signedAt || report?.deletedAt);
}

export function getVisitTime(
  cache: RecordCache,
  {
    appointmentId,
    createdAt,
    signedAt,
    signedDetails,
  }: Pick<VisitReportRead, "appointmentId" | "createdAt" | "signedAt" | "signedDetails">,
): string {
  if (signedDetails) return signedDetails.visitedAt;
  const appointment = cache.getRecord("appointments", appointmentId);
  if (appointment) return appointment.start;
  // Without occurredAt, createdAt is the time of the sync, which follows an offline signature.
  return signedAt && signedAt < createdAt ? signedAt : createdAt;
}

/** Lists the reports whose linkField refers to linkedId, latest visit first. */
export function listReports(
  cache: RecordCache,
  linkField: keyof ReportLinks,
  linkedId: string,
): VisitReportRead[] {
  const reports = cache
    .listByField("visitReports", linkField, linkedId)
    .map(({ id }) => getReport(cache, id));
  return sortBy(compact(reports), [(report) => getVisitTime(cache, report), "createdAt"]).reverse();
}

function getDraftAuthorKeys(report: VisitReportRead): string[] {
  return report.signedAt ? [] : [report.authorId];
}

export function listAuthoredDrafts(cache: RecordCache, userId: string): readonly VisitReportRead[] {
  return cache
    .listByKey("visitReports", getDraftAuthorKeys, userId)
    .filter(({ animalId }) => !cache.getRecord("animals", animalId)?.deletedAt);
}

/** The animal's signed reports, except reportId, up to visitTime. Latest visit first. */
export function listEarlierReports(
  cache: RecordCache,
  { reportId, animalId, visitTime }: { reportId: string; animalId: string; visitTime: string },
): VisitReportRead[] {
  return listReports(cache, "animalId", animalId).filter(
    (report) =>
      report.id !== reportId &&
      report.signedAt !== null &&
      Date.parse(getVisitTime(cache, report)) <= Date.parse(visitTime),
  );
}
