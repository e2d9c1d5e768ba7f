import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type {
  AnimalRead,
  BookingRequestRead,
  BookingRequestStatus,
  ClientRead,
} from "../../../types/api";
import { listActiveTreatmentTypes } from "../../identity/selectors/organisation";
import { listAppointmentStaff } from "../../identity/selectors/staff";
import { foldText } from "../../records/rules/textSearch";
import { isBookable, listClientAnimals } from "../../records/selectors/animals";
import { listDuplicateClients } from "../../records/selectors/duplicates";

/** A request is expired after expiresAt, even before the server has updated its status. */
export function getRequestStatus(request: BookingRequestRead, nowMs: number): BookingRequestStatus {
  const isOverdue = request.status === "pending" && Date.parse(request.expiresAt) <= nowMs;
  return isOverdue ? "expired" : request.status;
}

/** At every location, sorted by start. */
export function listPendingRequests(cache: RecordCache, nowMs: number): BookingRequestRead[] {
  return sortBy(cache.listByField("bookingRequests", "status", "pending"), ["start"]).filter(
    (request) => getRequestStatus(request, nowMs) === "pending",
  );
}

/** The requests for the other animals of the same form. */
export function listCompanionRequests(
  cache: RecordCache,
  request: BookingRequestRead,
): BookingRequestRead[] {
  if (request.groupId === null) return [];
  return cache
    .listByField("bookingRequests", "groupId", request.groupId)
    .filter(({ id }) => id !== request.id);
}

/** Matches by email or phone only, because a name is not unique. */
export function findSuggestedClient(
  cache: RecordCache,
  request: BookingRequestRead,
): ClientRead | undefined {
  return listDuplicateClients(cache, request).find(({ reason }) => reason !== "name")?.client;
}

export function listBookableAnimals(cache: RecordCache, clientId: string): AnimalRead[] {
  return listClientAnimals(cache, clientId).filter(isBookable);
}

export function findSuggestedAnimal(
  cache: RecordCache,
  request: BookingRequestRead,
  clientId: string,
): AnimalRead | undefined {
  return listBookableAnimals(cache, clientId).find(
    (animal) => foldText(animal.name) === foldText(request.animalName),
  );
}

export function offersStays(cache: RecordCache): boolean {
  const [organisation] = cache.listRecords("organisations");
  return (
    organisation !== undefined &&
    organisation.modules.includes("boarding") &&
    organisation.bookingStayKinds.length > 0 &&
    cache.listRecords("boxes").some(({ active }) => active)
  );
}

/** Identifies the missing configuration that prevents the booking page from listing slots. */
export function findBookingSetupGap(
  cache: RecordCache,
): "treatments" | "staff" | "hours" | undefined {
  if (!listActiveTreatmentTypes(cache).some((type) => type.isBookableOnline)) return "treatments";
  if (!listAppointmentStaff(cache).some((member) => member.isBookableOnline)) return "staff";
  const hoursRules = cache.listRecords("locations").flatMap((location) => location.hoursRules);
  return hoursRules.some((rule) => rule.kind === "bookable") ? undefined : "hours";
}
