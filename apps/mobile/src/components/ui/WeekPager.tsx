import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays, listWeekDates } from "@faunaday/shared/time/time";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { useRuntime } from "@/stores/runtime";

import { IconButton } from "./IconButton";
import { WeekStrip, type WeekStripDay } from "./WeekStrip";

const SWIPE_DISTANCE = 24;
const DIRECTIONS = ["previousWeek", "nextWeek"] as const;
const WEEK_ACTIONS = DIRECTIONS.map((name) => ({ name, label: t(`calendar.${name}`) }));

interface WeekButtonProps {
  direction: (typeof DIRECTIONS)[number];
  onPress: (direction: string) => void;
}

/** In a narrow window it is visible only while it has keyboard focus. */
function WeekButton({ direction, onPress }: WeekButtonProps): ReactNode {
  const { hasSideRail } = useBreakpoints();
  const { hasHardwareKeyboard } = useRuntime().services;
  if (!hasSideRail && !hasHardwareKeyboard) return null;
  const isNext = direction === "nextWeek";
  const overlayClassName = `absolute z-10 max-w-px overflow-hidden rounded-tile focus-within:max-w-none focus-within:bg-surface ${isNext ? "right-0" : "left-0"}`;

  return (
    <View className={hasSideRail ? "" : overlayClassName}>
      <IconButton
        icon={isNext ? ChevronRight : ChevronLeft}
        isRepeatable
        label={t(`calendar.${direction}`)}
        onPress={() => onPress(direction)}
      />
    </View>
  );
}

interface WeekPagerProps {
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
  describeDay?: (date: string) => WeekStripDay;
}

/**
 * The week of selectedDate. A swipe, an arrow button or a screen reader's action moves to the same
 * weekday of the next or previous week.
 */
export function WeekPager({ describeDay, ...stripProps }: WeekPagerProps): ReactNode {
  const { selectedDate, onSelect } = stripProps;

  function changeWeek(direction: string): void {
    onSelect(addDays(selectedDate, direction === "nextWeek" ? 7 : -7));
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => changeWeek(translationX < 0 ? "nextWeek" : "previousWeek"));

  return (
    <View className="flex-row items-center">
      <WeekButton direction="previousWeek" onPress={changeWeek} />
      <GestureDetector gesture={swipe}>
        <View collapsable={false} className="flex-1">
          <WeekStrip
            days={listWeekDates(selectedDate, getDeviceLocale().firstWeekday).map(
              (date) => describeDay?.(date) ?? { date },
            )}
            accessibilityActions={WEEK_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => changeWeek(nativeEvent.actionName)}
            {...stripProps}
          />
        </View>
      </GestureDetector>
      <WeekButton direction="nextWeek" onPress={changeWeek} />
    </View>
  );
}
