import type { ReactNode } from "react";
import { View } from "react-native";

import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import type { ChoiceProps } from "./Chip";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Sizes the control to its labels. Otherwise segments of equal width fill the parent's row. */
  isCompact?: boolean;
  /** Reduces each segment to its minimum padding and touch target. */
  isDense?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact,
  isDense,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-input bg-surfaceMuted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            className={`min-h-11 rounded-input p-[3px] ${isDense ? "min-w-11" : "min-w-[72px]"} ${isCompact ? "" : "flex-1 web:min-w-fit"}`}
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow items-center justify-center rounded-[11px] ${isCompact && !isDense ? "px-3.5" : "px-2"} ${isSelected ? "bg-primary" : ""}`}
            >
              <Text
                variant="label"
                color={isSelected ? "onPrimary" : "text"}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
