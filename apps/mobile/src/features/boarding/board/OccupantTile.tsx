import { isStayOverdue } from "@faunaday/shared/domains/boarding/rules/stays";
import {
  getArrivalTime,
  getDepartureTime,
} from "@faunaday/shared/domains/boarding/selectors/stays";
import { formatDate, formatTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { countDaysBetween, toLocalDate } from "@faunaday/shared/time/time";
import type { StayRead } from "@faunaday/shared/types/api";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useNowMs } from "@/stores/clock";
import { useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import { useFontScale } from "@/theme/fontScale";
import { TONES, type Tone } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

import { getStayKindIcon, getStayKindTone } from "../StayBadges";
import { useGuestName } from "../stayHooks";

const WEEKDAY_NAME_DAY_COUNT = 6;
const ICON_SIZE = 12;

interface OccupantTileProps {
  stay: StayRead;
  date: string;
  isSelected: boolean;
  onPress: () => void;
}

interface OccupantStatus {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

/** The stay's next transition on date. */
function describeOccupant(
  stay: StayRead,
  date: string,
  timezone: string,
  nowMs: number,
): OccupantStatus {
  const [arrival, departure] = [getArrivalTime(stay), getDepartureTime(stay)];
  const departureDate = toLocalDate(departure, timezone);
  const isDeparting = departureDate === date;
  const isArriving =
    toLocalDate(arrival, timezone) === date && (!isDeparting || stay.status === "reserved");
  const tone = getStayKindTone(stay.kind);

  if (isStayOverdue(stay, nowMs) && date >= departureDate)
    return { icon: TriangleAlert, label: t("boarding.overdue"), tone: "danger" };
  if (isArriving)
    return {
      icon: LogIn,
      label: t("boarding.inAt", { time: formatTime(arrival, timezone) }),
      tone,
    };
  if (isDeparting) {
    const time = formatTime(departure, timezone);
    return stay.status === "out"
      ? { icon: Check, label: t("boarding.board.leftAt", { time }), tone }
      : { icon: LogOut, label: t("boarding.outAt", { time }), tone };
  }
  const style =
    countDaysBetween(date, departureDate) > WEEKDAY_NAME_DAY_COUNT ? "dayMonth" : "weekday";
  const label = t("boarding.board.until", { date: formatDate(departureDate, style) });
  return { icon: getStayKindIcon(stay.kind), label, tone };
}

export function OccupantTile({ stay, date, isSelected, onPress }: OccupantTileProps): ReactNode {
  const { timezone } = useActiveLocation();
  const animal = useRecord("animals", stay.animalId);
  const name = useGuestName(stay.animalId);
  const { icon, label, tone } = describeOccupant(stay, date, timezone, useNowMs());
  const { background, foreground } = TONES[tone];
  const colors = useColors();
  const iconSize = ICON_SIZE * useFontScale();
  return (
    <Touchable
      aria-label={[name, t(`boarding.kinds.${stay.kind}`), label].join(", ")}
      className="min-h-12 flex-row items-center gap-1.5 rounded-input border-2 p-1"
      style={{
        backgroundColor: colors[background],
        borderColor: colors[isSelected ? foreground : background],
      }}
      onPress={() => onPress()}
    >
      <AnimalAvatar animal={animal} size={32} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="smallTitle" color={foreground} numberOfLines={1} className="shrink">
            {name}
          </Text>
          {icon !== getStayKindIcon(stay.kind) && (
            <Icon icon={getStayKindIcon(stay.kind)} color={foreground} size={iconSize} />
          )}
          <UnsentMarker recordId={stay.id} />
        </View>
        <View className="flex-row items-center gap-1">
          <Icon icon={icon} color={foreground} size={iconSize} />
          <Text variant="meta" color={foreground} className="shrink">
            {label}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
