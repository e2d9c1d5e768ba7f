import { formatAmountInput } from "@faunaday/shared/formatters/money";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/forms/TextField";

import { useCurrency } from "./useCurrency";

export function AmountField<Input extends FieldValues>(
  props: Omit<TextFieldProps<Input>, "label">,
): ReactNode {
  const currency = useCurrency();
  return (
    <TextField
      label={t("billing.amount", { currency })}
      kind="decimal"
      placeholder={formatAmountInput(0, currency)}
      selectTextOnFocus
      isLast
      {...props}
    />
  );
}
