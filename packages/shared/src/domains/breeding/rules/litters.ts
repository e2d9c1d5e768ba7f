import { addDays, countDaysBetween } from "../../../time/time";
import type { AnimalRead, LitterRead, Species } from "../../../types/api";

const GESTATION_DAYS: Partial<Record<Species, number>> = {
  dog: 63,
  cat: 65,
  rabbit: 31,
  horse: 340,
};
const MAX_PREMATURE_DAYS = 30;
const MAX_OVERDUE_DAYS = 45;
const MAX_REARING_DAYS = 120;
const MAX_FOAL_REARING_DAYS = 365;
export const MIN_LEAVING_AGE_DAYS = 56;

export type LitterStatus = "expected" | "current" | "past";

/** Returns undefined for a species without one typical gestation period. */
export function estimateDueDate(matedOn: string, species: Species): string | undefined {
  const gestationDays = GESTATION_DAYS[species];
  return gestationDays === undefined ? undefined : addDays(matedOn, gestationDays);
}

export function isDogOrCat(species: Species): boolean {
  return species === "dog" || species === "cat";
}

/** The day on which a puppy or a kitten is 8 weeks old. Undefined for any other species. */
export function getEarliestLeavingDate(
  birthDate: string | null,
  species: Species,
): string | undefined {
  return birthDate && isDogOrCat(species) ? addDays(birthDate, MIN_LEAVING_AGE_DAYS) : undefined;
}

export function getLeavingDate(litter: LitterRead, species: Species): string | undefined {
  return litter.leavesOn ?? getEarliestLeavingDate(litter.bornOn, species);
}

/** The day of birth is day 1. */
export function getDayOfLife(bornOn: string, date: string): number {
  return countDaysBetween(bornOn, date) + 1;
}

/** From shortly before the due date. A birth can continue past midnight. */
export function isBirthPossible({ dueOn, bornOn }: LitterRead, today: string): boolean {
  if (bornOn) return countDaysBetween(bornOn, today) <= 1;
  return !dueOn || countDaysBetween(today, dueOn) <= MAX_PREMATURE_DAYS;
}

export function countYoung(
  young: readonly AnimalRead[],
): Record<"livingCount" | "stillbornCount" | "diedCount", number> {
  const livingCount = young.filter(({ deceasedOn }) => !deceasedOn).length;
  const stillbornCount = young.filter(
    ({ deceasedOn, isStillborn }) => deceasedOn && isStillborn,
  ).length;
  return { livingCount, stillbornCount, diedCount: young.length - livingCount - stillbornCount };
}

export function isOwnAnimal(animal: AnimalRead): boolean {
  return animal.clientId === null && !animal.isExternal;
}

export function isLivingOwnAnimal(animal: AnimalRead): boolean {
  return isOwnAnimal(animal) && !animal.deceasedOn && !animal.deletedAt;
}

/**
 * A litter is past once none of its young remains. The day limits cover a mating without a birth,
 * and a litter with an animal that is never handed over.
 */
export function getLitterStatus(
  { dueOn, bornOn }: Pick<LitterRead, "dueOn" | "bornOn">,
  { species, young }: { species: Species; young: readonly AnimalRead[] },
  today: string,
): LitterStatus {
  if (!bornOn)
    return dueOn && countDaysBetween(dueOn, today) > MAX_OVERDUE_DAYS ? "past" : "expected";
  const maxAgeDays = species === "horse" ? MAX_FOAL_REARING_DAYS : MAX_REARING_DAYS;
  const haveAllLeft = young.length > 0 && !young.some(isLivingOwnAnimal);
  return haveAllLeft || countDaysBetween(bornOn, today) > maxAgeDays ? "past" : "current";
}
