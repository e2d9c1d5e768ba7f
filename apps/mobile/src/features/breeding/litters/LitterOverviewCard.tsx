import {
  formatLitterDetails,
  formatLitterName,
} from "@faunaday/shared/domains/breeding/formatters/litters";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { countDaysBetween } from "@faunaday/shared/time/time";
import type { LitterRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Card, Divider } from "@/components/ui/Card";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/stores/clock";

import { LitterBadges } from "./LitterBadges";

function GestationProgress({ matedOn, dueOn }: Pick<LitterRead, "matedOn" | "dueOn">): ReactNode {
  const today = useToday();
  if (!matedOn || !dueOn || matedOn > today || dueOn <= matedOn) return null;

  const day = countDaysBetween(matedOn, today);
  const total = countDaysBetween(matedOn, dueOn);
  const label = t("breeding.litter.gestation", { day, total });
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} progress={day / total} />
    </View>
  );
}

export function LitterOverviewCard({ summary }: { summary: LitterSummary }): ReactNode {
  const { litter, dam, status } = summary;
  const subtitle = formatLitterDetails(summary);
  const dates = (["matedOn", litter.bornOn ? "bornOn" : "dueOn"] as const).flatMap((field) =>
    litter[field] ? [{ field, date: litter[field] }] : [],
  );

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <AnimalAvatar animal={dam} size={60} />
        <View className="flex-1">
          <Text variant="header" role="heading">
            {formatLitterName(summary)}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          <LitterBadges summary={summary} />
        </View>
      </View>
      {status === "expected" && <GestationProgress matedOn={litter.matedOn} dueOn={litter.dueOn} />}
      {dates.length > 0 && (
        <>
          <Divider />
          <View className="flex-row flex-wrap gap-3">
            {dates.map(({ field, date }) => (
              <View key={field} className="min-w-[45%] grow">
                <LabelledValue
                  label={t(`breeding.litter.${field}`)}
                  value={formatDate(date, "dayMonthYear")}
                />
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
