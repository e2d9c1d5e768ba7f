import { compact, uniq } from "es-toolkit";

import { listCompanionRequests } from "./onlineBooking";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { toLocalDate } from "../../../time/time";
import type { BookingRequestRead, LocationRead } from "../../../types/api";
import { getNewStayInput, getStayInput, type StaySchedule } from "../../boarding/schemas/stay";
import { checkStayAvailability } from "../../boarding/selectors/stayAvailability";
import { buildScheduledStays, type GuestPlan } from "../../boarding/selectors/stayPlan";
import { getLastCareNotes } from "../../boarding/selectors/stays";

interface StayChoices {
  stayId: string;
  /** The client and the animal may not be in the cache yet. */
  clientId: string;
  animalId: string;
  schedule: StaySchedule;
}

/** The requested dates or, once a companion has been accepted, the times of its stay. */
export function getRequestedSchedule(
  cache: RecordCache,
  request: BookingRequestRead,
  timezone: string,
): StaySchedule {
  const [companionStay] = compact(
    listCompanionRequests(cache, request).map(({ stayId }) => cache.getRecord("stays", stayId)),
  );
  if (companionStay) return getStayInput(companionStay, timezone);
  return {
    ...getNewStayInput(toLocalDate(request.start, timezone)),
    kind: request.stayKind ?? "boarding",
    departureDate: toLocalDate(request.end, timezone),
  };
}

/** The suggested box leaves room for the companions whose requests are still pending. */
export function planRequestedStay(
  cache: RecordCache,
  request: BookingRequestRead,
  { stayId, clientId, animalId, schedule }: StayChoices,
  context: { location: LocationRead; nowMs: number },
): GuestPlan {
  const species = cache.getRecord("animals", animalId)?.species ?? request.species;
  const pendingCompanions = listCompanionRequests(cache, request).filter(
    (companion) => companion.status === "pending" && companion.species === species,
  );
  const stays = buildScheduledStays(cache, schedule, animalId, context).map((stay) => ({
    ...stay,
    id: stayId,
    clientId,
    careNotes: uniq(compact([getLastCareNotes(cache, animalId), request.notes])).join("\n"),
  }));
  const availability = checkStayAvailability(cache, {
    ...context,
    animalId,
    stays,
    boxId: schedule.boxIds[animalId],
    newGuest: { clientId, species },
    guestCount: 1 + pendingCompanions.length,
  });
  const boxId = availability.selectedBox?.box.id ?? "";
  return { animalId, availability, stays: stays.map((stay) => ({ ...stay, boxId })) };
}
