import { compact, pickBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildUpdateMutation } from "../../../offline/queue/mutationBuilders";
import { generateId } from "../../../offline/storage/ids";
import type { AnimalRead, LitterRead } from "../../../types/api";
import { buildAnimalCreation } from "../../records/actions/animals";
import { buildDailyWeightRecording } from "../../records/actions/health";
import type { LitterWeightsValues } from "../schemas/litterWeights";
import type { YoungValues } from "../schemas/young";
import type { LitterSummary } from "../selectors/litters";

type InheritedFields = Pick<AnimalRead, "damId" | "sireId" | "birthDate">;

function getInheritedFields({ damId, sireId, bornOn }: LitterRead): InheritedFields {
  return { damId, sireId, birthDate: bornOn };
}

/** Propagates a litter's new dam, sire or birth date to the young that still have the old value. */
export function buildYoungUpdates(
  cache: RecordCache,
  litter: LitterRead,
  fields: Partial<LitterRead>,
): Mutation[] {
  const previousFields = getInheritedFields(litter);
  const newFields = getInheritedFields({ ...litter, ...fields });
  return compact(
    cache.listByField("animals", "litterId", litter.id).map((animal) =>
      buildUpdateMutation(
        "animals",
        animal,
        pickBy(newFields, (_value, name) => animal[name] === previousFields[name]),
      ),
    ),
  );
}

function buildGramsRecording(
  cache: RecordCache,
  animalId: string,
  measuredOn: string,
  grams: number | null,
): Mutation | undefined {
  if (grams === null) return undefined;
  return buildDailyWeightRecording(cache, { animalId, measuredOn, weightKg: grams / 1000 });
}

/** Sets the litter's birth date, and creates each of the young with its birth weight. */
export function buildBirthRecording(
  cache: RecordCache,
  { litter, species }: LitterSummary,
  { bornOn, breed, young }: YoungValues,
): Mutation[] {
  const sharedFields = {
    ...getInheritedFields({ ...litter, bornOn }),
    clientId: null,
    litterId: litter.id,
    species,
    breed,
  };
  const creations = young.flatMap(({ grams, ...fields }) => {
    const id = generateId();
    return [
      buildAnimalCreation({ id, ...sharedFields, ...fields }),
      buildGramsRecording(cache, id, bornOn, grams),
    ];
  });
  return compact([
    buildUpdateMutation("litters", litter, { bornOn }),
    ...buildYoungUpdates(cache, litter, { bornOn }),
    ...creations,
  ]);
}

export function buildLitterWeighing(
  cache: RecordCache,
  { measuredOn, gramsByAnimalId }: LitterWeightsValues,
): Mutation[] {
  return compact(
    Object.entries(gramsByAnimalId).map(([animalId, grams]) =>
      buildGramsRecording(cache, animalId, measuredOn, grams),
    ),
  );
}
