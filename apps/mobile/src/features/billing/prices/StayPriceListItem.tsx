import { formatShortAmount } from "@faunaday/shared/formatters/money";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayKind } from "@faunaday/shared/types/api";
import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";

import { PriceSheet } from "./PriceSheet";
import { AmountText } from "../AmountText";
import { useCurrency } from "../useCurrency";
import { useSheet } from "../useSheet";

interface StayPriceListItemProps {
  kind: StayKind;
  unitCount: number;
  rateMinor: number | null;
  /** The total that was set by hand. */
  priceMinor: number | null;
  hint?: string;
  onChange: (priceMinor: number | null) => Promise<void> | void;
}

/** A ListCard row that shows and changes the total of one stay. */
export function StayPriceListItem({
  kind,
  unitCount,
  rateMinor,
  priceMinor,
  hint,
  onChange,
}: StayPriceListItemProps): ReactNode {
  const currency = useCurrency();
  const sheet = useSheet();
  const standardPriceMinor = rateMinor === null ? null : rateMinor * unitCount;
  const totalMinor = priceMinor ?? standardPriceMinor;
  const rateLabel =
    rateMinor !== null &&
    t(`billing.price.rates.${kind}`, {
      count: unitCount,
      amount: formatShortAmount(rateMinor, currency),
    });

  return (
    <>
      <ListItem
        title={t("billing.price.title")}
        subtitle={joinDetails(priceMinor === null ? rateLabel : t("billing.price.setByHand"), hint)}
        leading={<IconBadge icon={Banknote} />}
        trailing={
          totalMinor === null ? undefined : (
            <AmountText amountMinor={totalMinor} color="accentText" />
          )
        }
        onPress={sheet.openSheet}
      />
      <PriceSheet
        key={sheet.key}
        {...sheet.props}
        title={t("billing.price.stayTitle")}
        hint={hint}
        priceMinor={totalMinor}
        standardPriceMinor={standardPriceMinor}
        isCustom={priceMinor !== null}
        onChange={onChange}
      />
    </>
  );
}
