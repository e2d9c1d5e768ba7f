import { formatDate } from "@faunaday/shared/formatters/dates";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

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

interface WeekStripProps {
  days: readonly WeekStripDay[];
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
}

export function WeekStrip({ days, selectedDate, today, onSelect }: WeekStripProps): ReactNode {
  return (
    <View className="flex-row gap-0.5">
      {days.map(({ date, caption, description = caption }) => {
        const isSelected = date === selectedDate;
        const textProps = {
          color: isSelected ? "onPrimary" : undefined,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
          numberOfLines: 1,
        } as const;
        const restingClassName = date === today ? "bg-accentSoft" : "";
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={compact([formatDate(date, "long"), description]).join(", ")}
            className={`flex-1 items-center rounded-input py-1.5 ${isSelected ? "bg-primary" : restingClassName}`}
            onPress={() => onSelect(date)}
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
