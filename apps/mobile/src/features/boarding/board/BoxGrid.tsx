import {
  listBoxOccupancy,
  summariseOccupancy,
  type BoxOccupancy,
} from "@faunaday/shared/domains/boarding/selectors/boxes";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayKind } from "@faunaday/shared/types/api";
import { chunk, clamp, range } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { VirtualList } from "@/components/layout/VirtualList";
import { TextButton } from "@/components/ui/TextButton";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useNowMs, useToday } from "@/stores/clock";
import { useMonthHistory } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import { useFontScale } from "@/theme/fontScale";
import { spacing } from "@/theme/tokens";

import type { BoardViewProps } from "./boardViews";
import { BoxGuestsSheet } from "./BoxGuestsSheet";
import { BoxTile } from "./BoxTile";
import { EmptyBoard } from "./EmptyBoard";
import { openNewStay } from "../navigation";
import { StayKindBadge } from "../StayBadges";

const MIN_COLUMN_WIDTH = 118;
const MAX_COLUMN_COUNT = 6;
/** Up to this many boxes fit the screen as larger tiles with an avatar. */
const MAX_LARGE_TILE_COUNT = 10;
const MIN_LARGE_COLUMN_WIDTH = 180;
const CONTENT_STYLE = {
  paddingHorizontal: spacing.screenHorizontal,
  paddingVertical: spacing.screenTop,
};

function OccupancyBadges({ occupancies }: { occupancies: readonly BoxOccupancy[] }): ReactNode {
  const { groupAreaCapacity: capacity, groupAreaOccupiedCount: count } =
    summariseOccupancy(occupancies);
  const countStays = (kind: StayKind): number =>
    occupancies.flatMap(({ occupyingStays }) => occupyingStays).filter((stay) => stay.kind === kind)
      .length;
  const daycareValue =
    capacity > 0 ? t("boarding.board.occupancy", { count, capacity }) : countStays("daycare");
  return (
    <View className="flex-1 flex-row flex-wrap gap-1.5">
      <StayKindBadge kind="boarding" value={countStays("boarding")} />
      {daycareValue !== 0 && <StayKindBadge kind="daycare" value={daycareValue} />}
    </View>
  );
}

export function BoxGrid({
  date,
  width,
  selectedStayId,
  onSelectDate,
  onOpenStay,
}: BoardViewProps): ReactNode {
  const location = useActiveLocation();
  const today = useToday();
  const nowMs = useNowMs();
  const historyStatus = useMonthHistory(date);
  const occupancies = useCacheSelector((cache) => listBoxOccupancy(cache, location, date, nowMs));
  const [sheet, setSheet] = useState<{ boxId?: string; isOpen: boolean }>({ isOpen: false });
  const sheetOccupancy = occupancies.find(({ box }) => box.id === sheet.boxId);

  const isLarge = occupancies.length <= MAX_LARGE_TILE_COUNT;
  const minColumnWidth = (isLarge ? MIN_LARGE_COLUMN_WIDTH : MIN_COLUMN_WIDTH) * useFontScale();
  const columnCount = clamp(Math.floor(width / minColumnWidth), 1, MAX_COLUMN_COUNT);
  const rows = chunk(occupancies, columnCount).map((cells, index) => ({
    id: String(index),
    cells,
  }));

  function openBox({ box, occupyingStays: [firstStay, ...otherStays] }: BoxOccupancy): void {
    if (!firstStay) openNewStay({ boxId: box.id, date });
    else if (otherStays.length === 0 && !box.isGroupArea) onOpenStay(firstStay.id);
    else setSheet({ boxId: box.id, isOpen: true });
  }

  if (occupancies.length === 0) return <EmptyBoard />;

  const header = (
    <View className="gap-cardGap pb-cardGap">
      <View className="flex-row items-center gap-3">
        <OccupancyBadges occupancies={occupancies} />
        {date !== today && (
          <TextButton label={t("common.today")} onPress={() => onSelectDate(undefined)} />
        )}
      </View>
      <HistoryNotice status={historyStatus} />
    </View>
  );
  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item: { cells } }) => (
          <View className="flex-row gap-2 pb-2">
            {range(columnCount).map((index) => (
              <View key={index} className="flex-1">
                {cells[index] && (
                  <BoxTile
                    occupancy={cells[index]}
                    date={date}
                    isLarge={isLarge}
                    selectedStayId={selectedStayId}
                    onPress={openBox}
                  />
                )}
              </View>
            ))}
          </View>
        )}
      />
      {sheetOccupancy && (
        <BoxGuestsSheet
          occupancy={sheetOccupancy}
          date={date}
          isOpen={sheet.isOpen}
          onOpenStay={onOpenStay}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
