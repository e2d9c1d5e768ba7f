import { createPriceSchema } from "@faunaday/shared/domains/billing/schemas/amounts";
import { formatAmountInput, formatShortAmount } from "@faunaday/shared/formatters/money";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/forms/FormSheet";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import type { SheetProps } from "@/components/ui/BottomSheet";
import { TextButton } from "@/components/ui/TextButton";
import { reportOutcome } from "@/stores/feedback";

import { AmountField } from "../AmountField";
import { useCurrency } from "../useCurrency";

interface PriceSheetProps extends SheetProps {
  title: string;
  hint?: string;
  priceMinor: number | null;
  standardPriceMinor: number | null;
  isCustom: boolean;
  /** Receives null when the user returns to the standard price. */
  onChange: (priceMinor: number | null) => Promise<void> | void;
}

export function PriceSheet({
  hint,
  priceMinor,
  standardPriceMinor,
  isCustom,
  onChange,
  ...sheetProps
}: PriceSheetProps): ReactNode {
  const currency = useCurrency();
  const form = useSchemaForm(createPriceSchema(currency), {
    amount: formatAmountInput(priceMinor, currency),
  });

  function resetPrice(): void {
    void reportOutcome(Promise.resolve(onChange(null)));
    sheetProps.onClose();
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t("billing.price.submit")}
      onSubmit={({ amount }) => (amount === priceMinor ? undefined : onChange(amount))}
    >
      <AmountField control={form.control} name="amount" hint={hint} autoFocus submitsForm />
      {isCustom && standardPriceMinor !== null && (
        <TextButton
          label={t("billing.price.useStandard", {
            amount: formatShortAmount(standardPriceMinor, currency),
          })}
          className="self-start"
          onPress={resetPrice}
        />
      )}
    </FormSheet>
  );
}
