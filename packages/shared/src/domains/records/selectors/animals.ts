import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead } from "../../../types/api";
import { PARENT_FIELDS, PARENT_ROLES, type ParentRole } from "../rules/ancestry";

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

export function listLivingClientAnimals(cache: RecordCache, clientId: string): AnimalRead[] {
  return listClientAnimals(cache, clientId).filter(({ deceasedOn }) => !deceasedOn);
}

/** The roles in which a litter or another animal names it. Empty without the breeding permission. */
export function listParentRoles(cache: RecordCache, animalId: string): ParentRole[] {
  return PARENT_ROLES.filter(
    (role) =>
      cache.listByField("litters", PARENT_FIELDS[role], animalId).length > 0 ||
      cache.listByField("animals", PARENT_FIELDS[role], animalId).length > 0,
  );
}
