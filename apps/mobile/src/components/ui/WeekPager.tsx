import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { addDays, listWeekDates } from "@faunaday/shared/rules/time";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { WeekStrip, type WeekStripDay } from "./WeekStrip";

const SWIPE_DISTANCE = 24;

interface WeekPagerProps {
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
  describeDay?: (date: string) => WeekStripDay;
}

/** The week of selectedDate. Swiping moves to the same weekday of the next or previous week. */
export function WeekPager({
  describeDay = (date) => ({ date }),
  ...stripProps
}: WeekPagerProps): ReactNode {
  const { selectedDate, onSelect } = stripProps;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => onSelect(addDays(selectedDate, translationX < 0 ? 7 : -7)));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false}>
        <WeekStrip
          days={listWeekDates(selectedDate, getDeviceLocale().firstWeekday).map(describeDay)}
          {...stripProps}
        />
      </View>
    </GestureDetector>
  );
}
