import { listAppointmentStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import { SLOT_STEP_MINUTES } from "@faunaday/shared/domains/scheduling/rules/appointments";
import { getWorkingRange } from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import type { AppointmentFormInput } from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { findUsualStaffUserId } from "@faunaday/shared/domains/scheduling/selectors/bookingHabits";
import {
  listFreeDays,
  type FreeTimeQuery,
} from "@faunaday/shared/domains/scheduling/selectors/freeTimes";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { buildClockTime, MINUTE_MS, toInstantMs, toLocalDate } from "@faunaday/shared/time/time";
import type { LocationRead } from "@faunaday/shared/types/api";
import { sumBy } from "es-toolkit";

/** The duration that free times assume until a treatment is chosen. */
const DEFAULT_MINUTES = 30;

type BookingInput = Pick<AppointmentFormInput, "animalId" | "items" | "companions" | "staffUserId">;

export function getBookingExtent(
  input: BookingInput,
): Pick<FreeTimeQuery, "animalIds" | "durationMs"> {
  const animals = [input, ...input.companions];
  const minutes = sumBy(
    animals.flatMap(({ items }) => items),
    (item) => item.minutes,
  );
  return {
    animalIds: animals.map(({ animalId }) => animalId),
    durationMs: (minutes || DEFAULT_MINUTES) * MINUTE_MS,
  };
}

/** The animal's usual person, or else the user, or else the first who takes appointments. */
export function suggestStaffUserId({ cache, userId }: Workspace, animalId: string): string {
  const userIds = listAppointmentStaff(cache).map((member) => member.userId);
  const defaultUserId = userIds.includes(userId) ? userId : userIds[0];
  return findUsualStaffUserId(cache, animalId, Date.now()) ?? defaultUserId ?? userId;
}

/** The person's first free time on date or, without a date, from now on. */
export function suggestStartMs(
  cache: RecordCache,
  location: LocationRead,
  input: BookingInput,
  date: string | undefined,
): number {
  const nowMs = Date.now();
  const today = toLocalDate(nowMs, location.timezone);
  const firstDate = date ?? today;
  const query = {
    ...getBookingExtent(input),
    location,
    staffUserIds: [input.staffUserId],
    firstDate,
    nowMs,
  };
  const [freeDay] = listFreeDays(cache, query, 1);
  if (freeDay?.times[0] && (!date || freeDay.date === date)) return freeDay.times[0].startMs;

  const workStart = buildClockTime(getWorkingRange(location, firstDate).startMinute);
  const workStartMs = toInstantMs(firstDate, workStart, location.timezone);
  const stepMs = SLOT_STEP_MINUTES * MINUTE_MS;
  return firstDate === today
    ? Math.max(workStartMs, Math.ceil(nowMs / stepMs) * stepMs)
    : workStartMs;
}
