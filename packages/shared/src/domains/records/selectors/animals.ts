import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead } from "../../../types/api";

/** An external animal is only an ancestor in a pedigree. */
export function isBookable(animal: AnimalRead): boolean {
  return !animal.deletedAt && !animal.deceasedOn && !animal.isExternal;
}

export function getAnimalClientId(cache: RecordCache, animalId: string): string | null {
  return cache.getRecord("animals", animalId)?.clientId ?? null;
}

/** By name, with the deceased ones last. */
export function listClientAnimals(cache: RecordCache, clientId: string): AnimalRead[] {
  return sortBy(cache.listByField("animals", "clientId", clientId), [
    (animal) => Number(animal.deceasedOn !== null),
    "name",
  ]);
}
