import { compact, sortBy, uniq } from "es-toolkit";

import { listAppointmentsInInterval } from "./appointments";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { listDayNumbers } from "../../../time/intervals";
import { DAY_MS } from "../../../time/time";
import type { AnimalRead } from "../../../types/api";
import { isBookable } from "../../records/selectors/animals";

const RECENT_DAY_COUNT = 7;

function getCreationDayKeys(animal: AnimalRead): number[] {
  return [Math.floor(Date.parse(animal.createdAt) / DAY_MS)];
}

/** Bookable animals created or with an appointment in the last RECENT_DAY_COUNT days, latest first. */
export function listRecentAnimals(cache: RecordCache, nowMs: number, count: number): AnimalRead[] {
  const interval = { startMs: nowMs - RECENT_DAY_COUNT * DAY_MS, endMs: nowMs };
  const visits = listAppointmentsInInterval(cache, interval);
  const newestAnimals = listDayNumbers(interval).flatMap((dayNumber) =>
    cache.listByKey("animals", getCreationDayKeys, dayNumber).slice(-count),
  );
  const events = [
    ...visits.map(({ animalId, start }) => ({
      animal: cache.getRecord("animals", animalId),
      occurredAt: start,
    })),
    ...newestAnimals.map((animal) => ({ animal, occurredAt: animal.createdAt })),
  ];
  const animals = uniq(
    compact(
      sortBy(events, ["occurredAt"])
        .reverse()
        .map(({ animal }) => animal),
    ),
  );
  return animals.filter(isBookable).slice(0, count);
}
