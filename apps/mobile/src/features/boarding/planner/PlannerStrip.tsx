import { t } from "@faunaday/shared/i18n/translate";
import { addDays } from "@faunaday/shared/time/time";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { IconButton } from "@/components/ui/IconButton";
import { WeekStrip } from "@/components/ui/WeekStrip";
import { useToday } from "@/stores/clock";

import { usePlannerLayout } from "./usePlannerLayout";
import type { BoardViewProps } from "../board/boardViews";
import { DayStrip } from "../board/DayStrip";
import { useVacancyDays } from "../board/useVacancyDays";

/** The planner's column headings. A phone changes week by a swipe, and a wide window by buttons. */
export function PlannerStrip(props: BoardViewProps): ReactNode {
  const { labelWidth } = usePlannerLayout(props.date, props.width);
  return useBreakpoints().hasSideRail ? (
    <WidePlannerStrip {...props} />
  ) : (
    <DayStrip {...props} startInset={labelWidth} />
  );
}

function WidePlannerStrip({ date, width, onSelectDate }: BoardViewProps): ReactNode {
  const { dates, labelWidth } = usePlannerLayout(date, width);
  const days = useVacancyDays(dates, width - labelWidth);
  return (
    <View className="flex-row items-center pb-2 pr-2">
      <View className="flex-row justify-center" style={{ width: labelWidth }}>
        <IconButton
          icon={ChevronLeft}
          isRepeatable
          label={t("calendar.previousWeek")}
          onPress={() => onSelectDate(addDays(date, -7))}
        />
        <IconButton
          icon={ChevronRight}
          isRepeatable
          label={t("calendar.nextWeek")}
          onPress={() => onSelectDate(addDays(date, 7))}
        />
      </View>
      <View className="flex-1">
        <WeekStrip days={days} selectedDate={date} today={useToday()} onSelect={onSelectDate} />
      </View>
    </View>
  );
}
