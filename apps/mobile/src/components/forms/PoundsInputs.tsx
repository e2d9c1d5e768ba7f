import { joinPoundsInput, splitPoundsInput } from "@faunaday/shared/forms/weights";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { Text } from "../ui/Text";
import { TextInput, type TextInputProps } from "../ui/TextInput";

interface PoundsInputsProps extends Pick<
  TextInputProps,
  "label" | "ref" | "error" | "autoFocus" | "onBlur"
> {
  /** As joinPoundsInput returns it. */
  value: string;
  onChangeText: (value: string) => void;
}

/** Two inputs, for pounds and for ounces. Either may be left empty. */
export function PoundsInputs({
  label,
  value,
  onChangeText,
  ref,
  autoFocus,
  ...inputProps
}: PoundsInputsProps): ReactNode {
  const input = splitPoundsInput(value) ?? { pounds: "", ounces: "" };
  return (
    <View className="flex-row gap-2">
      {(["pounds", "ounces"] as const).map((part) => (
        <View key={part} className="flex-1">
          <TextInput
            {...inputProps}
            {...(part === "pounds" && { ref, autoFocus })}
            label={t(`units.${part}Input.label`, { label })}
            value={input[part]}
            inputMode="decimal"
            autoComplete="off"
            action={
              <Text color="textMuted" className="px-3">
                {t(`units.${part}Input.symbol`)}
              </Text>
            }
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => KeyboardController.setFocusTo("next")}
            onChangeText={(text) => onChangeText(joinPoundsInput({ ...input, [part]: text }))}
          />
        </View>
      ))}
    </View>
  );
}
