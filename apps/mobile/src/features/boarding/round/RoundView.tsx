import { ROUNDS } from "@faunaday/shared/domains/boarding/rules/rounds";
import {
  getRoundProgress,
  type RoundGuest,
} from "@faunaday/shared/domains/boarding/selectors/round";
import { t } from "@faunaday/shared/i18n/translate";
import { chunk, clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ColumnList } from "@/components/layout/ColumnListScreen";
import { Card } from "@/components/ui/Card";
import { createCardRows } from "@/components/ui/CardRow";
import { ChipGroup } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/stores/clock";
import { MAX_HEADER_FONT_SCALE, useFontScale } from "@/theme/fontScale";

import { LastSyncNotice } from "./LastSyncNotice";
import { RoundGuestRow } from "./RoundGuestRow";
import { selectRound, useRoundGuests, useSelectedRound } from "./roundSelection";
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

function ProgressCard({ guests }: { guests: readonly RoundGuest[] }): ReactNode {
  const { guestCount, doneCount, dueDoseCount } = getRoundProgress(guests);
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

export function RoundView({ width, onOpenStay }: BoardViewProps): ReactNode {
  const datedRound = useSelectedRound();
  const guests = useRoundGuests(datedRound);
  const fittingCount = Math.floor(width / useFontScale() / MIN_COLUMN_WIDTH);
  const rowCount = Math.ceil(guests.length / clamp(fittingCount, 1, MAX_COLUMN_COUNT));
  const guestColumns = chunk(guests, Math.max(rowCount, MIN_COLUMN_ROW_COUNT));
  const [firstRows = [], ...otherColumns] = guestColumns.map((columnGuests) =>
    createCardRows("guests", columnGuests, (guest) => (
      <RoundGuestRow guest={guest} datedRound={datedRound} onOpenStay={onOpenStay} />
    )),
  );
  const firstColumn = [
    <LastSyncNotice key="lastSync" />,
    guests.length > 0 && <ProgressCard key="progress" guests={guests} />,
    <ShiftNotes key="notes" shownRound={datedRound} onOpenStay={onOpenStay} />,
    guests.length === 0 && (
      <EmptyState
        key="empty"
        artwork="dog"
        title={t("round.empty.title")}
        message={t("round.empty.message")}
      />
    ),
    ...firstRows,
    guests.some(({ meal }) => meal?.entry) && (
      <Text key="undoHint" variant="meta" className="text-center">
        {t("round.meal.undoHint")}
      </Text>
    ),
  ];
  return <ColumnList columns={[firstColumn, ...otherColumns]} scrollResetKey={datedRound.round} />;
}
