import { getStaffShortName } from "@faunaday/shared/domains/identity/selectors/staff";
import type { FreeDay, FreeTime } from "@faunaday/shared/domains/scheduling/selectors/freeTimes";
import { formatRelativeDate, formatTime } from "@faunaday/shared/formatters/dates";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useFontScale } from "@/theme/fontScale";

const DATE_WIDTH = 78;

interface FreeDayRowProps {
  day: FreeDay;
  timezone: string;
  namesStaff?: boolean;
  selectedTime?: FreeTime;
  onSelect: (time: FreeTime) => void;
}

export function FreeDayRow({
  day,
  timezone,
  namesStaff,
  selectedTime,
  onSelect,
}: FreeDayRowProps): ReactNode {
  const dateLabel = formatRelativeDate(day.date, useToday());
  const fontScale = useFontScale();
  const staffNames = useCacheSelector((cache) =>
    day.times.map(({ staffUserId }) => getStaffShortName(cache, staffUserId)),
  );

  return (
    <View className="flex-row items-center gap-2">
      <Text variant="smallTitle" style={{ width: DATE_WIDTH * fontScale }}>
        {dateLabel}
      </Text>
      <View role="radiogroup" aria-label={dateLabel} className="flex-1 flex-row flex-wrap gap-1.5">
        {day.times.map((time, index) => (
          <Chip
            key={time.startMs}
            role="radio"
            label={formatTime(time.startMs, timezone) + (namesStaff ? ` ${staffNames[index]}` : "")}
            isSelected={
              time.startMs === selectedTime?.startMs &&
              time.staffUserId === selectedTime.staffUserId
            }
            onPress={() => onSelect(time)}
          />
        ))}
      </View>
    </View>
  );
}
