import { compact, uniq } from "es-toolkit";

import { estimateNextHeat } from "./heats";
import { getLitterSummary } from "./litters";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { addDays } from "../../../time/time";
import type { HealthRecordRead, LitterRead } from "../../../types/api";
import { formatLitterName } from "../formatters/litters";
import { getLeavingDate, isLivingOwnAnimal, MIN_LEAVING_AGE_DAYS } from "../rules/litters";

export interface BreedingEvent {
  kind: "heat" | "expectedHeat" | "due" | "leaving";
  /** The animal or the litter that it is about. */
  collection: "animals" | "litters";
  recordId: string;
  name: string;
}

function getEventDateKeys({ dueOn, bornOn, leavesOn }: LitterRead): string[] {
  return uniq(compact([bornOn ? addDays(bornOn, MIN_LEAVING_AGE_DAYS) : dueOn, leavesOn]));
}

function getHeatAnimalKeys({ kind, animalId }: HealthRecordRead): string[] {
  return kind === "heat" ? [animalId] : [];
}

function listLitterEvents(cache: RecordCache, date: string): BreedingEvent[] {
  return cache.listByKey("litters", getEventDateKeys, date).flatMap<BreedingEvent>((litter) => {
    const summary = getLitterSummary(cache, litter, date);
    const subject = {
      collection: "litters",
      recordId: litter.id,
      name: formatLitterName(summary),
    } as const;
    if (!litter.bornOn && litter.dueOn === date) return { kind: "due", ...subject };
    const { species, young } = summary;
    const hasRemainingYoung = young.length === 0 || young.some(isLivingOwnAnimal);
    return hasRemainingYoung && getLeavingDate(litter, species) === date
      ? { kind: "leaving", ...subject }
      : [];
  });
}

function listHeatEvents(cache: RecordCache, date: string): BreedingEvent[] {
  return cache.listKeys("healthRecords", getHeatAnimalKeys).flatMap<BreedingEvent>((animalId) => {
    const animal = cache.getRecord("animals", animalId);
    if (!animal || animal.deletedAt) return [];
    const subject = { collection: "animals", recordId: animalId, name: animal.name } as const;
    const heats = cache.listByKey("healthRecords", getHeatAnimalKeys, animalId);
    if (heats.some(({ givenOn }) => givenOn === date)) return { kind: "heat", ...subject };
    return estimateNextHeat(cache, animal)?.date === date
      ? { kind: "expectedHeat", ...subject }
      : [];
  });
}

export function listBreedingEvents(cache: RecordCache, date: string): BreedingEvent[] {
  return [...listLitterEvents(cache, date), ...listHeatEvents(cache, date)];
}
