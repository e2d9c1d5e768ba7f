import { formatAmount, formatShortAmount } from "@faunaday/shared/formatters/money";
import type { ReactNode } from "react";

import { Text, type TextProps } from "@/components/ui/Text";

import { useCurrency } from "./useCurrency";

interface AmountTextProps extends TextProps {
  amountMinor: number;
  /** Omits the decimals of a whole amount. */
  isShort?: boolean;
}

export function AmountText({ amountMinor, isShort, ...textProps }: AmountTextProps): ReactNode {
  const currency = useCurrency();
  return (
    <Text variant="title" {...textProps}>
      {isShort ? formatShortAmount(amountMinor, currency) : formatAmount(amountMinor, currency)}
    </Text>
  );
}
