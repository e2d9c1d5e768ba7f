import { listOfferedCareLines } from "./careLines";
import { getStandardRate } from "./rates";
import {
  checkStayAvailability,
  countVacancies,
  type BoxAvailability,
  type StayAvailability,
  type Vacancies,
} from "./stayAvailability";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { formatInstant } from "../../../time/time";
import type { LocationRead } from "../../../types/api";
import { getAnimalClientId } from "../../records/selectors/animals";
import { RESERVATION_DEFAULTS, type StayFields } from "../rules/stays";
import { listStayPeriods, type StaySchedule } from "../schemas/stay";

export interface GuestPlan {
  animalId: string;
  /** A new stay has a provisional id. Empty while the dates are invalid. */
  stays: StayFields[];
  availability: StayAvailability;
}

interface GuestRequest {
  animalId: string;
  stays: StayFields[];
  savedStay?: StayFields;
}

interface PlanContext {
  location: LocationRead;
  nowMs: number;
}

type BoxIds = StaySchedule["boxIds"];

/** Assigns boxes sequentially, so that each capacity check includes the earlier assignments. */
function assignBoxes(
  cache: RecordCache,
  requests: readonly GuestRequest[],
  boxIds: BoxIds,
  { location, nowMs }: PlanContext,
): GuestPlan[] {
  const speciesList = requests.map(({ animalId }) => cache.getRecord("animals", animalId)?.species);
  const plans: GuestPlan[] = [];
  for (const [index, request] of requests.entries()) {
    const { animalId, stays } = request;
    const availability = checkStayAvailability(cache, {
      ...request,
      location,
      nowMs,
      boxId: boxIds[animalId],
      companionStays: plans.flatMap((plan) => plan.stays),
      guestCount: speciesList.slice(index).filter((species) => species === speciesList[index])
        .length,
    });
    const boxId = availability.selectedBox?.box.id ?? "";
    plans.push({ animalId, availability, stays: stays.map((stay) => ({ ...stay, boxId })) });
  }
  return plans;
}

/** The stays that schedule describes for one animal. A new one has no box yet. */
export function buildScheduledStays(
  cache: RecordCache,
  schedule: StaySchedule,
  animalId: string,
  { location, savedStay }: PlanContext & { savedStay?: StayFields },
): StayFields[] {
  const careLines = listOfferedCareLines(cache, animalId, schedule);
  const rateMinor =
    savedStay?.kind === schedule.kind ? savedStay.rateMinor : getStandardRate(cache, schedule.kind);
  return listStayPeriods(schedule, location.timezone, savedStay).map((period, index) => ({
    ...RESERVATION_DEFAULTS,
    id: `${animalId}:${index}`,
    animalId,
    clientId: getAnimalClientId(cache, animalId),
    boxId: "",
    careNotes: "",
    careLines,
    ...savedStay,
    ...period,
    kind: schedule.kind,
    rateMinor,
    priceMinor: schedule.priceMinor,
  }));
}

export function planGuestStays(
  cache: RecordCache,
  schedule: StaySchedule,
  context: PlanContext & { savedStay?: StayFields },
): GuestPlan[] {
  const requests = schedule.animalIds.map((animalId) => ({
    animalId,
    stays: buildScheduledStays(cache, schedule, animalId, context),
    savedStay: context.savedStay,
  }));
  return assignBoxes(cache, requests, schedule.boxIds, context);
}

/** Changes only the boxes. With isArriving, an early reservation needs its box from nowMs. */
export function planBoxMoves(
  cache: RecordCache,
  savedStays: readonly StayFields[],
  boxIds: BoxIds,
  context: PlanContext & { isArriving?: boolean },
): GuestPlan[] {
  const arrival = context.isArriving ? { checkedInAt: formatInstant(context.nowMs) } : {};
  const requests = savedStays.map((savedStay) => ({
    animalId: savedStay.animalId,
    stays: [{ ...savedStay, ...arrival }],
    savedStay,
  }));
  return assignBoxes(cache, requests, boxIds, context);
}

/** Puts as many guests in the box as fit, and at least one. The others get a suggestion. */
export function fillBox(
  { box, freePlaceCount }: BoxAvailability,
  plans: readonly GuestPlan[],
): BoxIds {
  const fittingPlans = plans.slice(0, Math.max(1, freePlaceCount));
  return Object.fromEntries(fittingPlans.map(({ animalId }) => [animalId, box.id]));
}

export function getPlannedBoxIds(plans: readonly GuestPlan[]): BoxIds {
  return Object.fromEntries(
    plans.map(({ animalId, availability }) => [animalId, availability.selectedBox?.box.id ?? ""]),
  );
}

/** Needs only the dates of schedule. Undefined while they are invalid. */
export function countScheduleVacancies(
  cache: RecordCache,
  schedule: StaySchedule,
  context: PlanContext,
): Vacancies | undefined {
  const stays = buildScheduledStays(cache, schedule, "", context);
  return stays.length > 0 ? countVacancies(cache, { ...context, stays }) : undefined;
}
