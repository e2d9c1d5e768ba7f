import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { View, type AccessibilityProps } from "react-native";

import { Hatching } from "./Hatching";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// Larger text would overflow the seven columns.
const MAX_FONT_SCALE = 1.25;

export interface WeekStripDay {
  date: string;
  caption?: string;
  /** The caption in full, for screen readers. */
  description?: string;
  isUnavailable?: boolean;
  /** Hatches only the caption. */
  isPartlyUnavailable?: boolean;
}

/** Every day offers the accessibility actions. */
interface DayActions extends Pick<
  AccessibilityProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  onSelect: (date: string) => void;
}

interface DayButtonProps extends WeekStripDay, DayActions {
  isSelected: boolean;
  isToday: boolean;
}

function DayButton({
  date,
  caption,
  description = caption,
  isUnavailable,
  isPartlyUnavailable,
  isSelected,
  isToday,
  onSelect,
  ...actionProps
}: DayButtonProps): ReactNode {
  const textProps = {
    color: isSelected ? "onPrimary" : undefined,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    numberOfLines: 1,
  } as const;
  const restingClassName = isToday ? "bg-accentSoft" : "";
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={compact([formatDate(date, "long"), description]).join(", ")}
      className={`flex-1 items-center overflow-hidden rounded-input py-1.5 web:hover:bg-tint ${isSelected ? "bg-primary" : restingClassName}`}
      onPress={() => onSelect(date)}
      {...actionProps}
    >
      {isUnavailable && !isSelected && <Hatching isFaint />}
      {isPartlyUnavailable && !isSelected && (
        <View className="absolute inset-x-0 bottom-0 h-1/3">
          <Hatching isFaint />
        </View>
      )}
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
}

interface WeekStripProps extends DayActions {
  days: readonly WeekStripDay[];
  selectedDate: string;
  today: string;
}

export function WeekStrip({
  days,
  selectedDate,
  today,
  ...actionProps
}: WeekStripProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={t("common.date")} className="flex-row gap-0.5">
      {days.map((day, index) => (
        <DayButton
          // Keyed by index, so that a screen reader keeps its focus when the week changes.
          key={index}
          {...day}
          isSelected={day.date === selectedDate}
          isToday={day.date === today}
          {...actionProps}
        />
      ))}
    </View>
  );
}
