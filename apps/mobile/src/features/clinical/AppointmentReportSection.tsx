import { findSessionEntry } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { listReports } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { useCacheSelector, useRecord } from "@/stores/records";

import { PlanListItem } from "./plans/PlanListItem";
import { SessionListItem } from "./plans/SessionListItem";
import { ReportsSection } from "./reports/ReportsSection";

/** The appointment's reports, and the treatment plan that it is a session of. */
export function AppointmentReportSection({
  appointment,
}: {
  appointment: AppointmentRead;
}): ReactNode {
  const { id: appointmentId, animalId, status } = appointment;
  const reports = useCacheSelector((cache) => listReports(cache, "appointmentId", appointmentId));
  const session = useCacheSelector(
    (cache) => cache.listByField("sessions", "appointmentId", appointmentId)[0],
  );
  const plan = useRecord("treatmentPlans", session?.planId);
  const entry = useCacheSelector((cache) => findSessionEntry(cache, session));
  const isAttended = status === "booked" || status === "done";

  return (
    <>
      {plan && entry && (
        <Section title={t("treatmentPlans.title")}>
          <ListCard>
            <PlanListItem plan={plan} />
            <SessionListItem entry={entry} />
          </ListCard>
        </Section>
      )}
      {(isAttended || reports.length > 0) && (
        <ReportsSection
          title={t("visitReports.title")}
          reports={reports}
          parameters={{ animalId, appointmentId }}
        />
      )}
    </>
  );
}
