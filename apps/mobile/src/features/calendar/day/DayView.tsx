import { clipToDate, getWorkingRange } from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import { listStaffColumns } from "@faunaday/shared/domains/scheduling/selectors/staffColumns";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { parseInterval } from "@faunaday/shared/time/intervals";
import { router, useScrollToTop } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

import { CurrentTimeLine, DayBackground, HourLabels } from "./DayBackground";
import { GUTTER_WIDTH, HOUR_HEIGHT, MIN_COLUMN_WIDTH, MINUTE_HEIGHT } from "./geometry";
import { StaffColumn } from "./StaffColumn";
import { StaffHeadingRow } from "./StaffHeadingRow";
import { useAppointmentDrop } from "./useAppointmentDrop";
import { useGridScroll } from "./useGridScroll";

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
  const dropAppointment = useAppointmentDrop(columns);
  const [viewWidth, setViewWidth] = useState(useWindowDimensions().width);
  const [draggedUserId, setDraggedUserId] = useState<string>();
  const [isLaidOut, setIsLaidOut] = useState(false);
  const viewportRef = useRef<View>(null);
  const hoursRef = useRef<ScrollView>(null);
  const columnsRef = useRef<ScrollView>(null);
  const namesRef = useRef<ScrollView>(null);
  const viewportWidth = viewWidth - GUTTER_WIDTH;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, viewportWidth / Math.max(1, columns.length));
  const contentWidth = columns.length * columnWidth;
  const gridScroll = useGridScroll({ viewportRef, hoursRef, columnsRef, contentWidth });
  useScrollToTop(hoursRef);

  function scrollToWorkingHours(): void {
    const bookedRanges = columns
      .flatMap((column) => column.appointments)
      .map((appointment) => clipToDate(parseInterval(appointment), date, location.timezone));
    hoursRef.current?.scrollTo({
      y: getWorkingRange(location, date, bookedRanges).startMinute * MINUTE_HEIGHT,
      animated: false,
    });
  }

  const handleFirstLayout = useEffectEvent(scrollToWorkingHours);
  useEffect(() => handleFirstLayout(), [isLaidOut]);

  return (
    <View
      className="flex-1 bg-surface"
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width || viewWidth)}
    >
      <StaffHeadingRow
        scrollViewRef={namesRef}
        staffUserIds={columns.map(({ staffUserId }) => staffUserId)}
        columnWidth={columnWidth}
        onAddTimeOff={() => router.push({ pathname: "/time-off/new", params: { date } })}
      />

      <View ref={viewportRef} collapsable={false} className="flex-1">
        <ScrollView
          ref={hoursRef}
          tabIndex={0}
          aria-label={formatDate(date, "long")}
          contentContainerClassName="flex-row pb-24 pt-3.5"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            gridScroll.recordOffset({ y: nativeEvent.contentOffset.y })
          }
          onContentSizeChange={() => setIsLaidOut(true)}
        >
          <HourLabels />
          <ScrollView
            ref={columnsRef}
            horizontal
            bounces={false}
            scrollEventThrottle={16}
            showsHorizontalScrollIndicator={false}
            onScroll={({ nativeEvent: { contentOffset } }) => {
              namesRef.current?.scrollTo({ x: contentOffset.x, animated: false });
              gridScroll.recordOffset({ x: contentOffset.x });
            }}
          >
            <View style={{ width: contentWidth, height: 24 * HOUR_HEIGHT }}>
              <DayBackground date={date} />
              {columns.map((column, index) => (
                <StaffColumn
                  key={column.staffUserId}
                  column={column}
                  date={date}
                  left={index * columnWidth}
                  width={columnWidth}
                  isRaised={column.staffUserId === draggedUserId}
                  onOpenAppointment={onOpenAppointment}
                  gridScroll={gridScroll}
                  onDragChange={setDraggedUserId}
                  onDrop={dropAppointment}
                />
              ))}
              <CurrentTimeLine date={date} />
            </View>
          </ScrollView>
        </ScrollView>
      </View>
    </View>
  );
}
