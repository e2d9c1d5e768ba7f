import { formatAgeLabels } from "@faunaday/shared/domains/breeding/formatters/growth";
import {
  formatDeathCounts,
  formatYoungCount,
} from "@faunaday/shared/domains/breeding/formatters/litters";
import { getCollarColor } from "@faunaday/shared/domains/breeding/rules/collars";
import {
  countYoung,
  getDayOfLife,
  isLivingOwnAnimal,
} from "@faunaday/shared/domains/breeding/rules/litters";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { listWeightEntries } from "@faunaday/shared/domains/records/selectors/health";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toClockTime } from "@faunaday/shared/time/time";
import type { ReactNode } from "react";
import { View } from "react-native";

import { needsOutline } from "@/components/icons/CollarRing";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { WeightChart } from "@/features/health/WeightChart";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import { collarColors } from "@/theme/tokens";

const CHART_HEIGHT = 130;

export function GrowthCard({ summary }: { summary: LitterSummary }): ReactNode {
  const today = useToday();
  const { timezone } = useActiveLocation();
  const { litter, species, young, status } = summary;
  const { bornOn } = litter;
  const chartedYoung = young.filter(({ isStillborn }) => !isStillborn);
  const series = useCacheSelector((cache) =>
    chartedYoung.map((animal) => {
      const collarColor = getCollarColor(animal);
      return {
        id: animal.id,
        label: animal.name,
        color: collarColor && collarColors[collarColor],
        hasOutline: collarColor && needsOutline(collarColor),
        entries: listWeightEntries(cache, animal.id).map(
          ({ measuredOn, measuredAt, isBirthWeight, weightKg }) => ({
            measuredOn,
            weightKg,
            clockTime: isBirthWeight
              ? animal.birthTime
              : measuredAt && toClockTime(measuredAt, timezone),
          }),
        ),
      };
    }),
  );
  const day =
    status === "current" && bornOn && t("whelping.day", { number: getDayOfLife(bornOn, today) });
  // The list of young is the legend while every row shows a collar.
  const hasLegend = chartedYoung.some(
    (animal) => !getCollarColor(animal) || !isLivingOwnAnimal(animal),
  );

  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="title" role="heading">
          {joinDetails(formatYoungCount(species, countYoung(young).livingCount), day)}
        </Text>
        <Text variant="secondary">{formatDeathCounts(young)}</Text>
      </View>
      {series.some(({ entries }) => entries.length > 1) && (
        <WeightChart
          series={series}
          height={CHART_HEIGHT}
          hasLegend={hasLegend}
          formatXLabels={bornOn ? (layout) => formatAgeLabels(layout, bornOn) : undefined}
        />
      )}
    </Card>
  );
}
