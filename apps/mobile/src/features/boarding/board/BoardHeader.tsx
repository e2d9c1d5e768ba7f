import { formatDate } from "@faunaday/shared/formatters/dates";
import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import { listWeekDates } from "@faunaday/shared/rules/time";
import {
  countFreePlaces,
  listBoxOccupancy,
  type BoxOccupancy,
} from "@faunaday/shared/selectors/boxes";
import { sumBy } from "es-toolkit";
import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FileDown from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TabHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { WeekPager } from "@/components/ui/WeekPager";
import { useAccess } from "@/stores/access";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useRuntime } from "@/stores/runtime";
import { useActiveLocation } from "@/stores/workspace";

interface BoardHeaderProps {
  date: string;
  onSelectDate: (date: string) => void;
}

function formatFreePlaces(boxes: readonly BoxOccupancy[]): string | undefined {
  if (boxes.length === 0) return undefined;
  const count = sumBy(boxes, countFreePlaces);
  return count > 0 ? t("boarding.board.freeCount", { count }) : t("boarding.board.full");
}

export function BoardHeader({ date, onSelectDate }: BoardHeaderProps): ReactNode {
  const { DateTimeTrigger } = useRuntime().services;
  const access = useAccess();
  const location = useActiveLocation();
  const today = useToday();
  const nowMs = useNowMs();
  const captionsByDate = useCacheSelector((cache) =>
    Object.fromEntries(
      listWeekDates(date, getDeviceLocale().firstWeekday).map((weekDate) => [
        weekDate,
        formatFreePlaces(listBoxOccupancy(cache, location, weekDate, nowMs)),
      ]),
    ),
  );

  return (
    <>
      <TabHeader title={t("boarding.boxes.title")}>
        <DateTimeTrigger
          mode="date"
          value={date}
          label={t("boarding.board.chooseDate")}
          onChange={onSelectDate}
        >
          <View className="min-h-11 flex-row items-center gap-2 rounded-tile bg-surfaceMuted px-3.5">
            <Icon icon={CalendarDays} size={18} />
            <Text variant="smallTitle">{formatDate(date, "shortMonthYear")}</Text>
          </View>
        </DateTimeTrigger>
        {access.register && (
          <Button
            label={t("register.title")}
            icon={FileDown}
            size="small"
            variant="secondary"
            onPress={() => router.push("/register")}
          />
        )}
      </TabHeader>
      <View className="px-3 pb-2">
        <WeekPager
          selectedDate={date}
          today={today}
          onSelect={onSelectDate}
          describeDay={(weekDate) => ({ date: weekDate, caption: captionsByDate[weekDate] })}
        />
      </View>
    </>
  );
}
