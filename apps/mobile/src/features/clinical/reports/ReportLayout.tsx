import {
  listEarlierReports,
  type ReportLinks,
} from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { FormScrollView } from "@/components/forms/FormScrollView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useHasColumns } from "@/components/layout/TwoColumnScreen";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useToday } from "@/stores/clock";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";

import { EarlierVisitsPane, LastVisitRow } from "./EarlierVisits";
import { ReportSubjectCard } from "./ReportSubjectCard";
import { useVisit } from "./useVisit";

interface ReportLayoutProps extends PropsWithChildren {
  reportId: string;
  links: ReportLinks;
  /** Undefined for a report that has not been created yet. */
  report: VisitReportRead | undefined;
  menu?: ReactNode;
  footer?: ReactNode;
}

/** What a draft and a signed report share: the header, the animal and its earlier visits. */
export function ReportLayout({
  reportId,
  links,
  report,
  menu,
  footer,
  children,
}: ReportLayoutProps): ReactNode {
  const { animalId } = links;
  const hasColumns = useHasColumns();
  const today = useToday();
  const visit = useVisit(links, report);
  const historyStatus = useAnimalHistory([animalId]);
  const earlierReports = useCacheSelector((cache) =>
    listEarlierReports(cache, { reportId, animalId, visitTime: visit.time }),
  );
  const [lastReport] = earlierReports;

  const header = (
    <ScreenHeader
      title={t(links.followUpOfId ? "visitReports.followUp" : "visitReports.title")}
      subtitle={joinDetails(
        formatNearbyDate(visit.date, today, "dayMonth"),
        visit.isHomeVisit && t("appointments.places.home"),
      )}
    >
      {menu}
    </ScreenHeader>
  );
  return (
    <View className="flex-1 flex-row">
      <Screen header={header} footer={footer} isScrollable={false}>
        <FormScrollView>
          <ReportSubjectCard animalId={animalId} report={report} visitDate={visit.date}>
            {lastReport && !hasColumns && <LastVisitRow report={lastReport} />}
          </ReportSubjectCard>
          {children}
          <HistoryNotice status={historyStatus} />
        </FormScrollView>
      </Screen>
      {lastReport && hasColumns && <EarlierVisitsPane reports={earlierReports} />}
    </View>
  );
}
