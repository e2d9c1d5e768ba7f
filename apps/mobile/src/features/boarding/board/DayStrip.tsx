import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { listWeekDates } from "@faunaday/shared/time/time";
import type { ReactNode } from "react";
import { View } from "react-native";

import { WeekPager } from "@/components/ui/WeekPager";
import { useToday } from "@/stores/clock";

import type { BoardViewProps } from "./boardViews";
import { useVacancyDays } from "./useVacancyDays";

const PADDING = 8;

/** The week of date. startInset aligns it with the columns beneath it. */
export function DayStrip({
  date,
  width,
  startInset = PADDING,
  onSelectDate,
}: BoardViewProps & { startInset?: number }): ReactNode {
  const dates = listWeekDates(date, getDeviceLocale().firstWeekday);
  const days = useVacancyDays(dates, width - startInset - PADDING);
  return (
    <View className="pb-2 pr-2" style={{ paddingLeft: startInset }}>
      <WeekPager
        selectedDate={date}
        today={useToday()}
        onSelect={onSelectDate}
        describeDay={(weekDate) => days[dates.indexOf(weekDate)] ?? { date: weekDate }}
      />
    </View>
  );
}
