import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { SLOT_STEP_MINUTES } from "@faunaday/shared/domains/scheduling/rules/appointments";
import { listUnavailablePeriods } from "@faunaday/shared/domains/scheduling/selectors/availability";
import { needsReassignment } from "@faunaday/shared/domains/scheduling/selectors/reassignment";
import type { StaffColumnData } from "@faunaday/shared/domains/scheduling/selectors/staffColumns";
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

import { EventLayer, type EventHandlers } from "./EventLayer";
import { MINUTE_HEIGHT } from "./geometry";
import { RequestBlock } from "./RequestBlock";
import { UnavailableBlock } from "./UnavailableBlock";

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
  const location = useActiveLocation();
  const nowMs = useNowMs();
  const { staffUserId, appointments } = column;
  const day = getDateInterval(date, location.timezone);
  const { fullName, periods, requests, reassignmentIds } = useCacheSelector((cache) => ({
    fullName: getStaffName(cache, staffUserId),
    periods: listUnavailablePeriods(cache, location, staffUserId, date),
    requests: listWaitingRequests(cache, staffUserId, day, nowMs).filter(
      ({ locationId }) => locationId === location.id,
    ),
    reassignmentIds: appointments
      .filter((appointment) => needsReassignment(cache, appointment, nowMs))
      .map(({ id }) => id),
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
      {periods.map((period) => (
        <UnavailableBlock
          key={period.timeOff?.id ?? period.startMs}
          period={period}
          date={date}
          appointments={appointments}
        />
      ))}
      {requests.map((request) => (
        <RequestBlock key={request.id} request={request} date={date} />
      ))}
      <EventLayer
        appointments={appointments}
        reassignmentIds={reassignmentIds}
        date={date}
        columnWidth={width}
        {...handlers}
      />
    </View>
  );
}
