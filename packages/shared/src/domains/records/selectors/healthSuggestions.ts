/** Suggestions from the business's own entries. None of them is a dose. */
import { compact, maxBy, sortBy } from "es-toolkit";

import { getCreationTimeMs, listCurrentHealthRecords } from "./health";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { HealthRecordRead } from "../../../types/api";
import type { RecordOf } from "../../../types/records";
import { calculateRenewalDueDate, haveSameName, normaliseHealthRecordName } from "../rules/health";

/** Bounds the work for each name while the user types. */
const MAX_EXAMINED_ENTRY_COUNT = 50;

function getNameKeys({ name }: { name: string }): string[] {
  return [normaliseHealthRecordName(name)];
}

/** The names that have an entry for which isRelevant is true, most used first. */
export function listUsedNames<C extends "healthRecords" | "medicines">(
  cache: RecordCache,
  collection: C,
  isRelevant: (entry: RecordOf<C>) => boolean,
): string[] {
  const entriesOfEachName = cache
    .listKeys(collection, getNameKeys)
    .map((key) => cache.listByKey(collection, getNameKeys, key));
  return compact(
    sortBy(entriesOfEachName, [(entries) => -entries.length]).map(
      (entries) => entries.slice(-MAX_EXAMINED_ENTRY_COUNT).find(isRelevant)?.name,
    ),
  );
}

function listDoses(cache: RecordCache, name: string): readonly HealthRecordRead[] {
  return cache.listByKey("healthRecords", getNameKeys, normaliseHealthRecordName(name));
}

function findLatestDose(doses: readonly HealthRecordRead[]): HealthRecordRead | undefined {
  const latestDate = doses.reduce((date, { givenOn }) => (givenOn > date ? givenOn : date), "");
  const latestDoses = doses.filter(({ givenOn }) => givenOn === latestDate);
  return maxBy(sortBy(latestDoses, ["id"]).reverse(), getCreationTimeMs);
}

/** Only a report's lines count, because any other dose may have been given by another practice. */
export function suggestBatchNumber(cache: RecordCache, name: string): string | null {
  const ownDoses = listDoses(cache, name).filter((dose) => dose.visitReportId && dose.batchNumber);
  return findLatestDose(ownDoses)?.batchNumber ?? null;
}

/** Repeats the interval of the animal's last dose, or else that of the business's last one. */
export function suggestNextDueDate(
  cache: RecordCache,
  { animalId, name, givenOn }: Pick<HealthRecordRead, "animalId" | "name" | "givenOn">,
): string | null {
  const previousDose =
    listCurrentHealthRecords(cache, animalId).find(
      (dose) => dose.nextDueOn && haveSameName(dose, { name }),
    ) ?? findLatestDose(listDoses(cache, name).filter(({ nextDueOn }) => nextDueOn));
  return previousDose ? calculateRenewalDueDate(previousDose, givenOn) : null;
}
