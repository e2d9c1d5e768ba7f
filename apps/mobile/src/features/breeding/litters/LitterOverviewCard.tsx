import { formatParentNames } from "@faunaday/shared/domains/breeding/formatters/litters";
import { getLeavingDate } from "@faunaday/shared/domains/breeding/rules/litters";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { countDaysBetween } from "@faunaday/shared/time/time";
import type { LitterRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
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
  const { litter, dam, species, status } = summary;
  const datesByField = [
    { field: "matedOn", values: [litter.matedOn, ...litter.laterMatingDates] },
    { field: litter.bornOn ? "bornOn" : "dueOn", values: [litter.bornOn ?? litter.dueOn] },
    { field: "leavesOn", values: [getLeavingDate(litter, species)] },
  ] as const;
  const dates = datesByField.flatMap(({ field, values }) => {
    const text = compact(values)
      .map((date) => formatDate(date, "dayMonthYear"))
      .join("\n");
    return text ? { field, text } : [];
  });

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <AnimalAvatar animal={dam} size={52} />
        <View className="flex-1">
          <Text variant="title">{formatParentNames(summary)}</Text>
          <LitterBadges summary={summary} />
        </View>
      </View>
      {status === "expected" && <GestationProgress matedOn={litter.matedOn} dueOn={litter.dueOn} />}
      {dates.length > 0 && (
        <>
          <Divider />
          <View className="flex-row flex-wrap gap-3">
            {dates.map(({ field, text }) => (
              <View key={field} className="min-w-[45%] grow">
                <LabelledValue label={t(`breeding.litter.${field}`)} value={text} />
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
