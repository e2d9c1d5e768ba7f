import { z } from "zod";

import {
  createEnumField,
  dateField,
  longTextField,
  nameField,
  optionalDateField,
  optionalLineField,
  optionalShortTextField,
} from "../../../forms/fields";
import { createWeightField, formatWeightInput } from "../../../forms/weights";
import { t } from "../../../i18n/translate";
import type { Species, Sex, AnimalCreate, AnimalRead, WeightUnit } from "../../../types/api";
import { areDatesOrdered, isPastOrSavedDate, isPlausibleWeight } from "../rules/plausibility";

export const SPECIES = ["dog", "cat", "rabbit", "bird", "horse", "other"] as const;
export const SEXES = ["m", "f", "unknown"] as const;

const animalFields = z.object({
  name: nameField,
  species: createEnumField<Species>(),
  breed: optionalShortTextField,
  sex: createEnumField<Sex>(),
  birthDate: optionalDateField,
  weightKg: createWeightField(),
  microchip: optionalShortTextField,
  alertText: optionalLineField,
  notes: longTextField,
  isNeutered: z.boolean().nullable(),
  coatColor: optionalShortTextField,
  vetContact: optionalLineField,
  keptAtAddress: optionalLineField,
  registrationNumber: optionalShortTextField,
  deceasedOn: optionalDateField,
}) satisfies z.ZodType<AnimalCreate>;

export type AnimalInput = z.input<typeof animalFields>;
export type AnimalValues = z.output<typeof animalFields>;

export function createAnimalSchema(today: string, savedAnimal?: AnimalRead): typeof animalFields {
  return animalFields
    .extend({ weightKg: createWeightField(savedAnimal?.weightKg) })
    .refine(({ birthDate }) => isPastOrSavedDate(birthDate, today, savedAnimal?.birthDate), {
      path: ["birthDate"],
      message: t("animals.validation.futureDate"),
    })
    .refine(({ deceasedOn }) => isPastOrSavedDate(deceasedOn, today, savedAnimal?.deceasedOn), {
      path: ["deceasedOn"],
      message: t("animals.validation.futureDate"),
    })
    .refine(
      ({ birthDate, deceasedOn }) =>
        (birthDate === savedAnimal?.birthDate && deceasedOn === savedAnimal.deceasedOn) ||
        areDatesOrdered(birthDate, deceasedOn),
      { path: ["deceasedOn"], message: t("animals.validation.beforeBirth") },
    )
    .refine(({ weightKg }) => isPlausibleWeight(weightKg, savedAnimal?.weightKg), {
      path: ["weightKg"],
      message: t("validation.weightTooLow"),
    });
}

export function createDeathSchema(
  birthDate: string | null,
  today: string,
): z.ZodObject<{ deceasedOn: typeof dateField }> {
  return z.object({
    deceasedOn: dateField
      .refine((date) => areDatesOrdered(date, today), t("animals.validation.futureDate"))
      .refine((date) => areDatesOrdered(birthDate, date), t("animals.validation.beforeBirth")),
  });
}

export function getAnimalInput(
  animal: Partial<AnimalRead> | undefined,
  weightUnit: WeightUnit,
): AnimalInput {
  return {
    name: animal?.name ?? "",
    species: animal?.species ?? "dog",
    breed: animal?.breed ?? "",
    sex: animal?.sex ?? "unknown",
    birthDate: animal?.birthDate ?? "",
    weightKg: formatWeightInput(animal?.weightKg, weightUnit),
    microchip: animal?.microchip ?? "",
    alertText: animal?.alertText ?? "",
    notes: animal?.notes ?? "",
    isNeutered: animal?.isNeutered ?? null,
    coatColor: animal?.coatColor ?? "",
    keptAtAddress: animal?.keptAtAddress ?? "",
    vetContact: animal?.vetContact ?? "",
    registrationNumber: animal?.registrationNumber ?? "",
    deceasedOn: animal?.deceasedOn ?? "",
  };
}
