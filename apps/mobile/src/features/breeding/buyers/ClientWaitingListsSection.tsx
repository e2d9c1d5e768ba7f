import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import {
  listClientBuyerEntries,
  type BuyerSummary,
} from "@faunaday/shared/domains/breeding/selectors/buyers";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { useCacheSelector } from "@/stores/records";

import { BuyerListItem } from "./BuyerListItem";
import { useLitterSummary } from "../litters/useLitterSummary";

function WaitingListItem({ entry }: { entry: BuyerSummary }): ReactNode {
  const litterSummary = useLitterSummary(entry.buyer.litterId);
  if (!litterSummary) return null;
  return (
    <BuyerListItem
      summary={entry}
      title={formatLitterName(litterSummary)}
      subtitle={entry.buyer.preferences}
      leading={<AnimalAvatar animal={litterSummary.dam} />}
    />
  );
}

export function ClientWaitingListsSection({ clientId }: { clientId: string }): ReactNode {
  const entries = useCacheSelector((cache) =>
    listClientBuyerEntries(cache, clientId).filter(({ status }) => status !== "handedOver"),
  );
  if (entries.length === 0) return null;

  return (
    <Section title={t("litterBuyers.waitingFor")}>
      <ListCard>
        {entries.map((entry) => (
          <WaitingListItem key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </Section>
  );
}
