import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { AppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { useFontScale } from "@/theme/fontScale";
import { useActiveColorScheme, useColors } from "@/theme/useColors";

import { CalendarEventDetails } from "./CalendarEventDetails";
import type { EventMark } from "./eventMarks";
import { GRID_FONT_SCALE, MINUTE_HEIGHT, type EventFrame } from "./geometry";

const TITLE_HEIGHT = 21;
const DETAIL_LINE_HEIGHT = 16;
/** Estimates for deciding whether the time fits in the title row. */
const MIN_NAME_WIDTH = 90;
const MARK_WIDTH = 17;
const TIME_CHARACTER_WIDTH = 6.5;
/** Appended to a treatment's colour as its alpha channel. */
const TINT_ALPHA = { light: "2B", dark: "4D" };

interface CalendarEventBodyProps {
  appointment: AppointmentRead;
  summary: AppointmentSummary;
  marks: readonly EventMark[];
  timeRange: string;
  startTime: string;
  frame: EventFrame;
  /** A dragged block shows its start even where that shortens the name. */
  isDragged: boolean;
  /** The part of the appointment that lies on the previous date. */
  hiddenMinutes: number;
}

/** A title row and one text of details, over one segment per treatment in its colour. */
export function CalendarEventBody({
  appointment,
  summary,
  marks,
  timeRange,
  startTime,
  frame,
  isDragged,
  hiddenMinutes,
}: CalendarEventBodyProps): ReactNode {
  const tintAlpha = TINT_ALPHA[useActiveColorScheme()];
  const colors = useColors();
  const fontScale = Math.min(useFontScale(), GRID_FONT_SCALE);
  const { treatments, animal } = summary;
  const timeWidth = frame.width - MIN_NAME_WIDTH - marks.length * MARK_WIDTH;
  const lineCount = Math.floor((frame.height / fontScale - TITLE_HEIGHT) / DETAIL_LINE_HEIGHT);
  const durationLabel =
    lineCount <= 0 && timeWidth >= 0
      ? t("units.shortMinutes", { minutes: sumBy(treatments, ({ minutes }) => minutes) })
      : undefined;
  const timeLabel =
    [timeRange, startTime].find((label) => label.length * TIME_CHARACTER_WIDTH <= timeWidth) ??
    (isDragged ? startTime : durationLabel);

  return (
    <>
      {treatments.map(({ colorHex, minutes }, index) => {
        const earlierMinutes = sumBy(treatments.slice(0, index), (earlier) => earlier.minutes);
        const extent =
          index === treatments.length - 1 ? { bottom: 0 } : { height: minutes * MINUTE_HEIGHT };
        return (
          <View
            key={index}
            testID="treatment-segment"
            className="absolute inset-x-0 border-l-4"
            style={{
              top: (earlierMinutes - hiddenMinutes) * MINUTE_HEIGHT,
              ...extent,
              borderLeftColor: colorHex,
              backgroundColor:
                appointment.status === "noshow" ? colors.surfaceMuted : colorHex + tintAlpha,
            }}
          />
        );
      })}
      <View className="flex-row items-center gap-1 pr-1">
        <Text
          variant="smallTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          className="shrink"
        >
          {animal?.name}
        </Text>
        {marks.map(({ icon, color }, index) => (
          <Icon key={index} icon={icon} color={color} size={13} />
        ))}
        {timeLabel !== undefined && (
          <Text
            variant="tab"
            color="text"
            numberOfLines={1}
            allowFontScaling={false}
            className="shrink-0 grow text-right"
          >
            {timeLabel}
          </Text>
        )}
      </View>
      {lineCount > 0 && (
        <CalendarEventDetails
          appointment={appointment}
          summary={summary}
          width={frame.width / fontScale}
          lineCount={lineCount}
        />
      )}
    </>
  );
}
