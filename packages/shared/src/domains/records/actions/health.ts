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
import type { WeightEntryRead } from "../../../types/api";
import type { RecordFields, RecordPatch } from "../../../types/records";
import { listWeightEntries, sortWeightEntries } from "../selectors/health";

type HealthFields = Omit<RecordFields<"healthRecords">, "signedAt">;
type WeightFields = Omit<RecordFields<"weightEntries">, "signedAt" | "visitReportId">;
type RequiredHealthField = "id" | "animalId" | "kind" | "name" | "givenOn";

export function buildHealthRecordCreation(
  fields: Pick<HealthFields, RequiredHealthField> & Partial<HealthFields>,
): Mutation {
  return buildCreateMutation(
    "healthRecords",
    { batchNumber: null, nextDueOn: null, notes: "", visitReportId: null, ...fields },
    { signedAt: null },
  );
}

/** Predicts the server's copy of the newest entry's weightKg to the animal. */
function buildAnimalWeightPatch(animalId: string, weightKg: number | undefined): RecordPatch {
  return buildPatch("animals", animalId, { weightKg: weightKg ?? null });
}

export function buildWeightRecording(
  cache: RecordCache,
  fields: WeightFields & { visitReportId?: string | null },
): Mutation {
  const { animalId, measuredOn, weightKg } = fields;
  const { request, recordPatches } = buildCreateMutation(
    "weightEntries",
    { visitReportId: null, ...fields },
    { signedAt: null },
  );
  const isNewest = listWeightEntries(cache, animalId).every(
    (entry) => entry.measuredOn <= measuredOn,
  );
  return {
    request: { ...request, body: { ...fields, occurredAt: getCurrentInstant() } },
    recordPatches: isNewest
      ? [...recordPatches, buildAnimalWeightPatch(animalId, weightKg)]
      : recordPatches,
  };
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

/** Corrects the animal's entry of that date, unless it is a report's line. Adds an entry otherwise. */
export function buildDailyWeightRecording(
  cache: RecordCache,
  fields: Omit<WeightFields, "id">,
): Mutation | undefined {
  const entry = listWeightEntries(cache, fields.animalId)
    .filter(({ measuredOn, visitReportId }) => measuredOn === fields.measuredOn && !visitReportId)
    .at(-1);
  return entry
    ? buildWeightEntryUpdate(cache, entry, { weightKg: fields.weightKg })
    : buildWeightRecording(cache, { id: generateId(), ...fields });
}

export function buildWeightEntryDeletion(cache: RecordCache, entry: WeightEntryRead): Mutation {
  const entries = listWeightEntries(cache, entry.animalId);
  const isAnimalWeight =
    entries.at(-1)?.id === entry.id &&
    cache.getRecord("animals", entry.animalId)?.weightKg === entry.weightKg;
  return buildDeleteMutation(
    "weightEntries",
    entry.id,
    isAnimalWeight ? [buildAnimalWeightPatch(entry.animalId, entries.at(-2)?.weightKg)] : [],
  );
}
