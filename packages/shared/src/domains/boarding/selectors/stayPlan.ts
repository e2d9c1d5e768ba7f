import { checkStayAvailability, type StayAvailability } from "./stayAvailability";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { LocationRead } from "../../../types/api";
import { getAnimalClientId } from "../../records/selectors/animals";
import type { StayFields } from "../rules/stays";
import { listStayPeriods, type StaySchedule } from "../schemas/stay";

export interface GuestPlan {
  animalId: string;
  /** A new stay has a provisional id. */
  stays: StayFields[];
  availability: StayAvailability;
}

interface PlanContext {
  savedStay?: StayFields;
  location: LocationRead;
  nowMs: number;
}

const RESERVATION_DEFAULTS = {
  status: "reserved",
  seriesId: null,
  checkedInAt: null,
  checkedOutAt: null,
  animalDeletedAt: null,
  boxId: "",
  careNotes: "",
  boxMoves: [],
  corrections: [],
} satisfies Partial<StayFields>;

/** Assigns boxes sequentially, so that each capacity check includes the earlier assignments. */
export function planGuestStays(
  cache: RecordCache,
  schedule: StaySchedule,
  context: PlanContext,
): GuestPlan[] {
  const periods = listStayPeriods(schedule, context.location.timezone, context.savedStay);
  const plans: GuestPlan[] = [];
  for (const animalId of schedule.animalIds) {
    const stays = periods.map((period, index) => ({
      ...RESERVATION_DEFAULTS,
      id: `${animalId}:${index}`,
      animalId,
      clientId: getAnimalClientId(cache, animalId),
      ...context.savedStay,
      ...period,
      kind: schedule.kind,
    }));
    const availability = checkStayAvailability(cache, {
      ...context,
      animalId,
      stays,
      boxId: schedule.boxIds[animalId],
      companionStays: plans.flatMap((plan) => plan.stays),
    });
    const boxId = availability.selectedBox?.box.id ?? "";
    plans.push({ animalId, availability, stays: stays.map((stay) => ({ ...stay, boxId })) });
  }
  return plans;
}
