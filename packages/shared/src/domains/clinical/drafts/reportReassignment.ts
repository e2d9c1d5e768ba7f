/** Corrects a draft that was written for the wrong animal. A report's animalId is immutable. */
import { pick } from "es-toolkit";

import { ReportDraft } from "./ReportDraft";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import type { Workspace } from "../../../offline/session/Workspace";
import { generateId } from "../../../offline/storage/ids";
import type { LocalFile } from "../../../offline/uploads/UploadQueue";
import { toLocalDate } from "../../../time/time";
import type { MediaRead, VisitReportRead } from "../../../types/api";
import {
  buildHealthRecordCreation,
  buildMedicineCreation,
  buildWeightRecording,
} from "../../records/actions/health";
import { buildMediaCreation } from "../../records/actions/media";
import { buildReportCreation } from "../actions/visitReports";
import { reportTextSchema } from "../schemas/visitReport";
import type { ReportContents } from "../selectors/reportLines";
import { getVisitTime } from "../selectors/visitReports";

/** The booked appointment of animalId on the date of report's appointment. */
function findAppointmentId(
  cache: RecordCache,
  report: VisitReportRead,
  animalId: string,
): string | null {
  const appointment = cache.getRecord("appointments", report.appointmentId);
  const location = cache.getRecord("locations", appointment?.locationId);
  if (!appointment || !location) return null;
  const date = toLocalDate(appointment.start, location.timezone);
  const sameDayAppointment = cache
    .listByField("appointments", "animalId", animalId)
    .find(
      ({ status, start }) => status === "booked" && toLocalDate(start, location.timezone) === date,
    );
  return sameDayAppointment?.id ?? null;
}

function buildLineCopies(
  cache: RecordCache,
  { healthRecords, medicines, weightEntries }: ReportContents,
  links: { animalId: string; visitReportId: string },
): Mutation[] {
  return [
    ...healthRecords.map((record) =>
      buildHealthRecordCreation({
        id: generateId(),
        ...links,
        ...pick(record, ["kind", "name", "givenOn", "batchNumber", "nextDueOn", "notes"]),
      }),
    ),
    ...medicines.map((medicine) =>
      buildMedicineCreation({
        id: generateId(),
        ...links,
        ...pick(medicine, ["name", "directions", "quantity", "startsOn", "endsOn"]),
      }),
    ),
    ...weightEntries.map((entry) =>
      buildWeightRecording(cache, {
        id: generateId(),
        ...links,
        ...pick(entry, ["weightKg", "measuredOn"]),
      }),
    ),
  ];
}

async function copyFiles(
  { mediaFiles, uploadQueue }: Workspace,
  attachments: readonly MediaRead[],
): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  for (const media of attachments)
    files.push(await uploadQueue.importFile(await mediaFiles.fetchUri(media, "original"), media));
  return files;
}

/**
 * Replaces report with a copy for animalId, and returns the copy's id. It rejects, and queues
 * nothing, if an attachment is not on the device and cannot be downloaded.
 */
export async function reassignReport(
  workspace: Workspace,
  report: VisitReportRead,
  animalId: string,
): Promise<string> {
  const { cache, userId } = workspace;
  const draft = new ReportDraft(workspace, report.id, report);
  const text = reportTextSchema.parse(draft.loadText());
  const contents = draft.getContents();
  const files = await copyFiles(workspace, contents.media);

  const id = generateId();
  const appointmentId = findAppointmentId(cache, report, animalId);
  const createdAt = getVisitTime(cache, report);
  const links = { animalId, visitReportId: id };
  await workspace.saveMutations(
    buildReportCreation(
      cache,
      { id, animalId, appointmentId, followUpOfId: null, createdAt, ...text },
      userId,
    ),
    ...buildLineCopies(cache, contents, links),
    ...files.map((file) => buildMediaCreation(file, links)),
  );
  await draft.deleteReport();
  return id;
}
