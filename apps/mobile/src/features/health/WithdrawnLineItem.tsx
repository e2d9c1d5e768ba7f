import { describeReportLine } from "@faunaday/shared/domains/clinical/formatters/reportLines";
import type { ReportLine } from "@faunaday/shared/domains/clinical/selectors/reportLines";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import Ban from "lucide-react-native/icons/ban";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/stores/clock";
import { useActiveLocation, useWeightUnit } from "@/stores/workspace";

export function WithdrawnLineItem({ line }: { line: ReportLine }): ReactNode {
  const { title, details } = describeReportLine(line, useWeightUnit());
  const { timezone } = useActiveLocation();
  const today = useToday();
  if (!line.deletedAt) return null;

  return (
    <ListItem title={title} subtitle={details} leading={<IconBadge icon={Ban} tone="danger" />}>
      <Text variant="secondary" color="text">
        {t("health.withdrawal.summary", {
          name: line.withdrawnByName ?? "",
          date: formatNearbyDate(toLocalDate(line.deletedAt, timezone), today, "dayMonth"),
          reason: line.withdrawalReason ?? "",
        })}
      </Text>
    </ListItem>
  );
}
