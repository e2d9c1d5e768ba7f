import {
  formatBoxNames,
  formatGuestNames,
  formatHouseholdName,
} from "@faunaday/shared/domains/boarding/formatters/guests";
import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import { listLocationBoxes } from "@faunaday/shared/domains/boarding/selectors/boxes";
import { listPlannerRows } from "@faunaday/shared/domains/boarding/selectors/planner";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays } from "@faunaday/shared/time/time";
import { compact } from "es-toolkit";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { VirtualList } from "@/components/layout/VirtualList";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useNowMs } from "@/stores/clock";
import { useMonthHistory } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { PlannerBoxRow, PlannerDaycareRow } from "./PlannerRows";
import { usePlannerLayout } from "./usePlannerLayout";
import type { BoardViewProps } from "../board/boardViews";
import { EmptyBoard } from "../board/EmptyBoard";
import { MoveBoxSheet } from "../detail/RescheduleSheets";
import { openStayEditor } from "../navigation";

interface BarSelection {
  stayIds: string[];
  openSheet?: "menu" | "move";
}

interface BarSheetsProps {
  selection: BarSelection;
  onChange: (selection: BarSelection) => void;
  onOpenStay: (stayId: string) => void;
}

function BarSheets({
  selection: { stayIds, openSheet },
  onChange,
  onOpenStay,
}: BarSheetsProps): ReactNode {
  const { guests, title } = useCacheSelector((cache) => {
    const stays = compact(stayIds.map((id) => cache.getRecord("stays", id)));
    return {
      guests: stays.map((stay) => ({ stay, name: formatGuestNames(cache, [stay]) })),
      title: joinDetails(formatHouseholdName(cache, stays), formatBoxNames(cache, stays)),
    };
  });
  const [firstStay, ...otherStays] = guests.map(({ stay }) => stay);
  if (!firstStay) return null;

  const closeSheet = (): void => onChange({ stayIds });
  return (
    <>
      <MenuSheet
        title={title}
        isOpen={openSheet === "menu"}
        actions={[
          ...guests.map(({ stay, name }) => ({
            icon: BedDouble,
            label: t("boarding.board.openStay", { name }),
            onPress: () => onOpenStay(stay.id),
          })),
          isOpenStay(firstStay) && {
            icon: ArrowRightLeft,
            label: t("boarding.detail.move"),
            onPress: () => onChange({ stayIds, openSheet: "move" }),
          },
          isOpenStay(firstStay) &&
            otherStays.length === 0 && {
              icon: CalendarClock,
              label: t("stayMovements.fixes.changeDates"),
              onPress: () => openStayEditor(firstStay.id),
            },
        ]}
        onClose={closeSheet}
      />
      <MoveBoxSheet
        key={firstStay.id}
        stays={[firstStay, ...otherStays]}
        isOpen={openSheet === "move"}
        onClose={closeSheet}
      />
    </>
  );
}

export function Planner({ date, width, selectedStayId, onOpenStay }: BoardViewProps): ReactNode {
  const location = useActiveLocation();
  const nowMs = useNowMs();
  const { firstDate, ...layout } = usePlannerLayout(date, width);
  // The week after date may lie in the next month.
  const historyStatuses = [useMonthHistory(date), useMonthHistory(addDays(date, 7))];
  const incompleteStatus = historyStatuses.find((status) => status !== "complete");
  const rows = useCacheSelector((cache) =>
    listPlannerRows(cache, { location, firstDate, dayCount: layout.dates.length, nowMs }),
  );
  const hasBoxes = useCacheSelector((cache) =>
    listLocationBoxes(cache, location.id).some(({ active }) => active),
  );
  const [selection, setSelection] = useState<BarSelection>({ stayIds: [] });
  if (!hasBoxes && rows.length === 0) return <EmptyBoard />;

  const header = (
    <>
      {incompleteStatus && (
        <View className="p-3">
          <HistoryNotice status={incompleteStatus} />
        </View>
      )}
      <PlannerDaycareRow {...layout} />
    </>
  );
  return (
    <View className="flex-1 bg-surface">
      <VirtualList
        data={rows}
        keyExtractor={({ box }) => box.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <PlannerBoxRow
            row={item}
            {...layout}
            selectedStayId={selectedStayId}
            onPressBar={(stays) =>
              setSelection({ stayIds: stays.map(({ id }) => id), openSheet: "menu" })
            }
          />
        )}
      />
      <BarSheets selection={selection} onChange={setSelection} onOpenStay={onOpenStay} />
    </View>
  );
}
