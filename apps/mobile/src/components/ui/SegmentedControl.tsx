import type { ReactNode } from "react";
import { View } from "react-native";

import type { ChoiceProps } from "./Chip";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Sizes the control to its labels. On a phone, growing segments fill the parent's whole row. */
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact,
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
            className={`min-h-11 min-w-[72px] rounded-input p-[3px] ${isCompact ? "" : "grow"}`}
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow items-center justify-center rounded-[11px] px-3.5 ${isSelected ? "bg-primary" : ""}`}
            >
              <Text
                variant="label"
                color={isSelected ? "onPrimary" : "text"}
                maxFontSizeMultiplier={1.4}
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
