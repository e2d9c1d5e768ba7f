import { isEqual } from "es-toolkit";
import { z } from "zod";

import { careLinesField } from "./careLines";
import { createEnumField, clockTimeField, dateField, longTextField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import { resolveInstant } from "../../../time/resolveInstant";
import {
  addDays,
  countDaysBetween,
  getWeekday,
  listDates,
  toClockTime,
  toLocalDate,
} from "../../../time/time";
import type { StayKind } from "../../../types/api";
import type { StayFields, StayPeriod } from "../rules/stays";

const MAX_NIGHT_COUNT = 366;
const MAX_REPEAT_WEEK_COUNT = 26;
const DEFAULT_REPEAT_DAY_COUNT = 27;

const stayFields = z.object({
  animalIds: z.array(z.string()).min(1, t("boarding.editor.animalRequired")),
  kind: createEnumField<StayKind>(),
  arrivalDate: dateField,
  arrivalTime: clockTimeField,
  /** Daycare ignores it and ends on arrivalDate. */
  departureDate: dateField,
  departureTime: clockTimeField,
  isRepeating: z.boolean(),
  repeatWeekdays: z.array(z.number()),
  repeatUntil: dateField,
  /** By animal id. An animal without an entry gets a suggested box. */
  boxIds: z.record(z.string(), z.string()),
  /** Opens the appointment editor on the departure date after saving. */
  addsGroom: z.boolean(),
  /** The total of each stay, if it was set by hand. */
  priceMinor: z.int().nullish(),
  /** By animal id. */
  careNotes: z.record(z.string(), longTextField),
  /** By animal id, for a new stay. An animal without an entry gets the offered lines. */
  careLines: z.record(z.string(), careLinesField),
});

export type StayFormValues = z.output<typeof stayFields>;
export type StaySchedule = Omit<StayFormValues, "careNotes" | "careLines">;

interface DateError {
  field: keyof StaySchedule;
  message: string;
}

export function listArrivalDates(schedule: StaySchedule): string[] {
  const { kind, isRepeating, arrivalDate, repeatUntil, repeatWeekdays } = schedule;
  if (kind === "boarding" || !isRepeating) return [arrivalDate];
  return listDates(arrivalDate, repeatUntil).filter((date) =>
    repeatWeekdays.includes(getWeekday(date)),
  );
}

function findRepeatError(schedule: StaySchedule): DateError | undefined {
  const dayCount = countDaysBetween(schedule.arrivalDate, schedule.repeatUntil);
  if (dayCount < 0 || dayCount > MAX_REPEAT_WEEK_COUNT * 7) {
    const message = t("boarding.editor.repeatRange", { maximum: MAX_REPEAT_WEEK_COUNT });
    return { field: "repeatUntil", message };
  }
  if (listArrivalDates(schedule).length === 0)
    return { field: "repeatWeekdays", message: t("boarding.editor.weekdayRequired") };
  return undefined;
}

export function findStayDateError(schedule: StaySchedule): DateError | undefined {
  const { kind, arrivalDate, arrivalTime, departureDate, departureTime } = schedule;
  const nightCount = kind === "daycare" ? 0 : countDaysBetween(arrivalDate, departureDate);
  const orderMessage = t("boarding.errors.departure_before_arrival");
  if (nightCount < 0) return { field: "departureDate", message: orderMessage };
  if (nightCount === 0 && departureTime <= arrivalTime)
    return { field: "departureTime", message: orderMessage };
  if (nightCount > MAX_NIGHT_COUNT)
    return { field: "departureDate", message: t("boarding.errors.stay_too_long") };
  return kind === "daycare" && schedule.isRepeating ? findRepeatError(schedule) : undefined;
}

export const staySchema = stayFields.superRefine((values, context) => {
  const error = findStayDateError(values);
  if (error) context.addIssue({ code: "custom", path: [error.field], message: error.message });
});

/** While the guest is in, an early check-in replaces the planned arrival as the departure's lower bound. */
function getEarliestArrival({ status, plannedIn, checkedInAt }: StayFields): string {
  if (status !== "in" || !checkedInAt) return plannedIn;
  return Date.parse(checkedInAt) < Date.parse(plannedIn) ? checkedInAt : plannedIn;
}

/** Keeps savedStay's planned arrival while the form's arrival is unedited and the period is valid. */
function keepPlannedArrival(
  period: StayPeriod,
  savedStay: StayFields,
  kind: StaySchedule["kind"],
  timezone: string,
): StayPeriod {
  const { plannedIn } = savedStay;
  const isValid =
    Date.parse(plannedIn) < Date.parse(period.plannedOut) &&
    (kind !== "daycare" ||
      toLocalDate(plannedIn, timezone) === toLocalDate(period.plannedOut, timezone));
  return isValid && period.plannedIn === getEarliestArrival(savedStay)
    ? { ...period, plannedIn }
    : period;
}

/** Empty while the dates are invalid. An unchanged time keeps the seconds of savedStay. */
export function listStayPeriods(
  schedule: StaySchedule,
  timezone: string,
  savedStay?: StayFields,
): StayPeriod[] {
  if (findStayDateError(schedule)) return [];
  const { kind, arrivalTime, departureTime } = schedule;
  return listArrivalDates(schedule).map((arrivalDate) => {
    const departureDate = kind === "daycare" ? arrivalDate : schedule.departureDate;
    const savedArrival = savedStay && getEarliestArrival(savedStay);
    const period = {
      plannedIn: resolveInstant(arrivalDate, arrivalTime, timezone, savedArrival),
      plannedOut: resolveInstant(departureDate, departureTime, timezone, savedStay?.plannedOut),
    };
    return savedStay ? keepPlannedArrival(period, savedStay, kind, timezone) : period;
  });
}

/** Shifts the other dates with the arrival. The repeat's weekday follows unless the user changed it. */
export function moveArrival(schedule: StaySchedule, arrivalDate: string): Partial<StaySchedule> {
  const dayCount = countDaysBetween(schedule.arrivalDate, arrivalDate);
  const hasDefaultWeekday = isEqual(schedule.repeatWeekdays, [getWeekday(schedule.arrivalDate)]);
  return {
    arrivalDate,
    departureDate: addDays(schedule.departureDate, dayCount),
    repeatUntil: addDays(schedule.repeatUntil, dayCount),
    repeatWeekdays: hasDefaultWeekday ? [getWeekday(arrivalDate)] : schedule.repeatWeekdays,
  };
}

export function getNewStayInput(arrivalDate: string): StayFormValues {
  return {
    animalIds: [],
    kind: "boarding",
    arrivalDate,
    arrivalTime: "09:00",
    departureDate: addDays(arrivalDate, 1),
    departureTime: "17:00",
    isRepeating: false,
    repeatWeekdays: [getWeekday(arrivalDate)],
    repeatUntil: addDays(arrivalDate, DEFAULT_REPEAT_DAY_COUNT),
    boxIds: {},
    addsGroom: false,
    careNotes: {},
    careLines: {},
  };
}

export function getStayInput(stay: StayFields, timezone: string): StayFormValues {
  const arrival = getEarliestArrival(stay);
  return {
    ...getNewStayInput(toLocalDate(arrival, timezone)),
    animalIds: [stay.animalId],
    kind: stay.kind,
    arrivalTime: toClockTime(arrival, timezone),
    departureDate: toLocalDate(stay.plannedOut, timezone),
    departureTime: toClockTime(stay.plannedOut, timezone),
    boxIds: { [stay.animalId]: stay.boxId },
    priceMinor: stay.priceMinor,
    careNotes: { [stay.animalId]: stay.careNotes },
    careLines: { [stay.animalId]: stay.careLines },
  };
}
