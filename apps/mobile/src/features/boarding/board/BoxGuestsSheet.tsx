import { formatNextEvent } from "@faunaday/shared/domains/boarding/formatters/stays";
import {
  countFreePlaces,
  type BoxOccupancy,
} from "@faunaday/shared/domains/boarding/selectors/boxes";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { useNowMs } from "@/stores/clock";
import { useActiveLocation } from "@/stores/workspace";

import { HouseholdRow } from "../HouseholdRow";
import { openNewStay } from "../navigation";
import { StayStatusBadge } from "../StayBadges";

interface BoxGuestsSheetProps extends SheetProps {
  occupancy: BoxOccupancy;
  date: string;
  onOpenStay: (stayId: string) => void;
}

/** Everyone in one box on date. */
export function BoxGuestsSheet({
  occupancy,
  date,
  onOpenStay,
  ...sheetProps
}: BoxGuestsSheetProps): ReactNode {
  const { box, stays, occupiedCount } = occupancy;
  const { timezone } = useActiveLocation();
  const nowMs = useNowMs();

  function openGuestStay(stayId: string): void {
    sheetProps.onClose();
    onOpenStay(stayId);
  }

  function addStay(): void {
    sheetProps.onClose();
    openNewStay({ boxId: box.id, date });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={joinDetails(
        box.name,
        t("boarding.board.occupancy", { count: occupiedCount, capacity: box.capacity }),
      )}
      footer={
        countFreePlaces(occupancy) > 0 && (
          <Button
            label={t("boarding.board.newStayIn", { box: box.name })}
            icon={Plus}
            variant="secondary"
            onPress={addStay}
          />
        )
      }
    >
      <ListCard>
        {stays.map((stay) => (
          <HouseholdRow
            key={stay.id}
            stays={[stay]}
            subtitle={formatNextEvent(stay, date, timezone, nowMs)}
            trailing={<StayStatusBadge stay={stay} />}
            onOpenStay={openGuestStay}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
