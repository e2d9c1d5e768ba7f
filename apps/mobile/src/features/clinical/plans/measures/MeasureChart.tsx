import {
  formatMeasureChange,
  formatMeasuredValue,
} from "@faunaday/shared/domains/clinical/formatters/measures";
import type { MeasureReading } from "@faunaday/shared/domains/clinical/selectors/measures";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { PlanMeasure } from "@faunaday/shared/types/api";
import { uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { LineChart } from "@/components/ui/LineChart";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/stores/clock";
import { useColors } from "@/theme/useColors";

const CHART_HEIGHT = 76;
/** With more readings, only the first and the last show their date. */
const MAX_DATE_LABEL_COUNT = 4;

interface MeasureChartProps {
  measure: PlanMeasure;
  readings: readonly MeasureReading[];
}

/** One evenly spaced point for each reading. Renders nothing until there are two. */
export function MeasureChart({ measure: { name, unit }, readings }: MeasureChartProps): ReactNode {
  const today = useToday();
  const colors = useColors();
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last || first === last) return null;

  const values = readings.map(({ value }) => value);
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const points = values.map((value, index) => ({
    x: index / (values.length - 1),
    y: maxValue === minValue ? 0.5 : (maxValue - value) / (maxValue - minValue),
  }));
  const labelledReadings = readings.length > MAX_DATE_LABEL_COUNT ? [first, last] : readings;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="title" className="shrink">
          {name}
        </Text>
        <Badge tone="accent" label={formatMeasureChange(first, last, unit)} />
      </View>
      <LineChart
        label={t("treatmentPlans.measures.chartLabel", {
          name,
          values: values.map((value) => formatMeasuredValue(value, unit)).join(", "),
        })}
        height={CHART_HEIGHT}
        lines={[{ id: name, color: colors.accent, points }]}
        yLabels={uniq([maxValue, minValue]).map((value) => formatMeasuredValue(value, unit))}
        xLabels={labelledReadings.map(({ date }) =>
          date === today ? t("common.today") : formatDate(date, "dayMonth"),
        )}
      />
    </Card>
  );
}
