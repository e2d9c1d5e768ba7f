import type { Period } from "@faunaday/shared/domains/billing/rules/periods";
import {
  sumPaymentsByDate,
  sumPaymentsByHour,
} from "@faunaday/shared/domains/billing/selectors/takings";
import { formatDate, formatHour } from "@faunaday/shared/formatters/dates";
import { formatShortAmount } from "@faunaday/shared/formatters/money";
import type { PaymentRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useActiveLocation } from "@/stores/workspace";

import { useCurrency } from "../useCurrency";

const CHART_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;

interface ChartBar {
  name: string;
  /** Printed under the bar. */
  axisLabel?: string;
  amountMinor: number;
  date?: string;
}

interface TakingsChartProps {
  payments: readonly PaymentRead[];
  period: Period;
  onSelectDate: (date: string) => void;
}

function listBars(payments: readonly PaymentRead[], period: Period, timezone: string): ChartBar[] {
  if (period.unit === "day")
    return sumPaymentsByHour(payments, timezone).map(({ hour, amountMinor }) => ({
      name: formatHour(hour),
      axisLabel: hour % 3 === 0 ? formatHour(hour) : undefined,
      amountMinor,
    }));
  return sumPaymentsByDate(payments, period, timezone).map(({ date, amountMinor }, index) => ({
    name: formatDate(date, "long"),
    amountMinor,
    // Only a week's bars are wide enough to be touch targets.
    ...(period.unit === "week"
      ? { date, axisLabel: formatDate(date, "weekdayNarrow") }
      : { axisLabel: index % 7 === 0 ? formatDate(date, "day") : undefined }),
  }));
}

function BarColumn({ bar, maxAmountMinor }: { bar: ChartBar; maxAmountMinor: number }): ReactNode {
  const height = Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * bar.amountMinor) / maxAmountMinor);
  return (
    <>
      <View className="w-4/5 max-w-14 justify-end" style={{ height: CHART_HEIGHT }}>
        <View
          className={`rounded-lg ${bar.amountMinor > 0 ? "bg-accent" : "bg-border"}`}
          style={{ height }}
        />
      </View>
      <View className="mt-1 h-5 w-11">
        <Text variant="meta" maxFontSizeMultiplier={1.2} className="text-center">
          {bar.axisLabel}
        </Text>
      </View>
    </>
  );
}

export function TakingsChart({ payments, period, onSelectDate }: TakingsChartProps): ReactNode {
  const currency = useCurrency();
  const bars = listBars(payments, period, useActiveLocation().timezone);
  const maxAmountMinor = Math.max(1, ...bars.map((bar) => bar.amountMinor));

  return (
    <View className="flex-row">
      {bars.map((bar) => {
        const { name, date } = bar;
        const props = {
          "aria-label": `${name}: ${formatShortAmount(bar.amountMinor, currency)}`,
          className: "flex-1 items-center",
          children: <BarColumn bar={bar} maxAmountMinor={maxAmountMinor} />,
        };
        return date ? (
          <Touchable key={name} {...props} onPress={() => onSelectDate(date)} />
        ) : (
          <View key={name} {...props} accessible role="img" />
        );
      })}
    </View>
  );
}
