import { listActiveStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import {
  buildAppointmentFields,
  buildAppointmentSeries,
  getDefaultPlace,
  type AppointmentFields,
} from "@faunaday/shared/domains/scheduling/actions/appointments";
import {
  calculateEnd,
  SLOT_STEP_MINUTES,
} from "@faunaday/shared/domains/scheduling/rules/appointments";
import { getWorkingRange } from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import type {
  AppointmentFormInput,
  AppointmentFormValues,
} from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { listClientAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { findNextFreeStarts } from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { clockTimeField, dateField } from "@faunaday/shared/forms/fields";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import {
  buildClockTime,
  formatInstant,
  MINUTE_MS,
  toClockTime,
  toInstantMs,
  toLocalDate,
} from "@faunaday/shared/time/time";
import type {
  AppointmentItemInput,
  AppointmentRead,
  LocationRead,
} from "@faunaday/shared/types/api";

import type { SchemaForm } from "@/components/forms/useSchemaForm";
import type { RecordEditor } from "@/stores/useRecordEditor";
import type { ActiveOrganisation } from "@/stores/workspace";

/** The route parameters that prefill the editor. */
export type AppointmentPrefill = Partial<
  Record<"animalId" | "staffUserId" | "date" | "clockTime" | "copyOfId" | "visitorId", string>
>;

export type AppointmentForm = SchemaForm<AppointmentFormInput, AppointmentFormValues>;

export const PLACE_OPTIONS = (["onsite", "home"] as const).map((place) => ({
  value: place,
  label: t(`appointments.places.${place}`),
}));

const SUGGESTED_SLOT_MINUTES = 30;

export function getItemInputs(
  appointment: Pick<AppointmentRead, "items"> | undefined,
): AppointmentItemInput[] {
  return (
    appointment?.items.map(({ treatmentTypeId, minutes }) => ({ treatmentTypeId, minutes })) ?? []
  );
}

/** The items of appointment for a new booking, without treatments that were since deactivated. */
export function copyActiveItems(
  cache: RecordCache,
  appointment: AppointmentRead | undefined,
): AppointmentItemInput[] {
  return getItemInputs(appointment).filter(
    ({ treatmentTypeId }) => cache.getRecord("treatmentTypes", treatmentTypeId)?.active,
  );
}

/** The address of the animal's client or, if they have none, of their latest home visit. */
export function suggestAddress(cache: RecordCache, animalId: string): string {
  const client = cache.getRecord("clients", cache.getRecord("animals", animalId)?.clientId);
  if (!client) return "";
  if (client.address) return client.address;

  const homeVisits = listClientAppointments(cache, client.id).filter(({ address }) => address);
  return homeVisits.at(-1)?.address ?? "";
}

/** The staff member's first free time on date or, without a date, from now on. */
function suggestStartMs(
  cache: RecordCache,
  location: LocationRead,
  staffUserId: string,
  date: string | undefined,
): number {
  const { timezone } = location;
  const today = toLocalDate(Date.now(), timezone);
  const earliestMs = date && date !== today ? toInstantMs(date, "00:00", timezone) : Date.now();
  const workStart = buildClockTime(getWorkingRange(location, date ?? today).startMinute);
  const stepMs = SLOT_STEP_MINUTES * MINUTE_MS;
  const fallbackMs = Math.max(
    Math.ceil(earliestMs / stepMs) * stepMs,
    toInstantMs(date ?? today, workStart, timezone),
  );

  const start = formatInstant(fallbackMs);
  const slot = {
    id: "",
    animalId: "",
    locationId: location.id,
    staffUserId,
    start,
    end: calculateEnd(start, [SUGGESTED_SLOT_MINUTES]),
  };
  const [freeStartMs] = findNextFreeStarts(cache, slot, fallbackMs, 1);
  return freeStartMs !== undefined && (!date || toLocalDate(freeStartMs, timezone) === date)
    ? freeStartMs
    : fallbackMs;
}

export function buildInitialInput(
  { workspace, organisation, location }: ActiveOrganisation,
  record: AppointmentRead | undefined,
  prefill: AppointmentPrefill,
): AppointmentFormInput {
  const { cache, userId } = workspace;
  const source = record ?? cache.getRecord("appointments", prefill.copyOfId);
  const animalId = cache.getRecord("animals", source?.animalId ?? prefill.animalId)?.id ?? "";
  const activeUserIds = listActiveStaff(cache).map((member) => member.userId);
  const staffUserId =
    [prefill.staffUserId, source?.staffUserId].find((id) => id && activeUserIds.includes(id)) ??
    record?.staffUserId ??
    userId;
  const date = dateField.safeParse(prefill.date).data;
  const start = source?.start ?? suggestStartMs(cache, location, staffUserId, date);

  return {
    animalId,
    items: record ? getItemInputs(record) : copyActiveItems(cache, source),
    date: date ?? toLocalDate(start, location.timezone),
    clockTime:
      clockTimeField.safeParse(prefill.clockTime).data ?? toClockTime(start, location.timezone),
    staffUserId,
    place: source?.place ?? getDefaultPlace(organisation),
    address: source?.address ?? suggestAddress(cache, animalId),
    notes: record?.notes ?? "",
    isRepeating: false,
    repeatIntervalWeeks: 4,
    repeatCount: 3,
  };
}

/** The appointments that saving would write: one, or the whole series. */
export function buildAppointments(
  values: AppointmentFormValues,
  { recordId, initialRecord }: RecordEditor<"appointments">,
  { location, clientId }: { location: LocationRead; clientId: string | null },
): AppointmentFields[] {
  const { date, clockTime } = values;
  const { timezone } = location;
  // An unedited start keeps its instant, even in the ambiguous hour of a DST transition.
  const isStartUnchanged =
    initialRecord &&
    toLocalDate(initialRecord.start, timezone) === date &&
    toClockTime(initialRecord.start, timezone) === clockTime;
  const first = buildAppointmentFields({
    ...values,
    id: recordId,
    clientId,
    seriesId: initialRecord?.seriesId ?? null,
    locationId: location.id,
    start: isStartUnchanged
      ? initialRecord.start
      : formatInstant(toInstantMs(date, clockTime, timezone)),
    address: values.place === "home" ? values.address : null,
    status: initialRecord?.status ?? "booked",
  });
  return buildAppointmentSeries(
    first,
    {
      intervalWeeks: values.repeatIntervalWeeks,
      count: values.isRepeating ? values.repeatCount : 1,
    },
    timezone,
  );
}
