import { sumAmounts } from "@faunaday/shared/domains/billing/rules/ledger";
import type { Period, PeriodUnit } from "@faunaday/shared/domains/billing/rules/periods";
import type { Takings } from "@faunaday/shared/domains/billing/selectors/takings";
import {
  formatDate,
  formatNearbyDate,
  formatRelativeDate,
} from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays } from "@faunaday/shared/time/time";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Divider } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useToday } from "@/stores/clock";
import type { HistoryStatus } from "@/stores/history";

import { TakingsChart } from "./TakingsChart";
import { AmountText } from "../AmountText";

interface TakingsCardProps {
  period: Period;
  /** Undefined until the device holds the whole period. */
  takings: Takings | undefined;
  historyStatus: HistoryStatus;
  onSelect: (unit: PeriodUnit, date: string) => void;
}

function formatPeriod({ unit, firstDate, lastDate }: Period, today: string): string {
  if (unit === "day") return formatRelativeDate(firstDate, today);
  if (unit === "month") return formatDate(firstDate, "monthYear");
  return `${formatDate(firstDate, "dayMonth")} – ${formatNearbyDate(lastDate, today, "dayMonth")}`;
}

export function TakingsCard({
  period,
  takings,
  historyStatus,
  onSelect,
}: TakingsCardProps): ReactNode {
  const today = useToday();
  return (
    <Card>
      <View className="min-h-14 flex-row items-center">
        <View className="flex-1">
          <Text variant="secondary">{formatPeriod(period, today)}</Text>
          {takings && (
            <AmountText amountMinor={sumAmounts(takings.payments)} variant="display" isShort />
          )}
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t("billing.takings.previous")}
          isRepeatable
          onPress={() => onSelect(period.unit, addDays(period.firstDate, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t("billing.takings.next")}
          isRepeatable
          isDisabled={period.lastDate >= today}
          onPress={() => onSelect(period.unit, addDays(period.lastDate, 1))}
        />
      </View>
      {historyStatus === "offline" ? (
        <Notice tone="neutral" icon={WifiOff} title={t("billing.takings.needsConnection")} />
      ) : (
        <HistoryNotice status={historyStatus} />
      )}
      {takings && (
        <>
          <TakingsChart
            payments={takings.payments}
            period={period}
            onSelectDate={(date) => onSelect("day", date)}
          />
          <Divider />
          <View className="flex-row flex-wrap gap-y-2">
            {takings.paidByMethod.map(({ key, amountMinor }) => (
              <View key={key} className="min-w-[33%] pr-3">
                <Text variant="meta">{t(`billing.methods.${key}`)}</Text>
                <AmountText amountMinor={amountMinor} isShort />
              </View>
            ))}
            {takings.payments.length === 0 && (
              <Text variant="secondary">{t("billing.takings.noPayments")}</Text>
            )}
          </View>
        </>
      )}
    </Card>
  );
}
