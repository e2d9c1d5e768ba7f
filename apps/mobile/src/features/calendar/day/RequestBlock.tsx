import { clipToDate } from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import { formatTimeRange } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { parseInterval } from "@faunaday/shared/time/intervals";
import type { BookingRequestRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { acceptPress } from "@/components/ui/doubleTap";
import { Text } from "@/components/ui/Text";
import { useActiveLocation } from "@/stores/workspace";

import { getRangeStyle, GRID_FONT_SCALE } from "./geometry";

export function RequestBlock({
  request,
  date,
}: {
  request: BookingRequestRead;
  date: string;
}): ReactNode {
  const { timezone } = useActiveLocation();
  const caption = t("calendar.request");
  return (
    <Pressable
      role="button"
      aria-label={[caption, request.animalName, formatTimeRange(request, timezone)].join(", ")}
      className="absolute inset-x-[3px] overflow-hidden rounded-[10px] border border-dashed border-accent bg-surface px-2 py-0.5 active:opacity-70"
      style={getRangeStyle(clipToDate(parseInterval(request), date, timezone))}
      onPress={(event) => {
        if (acceptPress(event)) router.push(`/booking-requests/${request.id}`);
      }}
    >
      <Text variant="smallTitle" numberOfLines={1} maxFontSizeMultiplier={GRID_FONT_SCALE}>
        {request.animalName}
      </Text>
      <Text variant="meta" color="text" maxFontSizeMultiplier={GRID_FONT_SCALE}>
        {caption}
      </Text>
    </Pressable>
  );
}
