import { formatHoursRanges } from "@faunaday/shared/domains/identity/formatters/hours";
import { findHoursError } from "@faunaday/shared/domains/identity/rules/hours";
import {
  filterByKind,
  fitBookableHours,
  insertBreak,
  suggestBreak,
} from "@faunaday/shared/domains/identity/rules/hoursEditing";
import { formatClockTime } from "@faunaday/shared/formatters/dates";
import { formatErrorCode } from "@faunaday/shared/formatters/errors";
import { t } from "@faunaday/shared/i18n/translate";
import type { HoursKind, HoursRule } from "@faunaday/shared/types/api";
import X from "lucide-react-native/icons/x";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { DateTimeInput } from "@/components/forms/DateTimeField";
import { FieldError } from "@/components/forms/Field";
import { FieldRow } from "@/components/forms/FieldRow";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";

interface RangeInputsProps {
  rule: HoursRule;
  onChange: (rule: HoursRule) => void;
  onRemove: () => void;
}

function RangeInputs({ rule, onChange, onRemove }: RangeInputsProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <FieldRow minFieldWidth={110}>
          <DateTimeInput
            mode="time"
            label={t(`settings.hours.${rule.kind}.from`)}
            value={rule.from}
            onChange={(from) => onChange({ ...rule, from })}
          />
          <DateTimeInput
            mode="time"
            label={t(`settings.hours.${rule.kind}.to`)}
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
          label={t(`settings.hours.${rule.kind}.remove`, { range: formatHoursRanges([rule]) })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

interface HoursRangesProps {
  kind: HoursKind;
  /** The rules of one weekday, of both kinds. */
  dayRules: readonly HoursRule[];
  onChange: (dayRules: HoursRule[]) => void;
}

export function HoursRanges({ kind, dayRules, onChange }: HoursRangesProps): ReactNode {
  const rules = filterByKind(dayRules, kind);
  const errorCodes = rules.map((rule) => findHoursError(dayRules, rule));
  const breakRange = suggestBreak(rules);

  function removeRule(rule: HoursRule): void {
    const closesDay = kind === "opening" && rules.length === 1;
    onChange(closesDay ? [] : dayRules.filter((other) => other !== rule));
  }

  return (
    <View className="gap-2">
      <View className="z-10 flex-row items-center justify-between gap-4">
        <Text variant="label" className="shrink">
          {t(`settings.hours.${kind}.title`)}
        </Text>
        {breakRange && (
          <TextButton
            label={t("settings.hours.addBreak")}
            accessibilityLabel={t(`settings.hours.${kind}.addBreak`)}
            onPress={() => onChange(insertBreak(dayRules, kind, breakRange))}
          />
        )}
      </View>
      {rules.map((rule, index) => (
        <Fragment key={index}>
          <RangeInputs
            rule={rule}
            onChange={(editedRule) =>
              onChange(dayRules.map((other) => (other === rule ? editedRule : other)))
            }
            onRemove={() => removeRule(rule)}
          />
          {errorCodes[index] ? <FieldError message={formatErrorCode(errorCodes[index])} /> : null}
        </Fragment>
      ))}
      {(rules.length === 0 || errorCodes.includes("bookable_outside_opening")) && (
        <Button
          label={t(
            rules.length === 0 ? "settings.hours.addBookable" : "settings.hours.fitBookable",
          )}
          variant="secondary"
          size="small"
          onPress={() => onChange(fitBookableHours(dayRules))}
        />
      )}
    </View>
  );
}
