import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import {
  listLitterBuyers,
  type BuyerSummary,
} from "@faunaday/shared/domains/breeding/selectors/buyers";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { CardListScreen } from "@/components/layout/CardListScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { CallButton } from "@/features/clients/CallButton";
import { useCacheSelector } from "@/stores/records";

import { BuyerListItem } from "./BuyerListItem";
import { CarryOverMenu } from "./CarryOverMenu";
import { useLitterSummary } from "../litters/useLitterSummary";

function renderBuyer(summary: BuyerSummary): ReactNode {
  const { buyer, client } = summary;
  const name = formatClientName(client);
  return (
    <BuyerListItem
      summary={summary}
      title={name}
      subtitle={buyer.preferences || client.phone}
      leading={<InitialsAvatar name={name} />}
      action={<CallButton client={client} />}
    />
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
      renderRow={renderBuyer}
      getGroupTitle={({ status }) => t(`litterBuyers.groups.${status}`)}
      headerAction={
        <CarryOverMenu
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
