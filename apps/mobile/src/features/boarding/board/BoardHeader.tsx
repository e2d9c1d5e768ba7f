import { countWeekFreePlaces } from "@faunaday/shared/domains/boarding/selectors/boxes";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import { getWeekStart } from "@faunaday/shared/time/time";
import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FileDown from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TabHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { WeekPager } from "@/components/ui/WeekPager";
import type { WeekStripDay } from "@/components/ui/WeekStrip";
import { useAccess } from "@/stores/access";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useRuntime } from "@/stores/runtime";
import { useActiveLocation } from "@/stores/workspace";
import { MAX_HEADER_FONT_SCALE, useFontScale } from "@/theme/fontScale";

const MAX_FULL_LABEL_FONT_SCALE = 1.1;

interface BoardHeaderProps {
  date: string;
  onSelectDate: (date: string) => void;
}

/** isCompact shows only the count, because large labels would overflow the seven columns. */
function describeFreePlaces(
  date: string,
  count: number | undefined,
  isCompact: boolean,
): WeekStripDay {
  if (count === undefined) return { date };
  if (count === 0) return { date, caption: t("boarding.board.full") };
  const description = t("boarding.board.freeCount", { count });
  return { date, caption: isCompact ? String(count) : description, description };
}

export function BoardHeader({ date, onSelectDate }: BoardHeaderProps): ReactNode {
  const { DateTimeTrigger } = useRuntime().services;
  const access = useAccess();
  const location = useActiveLocation();
  const today = useToday();
  const nowMs = useNowMs();
  const isCompact = useFontScale() > MAX_FULL_LABEL_FONT_SCALE;
  const weekStart = getWeekStart(date, getDeviceLocale().firstWeekday);
  const freeCounts = useCacheSelector((cache) =>
    countWeekFreePlaces(cache, location, weekStart, nowMs),
  );
  const registerProps = {
    label: t("register.title"),
    icon: FileDown,
    onPress: () => router.push("/register"),
  };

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
            <Text variant="smallTitle" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {formatDate(date, "shortMonthYear")}
            </Text>
          </View>
        </DateTimeTrigger>
        {access.register &&
          (isCompact ? (
            <IconButton {...registerProps} tone="neutral" />
          ) : (
            <Button {...registerProps} size="small" variant="secondary" />
          ))}
      </TabHeader>
      <View className="px-3 pb-2">
        <WeekPager
          selectedDate={date}
          today={today}
          onSelect={onSelectDate}
          describeDay={(weekDate) =>
            describeFreePlaces(weekDate, freeCounts.get(weekDate), isCompact)
          }
        />
      </View>
    </>
  );
}
