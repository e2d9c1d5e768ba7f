import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { t } from "@faunaday/shared/i18n/translate";
import { partition } from "es-toolkit";
import type { ReactNode } from "react";

import { Section } from "@/components/ui/Section";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { HomeVisitCard } from "./HomeVisitCard";

export function HomeVisitsSection(): ReactNode {
  const location = useActiveLocation();
  const today = useToday();
  const visits = useCacheSelector((cache) =>
    listScheduledAppointments(cache, location, today).filter(({ place }) => place === "home"),
  );
  if (visits.length === 0) return null;

  const [bookedVisits, endedVisits] = partition(visits, ({ status }) => status === "booked");
  return (
    <Section title={t("visitReports.homeVisits.title")}>
      {[...bookedVisits, ...endedVisits].map((visit) => (
        <HomeVisitCard key={visit.id} appointment={visit} isNext={visit === bookedVisits[0]} />
      ))}
    </Section>
  );
}
