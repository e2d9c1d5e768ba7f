import { formatHoursRanges } from "@faunaday/shared/domains/identity/formatters/hours";
import { formatClockTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { HoursKind, WeekdayRange } from "@faunaday/shared/types/api";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFontScale } from "@/theme/fontScale";

import { DateTimeInput } from "./DateTimeField";
import { FieldRow } from "./FieldRow";
import { IconButton } from "../ui/IconButton";

interface RangeInputsProps<Rule> {
  kind: HoursKind | "working";
  rule: Rule;
  onChange: (rule: Rule) => void;
  onRemove: () => void;
}

/** The start and end of one range of weekly hours. */
export function RangeInputs<Rule extends WeekdayRange>({
  kind,
  rule,
  onChange,
  onRemove,
}: RangeInputsProps<Rule>): ReactNode {
  // Large text stacks the two inputs, so padding separates one range from the next.
  const paddingClassName = useFontScale() > 1 ? "py-2" : "";
  return (
    <View className={`flex-row items-center gap-2 ${paddingClassName}`}>
      <View className="flex-1">
        <FieldRow minFieldWidth={110}>
          <DateTimeInput
            mode="time"
            label={t(`settings.hours.${kind}.from`)}
            value={rule.from}
            onChange={(from) => onChange({ ...rule, from })}
          />
          <DateTimeInput
            mode="time"
            label={t(`settings.hours.${kind}.to`)}
            // Pickers have no 24:00, so an end of 00:00 represents it.
            value={rule.to === "24:00" ? "00:00" : rule.to}
            text={formatClockTime(rule.to)}
            onChange={(to) => onChange({ ...rule, to: to === "00:00" ? "24:00" : to })}
          />
        </FieldRow>
      </View>
      <View className="-mx-2">
        <IconButton
          icon={X}
          label={t(`settings.hours.${kind}.remove`, { range: formatHoursRanges([rule]) })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
