/** Which box to offer for a guest. Unlike capacity, none of this blocks a save. */
import { sortBy } from "es-toolkit";

import type { BoxRead, Species, StayKind } from "../../../types/api";

export interface Guest {
  clientId: string | null;
  /** Undefined for a member who receives no animals. */
  species?: Species;
}

export interface BoxCandidate {
  box: Pick<BoxRead, "id" | "isGroupArea">;
  /** The fewest free places at any instant of the stay. */
  freePlaceCount: number;
  /** Everyone else who holds the box during the stay. */
  occupants: readonly Guest[];
}

interface SuggestionRequest {
  guest: Guest;
  kind: StayKind;
  /** guest, plus the compatible companions that still need a box. */
  guestCount: number;
  previousBoxId?: string;
}

/** Only animals of one client and one species share a box by default. */
export function areGuestsCompatible(guest: Guest, otherGuest: Guest): boolean {
  return guest.clientId === otherGuest.clientId && guest.species === otherGuest.species;
}

function isSuitable(
  { box, freePlaceCount, occupants }: BoxCandidate,
  { guest, kind }: SuggestionRequest,
): boolean {
  if (freePlaceCount === 0) return false;
  return box.isGroupArea
    ? kind === "daycare" && occupants.every(({ species }) => species === guest.species)
    : occupants.every((occupant) => areGuestsCompatible(guest, occupant));
}

/**
 * In order of priority: a group area (daycare only), the household's box, the most room for the
 * companions, the previous box, then the smallest. Undefined if no candidate is suitable.
 */
export function suggestBox<Candidate extends BoxCandidate>(
  candidates: readonly Candidate[],
  request: SuggestionRequest,
): Candidate | undefined {
  const suitableCandidates = candidates.filter((candidate) => isSuitable(candidate, request));
  return sortBy(suitableCandidates, [
    ({ box }) => !box.isGroupArea,
    ({ occupants }) => !occupants.some((occupant) => areGuestsCompatible(request.guest, occupant)),
    ({ freePlaceCount }) => -Math.min(freePlaceCount, request.guestCount),
    ({ box }) => box.id !== request.previousBoxId,
    ({ freePlaceCount }) => freePlaceCount,
  ])[0];
}
