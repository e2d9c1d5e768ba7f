import { clipToDate, getWorkingRange } from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { listStaffColumns } from "@faunaday/shared/domains/scheduling/selectors/staffColumns";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { parseInterval } from "@faunaday/shared/time/intervals";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router, useScrollToTop } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

import { ColumnCell } from "./ColumnCell";
import { ColumnScrollButtons } from "./ColumnScrollButtons";
import { CurrentTimeLine, DayBackground, HourLabels } from "./DayBackground";
import { GRID_HEIGHT, GUTTER_WIDTH, MIN_COLUMN_WIDTH, MINUTE_HEIGHT } from "./geometry";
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
  const staffUserIds = useCacheSelector((cache) =>
    listStaffColumns(cache, location, date, workspace.userId).map(({ staffUserId }) => staffUserId),
  );
  const dropAppointment = useAppointmentDrop(staffUserIds);
  const { hasSideRail } = useBreakpoints();
  const [viewWidth, setViewWidth] = useState(useWindowDimensions().width);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const viewportRef = useRef<View>(null);
  const hoursRef = useRef<ScrollView>(null);
  const columnsRef = useRef<FlashListRef<string>>(null);
  const namesRef = useRef<ScrollView>(null);
  const viewportWidth = viewWidth - GUTTER_WIDTH;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, Math.floor(viewportWidth / staffUserIds.length));
  const contentWidth = staffUserIds.length * columnWidth;
  const gridScroll = useGridScroll({ viewportRef, hoursRef, columnsRef, contentWidth });
  useScrollToTop(hoursRef);

  function scrollToWorkingHours(): void {
    const bookedRanges = listScheduledAppointments(workspace.cache, location, date).map(
      (appointment) => clipToDate(parseInterval(appointment), date, location.timezone),
    );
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
        staffUserIds={staffUserIds}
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
            gridScroll.offsetStore.setState({ y: nativeEvent.contentOffset.y })
          }
          onContentSizeChange={() => setIsLaidOut(true)}
        >
          <HourLabels />
          <View className="flex-1" style={{ height: GRID_HEIGHT }}>
            <DayBackground date={date} />
            <FlashList
              ref={columnsRef}
              horizontal
              data={staffUserIds}
              drawDistance={MIN_COLUMN_WIDTH}
              CellRendererComponent={ColumnCell}
              renderItem={({ item: staffUserId, index }) => (
                <StaffColumn
                  staffUserId={staffUserId}
                  date={date}
                  columnIndex={index}
                  columnWidth={columnWidth}
                  gridScroll={gridScroll}
                  onOpenAppointment={onOpenAppointment}
                  onDrop={dropAppointment}
                />
              )}
              bounces={false}
              scrollEventThrottle={16}
              showsHorizontalScrollIndicator={false}
              onScroll={({ nativeEvent: { contentOffset } }) => {
                namesRef.current?.scrollTo({ x: contentOffset.x, animated: false });
                gridScroll.offsetStore.setState({ x: contentOffset.x });
              }}
            />
            <CurrentTimeLine date={date} />
          </View>
        </ScrollView>
        {hasSideRail && (
          <ColumnScrollButtons
            gridScroll={gridScroll}
            contentWidth={contentWidth}
            viewportWidth={viewportWidth}
            onScrollTo={(offset) => columnsRef.current?.scrollToOffset({ offset, animated: true })}
          />
        )}
      </View>
    </View>
  );
}
