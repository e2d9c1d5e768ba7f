import { buildBuyerCarryOver } from "@faunaday/shared/domains/breeding/actions/buyers";
import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import type { BuyerSummary } from "@faunaday/shared/domains/breeding/selectors/buyers";
import {
  listActiveLitters,
  type LitterSummary,
} from "@faunaday/shared/domains/breeding/selectors/litters";
import { t } from "@faunaday/shared/i18n/translate";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import { useState, type ReactNode } from "react";

import { AddListItem } from "@/components/ui/AddListItem";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { useToday } from "@/stores/clock";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { LitterListItem } from "../litters/LitterListItem";
import { openNewLitter } from "../navigation";

interface CarryOverCardProps {
  litterId: string;
  waitingBuyers: readonly BuyerSummary[];
}

export function CarryOverCard({ litterId, waitingBuyers }: CarryOverCardProps): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherLitters = useCacheSelector((cache) =>
    listActiveLitters(cache, today).filter(({ id }) => id !== litterId),
  );

  async function moveBuyers(target: LitterSummary): Promise<void> {
    setIsSheetOpen(false);
    await reportOutcome(
      workspace.saveMutations(...buildBuyerCarryOver(workspace.cache, waitingBuyers, target.id)),
      t("litterBuyers.carriedOver", { name: formatLitterName(target) }),
    );
  }

  function addLitter(): void {
    setIsSheetOpen(false);
    openNewLitter();
  }

  return (
    <>
      {waitingBuyers.length > 0 && (
        <ListCard>
          <ListItem
            title={t("litterBuyers.carryOver")}
            subtitle={t("litterBuyers.carryOverHint", { count: waitingBuyers.length })}
            leading={<IconBadge icon={ArrowRightLeft} size={44} />}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListCard>
      )}
      <BottomSheet
        isOpen={isSheetOpen}
        title={t("litterBuyers.carryOver")}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListCard>
          {otherLitters.map((summary) => (
            <LitterListItem
              key={summary.id}
              summary={summary}
              onPress={() => moveBuyers(summary)}
            />
          ))}
          {otherLitters.length === 0 && (
            <AddListItem title={t("breeding.litter.add")} iconSize={44} onPress={addLitter} />
          )}
        </ListCard>
      </BottomSheet>
    </>
  );
}
