import { formatDate } from "@faunaday/shared/formatters/dates";
import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/RecordCache";
import { getMonthStart, listWeekDates } from "@faunaday/shared/rules/time";
import { listScheduledAppointments } from "@faunaday/shared/selectors/appointments";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { memoize } from "es-toolkit";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { useCardEdge } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { listTreatments } from "@/features/appointments/useAppointmentSummary";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

const MAX_DOT_COUNT = 3;
const MAX_GRID_FONT_SCALE = 1.3;

/** A month has up to 93 dots, and react-native-web compiles an inline style on every render. */
const getDotStyle = memoize(
  (backgroundColor: string) =>
    StyleSheet.create({ dot: { width: 5, height: 5, borderRadius: 3, backgroundColor } }).dot,
);

function MonthHeader({
  current,
  addMonth,
}: {
  current: string;
  addMonth: (monthCount: number) => void;
}): ReactNode {
  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label={t("calendar.previousMonth")}
          onPress={() => addMonth(-1)}
        />
        <Text variant="title" aria-live="polite">
          {formatDate(current, "monthYear")}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t("calendar.nextMonth")}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {listWeekDates(current, getDeviceLocale().firstWeekday).map((date) => (
          <Text
            key={date}
            variant="secondary"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(date, "weekdayNarrow")}
          </Text>
        ))}
      </View>
    </>
  );
}

function listDotColors(cache: RecordCache, appointments: readonly AppointmentRead[]): string[] {
  const colors = new Set<string>();
  for (const { items } of appointments) {
    for (const { colorHex } of listTreatments(cache, items)) colors.add(colorHex);
    if (colors.size >= MAX_DOT_COUNT) break;
  }
  return [...colors].slice(0, MAX_DOT_COUNT);
}

interface DayCellProps {
  date: string;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ date, isSelected, onPress }: DayCellProps): ReactNode {
  const location = useActiveLocation();
  const restingClassName = useToday() === date ? "bg-accentSoft" : "bg-surface";
  const { count, dotColors } = useCacheSelector((cache) => {
    const appointments = listScheduledAppointments(cache, location, date);
    return { count: appointments.length, dotColors: listDotColors(cache, appointments) };
  });

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, "long")}, ${t("appointments.count", { count })}`}
      className="h-[45px] w-full items-center gap-0.5 active:opacity-60"
      onPress={onPress}
    >
      <View
        className={`h-[34px] w-[34px] items-center justify-center rounded-tile ${isSelected ? "bg-primary" : restingClassName}`}
      >
        <Text
          variant="title"
          color={isSelected ? "onPrimary" : "heading"}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View className="flex-row gap-[3px]">
        {dotColors.map((color) => (
          <View key={color} style={getDotStyle(color)} />
        ))}
      </View>
    </Pressable>
  );
}

interface LibraryDayProps {
  date?: DateData;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function LibraryDay({ date, marking, onPress }: LibraryDayProps): ReactNode {
  // dateString is the only field of DateData that does not depend on the device's time zone.
  return (
    date && (
      <DayCell
        date={date.dateString}
        isSelected={marking?.selected ?? false}
        onPress={() => onPress?.(date)}
      />
    )
  );
}

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

export function MonthCalendar({
  date,
  onSelectDate,
}: {
  date: string;
  onSelectDate: (date: string) => void;
}): ReactNode {
  const monthStart = getMonthStart(date);
  return (
    <View className="rounded-card bg-surface p-1.5" style={useCardEdge()}>
      <Calendar
        key={monthStart}
        current={monthStart}
        firstDay={(getDeviceLocale().firstWeekday + 1) % 7}
        markedDates={{ [date]: { selected: true } }}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={MonthHeader}
        dayComponent={LibraryDay}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        onMonthChange={({ dateString }) => onSelectDate(dateString)}
      />
    </View>
  );
}
