import { listGuestAlerts } from "@faunaday/shared/domains/boarding/formatters/guests";
import { formatNextEvent } from "@faunaday/shared/domains/boarding/formatters/stays";
import { isMedicine } from "@faunaday/shared/domains/boarding/rules/rounds";
import { isStayOverdue } from "@faunaday/shared/domains/boarding/rules/stays";
import {
  isOverCapacity,
  type BoxOccupancy,
} from "@faunaday/shared/domains/boarding/selectors/boxes";
import { toHousehold, type Household } from "@faunaday/shared/domains/boarding/selectors/movements";
import { listPendingAppointments } from "@faunaday/shared/domains/boarding/selectors/stayAppointments";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { toLocalDate } from "@faunaday/shared/time/time";
import { compact, sortBy } from "es-toolkit";
import type { LucideIcon } from "lucide-react-native";
import Pill from "lucide-react-native/icons/pill";
import Scissors from "lucide-react-native/icons/scissors";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { COMPACT_AVATAR_SIZE } from "@/components/ui/CompactRow";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import type { ColorName } from "@/theme/tokens";

import { useGuestColors } from "./useGuestColors";
import { getStayKindIcon } from "../StayBadges";
import { useGuestName } from "../stayHooks";

const TILE_CLASS_NAME = "min-h-[70px] grow justify-center rounded-input px-2.5";

interface BoxTileProps {
  occupancy: BoxOccupancy;
  date: string;
  isLarge: boolean;
  selectedStayId?: string;
  onPress: (occupancy: BoxOccupancy) => void;
}

interface BoxMark {
  icon: LucideIcon;
  color: ColorName;
  label: string;
}

function listBoxMarks(
  cache: RecordCache,
  stays: Household,
  date: string,
  timezone: string,
): BoxMark[] {
  const alerts = listGuestAlerts(cache, stays);
  const hasAppointment = listPendingAppointments(cache, stays, timezone).some(
    ({ start }) => toLocalDate(start, timezone) === date,
  );
  return compact<BoxMark | false>([
    hasAppointment && {
      icon: Scissors,
      color: "accentText",
      label: t("boarding.detail.appointmentBooked"),
    },
    stays.some(({ careLines }) => careLines.some(isMedicine)) && {
      icon: Pill,
      color: "dangerText",
      label: t("round.care.medicine.name"),
    },
    alerts.length > 0 && { icon: TriangleAlert, color: "dangerText", label: alerts.join(", ") },
  ]);
}

function EmptyBoxTile({ occupancy, isLarge, onPress }: BoxTileProps): ReactNode {
  const { name } = occupancy.box;
  return (
    <Touchable
      aria-label={t("boarding.board.newStayIn", { box: name })}
      className={`${TILE_CLASS_NAME} border border-dashed border-outline ${isLarge ? "py-3" : "py-2"}`}
      onPress={() => onPress(occupancy)}
    >
      <Text variant="badge" color="textMuted" numberOfLines={2}>
        {name}
      </Text>
      <Text
        variant="smallTitle"
        color="accentText"
        className={`grow ${isLarge ? "py-3" : "pt-1"}`}
      >{`+ ${t("boarding.board.empty")}`}</Text>
    </Touchable>
  );
}

function OccupiedBoxTile({
  stays,
  occupancy,
  date,
  isLarge,
  selectedStayId,
  onPress,
}: BoxTileProps & { stays: Household }): ReactNode {
  const { box, occupiedCount } = occupancy;
  const [firstStay, ...otherStays] = stays;
  const { timezone } = useActiveLocation();
  const today = useToday();
  const nowMs = useNowMs();
  const animal = useRecord("animals", firstStay.animalId);
  const guestName = useGuestName(firstStay.animalId);
  const marks = useCacheSelector((cache) => listBoxMarks(cache, stays, date, timezone));
  const { style, textColor } = useGuestColors(stays, {
    isFlagged: isOverCapacity(occupancy) || (date === today && isStayOverdue(firstStay, nowMs)),
    isSelected: stays.some(({ id }) => id === selectedStayId),
  });

  function getTitle(): string {
    if (box.isGroupArea)
      return t("boarding.board.occupancy", { count: occupiedCount, capacity: box.capacity });
    return otherStays.length > 0 ? `${guestName} +${otherStays.length}` : guestName;
  }

  function getStatusText(): string {
    if (isOverCapacity(occupancy)) return t("boarding.board.overCapacity");
    if (!box.isGroupArea || isStayOverdue(firstStay, nowMs))
      return formatNextEvent(firstStay, date, timezone, nowMs);
    return date === today
      ? t("boarding.board.presentCount", {
          count: stays.filter(({ status }) => status === "in").length,
        })
      : t("boarding.boxes.groupArea");
  }

  const [title, statusText] = [getTitle(), getStatusText()];
  const labelParts = [box.name, title, t(`boarding.kinds.${firstStay.kind}`), statusText];
  return (
    <Touchable
      aria-label={[...labelParts, ...marks.map(({ label }) => label)].join(", ")}
      className={`${TILE_CLASS_NAME} border-[1.5px] ${isLarge ? "gap-1 py-3" : "py-1.5"}`}
      style={style}
      onPress={() => onPress(occupancy)}
    >
      <View className="flex-row items-center gap-1">
        <Text variant="badge" color="textMuted" numberOfLines={2} className="flex-1">
          {box.name}
        </Text>
        <UnsentMarker recordId={firstStay.id} />
        {firstStay.kind === "daycare" && !box.isGroupArea && (
          <Icon icon={getStayKindIcon("daycare")} color={textColor} size={14} />
        )}
        {marks.map(({ icon, color, label }) => (
          <Icon key={label} icon={icon} color={color} size={14} />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        {isLarge && box.isGroupArea && (
          <IconBadge icon={getStayKindIcon("daycare")} tone="daycare" size={COMPACT_AVATAR_SIZE} />
        )}
        {isLarge && !box.isGroupArea && <AnimalAvatar animal={animal} size={COMPACT_AVATAR_SIZE} />}
        <View className="flex-1">
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="meta" color={textColor}>
            {statusText}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

export function BoxTile(props: BoxTileProps): ReactNode {
  // The guest who is in the box and leaves first names the tile.
  const stays = toHousehold(
    sortBy(props.occupancy.occupyingStays, [({ status }) => status !== "in", "plannedOut"]),
  );
  return stays ? <OccupiedBoxTile {...props} stays={stays} /> : <EmptyBoxTile {...props} />;
}
