import { formatDate, formatTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";

import { summariseAppointment } from "./useAppointmentSummary";

export type ClientTextKind = "reminder" | "onMyWay" | "ready";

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
