import {
  isOverCapacity,
  listBoxOccupancy,
  type BoxOccupancy,
} from "@faunaday/shared/domains/boarding/selectors/boxes";
import { t } from "@faunaday/shared/i18n/translate";
import { sumBy } from "es-toolkit";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import type { Tone } from "@/theme/tones";

import { useTodayMovements } from "./stayHooks";

/** Three statistics share a row. */
const MAX_STATISTIC_FONT_SCALE = 1.15;

interface StatisticCardProps {
  icon: LucideIcon;
  tone: Tone;
  value: string | number;
  label: string;
}

function StatisticCard({ icon, tone, value, label }: StatisticCardProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="grow basis-[30%]">
      <Card>
        <IconBadge icon={icon} tone={tone} size={36} />
        <View className="-mt-1.5">
          <Text
            variant="metric"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_STATISTIC_FONT_SCALE}
          >
            {value}
          </Text>
          <Text
            variant="meta"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_STATISTIC_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      </Card>
    </View>
  );
}

function OverCapacityNotice({
  occupancy: { box, occupiedCount },
}: {
  occupancy: BoxOccupancy;
}): ReactNode {
  return (
    <Notice
      tone="danger"
      title={t("boarding.home.overCapacity", { box: box.name })}
      message={t("boarding.home.overCapacityMessage", {
        count: occupiedCount,
        capacity: box.capacity,
      })}
    >
      <TextButton
        label={t("boarding.home.openBoxes")}
        className="self-end"
        onPress={() => router.navigate("/boxes")}
      />
    </Notice>
  );
}

/** Today's counts, and a notice for each box that is over capacity. */
export function BoardingOverview(): ReactNode {
  const location = useActiveLocation();
  const today = useToday();
  const nowMs = useNowMs();
  const { totalCapacity, overCapacityBoxes } = useCacheSelector((cache) => {
    const boxes = listBoxOccupancy(cache, location, today, nowMs);
    return {
      totalCapacity: sumBy(boxes, ({ box }) => box.capacity),
      overCapacityBoxes: boxes.filter(isOverCapacity),
    };
  });
  const { arrivals, departures, overnightCount } = useTodayMovements();

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <StatisticCard
          icon={LogIn}
          tone="success"
          value={arrivals.length}
          label={t("boarding.home.arrivals")}
        />
        <StatisticCard
          icon={LogOut}
          tone="accent"
          value={departures.length}
          label={t("boarding.home.departures")}
        />
        <StatisticCard
          icon={Moon}
          tone="boarding"
          value={`${overnightCount}/${totalCapacity}`}
          label={t("boarding.home.tonight")}
        />
      </View>
      {overCapacityBoxes.map((occupancy) => (
        <OverCapacityNotice key={occupancy.box.id} occupancy={occupancy} />
      ))}
    </>
  );
}
