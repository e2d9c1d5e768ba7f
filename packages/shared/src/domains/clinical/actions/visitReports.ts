import { pick } from "es-toolkit";

import { buildLinkedSessionPatches } from "./planSessions";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCommandMutation,
  buildCreateMutation,
  buildDeleteMutation,
  buildDeletionPatch,
  buildPatch,
  pickChangedFields,
} from "../../../offline/queue/mutationBuilders";
import { getCurrentInstant } from "../../../time/time";
import type { RecordPatch } from "../../../types/records";
import { buildWeightEntryDeletion } from "../../records/actions/health";
import { getAnimalClientId } from "../../records/selectors/animals";
import { REPORT_TEXT_FIELDS, type ReportText } from "../schemas/visitReport";
import { buildSignedDetails } from "../selectors/reportDetails";
import {
  buildSeenContents,
  getReportContents,
  LINE_COLLECTIONS,
  type ReportContents,
} from "../selectors/reportLines";
import type { ReportLinks } from "../selectors/visitReports";

type ReportInput = ReportLinks & ReportText & { id: string };

/** A copy of an earlier draft passes createdAt, which unlike occurredAt gets no clock correction. */
export function buildReportCreation(
  cache: RecordCache,
  fields: ReportInput & { createdAt?: string },
  authorId: string,
): Mutation {
  const body = { ...fields, occurredAt: getCurrentInstant() };
  const creation = buildCreateMutation("visitReports", fields, {
    authorId,
    signedAt: null,
    signedById: null,
    signedDetails: null,
    clientId: getAnimalClientId(cache, fields.animalId),
  });
  return { ...creation, request: { ...creation.request, body } };
}

function buildAppointmentDonePatches(cache: RecordCache, report: ReportLinks): RecordPatch[] {
  const appointment = cache.getRecord("appointments", report.appointmentId);
  if (appointment?.status !== "booked" || appointment.animalId !== report.animalId) return [];
  return [
    buildPatch("appointments", appointment.id, { status: "done" }),
    ...buildLinkedSessionPatches(cache, appointment, "done"),
  ];
}

/** report's text is sent as baseValues, from which the server detects a concurrent edit. */
export function buildReportSignature(
  cache: RecordCache,
  report: ReportInput,
  text: ReportText,
  signedById: string,
  contents: ReportContents = getReportContents(cache, report.id),
): Mutation {
  const signedAt = getCurrentInstant();
  const signedDetails = buildSignedDetails(cache, report, { signedAt, signedById });
  const ownChanges = pickChangedFields<ReportText>(report, text);
  const signature = buildCommandMutation(
    "sign",
    {
      ...text,
      ...buildSeenContents(contents),
      baseValues: pick(report, REPORT_TEXT_FIELDS),
      occurredAt: signedAt,
    },
    [
      buildPatch("visitReports", report.id, { ...ownChanges, signedAt, signedById, signedDetails }),
      ...buildAppointmentDonePatches(cache, report),
      ...LINE_COLLECTIONS.flatMap((collection) =>
        contents[collection].map(({ id }) => buildPatch(collection, id, { signedAt })),
      ),
    ],
  );
  return { ...signature, isDestructive: true };
}

export function buildReportDeletion(cache: RecordCache, reportId: string): Mutation {
  const { healthRecords, medicines, weightEntries, media } = getReportContents(cache, reportId);
  return buildDeleteMutation("visitReports", reportId, [
    ...media.map(({ id }) => buildDeletionPatch("media", id)),
    ...healthRecords.map(({ id }) => buildDeletionPatch("healthRecords", id)),
    ...medicines.map(({ id }) => buildDeletionPatch("medicines", id)),
    ...weightEntries.flatMap((entry) => buildWeightEntryDeletion(cache, entry).recordPatches),
  ]);
}
