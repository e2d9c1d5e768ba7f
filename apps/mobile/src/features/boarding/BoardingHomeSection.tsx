import {
  isOverCapacity,
  listBoxOccupancy,
  listLocationBoxes,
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
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import type { Tone } from "@/theme/tones";

import { MovementList } from "./MovementList";
import { NoBoxesCard } from "./NoBoxes";
import { useTodayMovements } from "./stayHooks";

/** The rows that fit under the figures on a phone. */
const VISIBLE_ROW_COUNT = 4;
/** Three figures share a row. */
const MAX_FIGURE_FONT_SCALE = 1.15;

interface HomeFigureProps {
  icon: LucideIcon;
  tone: Tone;
  figure: string | number;
  label: string;
}

function HomeFigure({ icon, tone, figure, label }: HomeFigureProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${figure}`} className="grow basis-[30%]">
      <Card>
        <IconBadge icon={icon} tone={tone} size={36} />
        <View className="-mt-1.5">
          <Text
            variant="metric"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
          >
            {figure}
          </Text>
          <Text
            variant="meta"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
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

export function BoardingHomeSection(): ReactNode {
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
  if (totalCapacity === 0) return <NoBoxesCard />;

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <HomeFigure
          icon={LogIn}
          tone="success"
          figure={arrivals.length}
          label={t("boarding.home.arrivals")}
        />
        <HomeFigure
          icon={LogOut}
          tone="accent"
          figure={departures.length}
          label={t("boarding.home.departures")}
        />
        <HomeFigure
          icon={Moon}
          tone="boarding"
          figure={`${overnightCount}/${totalCapacity}`}
          label={t("boarding.home.tonight")}
        />
      </View>
      {overCapacityBoxes.map((occupancy) => (
        <OverCapacityNotice key={occupancy.box.id} occupancy={occupancy} />
      ))}
      <Section title={t("boarding.home.arrivals")}>
        <MovementList stays={arrivals} direction="in" initialRowCount={VISIBLE_ROW_COUNT} />
      </Section>
    </>
  );
}

/** Apart from BoardingHomeSection, so that a wide window can show it beside the arrivals. */
export function DeparturesSection(): ReactNode {
  const location = useActiveLocation();
  const { arrivals, departures } = useTodayMovements();
  const hasBoxes = useCacheSelector((cache) =>
    listLocationBoxes(cache, location.id).some((box) => box.active),
  );
  if (!hasBoxes && departures.length === 0) return null;
  return (
    <Section title={t("boarding.home.departures")}>
      <MovementList
        stays={departures}
        direction="out"
        initialRowCount={Math.max(1, VISIBLE_ROW_COUNT - arrivals.length)}
      />
    </Section>
  );
}
