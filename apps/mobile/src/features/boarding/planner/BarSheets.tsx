import {
  formatBoxNames,
  formatGuestNames,
  formatHouseholdName,
} from "@faunaday/shared/domains/boarding/formatters/guests";
import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import type { Household } from "@faunaday/shared/domains/boarding/selectors/movements";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";

import { MenuSheet } from "@/components/ui/MenuSheet";
import { useCacheSelector } from "@/stores/records";

import { MoveBoxSheet } from "../detail/RescheduleSheets";
import { openStayEditor } from "../navigation";

export type BarSheet = "menu" | "move";

interface BarSheetsProps {
  stays: Household;
  openSheet?: BarSheet;
  onChangeSheet: (openSheet: BarSheet | undefined) => void;
  onOpenStay: (stayId: string) => void;
}

/** The actions for the stays of one planner bar. */
export function BarSheets({
  stays,
  openSheet,
  onChangeSheet,
  onOpenStay,
}: BarSheetsProps): ReactNode {
  const [firstStay] = stays;
  const { guests, title } = useCacheSelector((cache) => ({
    guests: stays.map((stay) => ({ stayId: stay.id, name: formatGuestNames(cache, [stay]) })),
    title: joinDetails(formatHouseholdName(cache, stays), formatBoxNames(cache, stays)),
  }));
  const closeSheet = (): void => onChangeSheet(undefined);

  return (
    <>
      <MenuSheet
        title={title}
        isOpen={openSheet === "menu"}
        actions={[
          ...guests.map(({ stayId, name }) => ({
            icon: BedDouble,
            label: t("boarding.board.openStay", { name }),
            onPress: () => onOpenStay(stayId),
          })),
          isOpenStay(firstStay) && {
            icon: ArrowRightLeft,
            label: t("boarding.detail.move"),
            onPress: () => onChangeSheet("move"),
          },
          isOpenStay(firstStay) &&
            stays.length === 1 && {
              icon: CalendarClock,
              label: t("stayMovements.fixes.changeDates"),
              onPress: () => openStayEditor(firstStay.id),
            },
        ]}
        onClose={closeSheet}
      />
      <MoveBoxSheet
        key={firstStay.id}
        stays={stays}
        isOpen={openSheet === "move"}
        onClose={closeSheet}
      />
    </>
  );
}
