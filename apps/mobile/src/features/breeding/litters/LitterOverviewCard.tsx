import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { formatLitterName } from "@faunaday/shared/formatters/litters";
import { t } from "@faunaday/shared/i18n/translate";
import { countDaysBetween } from "@faunaday/shared/rules/time";
import type { LitterSummary } from "@faunaday/shared/selectors/litters";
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

const DATE_FIELDS = ["matedOn", "dueOn", "bornOn"] as const;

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
  const today = useToday();
  const { litter, dam, status } = summary;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <AnimalAvatar animal={dam} size={60} />
        <View className="flex-1">
          <Text variant="header" role="heading">
            {formatLitterName(summary)}
          </Text>
          <LitterBadges summary={summary} />
        </View>
      </View>
      {status === "expected" && <GestationProgress matedOn={litter.matedOn} dueOn={litter.dueOn} />}
      {DATE_FIELDS.some((field) => litter[field]) && (
        <>
          <Divider />
          <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-3">
            {DATE_FIELDS.map((field) => (
              <LabelledValue
                key={field}
                label={t(`breeding.litter.${field}`)}
                value={litter[field] && formatNearbyDate(litter[field], today)}
              />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
