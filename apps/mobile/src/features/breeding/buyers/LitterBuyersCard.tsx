import {
  BUYER_STATUSES,
  listLitterBuyers,
} from "@faunaday/shared/domains/breeding/selectors/buyers";
import { sumBuyerDeposits } from "@faunaday/shared/domains/workflows/selectors/buyerDeposits";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { LitterRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";

export function LitterBuyersCard({ litter }: { litter: LitterRead }): ReactNode {
  const hasBilling = useAccess().billing;
  const buyers = useCacheSelector((cache) => listLitterBuyers(cache, litter.id));
  const depositCount = useCacheSelector(
    (cache) => buyers.filter(({ buyer }) => sumBuyerDeposits(cache, buyer) > 0).length,
  );
  const statusCounts = BUYER_STATUSES.map((status) => {
    const count = buyers.filter((buyer) => buyer.status === status).length;
    return count > 0 && t(`litterBuyers.counts.${status}`, { count });
  });
  const subtitle = joinDetails(
    ...statusCounts,
    hasBilling && depositCount > 0 && t("litterBuyers.depositCount", { count: depositCount }),
  );

  return (
    <ListCard>
      <ListItem
        title={t("litterBuyers.title")}
        subtitle={subtitle || t("litterBuyers.emptyTitle")}
        leading={<IconBadge icon={Users} />}
        onPress={() => router.push(`/litters/${litter.id}/buyers`)}
      />
    </ListCard>
  );
}
