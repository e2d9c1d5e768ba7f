import { orderBy } from "es-toolkit";
import { v5 } from "uuid";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { toLocalDate } from "../../../time/time";
import type { AppointmentRead, MediaRead } from "../../../types/api";

const PAIR_ID_NAMESPACE = "6f0c8a52-3b1e-4d7a-9c44-52e7b1a0d9f3";

export interface PhotoPair {
  id: string;
  animalId: string;
  appointmentId: string | null;
  before?: MediaRead;
  after?: MediaRead;
}

/** Newest first. */
export function listAnimalMedia(cache: RecordCache, animalId: string | undefined): MediaRead[] {
  return orderBy(
    cache.listByField("media", "animalId", animalId),
    [(media) => Date.parse(media.createdAt), "id"],
    ["desc", "desc"],
  );
}

/** Newest first. Of several photos for one side of a pair, the newest counts. */
export function listPhotoPairs(cache: RecordCache, animalId: string): PhotoPair[] {
  const pairsById = new Map<string, PhotoPair>();
  for (const media of listAnimalMedia(cache, animalId)) {
    const { pairId, tag, appointmentId } = media;
    if (!pairId || tag === "none") continue;
    const pair = pairsById.get(pairId) ?? { id: pairId, animalId, appointmentId };
    pair[tag] ??= media;
    pairsById.set(pairId, pair);
  }
  return [...pairsById.values()];
}

/** Returns an empty pair if it has no photos. */
export function getAppointmentPair(
  cache: RecordCache,
  { id, animalId }: AppointmentRead,
): PhotoPair {
  return (
    listPhotoPairs(cache, animalId).find((pair) => pair.appointmentId === id) ?? {
      id: derivePairId(id),
      animalId,
      appointmentId: id,
    }
  );
}

/** The pair of the animal's appointment on date or, for a walk-in, of the date itself. */
export function getPairForDate(
  cache: RecordCache,
  animalId: string,
  date: string,
  timezone: string,
): PhotoPair {
  const appointment = cache
    .listByField("appointments", "animalId", animalId)
    .find(({ status, start }) => status !== "cancelled" && toLocalDate(start, timezone) === date);
  if (appointment) return getAppointmentPair(cache, appointment);

  const id = derivePairId(`${animalId}/${date}`);
  return (
    listPhotoPairs(cache, animalId).find((pair) => pair.id === id) ?? {
      id,
      animalId,
      appointmentId: null,
    }
  );
}

export function isAttachedToSignedReport(cache: RecordCache, media: MediaRead): boolean {
  return Boolean(cache.getRecord("visitReports", media.visitReportId)?.signedAt);
}

/** Every device derives the same id, so photos from two offline devices still form one pair. */
function derivePairId(key: string): string {
  return v5(key, PAIR_ID_NAMESPACE);
}
