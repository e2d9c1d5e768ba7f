import {
  getVisitTime,
  type ReportLinks,
} from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { ListCard } from "@/components/ui/Card";
import { ListItem } from "@/components/ui/ListItem";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

import { useVisitTimezone } from "./useVisitTimezone";

interface ReportSubjectCardProps extends PropsWithChildren {
  links: ReportLinks;
  /** Undefined for a report that has not been created yet. */
  report?: VisitReportRead;
}

/** The animal that a report is about, and the visit that it describes. */
export function ReportSubjectCard({ links, report, children }: ReportSubjectCardProps): ReactNode {
  const animal = useRecord("animals", links.animalId);
  const client = useRecord("clients", (report ?? animal)?.clientId);
  const appointment = useRecord("appointments", links.appointmentId);
  const nowMs = useNowMs();
  const visitTime = useCacheSelector((cache) =>
    report ? getVisitTime(cache, report) : appointment?.start,
  );
  const timezone = useVisitTimezone(report ?? links);
  const today = useToday();
  if (!animal) return null;

  const { animalName, clientName, isHomeVisit } = report?.signedDetails ?? {
    animalName: animal.name,
    clientName: formatClientName(client),
    isHomeVisit: appointment?.place === "home",
  };
  const date = formatNearbyDate(toLocalDate(visitTime ?? nowMs, timezone), today, "dayMonth");
  const visit = compact([isHomeVisit && t("appointments.places.home"), date]).join(", ");
  return (
    <ListCard>
      <ListItem
        title={animalName}
        leading={<AnimalAvatar animal={animal} size={52} />}
        subtitle={joinDetails(clientName, visit)}
        onPress={() => router.push(`/animals/${animal.id}`)}
      >
        {children}
      </ListItem>
    </ListCard>
  );
}
