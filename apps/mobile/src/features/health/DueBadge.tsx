import { getDueStatus, type DueStatus } from "@faunaday/shared/domains/records/rules/health";
import { formatDate, formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { HealthRecordRead } from "@faunaday/shared/types/api";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { Badge, BadgeRow, type BadgeProps } from "@/components/ui/Badge";
import { useToday } from "@/stores/clock";
import type { Tone } from "@/theme/tones";

export const DUE_TONES: Record<DueStatus, Tone> = {
  overdue: "danger",
  dueSoon: "warning",
  upToDate: "accent",
};

function getBadgeProps(status: DueStatus, nextDueOn: string, today: string): BadgeProps {
  // Without its year, a yearly dose would seem due on the day that it was given.
  if (status === "upToDate")
    return { label: t("health.nextDueOn", { date: formatDate(nextDueOn, "dayMonthYear") }) };
  const date = formatNearbyDate(nextDueOn, today, "dayMonth");
  if (status === "overdue")
    return { tone: "danger", icon: TriangleAlert, label: t("health.due.overdue", { date }) };
  const label = nextDueOn === today ? t("health.due.today") : t("health.due.soon", { date });
  return { tone: "warning", icon: Clock, label };
}

/** Renders nothing for a record without a next due date. */
export function DueBadge({ record }: { record: HealthRecordRead }): ReactNode {
  const today = useToday();
  if (record.nextDueOn === null) return null;
  return (
    <BadgeRow>
      <Badge {...getBadgeProps(getDueStatus(record, today), record.nextDueOn, today)} />
    </BadgeRow>
  );
}
