import { listHoursIntervals } from "@faunaday/shared/domains/identity/rules/hours";
import {
  clipToDate,
  getWorkingRange,
  type MinuteRange,
} from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import type { UnavailablePeriod } from "@faunaday/shared/domains/scheduling/selectors/availability";
import { parseInterval } from "@faunaday/shared/time/intervals";
import type { AppointmentRead, LocationRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { acceptPress } from "@/components/ui/doubleTap";
import { Hatching } from "@/components/ui/Hatching";
import { Text } from "@/components/ui/Text";
import { useActiveLocation } from "@/stores/workspace";

import { getRangeStyle, GRID_FONT_SCALE, MINUTE_HEIGHT } from "./geometry";

const CLASS_NAME =
  "absolute inset-x-[3px] items-start overflow-hidden rounded-[10px] bg-background p-1";

/** Clips period to the opening hours. Time off outside them stays whole, so that it can be opened. */
function getVisibleRange(
  period: UnavailablePeriod,
  location: LocationRead,
  date: string,
): MinuteRange | undefined {
  const openingIntervals = listHoursIntervals(location, "opening", date);
  const startMs = Math.max(period.startMs, openingIntervals[0]?.startMs ?? period.endMs);
  const endMs = Math.min(period.endMs, openingIntervals.at(-1)?.endMs ?? period.startMs);
  if (startMs < endMs) return clipToDate({ startMs, endMs }, date, location.timezone);
  return period.timeOff && clipToDate(period, date, location.timezone);
}

/** The first minute of range, from the start of the working day on, that no appointment covers. */
function getLabelMinute(
  range: MinuteRange,
  workStartMinute: number,
  bookedRanges: readonly MinuteRange[],
): number {
  let minute = Math.max(range.startMinute, workStartMinute);
  for (const { startMinute, endMinute } of bookedRanges)
    if (startMinute <= minute && minute < endMinute) minute = endMinute;
  return minute < range.endMinute ? minute : range.startMinute;
}

interface UnavailableBlockProps {
  period: UnavailablePeriod;
  date: string;
  /** The column's appointments, in order of start. They are drawn over the block. */
  appointments: readonly AppointmentRead[];
}

/** Time off opens its editor. A tap on non-working hours passes through to the column. */
export function UnavailableBlock({ period, date, appointments }: UnavailableBlockProps): ReactNode {
  const location = useActiveLocation();
  const range = getVisibleRange(period, location, date);
  if (!range) return null;

  const labelMinute = getLabelMinute(
    range,
    getWorkingRange(location, date).startMinute,
    appointments.map((appointment) =>
      clipToDate(parseInterval(appointment), date, location.timezone),
    ),
  );
  const content = (
    <>
      <Hatching isFaint />
      <Text
        variant="badge"
        maxFontSizeMultiplier={GRID_FONT_SCALE}
        className="max-w-full overflow-hidden rounded-[10px] bg-surfaceMuted px-2 py-0.5"
        style={{ marginTop: (labelMinute - range.startMinute) * MINUTE_HEIGHT }}
      >
        {period.label}
      </Text>
    </>
  );

  const { timeOff } = period;
  if (!timeOff)
    return (
      <View pointerEvents="none" className={CLASS_NAME} style={getRangeStyle(range)}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      className={`${CLASS_NAME} active:opacity-70`}
      style={getRangeStyle(range)}
      onPress={(event) => {
        if (acceptPress(event)) router.push(`/time-off/${timeOff.id}/edit`);
      }}
    >
      {content}
    </Pressable>
  );
}
