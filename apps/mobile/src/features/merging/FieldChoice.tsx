import type { FieldComparison } from "@faunaday/shared/domains/workflows/selectors/merging";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

interface FieldChoiceProps {
  comparison: FieldComparison;
  prefersSource: boolean;
  onChange: (prefersSource: boolean) => void;
}

export function FieldChoice({ comparison, prefersSource, onChange }: FieldChoiceProps): ReactNode {
  const { label, sourceText, targetText } = comparison;
  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      <Text variant="label">{label}</Text>
      {[targetText, sourceText].map((text) => {
        const isSource = text === sourceText;
        const isSelected = isSource === prefersSource;
        return (
          <Touchable
            key={text}
            role="radio"
            aria-checked={isSelected}
            className={`min-h-11 flex-row items-center gap-2.5 rounded-input border px-3 py-2 ${isSelected ? "border-accentText bg-tint" : "border-border bg-surface"}`}
            onPress={() => onChange(isSource)}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? "accentText" : "textMuted"}
              size={20}
            />
            <Text color={isSelected ? "heading" : "textMuted"} className="flex-1">
              {text}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
