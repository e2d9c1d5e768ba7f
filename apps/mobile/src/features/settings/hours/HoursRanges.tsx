import { findHoursError } from "@faunaday/shared/domains/identity/rules/hours";
import {
  filterByKind,
  fitBookableHours,
  insertBreak,
  suggestBreak,
} from "@faunaday/shared/domains/identity/rules/hoursEditing";
import { formatErrorCode } from "@faunaday/shared/formatters/errors";
import { t } from "@faunaday/shared/i18n/translate";
import type { HoursKind, HoursRule } from "@faunaday/shared/types/api";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/forms/Field";
import { RangeInputs } from "@/components/forms/RangeInputs";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";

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
            kind={kind}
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
