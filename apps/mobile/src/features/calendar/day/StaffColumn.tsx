import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { SLOT_STEP_MINUTES } from "@faunaday/shared/domains/scheduling/rules/appointments";
import { clipToDate, getWorkingRange } from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import { listTimeOff } from "@faunaday/shared/domains/scheduling/selectors/schedule";
import type { StaffColumnData } from "@faunaday/shared/domains/scheduling/selectors/staffColumns";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { getDateInterval, parseInterval } from "@faunaday/shared/time/intervals";
import { buildClockTime } from "@faunaday/shared/time/time";
import type { TimeOffRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { acceptPress } from "@/components/ui/doubleTap";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { EventLayer, type EventHandlers } from "./EventLayer";
import { getRangeStyle, GRID_FONT_SCALE, MINUTE_HEIGHT } from "./geometry";

function TimeOffBlock({ timeOff, date }: { timeOff: TimeOffRead; date: string }): ReactNode {
  const location = useActiveLocation();
  const minutes = clipToDate(parseInterval(timeOff), date, location.timezone);
  // A block that covers the start of the working day shows its label there, not at midnight.
  const workStartMinute = getWorkingRange(location, date).startMinute;
  const labelOffsetMinutes =
    workStartMinute < minutes.endMinute ? Math.max(0, workStartMinute - minutes.startMinute) : 0;

  return (
    <Pressable
      role="button"
      className="absolute inset-x-1 overflow-hidden rounded-[10px] border border-dashed border-outline bg-surfaceMuted active:opacity-70"
      style={getRangeStyle(minutes)}
      onPress={(event) => {
        if (acceptPress(event)) router.push(`/time-off/${timeOff.id}/edit`);
      }}
    >
      <View
        className="flex-row gap-1.5 p-2"
        style={{ marginTop: labelOffsetMinutes * MINUTE_HEIGHT }}
      >
        <Icon icon={CalendarOff} color="text" size={15} />
        <Text variant="badge" maxFontSizeMultiplier={GRID_FONT_SCALE} className="flex-1">
          {joinDetails(
            t(timeOff.staffUserId ? "timeOff.title" : "calendar.closed"),
            timeOff.reason,
          )}
        </Text>
      </View>
    </Pressable>
  );
}

interface StaffColumnProps extends EventHandlers {
  column: StaffColumnData;
  date: string;
  left: number;
  width: number;
  /** Raises the column's zIndex while one of its events is dragged. */
  isRaised: boolean;
}

export function StaffColumn({
  column,
  date,
  left,
  width,
  isRaised,
  ...handlers
}: StaffColumnProps): ReactNode {
  const { id: locationId, timezone } = useActiveLocation();
  const { staffUserId, appointments } = column;
  const { fullName, timeOffPeriods } = useCacheSelector((cache) => ({
    fullName: getStaffName(cache, staffUserId),
    timeOffPeriods: listTimeOff(
      cache,
      { locationId, staffUserId },
      getDateInterval(date, timezone),
    ),
  }));

  const emptySlotTap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ y }) => {
      const clockTime = buildClockTime(
        Math.floor(y / MINUTE_HEIGHT / SLOT_STEP_MINUTES) * SLOT_STEP_MINUTES,
      );
      router.push({
        pathname: "/calendar/appointments/new",
        params: { date, clockTime, staffUserId },
      });
    });

  return (
    <View
      role="group"
      aria-label={fullName}
      className="absolute inset-y-0 border-l border-border"
      style={{ left, width, zIndex: isRaised ? 10 : 0 }}
    >
      <GestureDetector gesture={emptySlotTap} touchAction="manipulation">
        <View collapsable={false} className="flex-1" />
      </GestureDetector>
      {timeOffPeriods.map((timeOff) => (
        <TimeOffBlock key={timeOff.id} timeOff={timeOff} date={date} />
      ))}
      <EventLayer appointments={appointments} date={date} columnWidth={width} {...handlers} />
    </View>
  );
}
