import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface LabelledValueProps {
  label: string;
  value: string | null | undefined;
  /** Selects body text for a multi-line value. */
  isParagraph?: boolean;
}

/** Renders nothing when value is empty. */
export function LabelledValue({ label, value, isParagraph }: LabelledValueProps): ReactNode {
  if (!value) return null;
  return (
    <View className={isParagraph ? "gap-1" : "max-w-full"}>
      <Text variant={isParagraph ? "label" : "meta"}>{label}</Text>
      <Text variant={isParagraph ? "body" : "title"} selectable>
        {value}
      </Text>
    </View>
  );
}
