import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { getTimeOffInput } from "@faunaday/shared/domains/scheduling/schemas/timeOff";
import { formatDate, formatDateTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FieldRow } from "@/components/forms/FieldRow";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

/** A colleague's time off or a closure, for a member who may not edit it. */
export function TimeOffSummaryScreen({ timeOffId }: { timeOffId: string }): ReactNode {
  const { name, timezone } = useActiveLocation();
  const timeOff = useRecord("timeOff", timeOffId);
  const staffName = useCacheSelector((cache) => getStaffName(cache, timeOff?.staffUserId ?? null));
  if (!timeOff) return <NotFoundScreen />;

  const { isAllDay, startDate, endDate } = getTimeOffInput(timeOff, timezone);
  return (
    <Screen header={<ScreenHeader title={t("timeOff.title")} isForm />}>
      <ListCard>
        <ListItem
          title={staffName || t("timeOff.closeLocation", { name })}
          subtitle={timeOff.reason || undefined}
          leading={<IconBadge icon={CalendarOff} />}
        />
        <View className="p-cardPadding">
          <FieldRow>
            <LabelledValue
              label={t(isAllDay ? "timeOff.firstDay" : "timeOff.from")}
              value={
                isAllDay
                  ? formatDate(startDate, "weekdayDayMonth")
                  : formatDateTime(timeOff.start, timezone)
              }
            />
            <LabelledValue
              label={t(isAllDay ? "timeOff.lastDay" : "timeOff.until")}
              value={
                isAllDay
                  ? formatDate(endDate, "weekdayDayMonth")
                  : formatDateTime(timeOff.end, timezone)
              }
            />
          </FieldRow>
        </View>
      </ListCard>
      <Text variant="secondary">{t("timeOff.managerOnly")}</Text>
    </Screen>
  );
}
