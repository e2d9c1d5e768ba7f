import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, AppointmentRead } from "../../../types/api";
import { isUpcoming, listAnimalAppointments } from "../../scheduling/selectors/appointments";

/** A handed-over animal's upcoming appointments that are a visitor's or the breeder's own. */
export function listNonBuyerBookings(
  cache: RecordCache,
  animal: AnimalRead,
  nowMs: number,
): AppointmentRead[] {
  return listAnimalAppointments(cache, [animal.id]).filter(
    (appointment) => isUpcoming(appointment, nowMs) && appointment.clientId !== animal.clientId,
  );
}
