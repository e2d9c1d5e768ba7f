import { formatRelativeDate, formatTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type { WeightEntryRead, WeightUnit } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import Weight from "lucide-react-native/icons/weight";
import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "@/components/ui/Badge";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useToday } from "@/stores/clock";
import { useActiveLocation, useWeightUnit } from "@/stores/workspace";

/** Above this font scale, the badge would make the weight beside it wrap. */
const MAX_BADGE_FONT_SCALE = 1.2;

interface WeightEntryItemProps {
  entry: WeightEntryRead;
  previousEntry: WeightEntryRead | undefined;
  isEditable: boolean;
}

function getChangeBadgeProps(changeKg: number, weightUnit: WeightUnit): BadgeProps {
  const changeGrams = Math.round(changeKg * 1000);
  if (changeGrams === 0) return { label: t("health.weight.noChange") };
  const weight = formatWeight(Math.abs(changeKg), weightUnit);
  return changeGrams > 0
    ? { icon: TrendingUp, label: t("health.weight.gain", { weight }) }
    : { icon: TrendingDown, label: t("health.weight.loss", { weight }) };
}

export function WeightEntryItem({
  entry,
  previousEntry,
  isEditable,
}: WeightEntryItemProps): ReactNode {
  const weightUnit = useWeightUnit();
  const { timezone } = useActiveLocation();
  return (
    <ListItem
      title={formatWeight(entry.weightKg, weightUnit)}
      subtitle={joinDetails(
        formatRelativeDate(entry.measuredOn, useToday()),
        entry.isBirthWeight && t("whelping.atBirth"),
        entry.measuredAt && formatTime(entry.measuredAt, timezone),
      )}
      leading={<IconBadge icon={Weight} />}
      trailing={
        <>
          <UnsentMarker recordId={entry.id} />
          {previousEntry && (
            <Badge
              {...getChangeBadgeProps(entry.weightKg - previousEntry.weightKg, weightUnit)}
              maxFontScale={MAX_BADGE_FONT_SCALE}
            />
          )}
        </>
      }
      onPress={isEditable ? () => router.push(`/weight-entries/${entry.id}/edit`) : undefined}
    />
  );
}
