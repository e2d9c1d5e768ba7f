import { pick } from "es-toolkit";

import { buildLinkedSessionPatches } from "./planSessions";
import type { RecordPatch } from "../../../types/records";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCommandMutation,
  buildCreateMutation,
  buildDeleteMutation,
  buildDeletionPatch,
  buildPatch,
} from "../../../offline/queue/mutationBuilders";
import { getCurrentInstant } from "../../../time/time";
import { REPORT_TEXT_FIELDS, type ReportText } from "../schemas/visitReport";
import type { ReportLinks } from "../selectors/visitReports";

type ReportInput = ReportLinks & ReportText & { id: string };

export function buildReportCreation(fields: ReportInput, authorId: string): Mutation {
  return buildCreateMutation("visitReports", fields, {
    authorId,
    signedAt: null,
    signedById: null,
  });
}

function buildAppointmentDonePatches(cache: RecordCache, report: ReportLinks): RecordPatch[] {
  const appointment = cache.getRecord("appointments", report.appointmentId);
  if (appointment?.status !== "booked" || appointment.animalId !== report.animalId) return [];
  return [
    buildPatch("appointments", appointment.id, { status: "done" }),
    ...buildLinkedSessionPatches(cache, appointment, "done"),
  ];
}

/** report must hold the text that the signer started from, so the server can keep any other. */
export function buildReportSignature(
  cache: RecordCache,
  report: ReportInput,
  text: ReportText,
  signedById: string,
): Mutation {
  const signedAt = getCurrentInstant();
  return buildCommandMutation(
    "sign",
    { ...text, baseValues: pick(report, REPORT_TEXT_FIELDS), occurredAt: signedAt },
    [
      buildPatch("visitReports", report.id, { ...text, signedAt, signedById }),
      ...buildAppointmentDonePatches(cache, report),
    ],
  );
}

export function buildReportDeletion(cache: RecordCache, reportId: string): Mutation {
  const attachments = cache.listByField("media", "visitReportId", reportId);
  return buildDeleteMutation(
    "visitReports",
    reportId,
    attachments.map(({ id }) => buildDeletionPatch("media", id)),
  );
}
