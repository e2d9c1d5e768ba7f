import { summariseAbsences } from "@faunaday/shared/domains/scheduling/selectors/absences";
import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Hatching } from "@/components/ui/Hatching";
import { Text } from "@/components/ui/Text";
import { listTreatments } from "@/features/appointments/useAppointmentSummary";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { useBreedingEvents } from "../BreedingEventPills";

export const MAX_GRID_FONT_SCALE = 1.3;

const MAX_DOT_COUNT = 3;

function listDotColors(cache: RecordCache, appointments: readonly AppointmentRead[]): string[] {
  const colors = new Set<string>();
  for (const { items } of appointments) {
    for (const { colorHex } of listTreatments(cache, items)) colors.add(colorHex);
    if (colors.size >= MAX_DOT_COUNT) break;
  }
  return [...colors].slice(0, MAX_DOT_COUNT);
}

interface DayCellProps {
  date: string;
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({ date, isSelected, onPress }: DayCellProps): ReactNode {
  const location = useActiveLocation();
  const isToday = useToday() === date;
  const { count, dotColors, absence } = useCacheSelector((cache) => {
    const appointments = listScheduledAppointments(cache, location, date);
    return {
      count: appointments.length,
      dotColors: listDotColors(cache, appointments),
      absence: summariseAbsences(cache, location, date),
    };
  });
  const breedingEvents = useBreedingEvents(date);
  const caption = breedingEvents[0]
    ? t(`breeding.eventCaptions.${breedingEvents[0].kind}`)
    : absence?.label;

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={compact([
        formatDate(date, "long"),
        t("appointments.count", { count }),
        absence?.label,
        ...breedingEvents.map(({ kind, name }) => t(`breeding.events.${kind}`, { name })),
      ]).join(", ")}
      className="h-[58px] w-full items-center justify-center pb-[24px] active:opacity-60"
      onPress={onPress}
    >
      {(isSelected || isToday) && (
        <View
          className={`absolute top-0 h-[34px] w-[34px] rounded-tile ${isSelected ? "bg-primary" : "bg-accentSoft"}`}
        />
      )}
      {absence?.isUnavailable && !isSelected && (
        <View className="absolute top-0 h-[34px] w-[34px] overflow-hidden rounded-tile">
          <Hatching isFaint />
        </View>
      )}
      <Text
        variant="title"
        color={isSelected ? "onPrimary" : "heading"}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {Number(date.slice(8))}
      </Text>
      <View className="absolute top-9 flex-row gap-[3px]">
        {dotColors.map((color) => (
          <View
            key={color}
            className="h-[5px] w-[5px] rounded-badge"
            style={{ backgroundColor: color }}
          />
        ))}
      </View>
      {caption !== undefined && (
        <View
          className={`absolute inset-x-px overflow-hidden rounded ${dotColors.length > 0 ? "bottom-0" : "top-[34px]"}`}
        >
          {absence && !absence.isUnavailable && <Hatching isFaint />}
          <Text
            variant="tab"
            color={breedingEvents.length > 0 ? "accentText" : undefined}
            numberOfLines={1}
            allowFontScaling={false}
            className="text-center"
          >
            {caption}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
