import type { RecordCache } from "../../../offline/cache/RecordCache";
import { toLocalDate } from "../../../time/time";
import type { AppointmentRead } from "../../../types/api";
import type { VisitStep } from "../../scheduling/rules/visitProgress";

/** Only an animal that is dropped off for grooming becomes ready and is collected. */
export function listVisitSteps(cache: RecordCache, { id, place }: AppointmentRead): VisitStep[] {
  if (place === "home") return [];
  const hasGrooming = cache.getRecord("organisations", cache.orgId)?.modules.includes("grooming");
  const isClinical =
    cache.listByField("sessions", "appointmentId", id).length > 0 ||
    cache.listByField("visitReports", "appointmentId", id).length > 0;
  return hasGrooming && !isClinical ? ["arrived", "ready", "collected"] : ["arrived"];
}

/** False for a checked-in guest whose departure is after the appointment's date. */
export function isCollectedByClient(cache: RecordCache, appointment: AppointmentRead): boolean {
  const timezone = cache.getRecord("locations", appointment.locationId)?.timezone ?? "UTC";
  const date = toLocalDate(appointment.start, timezone);
  return !cache
    .listByField("stays", "animalId", appointment.animalId)
    .some(({ status, plannedOut }) => status === "in" && toLocalDate(plannedOut, timezone) > date);
}
