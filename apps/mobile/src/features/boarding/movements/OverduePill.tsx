import { isStayOverdue } from "@faunaday/shared/domains/boarding/rules/stays";
import { groupMovements } from "@faunaday/shared/domains/boarding/selectors/movements";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactNode } from "react";

import { AttentionPill } from "@/components/ui/AttentionPill";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { useAccess } from "@/stores/access";
import { useNowMs } from "@/stores/clock";

import { MovementRow } from "./MovementRow";
import { openStay } from "../navigation";
import { useTodayMovements } from "../stayHooks";

/** Opens the overdue guests' departure rows. Renders nothing if there are none. */
export function OverduePill(): ReactNode {
  const nowMs = useNowMs();
  const stays = useTodayMovements().departures.filter((stay) => isStayOverdue(stay, nowMs));
  return useAccess().boarding && stays.length > 0 && <OverdueStays stays={stays} />;
}

function OverdueStays({ stays }: { stays: readonly StayRead[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function openOverdueStay(stayId: string): void {
    setIsOpen(false);
    openStay(stayId);
  }

  return (
    <>
      <AttentionPill
        icon={TriangleAlert}
        tone="danger"
        label={t("stayMovements.overdueCount", { count: stays.length })}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={t("boarding.overdue")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListCard>
          {groupMovements(stays, "out").map((household) => (
            <MovementRow
              key={household[0].id}
              stayIds={household.map(({ id }) => id)}
              direction="out"
              onOpenStay={openOverdueStay}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
}
