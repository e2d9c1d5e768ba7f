import type { ReportLinks } from "@faunaday/shared/domains/clinical/selectors/visitReports";

import { useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

/** The time zone of the appointment's location or, without an appointment, of the active one. */
export function useVisitTimezone({ appointmentId }: ReportLinks): string {
  const activeLocation = useActiveLocation();
  const appointment = useRecord("appointments", appointmentId);
  return (useRecord("locations", appointment?.locationId) ?? activeLocation).timezone;
}
