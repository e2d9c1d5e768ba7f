import { formatDate, formatTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";

import { composeText } from "@/features/clients/contactLinks";

import { summariseAppointment } from "./useAppointmentSummary";

type ClientTextKind =
  | "reminder"
  | "onMyWay"
  | "ready"
  | "moved"
  | "seriesMoved"
  | "cancelled"
  | "seriesCancelled"
  | "restored"
  | "reschedule";

export function formatClientText(
  cache: RecordCache,
  appointment: AppointmentRead,
  kind: ClientTextKind,
): string {
  const { animal, client, timezone } = summariseAppointment(cache, appointment);
  return t(`appointments.texts.${kind}Body`, {
    clientName: client?.firstName ?? "",
    animalName: animal?.name ?? "",
    businessName: cache.getRecord("organisations", cache.orgId)?.name ?? "",
    date: formatDate(toLocalDate(appointment.start, timezone), "long"),
    time: formatTime(appointment.start, timezone),
  });
}

/** Opens the messaging app with the text. A no-op if the client has no phone number. */
export function composeClientText(
  cache: RecordCache,
  appointment: AppointmentRead,
  kind: ClientTextKind,
): void {
  const phone = cache.getRecord("clients", appointment.clientId)?.phone;
  if (phone) composeText(phone, formatClientText(cache, appointment, kind));
}
