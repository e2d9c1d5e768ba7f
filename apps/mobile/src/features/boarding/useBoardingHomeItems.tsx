import { listLocationBoxes } from "@faunaday/shared/domains/boarding/selectors/boxes";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { createCardRows } from "@/components/ui/CardRow";
import { Section, SectionHeader } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { BoardingOverview } from "./BoardingOverview";
import { MovementRow, type MovementDirection } from "./MovementRow";
import { NoBoxesCard } from "./NoBoxes";
import { useTodayMovements } from "./stayHooks";

function createMovementItems(
  stays: readonly StayRead[],
  direction: MovementDirection,
): ReactElement[] {
  const key = direction === "in" ? "arrivals" : "departures";
  const title = t(`boarding.home.${key}`);
  if (stays.length === 0) {
    return [
      <Section key={key} title={title}>
        <Card>
          <Text color="textMuted">
            {t(direction === "in" ? "boarding.home.noArrivals" : "boarding.home.noDepartures")}
          </Text>
        </Card>
      </Section>,
    ];
  }
  return [
    <SectionHeader key={key} title={title} />,
    ...createCardRows(key, stays, (stay) => <MovementRow stay={stay} direction={direction} />),
  ];
}

/** Items for Home's ColumnListScreen. Both lists are empty without access to boarding. */
export function useBoardingHomeItems(): Record<"arrivalItems" | "departureItems", ReactElement[]> {
  const location = useActiveLocation();
  const { arrivals, departures } = useTodayMovements();
  const hasBoxes = useCacheSelector((cache) =>
    listLocationBoxes(cache, location.id).some((box) => box.active),
  );
  if (!useAccess().boarding) return { arrivalItems: [], departureItems: [] };

  return {
    arrivalItems: hasBoxes
      ? [<BoardingOverview key="boardingOverview" />, ...createMovementItems(arrivals, "in")]
      : [<NoBoxesCard key="noBoxes" />],
    departureItems: hasBoxes || departures.length > 0 ? createMovementItems(departures, "out") : [],
  };
}
