import { formatHoursRanges } from "@faunaday/shared/domains/identity/formatters/hours";
import {
  buildOpenDay,
  copyToWeekday,
  filterByKind,
  HOURS_KINDS,
} from "@faunaday/shared/domains/identity/rules/hoursEditing";
import { hasHoursError } from "@faunaday/shared/domains/identity/schemas/hours";
import { formatWeekday } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { HoursRule } from "@faunaday/shared/types/api";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/forms/Field";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

import { CopyHoursButton } from "./CopyHoursButton";
import { HoursRanges } from "./HoursRanges";
import { HoursTimeline } from "./HoursTimeline";

function HoursSummary({
  dayName,
  dayRules,
  hasHours,
}: {
  /** Whether any day of the week has hours. */
  hasHours: boolean;
  dayName: string;
  dayRules: readonly HoursRule[];
}): ReactNode {
  const openingRanges = formatHoursRanges(filterByKind(dayRules, "opening"));
  const bookableRanges = formatHoursRanges(filterByKind(dayRules, "bookable"));
  const isOpen = dayRules.length > 0;

  return (
    <View className="flex-1 gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="title">{dayName}</Text>
        {isOpen ? (
          <Text variant="smallTitle">{openingRanges}</Text>
        ) : (
          <Badge label={t(hasHours ? "settings.hours.closed" : "settings.hours.notSet")} />
        )}
      </View>
      {isOpen && (
        <>
          <HoursTimeline dayRules={dayRules} />
          <Text variant="meta">
            {bookableRanges
              ? t("settings.hours.bookableSummary", { ranges: bookableRanges })
              : t("settings.hours.notBookable")}
          </Text>
        </>
      )}
      {hasHoursError(dayRules) && <FieldError message={t("settings.hours.needsFixing")} />}
    </View>
  );
}

interface WeekdayHoursProps {
  weekday: number;
  /** The rules of the whole week, indexed by weekday. */
  days: HoursRule[][];
  isExpanded: boolean;
  onToggle: () => void;
  onChange: (days: HoursRule[][]) => void;
}

export function WeekdayHours({
  weekday,
  days,
  isExpanded,
  onToggle,
  onChange,
}: WeekdayHoursProps): ReactNode {
  const dayName = formatWeekday(weekday, "weekdayLong");
  const dayRules = days[weekday] ?? [];
  const isOpen = dayRules.length > 0;

  function applyRules(rules: readonly HoursRule[], targetWeekdays = [weekday]): void {
    onChange(
      days.map((otherRules, index) =>
        targetWeekdays.includes(index) ? copyToWeekday(rules, index) : otherRules,
      ),
    );
  }

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        className="min-h-14 flex-row items-center gap-3 p-cardPadding"
        onPress={onToggle}
      >
        <HoursSummary hasHours={days.flat().length > 0} dayName={dayName} dayRules={dayRules} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
      </Touchable>
      {isExpanded && (
        <View className="gap-3.5 px-cardPadding pb-cardPadding">
          <View className="rounded-input bg-background px-3.5 py-1">
            <SwitchRow
              label={t("settings.hours.openOn", { day: dayName })}
              value={isOpen}
              onChange={() => applyRules(isOpen ? [] : buildOpenDay(days, weekday))}
            />
          </View>
          {isOpen && (
            <>
              {HOURS_KINDS.map((kind) => (
                <HoursRanges key={kind} kind={kind} dayRules={dayRules} onChange={applyRules} />
              ))}
              <CopyHoursButton
                weekday={weekday}
                onCopy={(targetWeekdays) => applyRules(dayRules, targetWeekdays)}
              />
            </>
          )}
        </View>
      )}
    </View>
  );
}
