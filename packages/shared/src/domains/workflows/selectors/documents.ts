/** The PDFs about an animal. Each kind also has an entry in the server's DOCUMENT_TYPES. */
import type { TranslationKey } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { DocumentContents } from "../../../offline/session/documentContents";
import type { AnimalRead, ClientRead, DocumentKind } from "../../../types/api";
import { getPedigree, listAncestors } from "../../breeding/selectors/pedigree";

export interface AnimalDocument {
  kind: DocumentKind;
  animal: AnimalRead;
  /** What it is about: the animal itself, or a record of it, such as a report. */
  recordId: string;
}

type RecordFilters = Exclude<DocumentContents, "all">;

interface DocumentType {
  title: TranslationKey;
  /** Its name beside other documents. Defaults to title. */
  choiceLabel?: TranslationKey;
  /** Tells the sender what is included. */
  description: TranslationKey;
  /** Confirmed before emailing a document that is not written for the owner. */
  emailWarning?: TranslationKey;
  getPath: (recordId: string) => string;
  getContents: (cache: RecordCache, document: AnimalDocument) => RecordFilters;
  /** Defaults to the animal's current client. */
  getClientId?: (cache: RecordCache, recordId: string) => string | null | undefined;
}

function getRecordContents(cache: RecordCache, { animal }: AnimalDocument): RecordFilters {
  return {
    animals: ({ id }) =>
      [animal, ...listAncestors(getPedigree(cache, animal))].some((shown) => shown.id === id),
    healthRecords: ({ animalId, kind }) =>
      animalId === animal.id ||
      (kind === "health_test" && [animal.damId, animal.sireId].includes(animalId)),
    media: ({ id }) => animal.litterId !== null && id === animal.profileMediaId,
    organisations: () => true,
    weightEntries: ({ animalId }) => animalId === animal.id,
  };
}

function getPlanContents(cache: RecordCache, { animal, recordId }: AnimalDocument): RecordFilters {
  const sessions = cache.listByField("sessions", "planId", recordId);
  return {
    treatmentPlans: ({ id }) => id === recordId,
    sessions: ({ planId }) => planId === recordId,
    appointments: ({ id }) => sessions.some(({ appointmentId }) => appointmentId === id),
    animals: ({ id }) => id === animal.id,
  };
}

export const DOCUMENT_TYPES: Record<DocumentKind, DocumentType> = {
  animal_record: {
    title: "documents.record.title",
    description: "documents.record.description",
    getPath: (animalId) => `/animals/${animalId}/pdf`,
    getContents: getRecordContents,
  },
  full_history: {
    title: "documents.history.title",
    description: "documents.history.description",
    getPath: (animalId) => `/animals/${animalId}/history/pdf`,
    getContents: (cache, document) => ({
      ...getRecordContents(cache, document),
      medicines: ({ animalId }) => animalId === document.recordId,
      visitReports: ({ animalId }) => animalId === document.recordId,
      treatmentPlans: ({ animalId }) => animalId === document.recordId,
      sessions: ({ planId }) =>
        cache.getRecord("treatmentPlans", planId)?.animalId === document.recordId,
    }),
  },
  stay_diary: {
    title: "documents.diary.title",
    description: "documents.diary.description",
    getPath: (stayId) => `/stays/${stayId}/pdf`,
    getContents: (_cache, { animal, recordId }) => ({
      stays: ({ id }) => id === recordId,
      animals: ({ id }) => id === animal.id,
      diaryEntries: ({ stayId }) => stayId === recordId,
      media: ({ stayId }) => stayId === recordId,
    }),
    getClientId: (cache, stayId) => cache.getRecord("stays", stayId)?.clientId,
  },
  vaccination_certificate: {
    title: "documents.certificate.title",
    description: "documents.certificate.description",
    getPath: (animalId) => `/animals/${animalId}/certificate/pdf`,
    getContents: (_cache, { recordId }) => ({
      animals: ({ id }) => id === recordId,
      healthRecords: ({ animalId }) => animalId === recordId,
      visitReports: ({ animalId }) => animalId === recordId,
    }),
  },
  plan_for_owner: {
    title: "treatmentPlans.title",
    choiceLabel: "treatmentPlans.share.owner",
    description: "treatmentPlans.share.ownerDescription",
    getPath: (planId) => `/treatment-plans/${planId}/pdf?audience=owner`,
    getContents: getPlanContents,
  },
  plan_for_vet: {
    title: "treatmentPlans.share.vetTitle",
    choiceLabel: "treatmentPlans.share.vet",
    description: "treatmentPlans.share.vetDescription",
    emailWarning: "treatmentPlans.share.vetEmailWarning",
    getPath: (planId) => `/treatment-plans/${planId}/pdf?audience=vet`,
    getContents: getPlanContents,
  },
  visit_report: {
    title: "visitReports.title",
    description: "documents.reportDescription",
    getPath: (reportId) => `/visit-reports/${reportId}/pdf`,
    getContents: (_cache, { recordId }) => ({
      visitReports: ({ id }) => id === recordId,
      healthRecords: ({ visitReportId }) => visitReportId === recordId,
      medicines: ({ visitReportId }) => visitReportId === recordId,
      weightEntries: ({ visitReportId }) => visitReportId === recordId,
      media: ({ visitReportId }) => visitReportId === recordId,
    }),
    getClientId: (cache, reportId) => cache.getRecord("visitReports", reportId)?.clientId,
  },
};

export function findRecipient(
  cache: RecordCache,
  { kind, animal, recordId }: AnimalDocument,
): ClientRead | undefined {
  const { getClientId } = DOCUMENT_TYPES[kind];
  const clientId = getClientId ? getClientId(cache, recordId) : animal.clientId;
  const client = cache.getRecord("clients", clientId);
  return client?.deletedAt || animal.deletedAt ? undefined : client;
}

export function getDocumentContents(cache: RecordCache, document: AnimalDocument): RecordFilters {
  return {
    clients: ({ id }) => id === findRecipient(cache, document)?.id,
    ...DOCUMENT_TYPES[document.kind].getContents(cache, document),
  };
}
