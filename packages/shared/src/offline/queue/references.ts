import { isString } from "es-toolkit";

import type { Mutation } from "./mutation";
import type { AppointmentRead } from "../../types/api";
import type { AnyRecord, CollectionName, RecordOf, RecordPatch } from "../../types/records";

/**
 * The effect of discarding the referenced record's creation: "required" also discards the mutation
 * that holds the reference, and "optional" only clears the field.
 */
type ReferenceKind = "required" | "optional";

/** No queued mutation creates an organisation or a user, so their ids are not dependencies. */
type AccountField = "orgId" | "userId" | "authorId" | `${string}UserId` | `${string}ById`;

type ReferenceField<C extends CollectionName> = Exclude<
  Extract<keyof RecordOf<C>, `${string}Id`>,
  AccountField
>;

/** The type requires an entry for every collection, and for each field whose name ends in "Id". */
const REFERENCES: { [C in CollectionName]: Record<ReferenceField<C>, ReferenceKind> } = {
  animals: {
    clientId: "required",
    buyerId: "required",
    damId: "optional",
    sireId: "optional",
    profileMediaId: "optional",
    litterId: "optional",
    mergedIntoId: "required",
  },
  appointments: {
    locationId: "required",
    animalId: "required",
    clientId: "optional",
    seriesId: "optional",
  },
  bookingRequests: {
    locationId: "required",
    groupId: "optional",
    appointmentId: "required",
    stayId: "required",
  },
  boxes: { locationId: "required" },
  charges: {
    clientId: "required",
    locationId: "required",
    animalId: "optional",
    stayId: "optional",
    appointmentId: "optional",
  },
  clients: { mergedIntoId: "required" },
  diaryEntries: { stayId: "required", mediaId: "optional" },
  healthRecords: { animalId: "required", visitReportId: "required" },
  litterBuyers: { litterId: "required", clientId: "required", animalId: "optional" },
  litters: { damId: "required", sireId: "optional" },
  locations: {},
  media: {
    animalId: "required",
    pairId: "required",
    appointmentId: "optional",
    visitReportId: "required",
    planId: "required",
    sessionId: "required",
    stayId: "required",
  },
  medicines: { animalId: "required", visitReportId: "required" },
  memberships: {},
  organisations: { logoId: "optional" },
  payments: {
    clientId: "required",
    locationId: "required",
    animalId: "optional",
    stayId: "optional",
  },
  reportTemplates: {},
  sessions: { planId: "required", appointmentId: "optional" },
  stays: { animalId: "required", boxId: "required", clientId: "optional", seriesId: "optional" },
  textConflicts: { recordId: "required" },
  timeOff: { locationId: "required" },
  treatmentPlans: { animalId: "required" },
  treatmentTypes: {},
  visitReports: {
    animalId: "required",
    clientId: "optional",
    appointmentId: "optional",
    followUpOfId: "optional",
  },
  weightEntries: { animalId: "required", visitReportId: "required" },
};

export function isOptionalReference(collection: CollectionName, fieldName: string): boolean {
  const kindsByField: Record<string, ReferenceKind> = REFERENCES[collection];
  return kindsByField[fieldName] === "optional";
}

function listPatchReferences({ collection, fields }: RecordPatch): string[] {
  const referencedIds = Object.entries(fields)
    .filter(([fieldName]) => fieldName in REFERENCES[collection])
    .map(([, value]): unknown => value)
    .filter(isString);
  if (collection !== "appointments") return referencedIds;

  const { items = [] } = fields as Partial<AppointmentRead>;
  return [...referencedIds, ...items.map((item) => item.treatmentTypeId)];
}

/**
 * The records that the request needs on the server: its target, and the references of the target and
 * of each record that it creates. The other patches only predict the server's side effects.
 */
export function listReferencedIds({ recordPatches, otherReferencedIds = [] }: Mutation): string[] {
  const [targetPatch, ...otherPatches] = recordPatches;
  const sentPatches = [targetPatch, ...otherPatches.filter((patch) => patch.isCreation)];
  return [targetPatch.id, ...sentPatches.flatMap(listPatchReferences), ...otherReferencedIds];
}

export function refersToAny(mutation: Mutation, recordIds: readonly string[]): boolean {
  return listReferencedIds(mutation).some((referencedId) => recordIds.includes(referencedId));
}

export function listRequiredIds(collection: CollectionName, record: AnyRecord): string[] {
  const kindsByField: Record<string, ReferenceKind> = REFERENCES[collection];
  return Object.entries(record).flatMap(([fieldName, value]) =>
    kindsByField[fieldName] === "required" && isString(value) ? value : [],
  );
}
