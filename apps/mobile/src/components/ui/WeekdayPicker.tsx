import { listDisplayWeekdays } from "@faunaday/shared/domains/identity/formatters/hours";
import { formatWeekday } from "@faunaday/shared/formatters/dates";
import { xor } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "./Chip";

interface WeekdayPickerProps {
  /** The selected weekdays, where 0 is Monday. */
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

/** A checkbox for each weekday, in the order of the device's locale. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-0.5">
      {listDisplayWeekdays().map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          layout="compact"
          label={formatWeekday(weekday, "weekday")}
          isSelected={value.includes(weekday)}
          onPress={() => onChange(xor(value, [weekday]))}
        />
      ))}
    </View>
  );
}
