import { listAnimalAppointments } from "./appointments";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AppointmentRead } from "../../../types/api";

/** The same animal's booked appointments that follow appointment in its series, in order of start. */
export function listLaterOccurrences(
  cache: RecordCache,
  appointment: AppointmentRead,
): AppointmentRead[] {
  if (appointment.seriesId === null) return [];
  return listAnimalAppointments(cache, [appointment.animalId]).filter(
    ({ id, seriesId, status, start }) =>
      id !== appointment.id &&
      seriesId === appointment.seriesId &&
      status === "booked" &&
      start > appointment.start,
  );
}
