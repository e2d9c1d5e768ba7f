/** An appointment belongs to a stay if it is the guest's and falls on one of the stay's dates. */
import { getArrivalTime, getDepartureTime, listAnimalStays } from "./stays";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { toLocalDate } from "../../../time/time";
import type { AppointmentRead, StayRead } from "../../../types/api";
import { listAnimalAppointments } from "../../scheduling/selectors/appointments";
import { isOpenStay } from "../rules/stays";

type AppointmentSlot = Pick<AppointmentRead, "animalId" | "start">;

function isOnStayDates({ start }: AppointmentSlot, stay: StayRead, timezone: string): boolean {
  const date = toLocalDate(start, timezone);
  return (
    toLocalDate(getArrivalTime(stay), timezone) <= date &&
    date <= toLocalDate(getDepartureTime(stay), timezone)
  );
}

/** The booked and done appointments, in order of start. */
export function listStayAppointments(
  cache: RecordCache,
  stay: StayRead,
  timezone: string,
): AppointmentRead[] {
  return listAnimalAppointments(cache, [stay.animalId])
    .filter(({ status }) => status === "booked" || status === "done")
    .filter((appointment) => isOnStayDates(appointment, stay, timezone));
}

/** The reserved or checked-in stay that appointment belongs to. */
export function findAppointmentStay(
  cache: RecordCache,
  appointment: AppointmentSlot,
  timezone: string,
): StayRead | undefined {
  return listAnimalStays(cache, appointment.animalId).find(
    (stay) => isOpenStay(stay) && isOnStayDates(appointment, stay, timezone),
  );
}

/** The appointments of stays that are neither done nor ready for collection. */
export function listPendingAppointments(
  cache: RecordCache,
  stays: readonly StayRead[],
  timezone: string,
): AppointmentRead[] {
  return stays
    .flatMap((stay) => listStayAppointments(cache, stay, timezone))
    .filter(({ status, readyAt }) => status === "booked" && !readyAt);
}
