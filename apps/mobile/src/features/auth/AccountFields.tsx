import { t } from "@faunaday/shared/i18n/translate";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/forms/TextField";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";

type AccountFieldProps<Input extends FieldValues> = ControlledFieldProps<Input> &
  Partial<Pick<TextFieldProps<Input>, "label" | "hint" | "submitsForm">>;

export function DisplayNameField<Input extends FieldValues>(
  props: AccountFieldProps<Input>,
): ReactNode {
  return (
    <TextField kind="name" icon={User} label={t("auth.yourName")} autoComplete="name" {...props} />
  );
}

export function EmailField<Input extends FieldValues>(props: AccountFieldProps<Input>): ReactNode {
  return <TextField kind="email" label={t("auth.email")} autoComplete="email" {...props} />;
}

/** isNew is true for a new password, and false for the current one. */
export function PasswordField<Input extends FieldValues>({
  isNew,
  ...props
}: AccountFieldProps<Input> & { isNew?: boolean }): ReactNode {
  return (
    <TextField
      kind="password"
      label={t("auth.password")}
      hint={isNew ? t("auth.passwordHint") : undefined}
      autoComplete={isNew ? "new-password" : "current-password"}
      {...props}
    />
  );
}
