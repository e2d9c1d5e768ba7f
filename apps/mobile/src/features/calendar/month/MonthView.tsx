import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { RecordList } from "@/components/layout/RecordList";
import { useScreenWidth } from "@/components/layout/useBreakpoints";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { SectionHeader } from "@/components/ui/Section";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import type { HistoryStatus } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { AbsenceBadges } from "./AbsenceBadges";
import { DayListRow } from "./DayListRow";
import { MonthCalendar } from "./MonthCalendar";
import { BreedingEventPills } from "../BreedingEventPills";

/** From this width, the month stands beside the day's list. An open detail pane narrows the view. */
const MIN_TWO_COLUMN_WIDTH = 800;

interface MonthViewProps {
  date: string;
  historyStatus: HistoryStatus;
  onSelectDate: (date: string) => void;
  onOpenDay: () => void;
  onOpenAppointment: (appointmentId: string) => void;
}

export function MonthView({
  date,
  historyStatus,
  onSelectDate,
  onOpenDay,
  onOpenAppointment,
}: MonthViewProps): ReactNode {
  const location = useActiveLocation();
  const appointments = useCacheSelector((cache) =>
    listScheduledAppointments(cache, location, date),
  );
  const [viewWidth, setViewWidth] = useState(useScreenWidth());
  const hasColumns = viewWidth >= MIN_TWO_COLUMN_WIDTH;

  const month = <MonthCalendar date={date} onSelectDate={onSelectDate} />;
  const header = (
    <>
      {!hasColumns && month}
      <SectionHeader
        title={formatDate(date, "long")}
        action={{ label: t("calendar.openDay"), onPress: onOpenDay }}
      />
      <AbsenceBadges date={date} />
      <BreedingEventPills date={date} />
      <HistoryNotice status={historyStatus} />
    </>
  );
  const emptyState = historyStatus === "complete" && (
    <ListCard>
      <ListItem
        title={t("calendar.emptyDay.title")}
        subtitle={t("calendar.emptyDay.message")}
        leading={<IconBadge icon={CalendarDays} tone="neutral" />}
      />
    </ListCard>
  );

  return (
    <View
      className="flex-1 flex-row"
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width || viewWidth)}
    >
      {hasColumns && (
        <ScrollView className="flex-1" contentContainerClassName="px-screenHorizontal py-screenTop">
          {month}
        </ScrollView>
      )}
      <View className="flex-1">
        <RecordList
          isOneCard
          records={appointments}
          header={header}
          emptyState={emptyState}
          renderRecord={(appointment) => (
            <DayListRow appointment={appointment} onPress={onOpenAppointment} />
          )}
        />
      </View>
    </View>
  );
}
