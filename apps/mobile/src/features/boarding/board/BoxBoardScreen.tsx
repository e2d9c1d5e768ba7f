import { listBoxOccupancy } from "@faunaday/shared/domains/boarding/selectors/boxes";
import { t } from "@faunaday/shared/i18n/translate";
import { chunk, clamp, range } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { TextButton } from "@/components/ui/TextButton";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useNowMs, useToday } from "@/stores/clock";
import { useMonthHistory } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import { useFontScale } from "@/theme/fontScale";
import { contentWidth } from "@/theme/tokens";

import { BoardHeader } from "./BoardHeader";
import { BoxCard } from "./BoxCard";
import { openNewStay } from "../navigation";
import { NoBoxesState } from "../NoBoxes";
import { STAY_KINDS, StayKindBadge } from "../StayBadges";

const MIN_COLUMN_WIDTH = 175;
const MAX_COLUMN_COUNT = 4;

interface BoxBoardScreenProps {
  /** Defaults to today. */
  date?: string;
  /** The stay in the detail pane. */
  selectedStayId?: string;
  onSelectDate: (date: string | undefined) => void;
  onOpenStay: (stayId: string) => void;
}

export function BoxBoardScreen({
  date: requestedDate,
  selectedStayId,
  onSelectDate,
  onOpenStay,
}: BoxBoardScreenProps): ReactNode {
  const location = useActiveLocation();
  const today = useToday();
  const nowMs = useNowMs();
  const date = requestedDate ?? today;
  const historyStatus = useMonthHistory(date);
  const boxes = useCacheSelector((cache) => listBoxOccupancy(cache, location, date, nowMs));
  const stays = boxes.flatMap((occupancy) => occupancy.stays);

  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useFontScale();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // An unfocused tab reports width=0.
  const gridWidth = Math.min(measuredWidth || windowWidth, contentWidth.page);
  const columnCount = clamp(
    Math.min(boxes.length, Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale))),
    1,
    MAX_COLUMN_COUNT,
  );
  const rows = chunk(boxes, columnCount).map((cells, index) => ({ id: String(index), cells }));

  const legend = (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          {STAY_KINDS.map((kind) => (
            <StayKindBadge
              key={kind}
              kind={kind}
              count={stays.filter((stay) => stay.kind === kind).length}
            />
          ))}
        </View>
        {date !== today && (
          <TextButton label={t("common.today")} onPress={() => onSelectDate(undefined)} />
        )}
      </View>
      <HistoryNotice status={historyStatus} />
    </>
  );

  return (
    <Screen
      header={<BoardHeader date={date} onSelectDate={onSelectDate} />}
      floatingButton={
        boxes.length > 0 && (
          <FloatingButton label={t("boarding.newStay")} onPress={() => openNewStay({ date })} />
        )
      }
      isScrollable={false}
    >
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      >
        <RecordList
          records={rows}
          header={boxes.length > 0 && legend}
          emptyState={<NoBoxesState />}
          renderRecord={({ cells }) => (
            <View className="flex-row gap-2.5">
              {range(columnCount).map((index) => (
                <View key={index} className="flex-1">
                  {cells[index] && (
                    <BoxCard
                      occupancy={cells[index]}
                      date={date}
                      selectedStayId={selectedStayId}
                      onOpenStay={onOpenStay}
                    />
                  )}
                </View>
              ))}
            </View>
          )}
        />
      </View>
    </Screen>
  );
}
