import {
  copyToWeekday,
  DEFAULT_HOURS,
  subtractBreak,
  suggestBreak,
} from "@faunaday/shared/domains/identity/rules/hoursEditing";
import { formatWeekday } from "@faunaday/shared/formatters/dates";
import { formatErrorCode } from "@faunaday/shared/formatters/errors";
import { t } from "@faunaday/shared/i18n/translate";
import type { WeekdayRange } from "@faunaday/shared/types/api";
import { partition } from "es-toolkit";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/forms/Field";
import { RangeInputs } from "@/components/forms/RangeInputs";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextButton } from "@/components/ui/TextButton";

interface WorkingDayFieldsProps {
  weekday: number;
  /** The rules of the whole week. */
  rules: readonly WeekdayRange[];
  onChange: (rules: WeekdayRange[]) => void;
}

export function WorkingDayFields({ weekday, rules, onChange }: WorkingDayFieldsProps): ReactNode {
  const [dayRules, otherRules] = partition(rules, (rule) => rule.weekday === weekday);
  const dayName = formatWeekday(weekday, "weekdayLong");
  const breakRange = suggestBreak(dayRules);

  function setDayRules(changedRules: WeekdayRange[]): void {
    onChange([...otherRules, ...changedRules]);
  }

  /** Copies the hours of the weekday that was edited last. */
  function addWorkingDay(): void {
    const copiedRules = rules.filter((rule) => rule.weekday === rules.at(-1)?.weekday);
    setDayRules(
      copiedRules.length > 0
        ? copyToWeekday(copiedRules, weekday)
        : [{ weekday, ...DEFAULT_HOURS }],
    );
  }

  return (
    <View className="gap-2 px-cardPadding py-2">
      <SwitchRow
        label={dayName}
        value={dayRules.length > 0}
        onChange={(isWorking) => (isWorking ? addWorkingDay() : setDayRules([]))}
      />
      {dayRules.map((rule, index) => (
        <Fragment key={index}>
          <RangeInputs
            kind="working"
            rule={rule}
            onChange={(changedRule) =>
              setDayRules(dayRules.map((other) => (other === rule ? changedRule : other)))
            }
            onRemove={() => setDayRules(dayRules.filter((other) => other !== rule))}
          />
          {rule.from >= rule.to && <FieldError message={formatErrorCode("reversed_hours")} />}
        </Fragment>
      ))}
      {breakRange && (
        <View className="items-start py-1.5">
          <TextButton
            label={t("settings.hours.addBreak")}
            accessibilityLabel={t("staff.schedule.addBreak", { day: dayName })}
            onPress={() => setDayRules(dayRules.flatMap((rule) => subtractBreak(rule, breakRange)))}
          />
        </View>
      )}
    </View>
  );
}
