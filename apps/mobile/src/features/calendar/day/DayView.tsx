import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { clipToDate, getWorkingRange } from "@faunaday/shared/rules/dayLayout";
import { parseInterval } from "@faunaday/shared/rules/intervals";
import { getStaffName, getStaffShortName } from "@faunaday/shared/selectors/staff";
import { listStaffColumns } from "@faunaday/shared/selectors/staffColumns";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { clamp } from "es-toolkit";
import { router } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { memo, useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { Text } from "@/components/ui/Text";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

import { CurrentTimeLine, DayBackground, HourLabels } from "./DayBackground";
import {
  GRID_FONT_SCALE,
  GUTTER_WIDTH,
  HOUR_HEIGHT,
  MIN_COLUMN_WIDTH,
  MINUTE_HEIGHT,
} from "./geometry";
import { StaffColumn } from "./StaffColumn";
import { useAppointmentMove } from "./useAppointmentMove";
import { useColumnWindow } from "./useColumnWindow";
import type { DragOffset } from "./useEventDrag";

const StaffHeading = memo(function StaffHeading({
  staffUserId,
  width,
}: {
  staffUserId: string;
  width: number;
}): ReactNode {
  const { fullName, shortName } = useCacheSelector((cache) => ({
    fullName: getStaffName(cache, staffUserId),
    shortName: getStaffShortName(cache, staffUserId),
  }));
  return (
    <View className="flex-row items-center justify-center gap-2 px-2" style={{ width }}>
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
  );
});

export function DayView({
  date,
  onOpenAppointment,
}: {
  date: string;
  onOpenAppointment: (appointmentId: string) => void;
}): ReactNode {
  const { location, workspace } = useActiveOrganisation();
  const columns = useCacheSelector((cache) =>
    listStaffColumns(cache, location, date, workspace.userId),
  );
  const moveAppointment = useAppointmentMove();
  const [viewWidth, setViewWidth] = useState(useWindowDimensions().width);
  const [draggedUserId, setDraggedUserId] = useState<string>();
  const [isLaidOut, setIsLaidOut] = useState(false);
  const gridRef = useRef<ScrollView>(null);
  const namesRef = useRef<ScrollView>(null);
  const viewportWidth = viewWidth - GUTTER_WIDTH;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, viewportWidth / Math.max(1, columns.length));
  const { startIndex, endIndex, setScrollOffset } = useColumnWindow({
    date,
    columnWidth,
    viewportWidth,
  });
  const renderedColumns = columns.slice(startIndex, endIndex);
  const contentWidth = columns.length * columnWidth;
  const leadingSpacer = <View style={{ width: startIndex * columnWidth }} />;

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
          contentContainerStyle={{ width: contentWidth }}
        >
          {leadingSpacer}
          {renderedColumns.map(({ staffUserId }) => (
            <StaffHeading key={staffUserId} staffUserId={staffUserId} width={columnWidth} />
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
          onScroll={({ nativeEvent: { contentOffset } }) => {
            namesRef.current?.scrollTo({ x: contentOffset.x, animated: false });
            setScrollOffset(contentOffset.x);
          }}
        >
          <View className="flex-row" style={{ width: contentWidth, height: 24 * HOUR_HEIGHT }}>
            <DayBackground date={date} />
            {leadingSpacer}
            {renderedColumns.map((column, index) => (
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
                onDrop={(appointment, offset) =>
                  handleDrop(appointment, startIndex + index, offset)
                }
              />
            ))}
            <CurrentTimeLine date={date} />
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}
