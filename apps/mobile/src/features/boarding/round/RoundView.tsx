import { ROUNDS, type DatedRound } from "@faunaday/shared/domains/boarding/rules/rounds";
import {
  getRoundProgress,
  hasRecordedMeal,
} from "@faunaday/shared/domains/boarding/selectors/round";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import { chunk, clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ColumnList, ROW_DRAW_DISTANCE } from "@/components/layout/ColumnListScreen";
import { Card } from "@/components/ui/Card";
import { createCardRows } from "@/components/ui/CardRow";
import { ChipGroup } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { MAX_HEADER_FONT_SCALE, useFontScale } from "@/theme/fontScale";

import { LastSyncNotice } from "./LastSyncNotice";
import { RoundGuestRow } from "./RoundGuestRow";
import { selectRound, useRoundStays, useSelectedRound } from "./roundSelection";
import { ShiftNotes } from "./ShiftNotes";
import type { BoardViewProps } from "../board/boardViews";

const MIN_COLUMN_WIDTH = 460;
const MAX_COLUMN_COUNT = 3;
const MIN_COLUMN_ROW_COUNT = 8;

export function RoundStrip(): ReactNode {
  const today = useToday();
  // Chips with large text would wrap, and the header is pinned.
  const RoundPicker = useFontScale() > MAX_HEADER_FONT_SCALE ? SegmentedControl : ChipGroup;
  return (
    <View className="px-5 pb-2.5">
      <RoundPicker
        label={t("round.title")}
        options={ROUNDS.map((value) => ({ value, label: t(`round.names.${value}`) }))}
        value={useSelectedRound().round}
        onChange={(round) => selectRound({ date: today, round })}
      />
    </View>
  );
}

interface RoundProps {
  stays: readonly StayRead[];
  datedRound: DatedRound;
}

function UndoHint({ stays, datedRound }: RoundProps): ReactNode {
  const isShown = useCacheSelector((cache) => hasRecordedMeal(cache, stays, datedRound));
  return (
    isShown && (
      <Text variant="meta" className="text-center">
        {t("round.meal.undoHint")}
      </Text>
    )
  );
}

function ProgressCard({ stays, datedRound }: RoundProps): ReactNode {
  const { guestCount, doneCount, dueDoseCount } = useCacheSelector((cache) =>
    getRoundProgress(cache, stays, datedRound),
  );
  const label = t("round.progress", { doneCount, guestCount });
  return (
    <Card>
      <View className="-mb-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="title">{label}</Text>
        {dueDoseCount > 0 && (
          <Text variant="secondary">{t("round.dosesLeft", { count: dueDoseCount })}</Text>
        )}
      </View>
      <ProgressBar label={label} progress={doneCount / guestCount} />
    </Card>
  );
}

/** Each child selects its own diary entries, so that a meal does not render the whole list. */
export function RoundView({ width, onOpenStay }: BoardViewProps): ReactNode {
  const datedRound = useSelectedRound();
  const stays = useRoundStays(datedRound);
  const fittingCount = Math.floor(width / useFontScale() / MIN_COLUMN_WIDTH);
  const rowCount = Math.ceil(stays.length / clamp(fittingCount, 1, MAX_COLUMN_COUNT));
  const stayColumns = chunk(stays, Math.max(rowCount, MIN_COLUMN_ROW_COUNT));
  const [firstRows = [], ...otherColumns] = stayColumns.map((columnStays) =>
    createCardRows("guests", columnStays, (stay) => (
      <RoundGuestRow stay={stay} datedRound={datedRound} onOpenStay={onOpenStay} />
    )),
  );
  const firstColumn = [
    <LastSyncNotice key="lastSync" />,
    stays.length > 0 && <ProgressCard key="progress" stays={stays} datedRound={datedRound} />,
    <ShiftNotes key="notes" shownRound={datedRound} onOpenStay={onOpenStay} />,
    stays.length === 0 && (
      <EmptyState
        key="empty"
        artwork="dog"
        title={t("round.empty.title")}
        message={t("round.empty.message")}
      />
    ),
    ...firstRows,
    <UndoHint key="undoHint" stays={stays} datedRound={datedRound} />,
  ];
  return (
    <ColumnList
      columns={[firstColumn, ...otherColumns]}
      scrollResetKey={datedRound.round}
      drawDistance={ROW_DRAW_DISTANCE}
    />
  );
}
