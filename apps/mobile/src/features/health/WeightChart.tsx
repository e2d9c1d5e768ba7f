import {
  calculateWeightChartLayout,
  type WeightChartLayout,
  type WeightMeasurement,
} from "@faunaday/shared/domains/records/rules/weightChartLayout";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type { WeightUnit } from "@faunaday/shared/types/api";
import { uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { Badge, BadgeRow } from "@/components/ui/Badge";
import { LineChart, LineStroke, type LineStyle } from "@/components/ui/LineChart";
import { useToday } from "@/stores/clock";
import { useWeightUnit } from "@/stores/workspace";
import { treatmentColors } from "@/theme/tokens";

interface WeightSeries {
  id: string;
  label: string;
  /** Defaults to a colour of the palette. */
  color?: string;
  hasOutline?: boolean;
  /** Oldest first. */
  entries: readonly WeightMeasurement[];
}

interface WeightChartProps {
  series: readonly WeightSeries[];
  height?: number;
  hasLegend?: boolean;
  /** Without it, the x axis shows the first and the last date. */
  formatXLabels?: (layout: WeightChartLayout) => string[];
}

function getLineStyle({ color, hasOutline }: WeightSeries, index: number): LineStyle {
  return {
    color: color ?? treatmentColors[index % treatmentColors.length] ?? treatmentColors[0],
    // A dash pattern distinguishes a series from an earlier one of the same colour.
    dashes: color || index < treatmentColors.length ? undefined : "3 5",
    hasOutline,
  };
}

function describeSeries(
  { label, entries }: WeightSeries,
  weightUnit: WeightUnit,
): string | undefined {
  const [firstEntry, lastEntry] = [entries[0], entries.at(-1)];
  if (!firstEntry || !lastEntry) return undefined;
  return t("health.weight.seriesSummary", {
    name: label,
    firstWeight: formatWeight(firstEntry.weightKg, weightUnit),
    lastWeight: formatWeight(lastEntry.weightKg, weightUnit),
  });
}

function WeightLegend({ series }: WeightChartProps): ReactNode {
  const weightUnit = useWeightUnit();
  return (
    <BadgeRow>
      {series.map((line, index) => {
        const { id, label, entries } = line;
        const lastEntry = entries.at(-1);
        return (
          <Badge
            key={id}
            label={joinDetails(label, lastEntry && formatWeight(lastEntry.weightKg, weightUnit))}
            leading={
              <Svg width={16} height={4}>
                <LineStroke line={getLineStyle(line, index)} points="2,2 14,2" />
              </Svg>
            }
          />
        );
      })}
    </BadgeRow>
  );
}

/** Weight over time, with a legend when there are several series. Renders nothing without entries. */
export function WeightChart({
  series,
  height = 120,
  hasLegend,
  formatXLabels,
}: WeightChartProps): ReactNode {
  const today = useToday();
  const weightUnit = useWeightUnit();
  const drawnSeries = series.filter(({ entries }) => entries.length > 0);
  const layout = calculateWeightChartLayout(
    drawnSeries.flatMap(({ entries }) => entries),
    weightUnit,
  );
  if (!layout) return null;
  const xLabels =
    formatXLabels?.(layout) ??
    uniq([layout.firstDate, layout.lastDate]).map((date) =>
      formatNearbyDate(date, today, "dayMonth"),
    );
  const summary = drawnSeries.map((line) => describeSeries(line, weightUnit)).join(" ");

  return (
    <View>
      <LineChart
        label={t("health.weight.chartLabel", { summary })}
        height={height}
        lines={drawnSeries.map((line, index) => ({
          ...getLineStyle(line, index),
          id: line.id,
          points: line.entries.map(layout.getPosition),
        }))}
        xLabels={xLabels}
        yLabels={layout.gridWeightsKg.map((weightKg) => formatWeight(weightKg, weightUnit))}
      />
      {(hasLegend ?? series.length > 1) && <WeightLegend series={drawnSeries} />}
    </View>
  );
}
