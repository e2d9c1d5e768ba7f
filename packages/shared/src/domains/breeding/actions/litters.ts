import { compact, pickBy } from "es-toolkit";

import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildUpdateMutation } from "../../../offline/queue/mutationBuilders";
import { generateId } from "../../../offline/storage/ids";
import type { AnimalRead, CollarColor, LitterRead } from "../../../types/api";
import { buildAnimalCreation } from "../../records/actions/animals";
import {
  buildBirthDatePatches,
  buildBirthWeightRecording,
  buildWeightRecording,
} from "../../records/actions/health";
import { getCollarColor } from "../rules/collars";
import { getMeasurementTime, type LitterWeightsValues } from "../schemas/litterWeights";
import {
  getLitterBreed,
  getYoungRowInput,
  type BirthValues,
  type YoungValues,
} from "../schemas/young";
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
  return cache.listByField("animals", "litterId", litter.id).flatMap((animal) => {
    const changes = pickBy(newFields, (_value, name) => animal[name] === previousFields[name]);
    const otherPatches = buildBirthDatePatches(cache, animal, changes.birthDate);
    return buildUpdateMutation("animals", animal, changes, { otherPatches }) ?? [];
  });
}

type Newborn = YoungValues["young"][number] &
  Partial<Pick<AnimalRead, "birthTime" | "isStillborn" | "deceasedOn">>;

/** Creates each of the young with its birth weight. The litter's bornOn is that of its firstborn. */
export function buildBirthRecording(
  { litter, species, young: siblings }: LitterSummary,
  { bornOn, breed, young }: Omit<YoungValues, "young"> & { young: Newborn[] },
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
      grams !== null &&
        buildBirthWeightRecording({
          id: generateId(),
          animalId: id,
          measuredOn: bornOn,
          weightKg: grams / 1000,
        }),
    ];
  });
  const isFirstborn = siblings.length === 0 || !litter.bornOn || bornOn < litter.bornOn;
  return compact([isFirstborn && buildUpdateMutation("litters", litter, { bornOn }), ...creations]);
}

/** The collar's colour, unless a sibling has that name. A stillborn animal gets a number. */
export function getNewbornName(
  { species, young }: LitterSummary,
  { collarColor, isStillborn }: BirthValues,
): string {
  const colorName = collarColor && !isStillborn && t(`whelping.colors.${collarColor}`);
  return colorName && young.every(({ name }) => name !== colorName)
    ? colorName
    : getYoungRowInput(species, young).name;
}

export function buildSingleBirthRecording(summary: LitterSummary, values: BirthValues): Mutation[] {
  const { bornOn, ...fields } = values;
  const newborn = {
    ...fields,
    name: getNewbornName(summary, values),
    coatColor: null,
    ...(fields.isStillborn && { collarColor: null, deceasedOn: bornOn }),
  };
  return buildBirthRecording(summary, {
    bornOn,
    breed: getLitterBreed(summary) || null,
    young: [newborn],
  });
}

/** An animal that is named after its collar is renamed after the new one. */
export function buildCollarChange(
  animal: AnimalRead,
  collarColor: CollarColor | null,
): Mutation | undefined {
  const previousColor = getCollarColor(animal);
  const isNamedAfterCollar = previousColor && animal.name === t(`whelping.colors.${previousColor}`);
  const name =
    isNamedAfterCollar && collarColor ? t(`whelping.colors.${collarColor}`) : animal.name;
  return buildUpdateMutation("animals", animal, { collarColor, name });
}

/** Always adds entries, so that no earlier weight is lost. */
export function buildLitterWeighing(
  cache: RecordCache,
  values: LitterWeightsValues,
  timezone: string,
): Mutation[] {
  const time = getMeasurementTime(values, timezone);
  return Object.entries(values.gramsByAnimalId).flatMap(([animalId, grams]) =>
    grams === null
      ? []
      : buildWeightRecording(cache, {
          id: generateId(),
          animalId,
          ...time,
          weightKg: grams / 1000,
        }),
  );
}
