import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { View, type AccessibilityProps } from "react-native";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

// Seven columns leave no room for larger text.
const MAX_FONT_SCALE = 1.25;

export interface WeekStripDay {
  date: string;
  caption?: string;
  /** The caption in full, for screen readers. */
  description?: string;
}

/** Every day offers the accessibility actions. */
interface WeekStripProps extends Pick<
  AccessibilityProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  days: readonly WeekStripDay[];
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
}

export function WeekStrip({
  days,
  selectedDate,
  today,
  onSelect,
  ...actionProps
}: WeekStripProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={t("common.date")} className="flex-row gap-0.5">
      {days.map(({ date, caption, description = caption }, index) => {
        const isSelected = date === selectedDate;
        const textProps = {
          color: isSelected ? "onPrimary" : undefined,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
          numberOfLines: 1,
        } as const;
        const restingClassName = date === today ? "bg-accentSoft" : "";
        return (
          <Touchable
            // Keyed by position, so that a screen reader keeps its focus when the week changes.
            key={index}
            role="radio"
            aria-checked={isSelected}
            aria-label={compact([formatDate(date, "long"), description]).join(", ")}
            className={`flex-1 items-center rounded-input py-1.5 web:hover:bg-tint ${isSelected ? "bg-primary" : restingClassName}`}
            onPress={() => onSelect(date)}
            {...actionProps}
          >
            <Text variant="tab" {...textProps}>
              {formatDate(date, "weekday")}
            </Text>
            <Text variant="header" {...textProps}>
              {formatDate(date, "day")}
            </Text>
            {caption ? (
              <Text variant="tab" {...textProps}>
                {caption}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}
