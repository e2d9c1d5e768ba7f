import { parseClockTime } from "@faunaday/shared/time/time";
import type { HoursRule } from "@faunaday/shared/types/api";
import { minutesInDay } from "date-fns/constants";
import type { ReactNode } from "react";
import { View } from "react-native";

const BAR_CLASS_NAMES = {
  opening: "absolute inset-y-0 rounded-badge bg-accent opacity-30",
  bookable: "absolute inset-y-0 rounded-badge bg-accent",
};

function toDayPercentage(minuteCount: number): `${number}%` {
  return `${(minuteCount / minutesInDay) * 100}%`;
}

/** A decorative 24-hour bar that shows a weekday's hours. */
export function HoursTimeline({ dayRules }: { dayRules: readonly HoursRule[] }): ReactNode {
  return (
    <View aria-hidden className="h-2 rounded-badge bg-surfaceMuted">
      {dayRules.map(({ kind, from, to }, index) => (
        <View
          key={index}
          className={BAR_CLASS_NAMES[kind]}
          style={{
            left: toDayPercentage(parseClockTime(from)),
            right: toDayPercentage(minutesInDay - parseClockTime(to)),
          }}
        />
      ))}
    </View>
  );
}
