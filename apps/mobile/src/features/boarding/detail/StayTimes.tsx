import {
  formatNightCount,
  formatStayLength,
} from "@faunaday/shared/domains/boarding/formatters/stays";
import {
  calculateStayProgress,
  getArrivalTime,
  getDepartureTime,
} from "@faunaday/shared/domains/boarding/selectors/stays";
import { formatNearbyDate, formatTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { StayRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useNowMs, useToday } from "@/stores/clock";
import { useFontScale } from "@/theme/fontScale";

const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

interface LabelledInstantProps {
  label: string;
  instant: string;
  timezone: string;
  className?: string;
}

function LabelledInstant({ label, instant, timezone, className }: LabelledInstantProps): ReactNode {
  const today = useToday();
  return (
    <View accessible className={className}>
      <Text variant="meta">{label}</Text>
      <Text variant="title">{formatNearbyDate(toLocalDate(instant, timezone), today)}</Text>
      <Text variant="secondary">{formatTime(instant, timezone)}</Text>
    </View>
  );
}

/** The arrival and the departure, with the elapsed part of the stay between them. */
export function StayTimes({ stay, timezone }: { stay: StayRead; timezone: string }): ReactNode {
  const nowMs = useNowMs();
  const isSingleRow = useFontScale() <= MAX_SINGLE_ROW_FONT_SCALE;
  const lengthText =
    stay.kind === "boarding"
      ? formatStayLength(stay, timezone, nowMs)
      : formatNightCount(stay, timezone);
  return (
    <View className={isSingleRow ? "flex-row items-center gap-3" : "gap-2"}>
      <LabelledInstant
        label={t(`boarding.detail.arrivalLabels.${stay.status}`)}
        instant={getArrivalTime(stay)}
        timezone={timezone}
      />
      <View className={isSingleRow ? "flex-1 gap-1.5 pb-4" : "gap-1.5"}>
        <Text variant="meta" className={isSingleRow ? "text-center" : ""}>
          {lengthText}
        </Text>
        <ProgressBar label={lengthText} progress={calculateStayProgress(stay, nowMs)} />
      </View>
      <LabelledInstant
        label={t(`boarding.detail.departureLabels.${stay.status}`)}
        instant={getDepartureTime(stay)}
        timezone={timezone}
        className={isSingleRow ? "items-end" : ""}
      />
    </View>
  );
}
