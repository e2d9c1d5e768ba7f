import { summariseAbsences } from "@faunaday/shared/domains/scheduling/selectors/absences";
import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { addDays, countDaysBetween, getWeekStart, listDates } from "@faunaday/shared/time/time";
import type { ReactNode } from "react";

import { WeekPager } from "@/components/ui/WeekPager";
import type { WeekStripDay } from "@/components/ui/WeekStrip";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

interface CalendarWeekProps {
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** The week strip, with each day's absences. */
export function CalendarWeek({ selectedDate, onSelect }: CalendarWeekProps): ReactNode {
  const location = useActiveLocation();
  const today = useToday();
  const weekStart = getWeekStart(selectedDate, getDeviceLocale().firstWeekday);
  const summaries = useCacheSelector((cache) =>
    listDates(weekStart, addDays(weekStart, 6)).map((date) =>
      summariseAbsences(cache, location, date),
    ),
  );

  function describeDay(date: string): WeekStripDay {
    const summary = summaries[countDaysBetween(weekStart, date)];
    if (!summary) return { date };
    const { label, isUnavailable } = summary;
    return { date, caption: label, isUnavailable, isPartlyUnavailable: !isUnavailable };
  }

  return (
    <WeekPager
      selectedDate={selectedDate}
      today={today}
      describeDay={describeDay}
      onSelect={onSelect}
    />
  );
}
