import { getStayPrice } from "@faunaday/shared/domains/billing/selectors/prices";
import type { StayFields } from "@faunaday/shared/domains/boarding/rules/stays";
import { formatShortAmount } from "@faunaday/shared/formatters/money";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { useCacheSelector } from "@/stores/records";

import { PriceSheet } from "./PriceSheet";
import { AmountText } from "../AmountText";
import { useCurrency } from "../useCurrency";
import { useSheet } from "../useSheet";

interface StayPriceListItemProps {
  stay: StayFields;
  hint?: string;
  /** Receives the total that was set by hand, or null to price the nights again. */
  onChange: (priceMinor: number | null) => Promise<void> | void;
}

/** A ListCard row that shows and changes the total of one stay. */
export function StayPriceListItem({ stay, hint, onChange }: StayPriceListItemProps): ReactNode {
  const { kind, priceMinor = null } = stay;
  const { unitCount, rateMinor, standardTotalMinor, totalMinor } = useCacheSelector((cache) =>
    getStayPrice(cache, stay),
  );
  const currency = useCurrency();
  const sheet = useSheet();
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
        standardPriceMinor={standardTotalMinor}
        isCustom={priceMinor !== null}
        onChange={onChange}
      />
    </>
  );
}
