import {
  getVisitTime,
  type ReportLinks,
} from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { formatInstant, toLocalDate } from "@faunaday/shared/time/time";
import type { VisitReportRead } from "@faunaday/shared/types/api";

import { useNowMs } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

import { useVisitTimezone } from "./useVisitTimezone";

interface Visit {
  time: string;
  date: string;
  isHomeVisit: boolean;
}

/** report is undefined until it has been created. */
export function useVisit(links: ReportLinks, report: VisitReportRead | undefined): Visit {
  const appointment = useRecord("appointments", links.appointmentId);
  const nowMs = useNowMs();
  const storedTime = useCacheSelector((cache) =>
    report ? getVisitTime(cache, report) : appointment?.start,
  );
  const time = storedTime ?? formatInstant(nowMs);
  return {
    time,
    date: toLocalDate(time, useVisitTimezone(report ?? links)),
    isHomeVisit: report?.signedDetails?.isHomeVisit ?? appointment?.place === "home",
  };
}
