import {
  isOverCapacity,
  listBoxOccupancy,
} from "@faunaday/shared/domains/boarding/selectors/boxes";
import {
  getRecordedTime,
  groupMovements,
  type DayMovements,
  type MovementDirection,
} from "@faunaday/shared/domains/boarding/selectors/movements";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { createCardRows } from "@/components/ui/CardRow";
import { Section, SectionHeader } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { TextButtonProps } from "@/components/ui/TextButton";
import { useAccess } from "@/stores/access";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useMainActivity } from "@/stores/useMainActivity";
import { useActiveLocation } from "@/stores/workspace";

import { MovementRow } from "./movements/MovementRow";
import { OverCapacityNotice } from "./movements/OverCapacityNotice";
import { openStay } from "./navigation";
import { NoBoxesCard } from "./NoBoxes";
import { ShiftNotes } from "./round/ShiftNotes";

const NEW_STAY_ACTION: TextButtonProps = {
  label: t("boarding.newStay"),
  onPress: () => router.push("/stays/new"),
};

function createMovementItems(
  stays: readonly StayRead[],
  direction: MovementDirection,
  action?: TextButtonProps,
): ReactElement[] {
  const key = direction === "in" ? "arrivals" : "departures";
  const count = stays.filter((stay) => !getRecordedTime(stay, direction)).length;
  const title = t(`stayMovements.${direction}.listTitle`, { count });
  if (stays.length === 0) {
    return [
      <Section key={key} title={title} action={action}>
        <Text color="textMuted">{t(`stayMovements.${direction}.empty`)}</Text>
      </Section>,
    ];
  }
  const rows = groupMovements(stays, direction).map((household) => ({
    id: household[0].id,
    stayIds: household.map(({ id }) => id),
  }));
  return [
    <SectionHeader key={key} title={title} action={action} />,
    ...createCardRows(key, rows, ({ stayIds }) => (
      <MovementRow stayIds={stayIds} direction={direction} />
    )),
  ];
}

/** Items for Home's ColumnListScreen. The lists are empty without access to boarding. */
export function useBoardingHomeItems({
  arrivals,
  departures,
}: DayMovements): Record<"notices" | "arrivalItems" | "departureItems", ReactElement[]> {
  const location = useActiveLocation();
  const today = useToday();
  const nowMs = useNowMs();
  const hasStayShortcut = useMainActivity() === "stays";
  const { hasBoxes, overCapacityBoxes } = useCacheSelector((cache) => {
    const boxes = listBoxOccupancy(cache, location, today, nowMs);
    return { hasBoxes: boxes.length > 0, overCapacityBoxes: boxes.filter(isOverCapacity) };
  });
  if (!useAccess().boarding) return { notices: [], arrivalItems: [], departureItems: [] };
  if (!hasBoxes)
    return { notices: [], arrivalItems: [<NoBoxesCard key="noBoxes" />], departureItems: [] };

  return {
    notices: overCapacityBoxes.map((occupancy) => (
      <OverCapacityNotice key={occupancy.box.id} occupancy={occupancy} />
    )),
    arrivalItems: [
      <ShiftNotes key="shiftNotes" onOpenStay={openStay} />,
      ...createMovementItems(arrivals, "in", hasStayShortcut ? undefined : NEW_STAY_ACTION),
    ],
    departureItems: createMovementItems(departures, "out"),
  };
}
