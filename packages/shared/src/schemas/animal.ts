import { z } from "zod";

import type { AnimalCreate, AnimalRead } from "../types/api";
import {
  longTextField,
  nameField,
  optionalDateField,
  optionalLineField,
  optionalShortTextField,
  optionalWeightField,
} from "./fields";

export const SPECIES = ["dog", "cat", "rabbit", "bird", "horse", "other"] as const;
export const SEXES = ["m", "f", "unknown"] as const;

export const animalSchema = z.object({
  name: nameField,
  species: z.enum(SPECIES),
  breed: optionalShortTextField,
  sex: z.enum(SEXES),
  birthDate: optionalDateField,
  weightKg: optionalWeightField,
  microchip: optionalShortTextField,
  alertText: optionalLineField,
  notes: longTextField,
}) satisfies z.ZodType<AnimalCreate>;

export type AnimalInput = z.input<typeof animalSchema>;
export type AnimalValues = z.output<typeof animalSchema>;

export function getAnimalInput(animal?: Partial<AnimalRead>): AnimalInput {
  return {
    name: animal?.name ?? "",
    species: animal?.species ?? "dog",
    breed: animal?.breed ?? "",
    sex: animal?.sex ?? "unknown",
    birthDate: animal?.birthDate ?? "",
    weightKg: String(animal?.weightKg ?? ""),
    microchip: animal?.microchip ?? "",
    alertText: animal?.alertText ?? "",
    notes: animal?.notes ?? "",
  };
}
