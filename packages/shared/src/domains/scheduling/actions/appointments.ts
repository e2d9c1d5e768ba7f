import { isEqual, isNil, pick } from "es-toolkit";

import { assignSeriesId } from "./series";
import type { RecordCache } from "../../../offline/cache/RecordCache";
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
import { getAnimalClientId } from "../../records/selectors/animals";
import { calculateEnd } from "../rules/appointments";
import { omitPrices, omitUnchangedPrices, PRICE_FIELDS, retainPrices } from "../rules/itemPrices";
import { NO_VISIT_PROGRESS } from "../rules/visitProgress";

/** The fields that a booking sets. */
export type AppointmentFields = Omit<RecordFields<"appointments">, keyof typeof NO_VISIT_PROGRESS>;

export interface AppointmentInput extends Omit<AppointmentFields, "end" | "items"> {
  items: readonly AppointmentItemInput[];
}

interface SaveOptions {
  allowOverlap: boolean;
  /** Otherwise the server names the animal's client, even if a colleague has just changed it. */
  sendsClient?: boolean;
}

const SCHEDULE_FIELDS = ["start", "items", "staffUserId", "animalId", "locationId"];
const INPUT_FIELDS = [
  "id",
  "locationId",
  "animalId",
  "clientId",
  "seriesId",
  "staffUserId",
  "start",
  "place",
  "address",
  "status",
  "notes",
] as const;

/** Adds what the server derives: the end, and the order of the items. */
export function buildAppointmentFields(input: AppointmentInput): AppointmentFields {
  const items = input.items.map((item, order) => ({
    ...pick(item, ["treatmentTypeId", "minutes", ...PRICE_FIELDS]),
    order,
  }));
  const end = calculateEnd(
    input.start,
    items.map((item) => item.minutes),
  );
  return { ...pick(input, INPUT_FIELDS), end, items };
}

/**
 * The client of an appointment that is set to animalId, as the server derives it. A buyer's visit
 * keeps its client when it changes between two of a breeder's own animals.
 */
export function getAppointmentClientId(
  cache: RecordCache,
  animalId: string,
  previousLinks: Pick<AppointmentFields, "animalId" | "clientId"> | undefined,
): string | null {
  const ownerId = getAnimalClientId(cache, animalId);
  if (!previousLinks) return ownerId;
  const keepsClient =
    previousLinks.animalId === animalId ||
    (ownerId === null && getAnimalClientId(cache, previousLinks.animalId) === null);
  return keepsClient ? previousLinks.clientId : ownerId;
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
  return assignSeriesId(
    Array.from({ length: count }, (_, index) =>
      index === 0 ? first : copyAppointment(first, index * intervalWeeks * 7, timezone),
    ),
  );
}

function hasScheduleChange(savedAppointment: AppointmentRead, fields: AppointmentFields): boolean {
  const changes = pickChangedFields(
    { ...savedAppointment, items: omitPrices(savedAppointment.items) },
    { ...fields, items: omitPrices(fields.items) },
  );
  return SCHEDULE_FIELDS.some((name) => name in changes);
}

/** Overlap and hours are checked only when the schedule changes or a cancellation is undone. */
export function needsScheduleCheck(
  savedAppointment: AppointmentRead | undefined,
  fields: AppointmentFields,
): boolean {
  if (fields.status === "cancelled") return false;
  if (!savedAppointment || savedAppointment.status === "cancelled") return true;
  return hasScheduleChange(savedAppointment, fields);
}

/** Giving a cancelled appointment a new schedule books it again. */
export function reinstateIfRescheduled(
  savedAppointment: AppointmentRead | undefined,
  fields: AppointmentFields,
): AppointmentFields {
  return savedAppointment?.status === "cancelled" && hasScheduleChange(savedAppointment, fields)
    ? { ...fields, status: "booked" }
    : fields;
}

/** For a new booking, so that a price change before it syncs does not alter what the user saw. */
export function addStandardPrices(
  cache: RecordCache,
  fields: AppointmentFields,
): AppointmentFields {
  const items = fields.items.map((item) => {
    const priceMinor = cache.getRecord("treatmentTypes", item.treatmentTypeId)?.priceMinor;
    return isNil(item.priceMinor) && !isNil(priceMinor)
      ? { ...item, priceMinor, isCustomPrice: false }
      : item;
  });
  return { ...fields, items };
}

export function buildAppointmentCreation(
  { end, clientId, ...fields }: AppointmentFields,
  { allowOverlap, sendsClient }: SaveOptions,
): Mutation {
  const mutation = buildCreateMutation("appointments", fields, {
    end,
    clientId,
    ...NO_VISIT_PROGRESS,
  });
  const body = { ...fields, clientId: sendsClient ? clientId : null, allowOverlap };
  return { ...mutation, request: { ...mutation.request, body } };
}

export function buildAppointmentUpdate(
  appointment: AppointmentRead,
  { end, clientId, ...fields }: AppointmentFields,
  { allowOverlap }: SaveOptions,
): Mutation | undefined {
  const items = retainPrices(fields.items, appointment.items);
  return buildUpdateMutation(
    "appointments",
    appointment,
    { ...fields, items },
    {
      derivedFields: pickChangedFields(appointment, { end, clientId }),
      requestOptions: {
        allowOverlap,
        ...(!isEqual(items, appointment.items) && {
          items: omitUnchangedPrices(items, appointment.items),
        }),
      },
    },
  );
}

/** Any business type other than a freelance vet implies premises. */
export function getDefaultPlace({ businessTypes }: OrganisationRead): AppointmentPlace {
  return businessTypes.every((type) => type === "freelance_vet") ? "home" : "onsite";
}
