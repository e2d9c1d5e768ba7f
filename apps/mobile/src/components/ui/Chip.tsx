import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFontScale } from "@/theme/fontScale";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LAYOUT_CLASS_NAMES = {
  content: "px-3.5",
  /** Shares the row, so that four short chips fit on a phone. */
  fill: "grow justify-center px-1",
  /** A third of the row, so that three or six chips line up. */
  third: "min-w-[31.4%] md:min-w-[32.1%] justify-center px-1.5",
  /** A seventh of the row, without the check icon. */
  compact: "min-w-[13.6%] justify-center px-1",
};

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  leading?: ReactNode;
  layout?: keyof typeof LAYOUT_CLASS_NAMES;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = "button",
  isSelected = false,
  leading,
  layout = "content",
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-badge border ${LAYOUT_CLASS_NAMES[layout]} ${isSelected ? "border-primary bg-primary" : "border-outline/40 bg-surface"}`}
      onPress={() => onPress()}
    >
      {isSelected && role === "checkbox" && layout !== "compact" ? (
        <Icon icon={Check} color="onPrimary" size={15} />
      ) : (
        leading
      )}
      <Text variant="smallTitle" color={isSelected ? "onPrimary" : "heading"} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isGrid,
}: ChoiceProps<Value> & { isGrid?: boolean }): ReactNode {
  const hasLargeText = useFontScale() > 1;
  return (
    <View role="radiogroup" aria-label={label} className="max-w-full flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          leading={option.leading}
          layout={isGrid && !hasLargeText ? "third" : "content"}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
