import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { RecordCache } from "@faunaday/shared/offline/RecordCache";
import { clipToDate, getWorkingRange } from "@faunaday/shared/rules/dayLayout";
import { getDateInterval, parseInterval } from "@faunaday/shared/rules/intervals";
import { listScheduledAppointments } from "@faunaday/shared/selectors/appointments";
import { listTimeOff } from "@faunaday/shared/selectors/schedule";
import { getStaffName, getStaffShortName, listActiveStaff } from "@faunaday/shared/selectors/staff";
import type { AppointmentRead, LocationRead } from "@faunaday/shared/types/api";
import { clamp, uniq } from "es-toolkit";
import { router } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { Text } from "@/components/ui/Text";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { CurrentTimeLine, DayBackground, HourLabels } from "./DayBackground";
import {
  GRID_FONT_SCALE,
  GUTTER_WIDTH,
  HOUR_HEIGHT,
  MIN_COLUMN_WIDTH,
  MINUTE_HEIGHT,
} from "./geometry";
import { StaffColumn, type StaffColumnData } from "./StaffColumn";
import { useAppointmentMove } from "./useAppointmentMove";
import type { DragOffset } from "./useEventDrag";

/** Active staff, then anyone who has left but still has an appointment on this date. */
function listColumns(cache: RecordCache, location: LocationRead, date: string): StaffColumnData[] {
  const appointments = listScheduledAppointments(cache, location, date);
  const userIds = uniq([
    ...listActiveStaff(cache).map((member) => member.userId),
    ...appointments.map((appointment) => appointment.staffUserId),
  ]);
  return userIds.map((staffUserId) => ({
    staffUserId,
    fullName: getStaffName(cache, staffUserId),
    shortName: getStaffShortName(cache, staffUserId),
    appointments: appointments.filter((appointment) => appointment.staffUserId === staffUserId),
    timeOff: listTimeOff(
      cache,
      { locationId: location.id, staffUserId },
      getDateInterval(date, location.timezone),
    ),
  }));
}

export function DayView({
  date,
  onOpenAppointment,
}: {
  date: string;
  onOpenAppointment: (appointmentId: string) => void;
}): ReactNode {
  const location = useActiveLocation();
  const columns = useCacheSelector((cache) => listColumns(cache, location, date));
  const moveAppointment = useAppointmentMove();
  const [viewWidth, setViewWidth] = useState(useWindowDimensions().width);
  const [draggedUserId, setDraggedUserId] = useState<string>();
  const [isLaidOut, setIsLaidOut] = useState(false);
  const gridRef = useRef<ScrollView>(null);
  const namesRef = useRef<ScrollView>(null);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, (viewWidth - GUTTER_WIDTH) / columns.length);

  function scrollToWorkingHours(): void {
    const bookedRanges = columns
      .flatMap((column) => column.appointments)
      .map((appointment) => clipToDate(parseInterval(appointment), date, location.timezone));
    gridRef.current?.scrollTo({
      y: getWorkingRange(location, date, bookedRanges).startMinute * MINUTE_HEIGHT,
      animated: false,
    });
  }

  const handleDateChange = useEffectEvent(scrollToWorkingHours);
  useEffect(() => handleDateChange(), [date, isLaidOut]);

  function handleDrop(appointment: AppointmentRead, columnIndex: number, offset: DragOffset): void {
    const targetColumn = columns[clamp(columnIndex + offset.columnCount, 0, columns.length - 1)];
    if (targetColumn) void moveAppointment(appointment, targetColumn.staffUserId, offset.minutes);
  }

  return (
    <View
      className="flex-1 bg-surface"
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width || viewWidth)}
    >
      <View className="flex-row border-b border-border">
        <View className="items-center" style={{ width: GUTTER_WIDTH }}>
          <IconButton
            icon={CalendarOff}
            label={t("timeOff.add")}
            onPress={() => router.push({ pathname: "/time-off/new", params: { date } })}
          />
        </View>
        <ScrollView
          ref={namesRef}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
        >
          {columns.map(({ staffUserId, fullName, shortName }) => (
            <View
              key={staffUserId}
              className="flex-row items-center justify-center gap-2 px-2"
              style={{ width: columnWidth }}
            >
              <InitialsAvatar name={fullName} size="small" />
              <Text
                variant="title"
                numberOfLines={1}
                maxFontSizeMultiplier={GRID_FONT_SCALE}
                className="shrink"
              >
                {shortName}
              </Text>
            </View>
          ))}
        </ScrollView>
      </View>

      <ScrollView
        ref={gridRef}
        tabIndex={0}
        aria-label={formatDate(date, "long")}
        contentContainerClassName="flex-row pb-24 pt-3.5"
        onContentSizeChange={() => setIsLaidOut(true)}
      >
        <HourLabels />
        <ScrollView
          horizontal
          bounces={false}
          scrollEventThrottle={16}
          showsHorizontalScrollIndicator={false}
          onScroll={({ nativeEvent }) =>
            namesRef.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
          }
        >
          <View className="flex-row" style={{ height: 24 * HOUR_HEIGHT }}>
            <DayBackground date={date} />
            {columns.map((column, columnIndex) => (
              <StaffColumn
                key={column.staffUserId}
                column={column}
                date={date}
                width={columnWidth}
                isRaised={column.staffUserId === draggedUserId}
                onOpenAppointment={onOpenAppointment}
                onDragChange={(isDragging) =>
                  setDraggedUserId(isDragging ? column.staffUserId : undefined)
                }
                onDrop={(appointment, offset) => handleDrop(appointment, columnIndex, offset)}
              />
            ))}
            <CurrentTimeLine date={date} />
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}
