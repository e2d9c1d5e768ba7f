import { t } from "@faunaday/shared/i18n/translate";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import { use, useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Keyboard } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { useRuntime } from "@/stores/runtime";

import { Field } from "./Field";
import { SubmitFormContext } from "./SubmitFormContext";
import type { ControlledFieldProps } from "./useSchemaForm";
import { IconButton } from "../ui/IconButton";
import { TextInput, type TextInputProps } from "../ui/TextInput";

const NO_AUTOCORRECT_PROPS = { autoCapitalize: "none", autoCorrect: false } as const;

const INPUT_KINDS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  paragraph: {
    multiline: true,
    returnKeyType: "default",
    submitBehavior: "newline",
    onSubmitEditing: undefined,
  },
  email: { ...NO_AUTOCORRECT_PROPS, icon: Mail, inputMode: "email" },
  phone: { icon: Phone, inputMode: "tel" },
  decimal: { inputMode: "decimal" },
  integer: { inputMode: "numeric" },
  code: { autoCapitalize: "characters", autoCorrect: false },
  password: { ...NO_AUTOCORRECT_PROPS, icon: Lock },
} satisfies Record<string, Partial<TextInputProps>>;

export interface TextFieldProps<Input extends FieldValues>
  extends ControlledFieldProps<Input>, TextInputProps {
  /** Sets the keyboard, capitalisation and icon. */
  kind?: keyof typeof INPUT_KINDS;
  hint?: string;
  /** On a phone, the return key closes the keyboard instead of moving to the next field. */
  isLast?: boolean;
  /** On a phone, the return key submits the form. In a browser it always does. */
  submitsForm?: boolean;
}

export function TextField<Input extends FieldValues>({
  control,
  name,
  kind = "text",
  hint,
  isLast,
  submitsForm,
  className,
  ...inputProps
}: TextFieldProps<Input>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { hasHardwareKeyboard } = useRuntime().services;
  const submitForm = use(SubmitFormContext);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasNextField = !isLast && !submitsForm;
  const revealButton = (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  function handleReturnKey(): void {
    if (submitsForm || hasHardwareKeyboard) submitForm?.();
    else if (isLast) Keyboard.dismiss();
    else KeyboardController.setFocusTo("next");
  }

  return (
    <Field
      label={inputProps.label}
      error={fieldState.error?.message}
      hint={hint}
      className={className}
    >
      <TextInput
        ref={ref}
        value={value}
        error={fieldState.invalid}
        autoComplete="off"
        secureTextEntry={kind === "password" && !isRevealed}
        action={kind === "password" && revealButton}
        returnKeyType={hasNextField ? "next" : "done"}
        submitBehavior="submit"
        onSubmitEditing={handleReturnKey}
        onChangeText={onChange}
        onBlur={onBlur}
        {...INPUT_KINDS[kind]}
        {...inputProps}
      />
    </Field>
  );
}
