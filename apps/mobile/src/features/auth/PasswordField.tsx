import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField } from "@/components/forms/TextField";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";

interface PasswordFieldProps<Input extends FieldValues> extends ControlledFieldProps<Input> {
  label?: string;
  /** Whether the user is choosing the password, as opposed to recalling it. */
  isNew?: boolean;
  /** Makes the return key submit the form. */
  onSubmit?: () => void;
}

export function PasswordField<Input extends FieldValues>({
  label = t("auth.password"),
  isNew,
  onSubmit,
  ...fieldProps
}: PasswordFieldProps<Input>): ReactNode {
  return (
    <TextField
      {...fieldProps}
      {...(onSubmit && { returnKeyType: "go", onSubmitEditing: onSubmit })}
      kind="password"
      label={label}
      hint={isNew ? t("auth.passwordHint") : undefined}
      autoComplete={isNew ? "new-password" : "current-password"}
    />
  );
}
