import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import { getWeekStart } from "@faunaday/shared/time/time";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { WeekPager } from "@/components/ui/WeekPager";
import { useToday } from "@/stores/clock";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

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
  const firstDate = getWeekStart(date, getDeviceLocale().firstWeekday);
  const days = useVacancyDays(firstDate, 7, width - startInset - PADDING);
  const hasCompactCaptions = days.some(
    ({ caption, description }) => description && caption !== description,
  );
  return (
    <View className="pb-2 pr-2" style={{ paddingLeft: startInset }}>
      {hasCompactCaptions && startInset > PADDING && (
        <Text
          aria-hidden
          variant="tab"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="absolute bottom-3.5 left-2"
        >
          {t("boarding.board.empty")}
        </Text>
      )}
      <WeekPager
        selectedDate={date}
        today={useToday()}
        onSelect={onSelectDate}
        describeDay={(weekDate) => days.find((day) => day.date === weekDate) ?? { date: weekDate }}
      />
    </View>
  );
}
