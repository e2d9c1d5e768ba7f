import { t } from "@faunaday/shared/i18n/translate";
import { addDays } from "@faunaday/shared/time/time";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { WeekStrip } from "@/components/ui/WeekStrip";
import { useToday } from "@/stores/clock";

import { usePlannerLayout } from "./usePlannerLayout";
import type { BoardViewProps } from "../board/boardViews";
import { useVacancyDays } from "../board/useVacancyDays";

/** The planner's column headings on a wide window. A phone has a DayStrip instead. */
export function PlannerStrip({ date, width, onSelectDate }: BoardViewProps): ReactNode {
  const { firstDate, dayCount, labelWidth } = usePlannerLayout(date, width);
  const days = useVacancyDays(firstDate, dayCount, width - labelWidth);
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
