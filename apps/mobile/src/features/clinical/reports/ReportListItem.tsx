import { getVisitTime } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { formatHeadline } from "@faunaday/shared/formatters/headline";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import FileCheck from "lucide-react-native/icons/file-check";
import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactNode } from "react";

import { Badge, BadgeRow } from "@/components/ui/Badge";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import type { Tone } from "@/theme/tones";

import { getReportHref } from "./navigation";
import { useVisitTimezone } from "./useVisitTimezone";

export function getReportIcon(report: VisitReportRead): { icon: LucideIcon; tone: Tone } {
  return report.signedAt
    ? { icon: FileCheck, tone: "success" }
    : { icon: FilePen, tone: "warning" };
}

export function ReportListItem({ report }: { report: VisitReportRead }): ReactNode {
  const timezone = useVisitTimezone(report);
  const today = useToday();
  const visitDate = useCacheSelector((cache) => toLocalDate(getVisitTime(cache, report), timezone));
  const name = useCacheSelector(
    (cache) =>
      report.signedDetails?.signerName ?? getStaffName(cache, report.signedById ?? report.authorId),
  );

  return (
    <ListItem
      title={formatHeadline(report.diagnosis || report.reason) || t("visitReports.title")}
      subtitle={joinDetails(formatNearbyDate(visitDate, today, "dayMonth"), name)}
      leading={<IconBadge {...getReportIcon(report)} />}
      onPress={() => router.push(getReportHref(report))}
    >
      <BadgeRow>
        <Badge
          tone={getReportIcon(report).tone}
          label={t(report.signedAt ? "visitReports.signed" : "visitReports.draft")}
        />
        {report.followUpOfId !== null && <Badge label={t("visitReports.followUp")} />}
        <UnsentMarker recordId={report.id} />
      </BadgeRow>
    </ListItem>
  );
}
