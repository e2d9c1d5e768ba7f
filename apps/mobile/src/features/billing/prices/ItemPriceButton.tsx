import { getItemPrice } from "@faunaday/shared/domains/billing/selectors/prices";
import { formatAmount } from "@faunaday/shared/formatters/money";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentItemInput } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAccess } from "@/stores/access";
import { useCacheSelector, useRecord } from "@/stores/records";

import { PriceSheet } from "./PriceSheet";
import { AmountText } from "../AmountText";
import { useCurrency } from "../useCurrency";
import { useSheet } from "../useSheet";

export type ItemPrice = Pick<AppointmentItemInput, "priceMinor" | "isCustomPrice">;

interface ItemPriceButtonProps {
  appointmentId: string;
  item: AppointmentItemInput;
  /** One line tall and start-aligned, for a position under the treatment's name. */
  isCompact?: boolean;
  onChange: (price: ItemPrice) => Promise<void> | void;
}

/** Shows and changes the price of one treatment. Renders nothing without the billing permission. */
export function ItemPriceButton({
  appointmentId,
  item,
  isCompact,
  onChange,
}: ItemPriceButtonProps): ReactNode {
  const treatmentType = useRecord("treatmentTypes", item.treatmentTypeId);
  const priceMinor = useCacheSelector((cache) => getItemPrice(cache, appointmentId, item));
  const currency = useCurrency();
  const sheet = useSheet();
  if (!useAccess().billing || !treatmentType) return null;

  const { name, priceMinor: standardPriceMinor = null } = treatmentType;
  const amount = priceMinor === null ? t("billing.price.none") : formatAmount(priceMinor, currency);
  return (
    <>
      <Touchable
        aria-label={t("billing.price.label", { name, amount })}
        className={`min-h-11 min-w-11 justify-center rounded-tile ${isCompact ? "-my-3 self-start" : "items-end"}`}
        onPress={() => sheet.openSheet()}
      >
        {priceMinor === null ? (
          <Text variant="label" color="accentText">
            {t("billing.price.title")}
          </Text>
        ) : (
          <AmountText
            amountMinor={priceMinor}
            isShort={isCompact}
            variant={isCompact ? "label" : "title"}
            color="accentText"
          />
        )}
      </Touchable>
      <PriceSheet
        key={sheet.key}
        {...sheet.props}
        title={name}
        priceMinor={priceMinor}
        standardPriceMinor={standardPriceMinor}
        isCustom={priceMinor !== standardPriceMinor}
        onChange={(nextPriceMinor) =>
          onChange({
            priceMinor: nextPriceMinor ?? standardPriceMinor,
            isCustomPrice: (nextPriceMinor ?? standardPriceMinor) !== standardPriceMinor,
          })
        }
      />
    </>
  );
}
