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
import { MenuButton } from "@/components/ui/MenuSheet";
import { useToday } from "@/stores/clock";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { LitterListItem } from "../litters/LitterListItem";
import { openNewLitter } from "../navigation";

interface CarryOverMenuProps {
  litterId: string;
  waitingBuyers: readonly BuyerSummary[];
}

export function CarryOverMenu({ litterId, waitingBuyers }: CarryOverMenuProps): ReactNode {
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
        <MenuButton
          title={t("litterBuyers.title")}
          actions={[
            {
              icon: ArrowRightLeft,
              label: t("litterBuyers.carryOver"),
              description: t("litterBuyers.carryOverHint", { count: waitingBuyers.length }),
              onPress: () => setIsSheetOpen(true),
            },
          ]}
        />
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
