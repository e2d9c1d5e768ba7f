import { formatReportContents } from "@faunaday/shared/domains/clinical/formatters/reportLines";
import { REPORT_TEXT_FIELDS } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import { getReportContents } from "@faunaday/shared/domains/clinical/selectors/reportLines";
import { formatDate, formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { formatHeadline } from "@faunaday/shared/formatters/headline";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_CONTENT_STYLE } from "@/components/layout/Screen";
import { DETAIL_PANE_WIDTH } from "@/components/layout/useBreakpoints";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { SectionHeader } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { Touchable } from "@/components/ui/Touchable";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useWeightUnit } from "@/stores/workspace";

import { getReportHref } from "./navigation";
import { useReportFieldLabels } from "./useReportFieldLabels";
import { useVisit } from "./useVisit";

const PAGE_SIZE = 10;

function useContentsText(reportId: string): string {
  const weightUnit = useWeightUnit();
  return useCacheSelector((cache) =>
    formatReportContents(getReportContents(cache, reportId), weightUnit),
  );
}

function VisitDetails({ report }: { report: VisitReportRead }): ReactNode {
  const labels = useReportFieldLabels(report);
  const contentsText = useContentsText(report.id);
  return (
    <>
      {REPORT_TEXT_FIELDS.filter((name) => report[name] !== "").map((name) => (
        <LabelledValue key={name} label={labels[name]} value={report[name]} isParagraph />
      ))}
      {contentsText !== "" && <Text variant="secondary">{contentsText}</Text>}
      <TextButton
        label={t("visitReports.open")}
        className="self-start"
        onPress={() => router.push(getReportHref(report))}
      />
    </>
  );
}

/** One line that expands to the whole report. */
export function LastVisitRow({ report }: { report: VisitReportRead }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const date = formatNearbyDate(useVisit(report, report).date, useToday(), "dayMonth");
  const contentsText = useContentsText(report.id);
  const headline = formatHeadline(report.diagnosis || report.reason || report.findings);
  const summary = joinDetails(headline, report.therapy) || contentsText;

  return (
    <View>
      <Touchable
        aria-label={t("visitReports.history.lastVisit", { date, summary })}
        aria-expanded={isExpanded}
        className="min-h-11 flex-row items-center gap-2.5 px-cardPadding py-2"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon icon={RotateCcwClock} color="accentText" size={18} />
        <Text variant="secondary" color="text" numberOfLines={1} className="flex-1">
          <Text variant="smallTitle">{`${date}: `}</Text>
          {summary}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
      </Touchable>
      {isExpanded && (
        <View className="gap-cardGap px-cardPadding pb-cardPadding">
          <VisitDetails report={report} />
        </View>
      )}
    </View>
  );
}

function VisitCard({ report }: { report: VisitReportRead }): ReactNode {
  return (
    <Card>
      <Text variant="title">{formatDate(useVisit(report, report).date, "dayMonthYear")}</Text>
      <VisitDetails report={report} />
    </Card>
  );
}

export function EarlierVisitsPane({ reports }: { reports: readonly VisitReportRead[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = reports.length - visibleCount;
  return (
    <View
      className="border-l border-border bg-background"
      style={{ width: DETAIL_PANE_WIDTH, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
        <SectionHeader title={t("visitReports.history.title")} />
        {reports.slice(0, visibleCount).map((report) => (
          <VisitCard key={report.id} report={report} />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={t("common.showMore", { count: Math.min(PAGE_SIZE, hiddenCount) })}
            variant="secondary"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ScrollView>
    </View>
  );
}
