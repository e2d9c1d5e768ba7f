import { formatCachedAmount } from "@faunaday/shared/domains/billing/formatters/ledger";
import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import {
  listLitterBuyers,
  type BuyerSummary,
} from "@faunaday/shared/domains/breeding/selectors/buyers";
import { getBuyerDeposit } from "@faunaday/shared/domains/workflows/selectors/buyerDeposits";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { CardListScreen } from "@/components/layout/CardListScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem } from "@/components/ui/ListItem";
import { CallButton } from "@/features/clients/CallButton";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";

import { CarryOverCard } from "./CarryOverCard";
import { useLitterSummary } from "../litters/useLitterSummary";

function BuyerListItem({
  summary: { buyer, client, animal },
  damId,
}: {
  summary: BuyerSummary;
  damId: string;
}): ReactNode {
  const hasBilling = useAccess().billing;
  const amount = useCacheSelector((cache) => {
    const { amountMinor } = getBuyerDeposit(cache, buyer, damId);
    return hasBilling && amountMinor > 0 ? formatCachedAmount(cache, amountMinor) : undefined;
  });
  const name = formatClientName(client);
  return (
    <ListItem
      title={name}
      leading={<InitialsAvatar name={name} />}
      subtitle={buyer.preferences || client.phone}
      action={<CallButton client={client} />}
      onPress={() => router.push(`/litter-buyers/${buyer.id}/edit`)}
    >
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

export function LitterBuyersScreen({ litterId }: { litterId: string }): ReactNode {
  const summary = useLitterSummary(litterId);
  const buyers = useCacheSelector((cache) => listLitterBuyers(cache, litterId));
  if (!summary) return <NotFoundScreen />;

  const addAction = {
    label: t("litterBuyers.add"),
    onPress: () => router.push({ pathname: "/litter-buyers/new", params: { litterId } }),
  };
  return (
    <CardListScreen
      title={t("litterBuyers.title")}
      subtitle={formatLitterName(summary)}
      rows={buyers}
      renderRow={(buyer) => <BuyerListItem summary={buyer} damId={summary.litter.damId} />}
      getGroupTitle={({ status }) => t(`litterBuyers.groups.${status}`)}
      listHeader={
        <CarryOverCard
          litterId={litterId}
          waitingBuyers={buyers.filter(({ status }) => status === "waiting")}
        />
      }
      floatingButton={buyers.length > 0 && <FloatingButton {...addAction} />}
      emptyState={
        <EmptyState
          artwork={summary.species}
          title={t("litterBuyers.emptyTitle")}
          message={t("litterBuyers.emptyMessage")}
          action={{ ...addAction, icon: Plus }}
        />
      }
    />
  );
}
