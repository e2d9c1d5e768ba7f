import { joinPoundsInput, splitPoundsInput } from "@faunaday/shared/forms/weights";
import { t } from "@faunaday/shared/i18n/translate";
import { useRef, type ReactNode } from "react";
import { View, type TextInput as NativeTextInput } from "react-native";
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
  /** Called on Enter in the ounces input. */
  onSubmitEditing?: () => void;
}

function focusNextInput(): void {
  KeyboardController.setFocusTo("next");
}

/** Two inputs, for pounds and for ounces. Either may be left empty. */
export function PoundsInputs({
  label,
  value,
  onChangeText,
  ref,
  autoFocus,
  onSubmitEditing = focusNextInput,
  ...inputProps
}: PoundsInputsProps): ReactNode {
  const ouncesRef = useRef<Pick<NativeTextInput, "focus">>(null);
  const input = splitPoundsInput(value) ?? { pounds: "", ounces: "" };

  function setOuncesInput(ouncesInput: typeof ouncesRef.current): void {
    ouncesRef.current = ouncesInput;
  }

  return (
    <View className="flex-row gap-2">
      {(["pounds", "ounces"] as const).map((part) => (
        <View key={part} className="flex-1">
          <TextInput
            {...inputProps}
            ref={part === "pounds" ? ref : setOuncesInput}
            autoFocus={part === "pounds" && autoFocus}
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
            onSubmitEditing={part === "pounds" ? () => ouncesRef.current?.focus() : onSubmitEditing}
            onChangeText={(text) => onChangeText(joinPoundsInput({ ...input, [part]: text }))}
          />
        </View>
      ))}
    </View>
  );
}
