import { sumStayDeposits } from "@faunaday/shared/domains/billing/selectors/balances";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { StayRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { StayPriceListItem } from "./StayPriceListItem";
import { DepositListItem } from "../DepositListItem";

/** A stay's total and deposit. Renders nothing without the billing permission. */
export function StayPriceCard({ stay }: { stay: StayRead }): ReactNode {
  const workspace = useWorkspace();
  const depositMinor = useCacheSelector((cache) => sumStayDeposits(cache, stay));
  if (!useAccess().billing || !stay.clientId || stay.status === "cancelled") return null;

  return (
    <ListCard>
      <StayPriceListItem
        stay={stay}
        onChange={(priceMinor) =>
          workspace.saveMutations(buildUpdateMutation("stays", stay, { priceMinor }))
        }
      />
      {stay.status !== "out" && (
        <DepositListItem
          clientId={stay.clientId}
          animalId={stay.animalId}
          stayId={stay.id}
          paidMinor={depositMinor}
        />
      )}
    </ListCard>
  );
}
