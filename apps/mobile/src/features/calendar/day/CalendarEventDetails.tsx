import { extractTown } from "@faunaday/shared/formatters/addresses";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { compact, sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { AppointmentSummary } from "@/features/appointments/useAppointmentSummary";

import { GRID_FONT_SCALE } from "./geometry";

/** From this width, treatments and details can share a line. */
const WIDE_BLOCK_WIDTH = 200;

const LINE_PROPS = {
  variant: "meta",
  color: "text",
  numberOfLines: 1,
  maxFontSizeMultiplier: GRID_FONT_SCALE,
} as const;

interface CalendarEventDetailsProps {
  appointment: AppointmentRead;
  summary: AppointmentSummary;
  /** The block's width, divided by the font scale. */
  width: number;
  lineCount: number;
}

/** The treatments and their duration, then as many of the town, owner and breed as fit. */
export function CalendarEventDetails({
  appointment: { place, address },
  summary: { treatments, client, animal },
  width,
  lineCount,
}: CalendarEventDetailsProps): ReactNode {
  const details = compact([
    place === "home" && address && extractTown(address),
    formatClientName(client),
    animal?.breed,
  ]);

  if (width >= WIDE_BLOCK_WIDTH) {
    const treatmentLabels = treatments.map(
      ({ name, minutes }) => `${name} ${t("units.minutes", { minutes })}`,
    );
    const lines = [treatmentLabels.join(", "), ...details];
    return (
      <Text {...LINE_PROPS} numberOfLines={lineCount}>
        {lineCount < lines.length ? joinDetails(...lines) : lines.join("\n")}
      </Text>
    );
  }

  const total = {
    name: treatments.map(({ name }) => name).join(", "),
    minutes: sumBy(treatments, ({ minutes }) => minutes),
  };
  const treatmentLines = treatments.length < lineCount ? treatments : [total];
  const detailLineCount = lineCount - treatmentLines.length;
  return (
    <>
      {treatmentLines.map(({ name, minutes }, index) => (
        <View key={index} className="flex-row gap-[3px]">
          <Text {...LINE_PROPS} className="shrink">
            {name}
          </Text>
          <Text {...LINE_PROPS} className="shrink-0">
            {t("units.shortMinutes", { minutes })}
          </Text>
        </View>
      ))}
      {detailLineCount > 0 && (
        <Text {...LINE_PROPS} numberOfLines={detailLineCount}>
          {details.slice(0, detailLineCount).join("\n")}
        </Text>
      )}
    </>
  );
}
