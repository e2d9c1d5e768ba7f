import { t } from "@faunaday/shared/i18n/translate";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField } from "@/components/forms/TextField";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";
import type { TextInputProps } from "@/components/ui/TextInput";

export function DisplayNameField<Input extends FieldValues>(
  props: ControlledFieldProps<Input>,
): ReactNode {
  return (
    <TextField {...props} kind="name" icon={User} label={t("auth.yourName")} autoComplete="name" />
  );
}

export function EmailField<Input extends FieldValues>(
  props: ControlledFieldProps<Input> & Pick<TextInputProps, "returnKeyType" | "onSubmitEditing">,
): ReactNode {
  return <TextField {...props} kind="email" label={t("auth.email")} autoComplete="email" />;
}
