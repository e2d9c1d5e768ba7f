import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { toLocalDate } from "@faunaday/shared/time/time";

import { confirmAction } from "@/stores/feedback";

type VisitAction = "markDone" | "sign";

export function confirmLaterVisit(visitDate: string, action: VisitAction): Promise<boolean> {
  return confirmAction({
    title: t("validation.laterVisit.title", { date: formatDate(visitDate, "dayMonth") }),
    message: t("validation.laterVisit.message"),
    confirmLabel: t(`validation.laterVisit.${action}`),
  });
}

/** Asks only if the appointment is on a later day at its location. */
export async function confirmVisitDate(
  cache: RecordCache,
  appointmentId: string | null,
  action: VisitAction,
): Promise<boolean> {
  const appointment = cache.getRecord("appointments", appointmentId);
  const location = cache.getRecord("locations", appointment?.locationId);
  if (!appointment || !location) return true;

  const visitDate = toLocalDate(appointment.start, location.timezone);
  const today = toLocalDate(Date.now(), location.timezone);
  return visitDate <= today || confirmLaterVisit(visitDate, action);
}
