import {
  isUpcoming,
  listAnimalAppointments,
} from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { AppointmentStatus } from "@faunaday/shared/types/api";
import { groupBy, sortBy } from "es-toolkit";
import type { LucideIcon } from "lucide-react-native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Scissors from "lucide-react-native/icons/scissors";
import UserX from "lucide-react-native/icons/user-x";

import type { HistoryEntry, HistoryQuery } from "@/features/animals/HistoryEntry";
import { listTreatments } from "@/features/appointments/useAppointmentSummary";
import { listStayHistory } from "@/features/boarding/stayHistory";
import { listClinicalHistory } from "@/features/clinical/clinicalHistory";
import { useAccess } from "@/stores/access";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

const MISSED_VISIT_STYLES: Partial<Record<AppointmentStatus, Pick<HistoryEntry, "icon" | "tone">>> =
  {
    cancelled: { icon: CalendarX, tone: "neutral" },
    noshow: { icon: UserX, tone: "warning" },
  };

function listAppointmentHistory(
  cache: RecordCache,
  { animalId, nowMs }: HistoryQuery,
  visitIcon: LucideIcon,
): HistoryEntry[] {
  return listAnimalAppointments(cache, [animalId])
    .filter((appointment) => !isUpcoming(appointment, nowMs))
    .map(({ id, start, status, items, notes }) => ({
      id,
      occurredAt: start,
      title: listTreatments(cache, items)
        .map(({ name }) => name)
        .join(", "),
      detail: joinDetails(
        status in MISSED_VISIT_STYLES && t(`appointments.statuses.${status}`),
        notes,
      ),
      href: `/calendar/appointments/${id}`,
      isCancelled: status === "cancelled",
      ...(MISSED_VISIT_STYLES[status] ?? { icon: visitIcon, tone: "accent" }),
    }));
}

/** One row a visit. A merged row opens its appointment, which links to the sessions and reports. */
function mergeVisitEntries(
  appointmentEntries: readonly HistoryEntry[],
  clinicalEntries: readonly HistoryEntry[],
): HistoryEntry[] {
  const entriesByVisitId = groupBy(
    [...appointmentEntries, ...clinicalEntries],
    ({ id, appointmentId }) => appointmentId ?? id,
  );
  return Object.values(entriesByVisitId).flatMap((entries) => {
    const [firstEntry, ...linkedEntries] = entries;
    // An upcoming appointment has no entry to merge into.
    if (!firstEntry || firstEntry.appointmentId) return entries;
    return {
      ...firstEntry,
      icon: linkedEntries[0]?.icon ?? firstEntry.icon,
      title: joinDetails(...entries.map(({ title }) => title)),
      detail: joinDetails(...entries.map(({ detail }) => detail)),
    };
  });
}

/** One timeline of the appointments and of every module that the member may see, latest first. */
export function useHistoryEntries(animalId: string): HistoryEntry[] {
  const access = useAccess();
  const query = { animalId, timezone: useActiveLocation().timezone, nowMs: useNowMs() };
  const visitIcon = access.grooming && !access.clinical ? Scissors : CalendarCheck;

  return useCacheSelector((cache) => {
    const entries = [
      ...mergeVisitEntries(
        listAppointmentHistory(cache, query, visitIcon),
        access.clinical ? listClinicalHistory(cache, query) : [],
      ),
      ...(access.boarding ? listStayHistory(cache, query) : []),
    ];
    return sortBy(entries, [({ occurredAt }) => Date.parse(occurredAt)]).reverse();
  });
}
