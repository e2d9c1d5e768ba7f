import { maxBy } from "es-toolkit";

import { listAnimalAppointments, listClientAppointments } from "./appointments";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { DAY_MS } from "../../../time/time";
import type { AppointmentRead, OrganisationRead } from "../../../types/api";
import { listAppointmentStaff } from "../../identity/selectors/staff";

const RECENT_VISIT_COUNT = 5;
const NO_SHOW_PERIOD_MS = 365 * DAY_MS;

/** Who had most of the animal's recent visits and still takes appointments. The latest wins a tie. */
export function findUsualStaffUserId(
  cache: RecordCache,
  animalId: string,
  nowMs: number,
): string | undefined {
  const staffUserIds = listAppointmentStaff(cache).map(({ userId }) => userId);
  const recentUserIds = listAnimalAppointments(cache, [animalId])
    .filter(({ start, status }) => Date.parse(start) < nowMs && status !== "cancelled")
    .map(({ staffUserId }) => staffUserId)
    .filter((userId) => staffUserIds.includes(userId))
    .slice(-RECENT_VISIT_COUNT)
    .reverse();
  return maxBy(recentUserIds, (userId) => recentUserIds.filter((other) => other === userId).length);
}

/** The appointments that a client missed in the last year, in order of start. */
export function listRecentNoShows(
  cache: RecordCache,
  clientId: string,
  nowMs: number,
): AppointmentRead[] {
  return listClientAppointments(cache, clientId).filter(
    ({ status, start }) => status === "noshow" && Date.parse(start) > nowMs - NO_SHOW_PERIOD_MS,
  );
}

function getHomeVisitKeys({ place }: AppointmentRead): string[] {
  return place === "home" ? [place] : [];
}

export function makesHomeVisits(cache: RecordCache, { businessTypes }: OrganisationRead): boolean {
  return (
    businessTypes.some((type) => type === "freelance_vet" || type === "physio") ||
    cache.listByKey("appointments", getHomeVisitKeys, "home").length > 0
  );
}
