import {
  countFreePlaces,
  isOverCapacity,
  type BoxOccupancy,
} from "@faunaday/shared/domains/boarding/selectors/boxes";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useCardEdge } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

import { OccupantTile } from "./OccupantTile";
import { openNewStay } from "../navigation";

interface BoxCardProps {
  occupancy: BoxOccupancy;
  date: string;
  selectedStayId?: string;
  onOpenStay: (stayId: string) => void;
}

function BoxHeading({ occupancy }: { occupancy: BoxOccupancy }): ReactNode {
  const { box, occupiedCount } = occupancy;
  const exceedsCapacity = isOverCapacity(occupancy);
  return (
    <View className="flex-row items-baseline gap-2">
      <Text variant="title" numberOfLines={2} className="flex-1">
        {box.name}
      </Text>
      <Text
        variant={exceedsCapacity ? "smallTitle" : "secondary"}
        color={exceedsCapacity ? "dangerText" : undefined}
        role="img"
        aria-label={t("boarding.board.occupancy", { count: occupiedCount, capacity: box.capacity })}
      >
        {`${occupiedCount}/${box.capacity}`}
      </Text>
    </View>
  );
}

function FreeCapacityLabel({ label }: { label: string }): ReactNode {
  return (
    <Text
      variant="label"
      color="accentText"
      className="my-auto py-3 text-center"
    >{`+ ${label}`}</Text>
  );
}

export function BoxCard({ occupancy, date, selectedStayId, onOpenStay }: BoxCardProps): ReactNode {
  const { box, stays } = occupancy;
  const cardEdge = useCardEdge();
  const freeCount = countFreePlaces(occupancy);
  const newStayProps = {
    "aria-label": t("boarding.board.newStayIn", { box: box.name }),
    onPress: () => openNewStay({ boxId: box.id, date }),
  };

  if (stays.length === 0) {
    return (
      <Touchable
        {...newStayProps}
        className="min-h-[100px] grow rounded-card border border-dashed border-outline p-3"
      >
        <BoxHeading occupancy={occupancy} />
        <FreeCapacityLabel label={t("boarding.board.free")} />
      </Touchable>
    );
  }
  return (
    <View
      role="group"
      aria-label={box.name}
      className="grow gap-1.5 rounded-card bg-surface p-3"
      style={cardEdge}
    >
      <BoxHeading occupancy={occupancy} />
      {stays.map((stay, index) => (
        <OccupantTile
          // Keyed by index, so that a recycled card reuses its tiles.
          key={index}
          stay={stay}
          date={date}
          isSelected={stay.id === selectedStayId}
          onPress={() => onOpenStay(stay.id)}
        />
      ))}
      {freeCount > 0 && (
        <Touchable
          {...newStayProps}
          className="grow rounded-input border border-dashed border-outline"
        >
          <FreeCapacityLabel label={t("boarding.board.freeCount", { count: freeCount })} />
        </Touchable>
      )}
    </View>
  );
}
