import {
  getMinuteOnDate,
  listUnavailableRanges,
  type MinuteRange,
} from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import { formatHour } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useNowMs } from "@/stores/clock";
import { useActiveLocation } from "@/stores/workspace";

import {
  getRangeStyle,
  GRID_FONT_SCALE,
  GUTTER_WIDTH,
  HOUR_HEIGHT,
  MINUTE_HEIGHT,
} from "./geometry";

const HOURS = range(24);
/** A long shaded range repeats its label, so that one is always in view. */
const LABEL_INTERVAL_MINUTES = 180;

export function HourLabels(): ReactNode {
  return (
    <View aria-hidden className="-mt-2 pr-1.5" style={{ width: GUTTER_WIDTH }}>
      {HOURS.map((hour) => (
        <Text
          key={hour}
          variant="meta"
          allowFontScaling={false}
          className="text-right"
          style={{ height: HOUR_HEIGHT }}
        >
          {formatHour(hour)}
        </Text>
      ))}
    </View>
  );
}

function ShadedRange({ label, ...minutes }: MinuteRange & { label: string }): ReactNode {
  return (
    <View
      className="absolute inset-x-0 overflow-hidden bg-background px-2.5 pt-1.5"
      style={getRangeStyle(minutes)}
    >
      {range(minutes.startMinute, minutes.endMinute, LABEL_INTERVAL_MINUTES).map((minute) => (
        <Text
          key={minute}
          aria-hidden
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          variant="meta"
          style={{ height: LABEL_INTERVAL_MINUTES * MINUTE_HEIGHT }}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

/** The hour lines, over shading for the hours that are closed or not bookable. */
export function DayBackground({ date }: { date: string }): ReactNode {
  const { closed, notBookable } = listUnavailableRanges(useActiveLocation(), date);
  return (
    <View pointerEvents="none" className="absolute inset-0">
      {closed.map((minutes) => (
        <ShadedRange key={minutes.startMinute} {...minutes} label={t("calendar.closed")} />
      ))}
      {notBookable.map((minutes) => (
        <ShadedRange key={minutes.startMinute} {...minutes} label={t("calendar.notBookable")} />
      ))}
      {HOURS.map((hour) => (
        <View key={hour} className="border-t border-border" style={{ height: HOUR_HEIGHT }} />
      ))}
    </View>
  );
}

export function CurrentTimeLine({ date }: { date: string }): ReactNode {
  const { timezone } = useActiveLocation();
  const nowMs = useNowMs();
  if (toLocalDate(nowMs, timezone) !== date) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-0 z-20 h-0.5 bg-dangerText"
      style={{ top: getMinuteOnDate(nowMs, date, timezone) * MINUTE_HEIGHT - 1 }}
    />
  );
}
