import { compact, intersection, sortBy, uniq } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { addDays } from "../../../time/time";
import type { AnimalRead, Species } from "../../../types/api";
import { isOwnAncestor, isSexEligible, type ParentRole } from "../../records/rules/ancestry";
import { searchAnimals } from "../../records/selectors/search";
import { isLivingOwnAnimal } from "../rules/litters";

const MIN_SUGGESTED_PARENT_AGE_DAYS = 120;
const PEDIGREE_GENERATION_COUNT = 3;
const KINSHIP_GENERATION_COUNT = 5;
export const PEDIGREE_ANCESTOR_COUNT = 2 + 4 + 8;

export interface PedigreeNode {
  animal: AnimalRead;
  sire?: PedigreeNode;
  dam?: PedigreeNode;
}

/** Includes deleted ancestors, whose names remain part of a pedigree. */
export function getPedigree(
  cache: RecordCache,
  animal: AnimalRead,
  generationCount = PEDIGREE_GENERATION_COUNT,
): PedigreeNode {
  function getParentNode(parentId: string | null): PedigreeNode | undefined {
    const parent = cache.getRecord("animals", parentId);
    return parent && generationCount > 0
      ? getPedigree(cache, parent, generationCount - 1)
      : undefined;
  }
  return { animal, sire: getParentNode(animal.sireId), dam: getParentNode(animal.damId) };
}

/** An ancestor is listed once for each line in which it occurs. */
export function listAncestors({ sire, dam }: PedigreeNode): AnimalRead[] {
  return compact([sire, dam]).flatMap((parent) => [parent.animal, ...listAncestors(parent)]);
}

export function listCommonAncestors({ sire, dam }: Omit<PedigreeNode, "animal">): AnimalRead[] {
  if (!sire || !dam) return [];
  return uniq(
    intersection([sire.animal, ...listAncestors(sire)], [dam.animal, ...listAncestors(dam)]),
  );
}

/**
 * The nearest animals in both pedigrees, over five generations. A parent counts as part of its own
 * pedigree, so a father and his daughter share him.
 */
export function listSharedAncestors(
  cache: RecordCache,
  dam: AnimalRead,
  sire: AnimalRead,
): AnimalRead[] {
  const damNode = getPedigree(cache, dam, KINSHIP_GENERATION_COUNT);
  const sireNode = getPedigree(cache, sire, KINSHIP_GENERATION_COUNT);
  const commonAncestors = listCommonAncestors({ dam: damNode, sire: sireNode });
  function listNearest(node: PedigreeNode): AnimalRead[] {
    return commonAncestors.includes(node.animal)
      ? [node.animal]
      : compact([node.sire, node.dam]).flatMap(listNearest);
  }
  return uniq([damNode, sireNode].flatMap(listNearest));
}

export function createsAncestryCycle(
  cache: RecordCache,
  childId: string,
  parentId: string,
): boolean {
  return isOwnAncestor(childId, (animalId) => {
    if (animalId === childId) return [parentId];
    const animal = cache.getRecord("animals", animalId);
    return compact([animal?.damId, animal?.sireId]);
  });
}

export interface ParentCriteria {
  role: ParentRole;
  /** Undefined accepts every species. */
  species?: Species;
  /** The animals that will have this parent. */
  childIds: readonly string[];
  otherParentId?: string | null;
}

export interface ParentCandidate {
  animal: AnimalRead;
  /** Choosing it would make one of childIds its own ancestor. */
  isDescendant: boolean;
}

function matchesCriteria(
  animal: AnimalRead,
  { role, species, childIds, otherParentId }: ParentCriteria,
): boolean {
  return (
    isSexEligible(role, animal.sex) &&
    (species === undefined || animal.species === species) &&
    animal.id !== otherParentId &&
    !childIds.includes(animal.id)
  );
}

/** Animals without a client that were old enough at the children's birth: own first, then youngest. */
function listLikelyParents(
  cache: RecordCache,
  childIds: readonly string[],
  today: string,
): AnimalRead[] {
  const childBirthDate = cache.getRecord("animals", childIds[0])?.birthDate ?? today;
  const latestBirthDate = addDays(childBirthDate, -MIN_SUGGESTED_PARENT_AGE_DAYS);
  return sortBy(
    cache
      .listByField("animals", "clientId", null)
      .filter(({ birthDate }) => birthDate === null || birthDate <= latestBirthDate),
    [
      (animal) => !isLivingOwnAnimal(animal),
      ({ birthDate }) => -Date.parse(birthDate ?? today),
      "name",
    ],
  );
}

/** An empty query suggests likely parents. Any other query also returns descendants, flagged. */
export function listParentCandidates(
  cache: RecordCache,
  criteria: ParentCriteria,
  { query, today, maxCount }: { query: string; today: string; maxCount: number },
): ParentCandidate[] {
  const { childIds } = criteria;
  const isSearching = query.trim() !== "";
  const animals = isSearching
    ? searchAnimals(cache, query, {
        limit: maxCount,
        isIncluded: (animal) => matchesCriteria(animal, criteria),
      })
    : listLikelyParents(cache, childIds, today);

  const candidates: ParentCandidate[] = [];
  for (const animal of animals) {
    if (candidates.length === maxCount) break;
    if (!matchesCriteria(animal, criteria)) continue;
    const isDescendant = childIds.some((childId) =>
      createsAncestryCycle(cache, childId, animal.id),
    );
    if (isSearching || !isDescendant) candidates.push({ animal, isDescendant });
  }
  return candidates;
}
