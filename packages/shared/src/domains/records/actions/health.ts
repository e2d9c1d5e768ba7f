import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildPatch,
  buildUpdateMutation,
} from "../../../offline/queue/mutationBuilders";
import { generateId } from "../../../offline/storage/ids";
import { getCurrentInstant } from "../../../time/time";
import type { AnimalRead, WeightEntryRead } from "../../../types/api";
import type { RecordFields, RecordPatch } from "../../../types/records";
import { isMeasuredBy, listWeightEntries, sortWeightEntries } from "../selectors/health";

const UNSIGNED_FIELDS = { signedAt: null, withdrawnByName: null, withdrawalReason: null };

type SignatureField = keyof typeof UNSIGNED_FIELDS;
type HealthFields = Omit<RecordFields<"healthRecords">, SignatureField>;
type WeightFields = Omit<
  RecordFields<"weightEntries">,
  SignatureField | "visitReportId" | "measuredAt" | "isBirthWeight"
>;
type NewWeightFields = WeightFields &
  Partial<Pick<WeightEntryRead, "visitReportId" | "measuredAt">>;
type RequiredHealthField = "id" | "animalId" | "kind" | "name" | "givenOn";

export function buildHealthRecordCreation(
  fields: Pick<HealthFields, RequiredHealthField> & Partial<HealthFields>,
): Mutation {
  return buildCreateMutation(
    "healthRecords",
    { batchNumber: null, result: null, nextDueOn: null, notes: "", visitReportId: null, ...fields },
    UNSIGNED_FIELDS,
  );
}

export function buildMedicineCreation(
  fields: Omit<RecordFields<"medicines">, SignatureField | "stoppedOn"> & { visitReportId: string },
): Mutation {
  return buildCreateMutation("medicines", fields, { ...UNSIGNED_FIELDS, stoppedOn: null });
}

/** Predicts the server's copy of the newest entry's weightKg to the animal. */
function buildAnimalWeightPatch(animalId: string, weightKg: number | undefined): RecordPatch {
  return buildPatch("animals", animalId, { weightKg: weightKg ?? null });
}

function buildWeightCreation(
  fields: NewWeightFields,
  { isBirthWeight, isNewest }: { isBirthWeight: boolean; isNewest: boolean },
): Mutation {
  const { request, recordPatches } = buildCreateMutation(
    "weightEntries",
    { visitReportId: null, measuredAt: null, ...fields },
    { ...UNSIGNED_FIELDS, isBirthWeight },
  );
  return {
    request: { ...request, body: { ...fields, occurredAt: getCurrentInstant() } },
    recordPatches: isNewest
      ? [...recordPatches, buildAnimalWeightPatch(fields.animalId, fields.weightKg)]
      : recordPatches,
  };
}

/** For an animal whose creation is queued together with it. */
export function buildBirthWeightRecording(fields: WeightFields): Mutation {
  return buildWeightCreation(fields, { isBirthWeight: true, isNewest: true });
}

/** As on the server, the first entry on the birth date that has no time is the birth weight. */
export function buildWeightRecording(cache: RecordCache, fields: NewWeightFields): Mutation {
  const { animalId, measuredOn, measuredAt = null, visitReportId } = fields;
  const entries = listWeightEntries(cache, animalId);
  const isBirthWeight =
    measuredOn === cache.getRecord("animals", animalId)?.birthDate &&
    !measuredAt &&
    !visitReportId &&
    !entries[0]?.isBirthWeight;
  const isNewest = entries.every(
    (entry) => !isBirthWeight && isMeasuredBy(entry, { measuredOn, measuredAt }),
  );
  return buildWeightCreation(fields, { isBirthWeight, isNewest });
}

/** Predicts that the server moves the birth weight and a stillbirth to a corrected birthDate. */
export function buildBirthDatePatches(
  cache: RecordCache,
  animal: AnimalRead,
  birthDate: string | null | undefined,
): RecordPatch[] {
  if (!birthDate || birthDate === animal.birthDate) return [];
  const patches = listWeightEntries(cache, animal.id)
    .filter(({ isBirthWeight }) => isBirthWeight)
    .map(({ id }) => buildPatch("weightEntries", id, { measuredOn: birthDate }));
  return animal.isStillborn
    ? [...patches, buildPatch("animals", animal.id, { deceasedOn: birthDate })]
    : patches;
}

export function buildWeightEntryUpdate(
  cache: RecordCache,
  entry: WeightEntryRead,
  fields: Partial<Pick<WeightEntryRead, "measuredOn" | "weightKg">>,
): Mutation | undefined {
  const entries = listWeightEntries(cache, entry.animalId);
  const newestEntry = sortWeightEntries(
    entries.map((other) => (other.id === entry.id ? { ...other, ...fields } : other)),
  ).at(-1);
  const changesNewest = entries.at(-1)?.id === entry.id || newestEntry?.id === entry.id;
  return buildUpdateMutation("weightEntries", entry, fields, {
    otherPatches: changesNewest
      ? [buildAnimalWeightPatch(entry.animalId, newestEntry?.weightKg)]
      : [],
  });
}

/**
 * Corrects the animal's last entry of that date. It adds an entry instead if that one is a report's
 * line, is the birth weight or has a time.
 */
export function buildDailyWeightRecording(
  cache: RecordCache,
  fields: Omit<WeightFields, "id">,
): Mutation | undefined {
  const entry = listWeightEntries(cache, fields.animalId)
    .filter(({ measuredOn }) => measuredOn === fields.measuredOn)
    .at(-1);
  return entry && !entry.visitReportId && !entry.isBirthWeight && !entry.measuredAt
    ? buildWeightEntryUpdate(cache, entry, { weightKg: fields.weightKg })
    : buildWeightRecording(cache, { id: generateId(), ...fields });
}

/** Predicts the animal's weightKg after entry has been deleted or withdrawn. */
export function buildWeightRemovalPatches(
  cache: RecordCache,
  entry: WeightEntryRead,
): RecordPatch[] {
  const entries = listWeightEntries(cache, entry.animalId);
  const isAnimalWeight =
    entries.at(-1)?.id === entry.id &&
    cache.getRecord("animals", entry.animalId)?.weightKg === entry.weightKg;
  return isAnimalWeight ? [buildAnimalWeightPatch(entry.animalId, entries.at(-2)?.weightKg)] : [];
}

export function buildWeightEntryDeletion(cache: RecordCache, entry: WeightEntryRead): Mutation {
  return buildDeleteMutation("weightEntries", entry.id, buildWeightRemovalPatches(cache, entry));
}
