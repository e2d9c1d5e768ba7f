import { t } from "@faunaday/shared/i18n/translate";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFontScale } from "@/theme/fontScale";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

const MIN_LABEL_WIDTH = 80;

export interface NumberStepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  minimum: number;
  maximum: number;
  step?: number;
  leading?: ReactNode;
  /** Rendered under the label. */
  detail?: ReactNode;
  formatValue?: (value: number) => string;
}

/** A row with its label at the start and the value between minus and plus at the end. */
export function NumberStepper({
  label,
  value,
  onChange,
  minimum,
  maximum,
  step = 1,
  leading,
  detail,
  formatValue = String,
}: NumberStepperProps): ReactNode {
  const minWidth = MIN_LABEL_WIDTH * useFontScale();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2.5">
      {leading}
      <View className="flex-1" style={{ minWidth }}>
        <Text variant="title">{label}</Text>
        {detail}
      </View>
      <View className="flex-row items-center gap-1">
        <IconButton
          icon={Minus}
          isRepeatable
          tone="neutral"
          label={t("common.decrease", { label })}
          isDisabled={value <= minimum}
          onPress={() => onChange(Math.max(minimum, value - step))}
        />
        <Text variant="title" aria-live="polite" className="min-w-16 px-1 text-center">
          {formatValue(value)}
        </Text>
        <IconButton
          icon={Plus}
          isRepeatable
          tone="neutral"
          label={t("common.increase", { label })}
          isDisabled={value >= maximum}
          onPress={() => onChange(Math.min(maximum, value + step))}
        />
      </View>
    </View>
  );
}
