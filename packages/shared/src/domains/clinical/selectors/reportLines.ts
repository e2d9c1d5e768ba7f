import { pick, sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { SeenLine } from "../../../types/api";
import type { RecordOf } from "../../../types/records";

export const LINE_COLLECTIONS = ["healthRecords", "medicines", "weightEntries"] as const;

export type LineCollection = (typeof LINE_COLLECTIONS)[number];
export type ReportLine = RecordOf<LineCollection>;

/** Everything in a report besides its text. */
export type ReportContents = { [C in LineCollection | "media"]: RecordOf<C>[] };

export function getReportContents(cache: RecordCache, reportId: string): ReportContents {
  return {
    healthRecords: sortBy(cache.listByField("healthRecords", "visitReportId", reportId), ["id"]),
    medicines: sortBy(cache.listByField("medicines", "visitReportId", reportId), ["id"]),
    weightEntries: sortBy(cache.listByField("weightEntries", "visitReportId", reportId), ["id"]),
    media: sortBy(cache.listByField("media", "visitReportId", reportId), ["id"]),
  };
}

export function listWithdrawnLines(cache: RecordCache, reportId: string): ReportLine[] {
  return LINE_COLLECTIONS.flatMap((collection) => cache.listDeletedRecords(collection)).filter(
    (line) => line.visitReportId === reportId && line.withdrawalReason !== null,
  );
}

export function hasReportLines(contents: ReportContents): boolean {
  return LINE_COLLECTIONS.some((collection) => contents[collection].length > 0);
}

interface SeenContents {
  seenLines: Record<string, SeenLine>;
  seenAttachmentIds: string[];
}

/** The part of a signature from which the server detects a concurrent change to contents. */
export function buildSeenContents(contents: ReportContents): SeenContents {
  const seenLines: SeenContents["seenLines"] = {};
  for (const record of contents.healthRecords)
    seenLines[record.id] = pick(record, ["name", "givenOn", "batchNumber", "nextDueOn"]);
  for (const medicine of contents.medicines)
    seenLines[medicine.id] = pick(medicine, ["name", "directions", "quantity", "endsOn"]);
  for (const entry of contents.weightEntries) seenLines[entry.id] = pick(entry, ["weightKg"]);
  return { seenLines, seenAttachmentIds: contents.media.map(({ id }) => id) };
}
