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
import { Fragment, useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Polyline } from "react-native-svg";

import { Badge, BadgeRow } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/stores/clock";
import { useWeightUnit } from "@/stores/workspace";
import { treatmentColors } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

const PLOT_INSET = 8;
/** Above this point count, the markers would overlap. */
const MAX_MARKER_COUNT = 24;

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
}

function getSeriesColor({ color }: WeightSeries, index: number): string {
  return color ?? treatmentColors[index % treatmentColors.length] ?? treatmentColors[0];
}

/** A dash pattern distinguishes a series from an earlier one of the same colour. */
function getSeriesDashes({ color }: WeightSeries, index: number): string | undefined {
  return color || index < treatmentColors.length ? undefined : "3 5";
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

function SeriesLine({
  line,
  index,
  points,
}: {
  line: WeightSeries;
  index: number;
  points: string;
}): ReactNode {
  const colors = useColors();
  const shape = { points, fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <>
      {line.hasOutline && <Polyline {...shape} stroke={colors.outline} strokeWidth={4.5} />}
      <Polyline
        {...shape}
        stroke={getSeriesColor(line, index)}
        strokeDasharray={getSeriesDashes(line, index)}
        strokeWidth={2.5}
      />
    </>
  );
}

function WeightPlot({
  series,
  height,
  layout,
}: Pick<WeightChartProps, "series"> & { height: number; layout: WeightChartLayout }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const gridLineCount = layout.gridWeightsKg.length;

  function scalePosition(share: number, length: number): number {
    return PLOT_INSET + share * (length - 2 * PLOT_INSET);
  }

  function renderSeries(line: WeightSeries, index: number): ReactNode {
    const points = line.entries
      .map(layout.getPosition)
      .map(({ x, y }) => ({ x: scalePosition(x, width), y: scalePosition(y, height) }));
    const markers = points.length * series.length > MAX_MARKER_COUNT ? points.slice(-1) : points;
    return (
      <Fragment key={line.id}>
        <SeriesLine
          line={line}
          index={index}
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
        />
        {markers.map(({ x, y }, markerIndex) => (
          <Circle
            key={markerIndex}
            cx={x}
            cy={y}
            r={4.5}
            fill={getSeriesColor(line, index)}
            stroke={line.hasOutline ? colors.outline : colors.surface}
            strokeWidth={2}
          />
        ))}
      </Fragment>
    );
  }

  return (
    <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={height}>
        {layout.gridWeightsKg.map((weightKg, index) => {
          const y = scalePosition(index / (gridLineCount - 1), height);
          return <Line key={weightKg} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
        })}
        {width > 0 && series.map(renderSeries)}
      </Svg>
    </View>
  );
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
                <SeriesLine line={line} index={index} points="2,2 14,2" />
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
  hasLegend = series.length > 1,
}: WeightChartProps): ReactNode {
  const today = useToday();
  const weightUnit = useWeightUnit();
  const drawnSeries = series.filter(({ entries }) => entries.length > 0);
  const layout = calculateWeightChartLayout(
    drawnSeries.flatMap(({ entries }) => entries),
    weightUnit,
  );
  if (!layout) return null;
  const axisDates = uniq([layout.firstDate, layout.lastDate]);
  const summary = drawnSeries.map((line) => describeSeries(line, weightUnit)).join(" ");

  return (
    <View accessible role="img" aria-label={t("health.weight.chartLabel", { summary })}>
      <View className="flex-row gap-2">
        <View className="items-end justify-between" style={{ height }}>
          {layout.gridWeightsKg.map((weightKg) => (
            <Text key={weightKg} variant="meta" maxFontSizeMultiplier={1.2}>
              {formatWeight(weightKg, weightUnit)}
            </Text>
          ))}
        </View>
        <View className="flex-1">
          <WeightPlot series={drawnSeries} height={height} layout={layout} />
          <View
            className={`flex-row ${axisDates.length > 1 ? "justify-between" : "justify-center"}`}
          >
            {axisDates.map((date) => (
              <Text key={date} variant="meta" maxFontSizeMultiplier={1.2}>
                {formatNearbyDate(date, today, "dayMonth")}
              </Text>
            ))}
          </View>
        </View>
      </View>
      {hasLegend && <WeightLegend series={drawnSeries} />}
    </View>
  );
}
