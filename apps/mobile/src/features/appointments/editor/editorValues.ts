import { findRecheckTreatment } from "@faunaday/shared/domains/clinical/selectors/recheck";
import { listActiveStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import {
  buildAppointmentFields,
  buildAppointmentSeries,
  getDefaultPlace,
  type AppointmentFields,
} from "@faunaday/shared/domains/scheduling/actions/appointments";
import { toItemInput } from "@faunaday/shared/domains/scheduling/rules/itemPrices";
import type {
  AppointmentFormInput,
  AppointmentFormValues,
} from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { listClientAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { getDefaultNoticeChannel } from "@faunaday/shared/domains/workflows/selectors/clientNotice";
import { clockTimeField, dateField } from "@faunaday/shared/forms/fields";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import { formatInstant, toClockTime, toInstantMs, toLocalDate } from "@faunaday/shared/time/time";
import type {
  AppointmentItemInput,
  AppointmentRead,
  LocationRead,
} from "@faunaday/shared/types/api";

import type { SchemaForm } from "@/components/forms/useSchemaForm";
import type { RecordEditor } from "@/stores/useRecordEditor";
import type { ActiveOrganisation } from "@/stores/workspace";

import { suggestStaffUserId, suggestStartMs } from "./suggestions";

/** The route parameters that prefill the editor. recheckOfId copies the person and the place. */
export type AppointmentPrefill = Partial<
  Record<
    | "animalId"
    | "staffUserId"
    | "date"
    | "clockTime"
    | "copyOfId"
    | "isRecheck"
    | "recheckOfId"
    | "visitorId"
    | "planId",
    string
  >
>;

export type AppointmentForm = SchemaForm<AppointmentFormInput, AppointmentFormValues>;

export const PLACE_OPTIONS = (["onsite", "home"] as const).map((place) => ({
  value: place,
  label: t(`appointments.places.${place}`),
}));

export function getItemInputs(
  appointment: Pick<AppointmentRead, "items"> | undefined,
): AppointmentItemInput[] {
  return appointment?.items.map(toItemInput) ?? [];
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

function suggestRecheckItems(cache: RecordCache): AppointmentItemInput[] {
  const treatment = findRecheckTreatment(cache);
  return treatment ? [{ treatmentTypeId: treatment.id, minutes: treatment.defaultMinutes }] : [];
}

/** Where the animal is kept, else its client's address, else that of their latest home visit. */
export function suggestAddress(cache: RecordCache, animalId: string): string {
  const animal = cache.getRecord("animals", animalId);
  if (animal?.keptAtAddress) return animal.keptAtAddress;
  const client = cache.getRecord("clients", animal?.clientId);
  if (!client) return "";
  if (client.address) return client.address;

  const homeVisits = listClientAppointments(cache, client.id).filter(
    (visit) => visit.address && !cache.getRecord("animals", visit.animalId)?.keptAtAddress,
  );
  return homeVisits.at(-1)?.address ?? "";
}

export function buildInitialInput(
  { workspace, organisation, location }: ActiveOrganisation,
  record: AppointmentRead | undefined,
  prefill: AppointmentPrefill,
): AppointmentFormInput {
  const { cache } = workspace;
  const source = record ?? cache.getRecord("appointments", prefill.copyOfId ?? prefill.recheckOfId);
  const animalId = cache.getRecord("animals", source?.animalId ?? prefill.animalId)?.id ?? "";
  const activeUserIds = listActiveStaff(cache).map((member) => member.userId);
  const staffUserId =
    [prefill.staffUserId, source?.staffUserId].find((id) => id && activeUserIds.includes(id)) ??
    record?.staffUserId ??
    suggestStaffUserId(workspace, animalId);
  const date = dateField.safeParse(prefill.date).data;
  const copiedItems = prefill.isRecheck
    ? suggestRecheckItems(cache)
    : copyActiveItems(cache, source);
  const items = record ? getItemInputs(record) : copiedItems;
  const booking = { animalId, items, companions: [], staffUserId };
  const start =
    source && !prefill.isRecheck ? source.start : suggestStartMs(cache, location, booking, date);

  return {
    ...booking,
    date: date ?? toLocalDate(start, location.timezone),
    clockTime:
      clockTimeField.safeParse(prefill.clockTime).data ?? toClockTime(start, location.timezone),
    place: source?.place ?? getDefaultPlace(organisation),
    address:
      record?.address ??
      cache.getRecord("animals", animalId)?.keptAtAddress ??
      source?.address ??
      suggestAddress(cache, animalId),
    notes: record?.notes ?? "",
    isRepeating: false,
    repeatIntervalWeeks: 4,
    repeatCount: 3,
    includesLater: false,
    joinsPlan: true,
    noticeChannel: record ? getDefaultNoticeChannel(cache, record, Date.now()) : "none",
  };
}

/** The appointments that saving would write: one for each animal, and their repeats. */
export function buildAppointments(
  values: AppointmentFormValues,
  { recordId, initialRecord }: Pick<RecordEditor<"appointments">, "recordId" | "initialRecord">,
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
  const appointments = [first];
  for (const companion of values.companions.filter(({ items }) => items.length > 0)) {
    const start = appointments.at(-1)?.end ?? first.end;
    appointments.push(
      buildAppointmentFields({ ...first, ...companion, id: generateId(), start, notes: "" }),
    );
  }
  const repeat = {
    intervalWeeks: values.repeatIntervalWeeks,
    count: values.isRepeating ? values.repeatCount : 1,
  };
  return appointments.flatMap((appointment) =>
    buildAppointmentSeries(appointment, repeat, timezone),
  );
}
