/** A stay never returns to an earlier status, so a guest of a closed stay gets a new one. */
import { buildStayCreation, buildStayTransition } from "./stays";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildPatch } from "../../../offline/queue/mutationBuilders";
import {
  formatInstant,
  MINUTE_MS,
  toClockTime,
  toInstantMs,
  toLocalDate,
} from "../../../time/time";
import type { LocationRead } from "../../../types/api";
import { RESERVATION_DEFAULTS, type StayFields } from "../rules/stays";
import { getStandardRate } from "../selectors/rates";
import { checkStayAvailability, isBoxFree } from "../selectors/stayAvailability";

export interface Replacement {
  id: string;
  checkedInAt: string;
  checkedOutAt?: string;
}

export interface ReplacementStay extends StayFields {
  /** The stay whose price and nights move to this one. */
  replacesStayId?: string;
}

/** A guest who returns on a later date than its check-out starts a separately priced stay. */
function getPriceFields(
  cache: RecordCache,
  { id, kind, pricedFrom, checkedInAt, checkedOutAt }: StayFields,
  replacement: Replacement,
  timezone: string,
): Partial<ReplacementStay> {
  const isSeparateStay =
    checkedOutAt !== null &&
    toLocalDate(checkedOutAt, timezone) < toLocalDate(replacement.checkedInAt, timezone);
  return isSeparateStay
    ? { priceMinor: null, rateMinor: getStandardRate(cache, kind), pricedFrom: null }
    : { replacesStayId: id, pricedFrom: pricedFrom ?? checkedInAt };
}

/** The server requires a departure after the arrival and, for daycare, on the same date. */
function getPlannedOut(
  stay: StayFields,
  { checkedInAt, checkedOutAt }: Replacement,
  timezone: string,
): string {
  const departure = checkedOutAt ?? stay.plannedOut;
  const departureMs =
    stay.kind === "daycare"
      ? toInstantMs(toLocalDate(checkedInAt, timezone), toClockTime(departure, timezone), timezone)
      : Date.parse(departure);
  return formatInstant(Math.max(departureMs, Date.parse(checkedInAt) + MINUTE_MS));
}

/** A reservation like closedStay. It gets a suggested box if the original is now full or shared. */
export function planReplacementStay(
  cache: RecordCache,
  closedStay: StayFields,
  replacement: Replacement,
  location: LocationRead,
): ReplacementStay {
  const stay = {
    ...closedStay,
    ...getPriceFields(cache, closedStay, replacement, location.timezone),
    ...RESERVATION_DEFAULTS,
    id: replacement.id,
    plannedIn: replacement.checkedInAt,
    plannedOut: getPlannedOut(closedStay, replacement, location.timezone),
  };
  const query = {
    animalId: stay.animalId,
    stays: [stay],
    location,
    nowMs: Date.now(),
  };
  const { boxes, selectedBox } = checkStayAvailability(cache, query);
  const originalBox = boxes
    .filter(isBoxFree)
    .find(({ box, incompatibleStays }) => box.id === stay.boxId && incompatibleStays.length === 0);
  return { ...stay, boxId: (originalBox ?? selectedBox)?.box.id ?? stay.boxId };
}

function buildReplacementCreation({ replacesStayId, ...stay }: ReplacementStay): Mutation {
  const creation = buildStayCreation(stay);
  if (!replacesStayId) return creation;
  const { request, recordPatches } = creation;
  return {
    request: { ...request, body: { ...request.body, replacesStayId } },
    recordPatches: [...recordPatches, buildPatch("stays", replacesStayId, { priceMinor: 0 })],
    otherReferencedIds: [replacesStayId],
  };
}

export function buildReplacementMutations(
  stay: ReplacementStay,
  { checkedInAt, checkedOutAt }: Replacement,
): Mutation[] {
  return [
    buildReplacementCreation(stay),
    buildStayTransition(stay.id, "in", checkedInAt),
    ...(checkedOutAt ? [buildStayTransition(stay.id, "out", checkedOutAt)] : []),
  ];
}
