import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCreateMutation,
  buildUpdateMutation,
  pickChangedFields,
} from "../../../offline/queue/mutationBuilders";
import { generateId } from "../../../offline/storage/ids";
import { addDays, formatInstant, toClockTime, toInstantMs, toLocalDate } from "../../../time/time";
import type {
  AppointmentItemInput,
  AppointmentPlace,
  AppointmentRead,
  OrganisationRead,
} from "../../../types/api";
import type { RecordFields } from "../../../types/records";
import { calculateEnd } from "../rules/appointments";

export type AppointmentFields = RecordFields<"appointments">;

export interface AppointmentInput extends Omit<AppointmentFields, "end" | "items"> {
  items: readonly AppointmentItemInput[];
}

interface SaveOptions {
  allowOverlap: boolean;
}

const SCHEDULE_FIELDS = ["start", "items", "staffUserId", "animalId", "locationId"];

/** Adds what the server derives: the end, and the order of the items. */
export function buildAppointmentFields(input: AppointmentInput): AppointmentFields {
  const { id, locationId, animalId, staffUserId, start, place, address, status, notes } = input;
  const items = input.items.map(({ treatmentTypeId, minutes }, order) => ({
    treatmentTypeId,
    minutes,
    order,
  }));
  const end = calculateEnd(
    start,
    items.map((item) => item.minutes),
  );
  return {
    id,
    locationId,
    animalId,
    staffUserId,
    start,
    end,
    place,
    address,
    status,
    notes,
    items,
  };
}

/** A new booking like appointment, dayCount days later at the same wall-clock time. */
function copyAppointment(
  appointment: AppointmentFields,
  dayCount: number,
  timezone: string,
): AppointmentFields {
  const date = addDays(toLocalDate(appointment.start, timezone), dayCount);
  const start = formatInstant(
    toInstantMs(date, toClockTime(appointment.start, timezone), timezone),
  );
  return buildAppointmentFields({ ...appointment, id: generateId(), start, status: "booked" });
}

export function buildAppointmentSeries(
  first: AppointmentFields,
  { intervalWeeks, count }: { intervalWeeks: number; count: number },
  timezone: string,
): AppointmentFields[] {
  return Array.from({ length: count }, (_, index) =>
    index === 0 ? first : copyAppointment(first, index * intervalWeeks * 7, timezone),
  );
}

/** Overlap and hours are checked only when the schedule changes or a cancellation is undone. */
export function needsScheduleCheck(
  savedAppointment: AppointmentRead | undefined,
  fields: AppointmentFields,
): boolean {
  if (fields.status === "cancelled") return false;
  if (!savedAppointment || savedAppointment.status === "cancelled") return true;
  const changes = pickChangedFields(savedAppointment, fields);
  return SCHEDULE_FIELDS.some((name) => name in changes);
}

export function buildAppointmentCreation(
  { end, ...fields }: AppointmentFields,
  { allowOverlap }: SaveOptions,
): Mutation {
  const mutation = buildCreateMutation("appointments", fields, { end });
  return { ...mutation, request: { ...mutation.request, body: { ...fields, allowOverlap } } };
}

export function buildAppointmentUpdate(
  appointment: AppointmentRead,
  { end, ...fields }: AppointmentFields,
  { allowOverlap }: SaveOptions,
): Mutation | undefined {
  return buildUpdateMutation("appointments", appointment, fields, {
    derivedFields: pickChangedFields(appointment, { end }),
    requestOptions: { allowOverlap },
  });
}

/** Any business type other than a freelance vet implies premises. */
export function getDefaultPlace({ businessTypes }: OrganisationRead): AppointmentPlace {
  return businessTypes.every((type) => type === "freelance_vet") ? "home" : "onsite";
}
