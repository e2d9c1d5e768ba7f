import { formatCachedAmount } from "@faunaday/shared/domains/billing/formatters/ledger";
import type { BuyerSummary } from "@faunaday/shared/domains/breeding/selectors/buyers";
import { sumBuyerDeposits } from "@faunaday/shared/domains/workflows/selectors/buyerDeposits";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { ListItem, type ListItemProps } from "@/components/ui/ListItem";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";

/** A waiting-list entry, with badges for its animal and its deposit. */
export function BuyerListItem({
  summary: { buyer, animal },
  ...itemProps
}: { summary: BuyerSummary } & ListItemProps): ReactNode {
  const hasBilling = useAccess().billing;
  const amount = useCacheSelector((cache) => {
    const amountMinor = sumBuyerDeposits(cache, buyer);
    return hasBilling && amountMinor > 0 ? formatCachedAmount(cache, amountMinor) : undefined;
  });

  return (
    <ListItem {...itemProps} onPress={() => router.push(`/litter-buyers/${buyer.id}/edit`)}>
      {animal || amount ? (
        <BadgeRow>
          {animal && (
            <Badge label={animal.name} leading={<AnimalAvatar animal={animal} size={14} />} />
          )}
          {amount ? <Badge tone="success" label={t("litterBuyers.deposit", { amount })} /> : null}
        </BadgeRow>
      ) : null}
    </ListItem>
  );
}
