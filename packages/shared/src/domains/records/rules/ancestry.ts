import type { Sex } from "../../../types/api";

/** A pedigree lists the sire first. */
export const PARENT_ROLES = ["sire", "dam"] as const;
export const PARENT_FIELDS = { sire: "sireId", dam: "damId" } as const;
export const PARENT_SEXES = { sire: "m", dam: "f" } as const;

export type ParentRole = (typeof PARENT_ROLES)[number];

/** An animal of unknown sex is eligible for either role. */
export function isSexEligible(role: ParentRole, sex: Sex): boolean {
  return sex === "unknown" || sex === PARENT_SEXES[role];
}

/** An ancestor that occurs in several lines is not a cycle. */
export function isOwnAncestor(
  animalId: string,
  getParentIds: (animalId: string) => readonly string[],
): boolean {
  const ancestorIds = new Set(getParentIds(animalId));
  // Iterating a Set also visits the entries that are added during the iteration.
  for (const ancestorId of ancestorIds) {
    for (const parentId of getParentIds(ancestorId)) ancestorIds.add(parentId);
  }
  return ancestorIds.has(animalId);
}
