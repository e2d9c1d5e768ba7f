import { formatDate } from "@faunaday/shared/formatters/dates";
import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import { getMonthStart, listWeekDates } from "@faunaday/shared/time/time";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { useCardEdge } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";

import { DayCell, MAX_GRID_FONT_SCALE } from "./DayCell";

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
          isRepeatable
          label={t("calendar.previousMonth")}
          onPress={() => addMonth(-1)}
        />
        <Text variant="title" aria-live="polite">
          {formatDate(current, "monthYear")}
        </Text>
        <IconButton
          icon={ChevronRight}
          isRepeatable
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

  function selectDay({ dateString }: DateData): void {
    onSelectDate(dateString);
  }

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
        onDayPress={selectDay}
        onMonthChange={selectDay}
      />
    </View>
  );
}
