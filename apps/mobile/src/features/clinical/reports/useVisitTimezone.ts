import type { ReportLinks } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import type { VisitReportRead } from "@faunaday/shared/types/api";

import { useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

/** The time zone stored at signing, else that of the appointment's location or the active one. */
export function useVisitTimezone({
  appointmentId,
  signedDetails,
}: ReportLinks & Partial<Pick<VisitReportRead, "signedDetails">>): string {
  const activeLocation = useActiveLocation();
  const appointment = useRecord("appointments", appointmentId);
  const location = useRecord("locations", appointment?.locationId);
  return (signedDetails ?? location ?? activeLocation).timezone;
}
