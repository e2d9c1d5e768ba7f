import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { compact, sumBy } from "es-toolkit";
import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import House from "lucide-react-native/icons/house";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { AppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import type { ColorName } from "@/theme/tokens";
import { useActiveColorScheme, useColors } from "@/theme/useColors";

import { GRID_FONT_SCALE, MINUTE_HEIGHT } from "./geometry";

const TITLE_HEIGHT = 23;
const LABEL_HEIGHT = 18;
/** Estimates for deciding whether the time fits in the title row. */
const MIN_NAME_WIDTH = 62;
const MARK_WIDTH = 17;
const TIME_CHARACTER_WIDTH = 6.5;
/** Appended to a treatment's colour as its alpha channel. */
const TINT_ALPHA = { light: "2B", dark: "4D" };

interface EventMark {
  icon: LucideIcon;
  color: ColorName;
  label: string;
}

export function listEventMarks(
  { status, place }: AppointmentRead,
  { animal }: AppointmentSummary,
): EventMark[] {
  return compact<EventMark | false | null>([
    status === "done" && {
      icon: CircleCheck,
      color: "successText",
      label: t("appointments.statuses.done"),
    },
    status === "noshow" && {
      icon: UserX,
      color: "warningText",
      label: t("appointments.statuses.noshow"),
    },
    place === "home" && { icon: House, color: "accentText", label: t("appointments.places.home") },
    animal?.alertText
      ? { icon: TriangleAlert, color: "dangerText", label: animal.alertText }
      : null,
  ]);
}

interface CalendarEventBodyProps {
  appointment: AppointmentRead;
  summary: AppointmentSummary;
  timeRange: string;
  startTime: string;
  width: number;
  /** The part of the appointment that lies on the previous date. */
  hiddenMinutes: number;
}

/** One segment per treatment, in its colour, under a title row. */
export function CalendarEventBody({
  appointment,
  summary,
  timeRange,
  startTime,
  width,
  hiddenMinutes,
}: CalendarEventBodyProps): ReactNode {
  const tintAlpha = TINT_ALPHA[useActiveColorScheme()];
  const colors = useColors();
  const { treatments, animal } = summary;
  const marks = listEventMarks(appointment, summary);
  const timeWidth = width - MIN_NAME_WIDTH - marks.length * MARK_WIDTH;
  const timeLabel = [timeRange, startTime].find(
    (label) => label.length * TIME_CHARACTER_WIDTH <= timeWidth,
  );

  return (
    <>
      {treatments.map(({ name, colorHex, minutes }, index) => {
        const top =
          (sumBy(treatments.slice(0, index), (earlier) => earlier.minutes) - hiddenMinutes) *
          MINUTE_HEIGHT;
        const height = minutes * MINUTE_HEIGHT;
        const paddingTop = Math.max(5, TITLE_HEIGHT - top);
        const extent = index === treatments.length - 1 ? { bottom: 0 } : { height };
        return (
          <View
            key={index}
            testID="treatment-segment"
            className="absolute inset-x-0 border-l-4 px-2"
            style={{
              top,
              ...extent,
              borderLeftColor: colorHex,
              backgroundColor:
                appointment.status === "noshow" ? colors.surfaceMuted : colorHex + tintAlpha,
            }}
          >
            {paddingTop + LABEL_HEIGHT <= height && (
              <Text
                variant="meta"
                color="text"
                numberOfLines={1}
                maxFontSizeMultiplier={GRID_FONT_SCALE}
                style={{ paddingTop }}
              >
                {joinDetails(name, t("units.minutes", { minutes }))}
              </Text>
            )}
          </View>
        );
      })}
      <View className="flex-row items-center gap-1 pl-3 pr-1.5 pt-[3px]">
        <Text
          variant="smallTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          className="shrink"
        >
          {animal?.name}
        </Text>
        {marks.map(({ icon, color, label }) => (
          <Icon key={label} icon={icon} color={color} size={13} />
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
    </>
  );
}
