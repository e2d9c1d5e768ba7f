import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { SLOT_STEP_MINUTES } from "@faunaday/shared/domains/scheduling/rules/appointments";
import { listUnavailablePeriods } from "@faunaday/shared/domains/scheduling/selectors/availability";
import { listWaitingRequests } from "@faunaday/shared/domains/scheduling/selectors/waitingRequests";
import { getDateInterval } from "@faunaday/shared/time/intervals";
import { buildClockTime } from "@faunaday/shared/time/time";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { listEventBlocks, type GridColumn } from "./eventBlocks";
import { EventLayer, type EventHandlers } from "./EventLayer";
import { GRID_HEIGHT, MINUTE_HEIGHT } from "./geometry";
import { RequestBlock } from "./RequestBlock";
import { UnavailableBlock } from "./UnavailableBlock";

export function StaffColumn({
  staffUserId,
  date,
  columnIndex,
  columnWidth,
  ...handlers
}: GridColumn & EventHandlers): ReactNode {
  const location = useActiveLocation();
  const nowMs = useNowMs();
  const column = { staffUserId, date, columnIndex, columnWidth };
  const day = getDateInterval(date, location.timezone);
  const { fullName, periods, requests, blocks } = useCacheSelector((cache) => ({
    fullName: getStaffName(cache, staffUserId),
    periods: listUnavailablePeriods(cache, location, staffUserId, date),
    requests: listWaitingRequests(cache, staffUserId, day, nowMs).filter(
      ({ locationId }) => locationId === location.id,
    ),
    blocks: listEventBlocks(cache, location, column, nowMs),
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
      className="border-l border-border"
      style={{ width: columnWidth, height: GRID_HEIGHT }}
    >
      <GestureDetector gesture={emptySlotTap} touchAction="manipulation">
        <View collapsable={false} className="flex-1" />
      </GestureDetector>
      {periods.map((period) => (
        <UnavailableBlock
          key={period.timeOff?.id ?? period.startMs}
          period={period}
          date={date}
          appointments={blocks.map(({ appointment }) => appointment)}
        />
      ))}
      {requests.map((request) => (
        <RequestBlock key={request.id} request={request} date={date} />
      ))}
      <EventLayer column={column} blocks={blocks} {...handlers} />
    </View>
  );
}
