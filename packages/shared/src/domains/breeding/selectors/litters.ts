import { compact, sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { countDaysBetween } from "../../../time/time";
import type { AnimalRead, LitterRead, Species } from "../../../types/api";
import { createTextMatcher, foldText } from "../../records/rules/textSearch";
import { getLitterStatus, isOwnAnimal, type LitterStatus } from "../rules/litters";

const STATUS_ORDER: readonly LitterStatus[] = ["current", "expected", "past"];

export interface LitterSummary {
  id: string;
  litter: LitterRead;
  dam?: AnimalRead;
  sire?: AnimalRead;
  species: Species;
  /** Everyone born, in order of birth. */
  young: AnimalRead[];
  status: LitterStatus;
}

/** An animal that was handed over still counts after its record, or its buyer's, is deleted. */
function listYoung(cache: RecordCache, litterId: string): AnimalRead[] {
  const deletedYoung = cache
    .listDeletedRecords("animals")
    .filter((animal) => animal.litterId === litterId && animal.clientId !== null);
  // A device generates ascending ids, and unlike createdAt they do not change on sync.
  return sortBy(
    [...cache.listByField("animals", "litterId", litterId), ...deletedYoung],
    [({ birthDate }) => birthDate ?? "", ({ birthTime }) => birthTime ?? "24:00", "id"],
  );
}

export function getLitterSummary(
  cache: RecordCache,
  litter: LitterRead,
  today: string,
): LitterSummary {
  const dam = cache.getRecord("animals", litter.damId);
  const species = dam?.species ?? "other";
  const young = listYoung(cache, litter.id);
  return {
    id: litter.id,
    litter,
    dam,
    sire: cache.getRecord("animals", litter.sireId),
    species,
    young,
    status: getLitterStatus(litter, { species, young }, today),
  };
}

/** Current, expected, then past litters; within each, the birth nearest to today comes first. */
function summariseLitters(
  cache: RecordCache,
  litters: readonly LitterRead[],
  today: string,
): LitterSummary[] {
  const rows = litters.map((litter) => {
    const summary = getLitterSummary(cache, litter, today);
    const birthDate = litter.bornOn ?? litter.dueOn;
    return {
      summary,
      statusIndex: STATUS_ORDER.indexOf(summary.status),
      distanceDays: birthDate ? Math.abs(countDaysBetween(birthDate, today)) : Infinity,
      id: litter.id,
    };
  });
  return sortBy(rows, ["statusIndex", "distanceDays", "id"]).map(({ summary }) => summary);
}

export function listLitters(cache: RecordCache, today: string): LitterSummary[] {
  return summariseLitters(cache, cache.listRecords("litters"), today);
}

/** The current and the expected litters. */
export function listActiveLitters(cache: RecordCache, today: string): LitterSummary[] {
  return listLitters(cache, today).filter(({ status }) => status !== "past");
}

function getParentKeys(litter: LitterRead): string[] {
  return compact([litter.damId, litter.sireId]);
}

export function listParentLitters(
  cache: RecordCache,
  parentId: string,
  today: string,
): LitterSummary[] {
  return summariseLitters(cache, cache.listByKey("litters", getParentKeys, parentId), today);
}

/**
 * Matches query against name, microchip and registration number. Adults come first, then the young
 * of each current litter, then deceased animals.
 */
export function listOwnAnimals(cache: RecordCache, query: string, today: string): AnimalRead[] {
  const currentLitters = listLitters(cache, today).filter(({ status }) => status === "current");
  const matchesText = createTextMatcher(query);
  const animals = cache
    .listByField("animals", "clientId", null)
    .filter(isOwnAnimal)
    .filter(({ name, microchip, registrationNumber }) =>
      matchesText(foldText([name, microchip, registrationNumber].join("\n"))),
    );
  return sortBy(animals, [
    ({ deceasedOn }) => deceasedOn !== null,
    ({ litterId }) => currentLitters.findIndex(({ id }) => id === litterId),
    ({ name }) => foldText(name),
  ]);
}
