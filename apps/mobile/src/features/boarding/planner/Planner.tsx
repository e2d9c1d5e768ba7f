import { listLocationBoxes } from "@faunaday/shared/domains/boarding/selectors/boxes";
import { listPlannerRows } from "@faunaday/shared/domains/boarding/selectors/planner";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { addDays, listDates } from "@faunaday/shared/time/time";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { VirtualList } from "@/components/layout/VirtualList";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useNowMs, useToday } from "@/stores/clock";
import { useMonthHistory } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { BarSheets, type BarSheet } from "./BarSheets";
import { PlannerBoxRow, PlannerDaycareRow } from "./PlannerRows";
import { usePlannerLayout } from "./usePlannerLayout";
import type { BoardViewProps } from "../board/boardViews";
import { EmptyBoard } from "../board/EmptyBoard";
import { useHousehold } from "../stayHooks";

export function Planner({ date, width, selectedStayId, onOpenStay }: BoardViewProps): ReactNode {
  const location = useActiveLocation();
  const nowMs = useNowMs();
  const { firstDate, dayCount, labelWidth } = usePlannerLayout(date, width);
  const today = useToday();
  const days = listDates(firstDate, addDays(firstDate, dayCount - 1)).map((columnDate) => ({
    date: columnDate,
    label: formatNearbyDate(columnDate, today),
    isPast: columnDate < today,
  }));
  // The week after date may lie in the next month.
  const historyStatuses = [useMonthHistory(date), useMonthHistory(addDays(date, 7))];
  const incompleteStatus = historyStatuses.find((status) => status !== "complete");
  const rows = useCacheSelector((cache) =>
    listPlannerRows(cache, { location, firstDate, dayCount, nowMs }),
  );
  const hasGroupArea = useCacheSelector((cache) =>
    listLocationBoxes(cache, location.id).some(({ active, isGroupArea }) => active && isGroupArea),
  );
  const [selection, setSelection] = useState<{ stayIds: string[]; openSheet?: BarSheet }>({
    stayIds: [],
  });
  const selectedStays = useHousehold(selection.stayIds);
  if (!hasGroupArea && rows.length === 0) return <EmptyBoard />;

  const header = (
    <>
      {incompleteStatus && (
        <View className="p-3">
          <HistoryNotice status={incompleteStatus} />
        </View>
      )}
      {hasGroupArea && (
        <PlannerDaycareRow firstDate={firstDate} dayCount={dayCount} labelWidth={labelWidth} />
      )}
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
            days={days}
            labelWidth={labelWidth}
            selectedStayId={selectedStayId}
            onPressBar={(stays) =>
              setSelection({ stayIds: stays.map(({ id }) => id), openSheet: "menu" })
            }
          />
        )}
      />
      {selectedStays && (
        <BarSheets
          stays={selectedStays}
          openSheet={selection.openSheet}
          onChangeSheet={(openSheet) => setSelection({ ...selection, openSheet })}
          onOpenStay={onOpenStay}
        />
      )}
    </View>
  );
}
