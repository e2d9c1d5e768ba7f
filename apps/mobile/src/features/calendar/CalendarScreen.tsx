import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/ScreenHeader";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import type { ViewPosition } from "@/components/layout/useViewPosition";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TextButton } from "@/components/ui/TextButton";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useToday } from "@/stores/clock";
import { useMonthHistory } from "@/stores/history";

import { BreedingEventPills } from "./BreedingEventPills";
import { CalendarWeek } from "./day/CalendarWeek";
import { DayView } from "./day/DayView";
import { MonthView } from "./month/MonthView";

const VIEW_OPTIONS = (["month", "day"] as const).map((view) => ({
  value: view,
  label: t(`calendar.views.${view}`),
}));

export const CALENDAR_VIEWS = ["day", "month"] as const;

type CalendarPosition = ViewPosition<(typeof CALENDAR_VIEWS)[number]>;

interface CalendarScreenProps extends CalendarPosition {
  onNavigate: (changes: Partial<CalendarPosition>) => void;
  onOpenAppointment: (appointmentId: string) => void;
}

export function CalendarScreen({
  date: requestedDate,
  view,
  onNavigate,
  onOpenAppointment,
}: CalendarScreenProps): ReactNode {
  const today = useToday();
  const date = requestedDate ?? today;
  const historyStatus = useMonthHistory(date);
  const { hasSideRail } = useBreakpoints();
  const monthName = formatDate(date, hasSideRail ? "monthYear" : "shortMonthYear");

  function selectDate(selectedDate: string): void {
    onNavigate({ date: selectedDate });
  }

  function addAppointment(): void {
    router.push({ pathname: "/calendar/appointments/new", params: { date } });
  }

  const header = (
    <>
      <TabHeader title={view === "month" ? t("common.tabs.calendar") : monthName}>
        <TextButton
          label={t("common.today")}
          className="mr-0"
          onPress={() => onNavigate({ date: undefined })}
        />
        <SegmentedControl
          isCompact
          label={t("calendar.view")}
          options={VIEW_OPTIONS}
          value={view}
          onChange={(selectedView) => onNavigate({ view: selectedView })}
        />
      </TabHeader>
      {view === "day" && (
        <View className="px-3 pb-2">
          <CalendarWeek selectedDate={date} onSelect={selectDate} />
        </View>
      )}
    </>
  );
  const addButton = <FloatingButton label={t("appointments.add")} onPress={addAppointment} />;

  return (
    <Screen header={header} floatingButton={addButton} isScrollable={false}>
      {view === "day" && historyStatus !== "complete" && (
        <View className="p-3">
          <HistoryNotice status={historyStatus} />
        </View>
      )}
      {view === "day" && <BreedingEventPills date={date} className="px-5 py-1" />}
      {view === "day" && <DayView date={date} onOpenAppointment={onOpenAppointment} />}
      {view === "month" && (
        <MonthView
          date={date}
          historyStatus={historyStatus}
          onSelectDate={selectDate}
          onOpenDay={() => onNavigate({ view: "day" })}
          onOpenAppointment={onOpenAppointment}
        />
      )}
    </Screen>
  );
}
