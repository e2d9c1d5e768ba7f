import { orderBy, sortBy } from "es-toolkit";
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

/** Newest first. */
export function listAnimalVideos(cache: RecordCache, animalId: string): MediaRead[] {
  return listAnimalMedia(cache, animalId).filter(({ kind }) => kind === "video");
}

/** Whether media is a video, and its animal has another one to compare it with. */
export function hasOtherVideo(cache: RecordCache, { kind, animalId }: MediaRead): boolean {
  return kind === "video" && listAnimalVideos(cache, animalId).length > 1;
}

/** Newest first. Of several photos for one side of a pair, the newest counts. */
export function listPhotoPairs(cache: RecordCache, animalId: string): PhotoPair[] {
  const pairsById = new Map<string, PhotoPair>();
  for (const media of listAnimalMedia(cache, animalId)) {
    const { pairId, tag, appointmentId } = media;
    if (!pairId || tag === "none") continue;
    const pair = pairsById.get(pairId) ?? { id: pairId, animalId, appointmentId };
    pair[tag] ??= media;
    pair.appointmentId ??= appointmentId;
    pairsById.set(pairId, pair);
  }
  return [...pairsById.values()];
}

function findFirstAppointment(
  cache: RecordCache,
  animalId: string,
  date: string,
  timezone: string,
): AppointmentRead | undefined {
  return sortBy(cache.listByField("appointments", "animalId", animalId), ["start", "id"]).find(
    ({ status, start }) => status !== "cancelled" && toLocalDate(start, timezone) === date,
  );
}

/**
 * Returns an empty pair if it has no photos. The animal's first appointment of a date shares that
 * date's pair, so photos from before and after it was booked belong together.
 */
export function getAppointmentPair(
  cache: RecordCache,
  { id, animalId, locationId, start }: AppointmentRead,
): PhotoPair {
  const timezone = cache.getRecord("locations", locationId)?.timezone ?? "UTC";
  const date = toLocalDate(start, timezone);
  const isFirstOfDate = findFirstAppointment(cache, animalId, date, timezone)?.id === id;
  const pairId = derivePairId(isFirstOfDate ? `${animalId}/${date}` : id);
  const pairs = listPhotoPairs(cache, animalId);
  const existingPair =
    pairs.find((pair) => pair.appointmentId === id) ?? pairs.find((pair) => pair.id === pairId);
  return { id: pairId, animalId, ...existingPair, appointmentId: id };
}

/** The pair of the animal's appointment on date or, for a walk-in, of the date itself. */
export function getPairForDate(
  cache: RecordCache,
  animalId: string,
  date: string,
  timezone: string,
): PhotoPair {
  const appointment = findFirstAppointment(cache, animalId, date, timezone);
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
