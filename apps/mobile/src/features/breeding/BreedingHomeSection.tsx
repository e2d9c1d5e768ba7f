import { formatLitterName, formatYoungCount } from "@faunaday/shared/formatters/litters";
import { t } from "@faunaday/shared/i18n/translate";
import { isLivingOwnAnimal } from "@faunaday/shared/rules/litters";
import { findWeightEntries } from "@faunaday/shared/selectors/growth";
import { listActiveLitters, type LitterSummary } from "@faunaday/shared/selectors/litters";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import { AddListItem } from "@/components/ui/AddListItem";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { LitterListItem } from "./litters/LitterListItem";
import { openNewLitter } from "./navigation";

function WeighButton({ summary }: { summary: LitterSummary }): ReactNode {
  const today = useToday();
  const isWeighedToday = useCacheSelector((cache) =>
    summary.young
      .filter(isLivingOwnAnimal)
      .every(({ id }) => findWeightEntries(cache, id, today).sameDayEntry),
  );
  const name = formatLitterName(summary);
  const openWeightsForm = (): void => router.push(`/litters/${summary.id}/weights`);

  return isWeighedToday ? (
    <IconButton
      icon={Check}
      tone="success"
      label={t("breeding.weights.weighedToday", { name })}
      onPress={openWeightsForm}
    />
  ) : (
    <Button
      label={t("breeding.weights.weigh")}
      accessibilityLabel={t("breeding.weights.weighNamed", { name })}
      size="small"
      onPress={openWeightsForm}
    />
  );
}

export function BreedingHomeSection(): ReactNode {
  const today = useToday();
  const litters = useCacheSelector((cache) => listActiveLitters(cache, today));

  return (
    <Section
      title={t("breeding.litters")}
      action={{
        label: t("common.seeAll"),
        accessibilityLabel: t("breeding.allLitters"),
        onPress: () => router.push("/breeding"),
      }}
    >
      <ListCard>
        {litters.map((summary) => (
          <LitterListItem
            key={summary.id}
            summary={summary}
            subtitle={
              summary.young.length > 0
                ? formatYoungCount(summary.species, summary.young.length)
                : null
            }
            action={summary.young.some(isLivingOwnAnimal) && <WeighButton summary={summary} />}
          />
        ))}
        {litters.length === 0 && (
          <AddListItem
            title={t("breeding.litter.add")}
            subtitle={t("breeding.litter.noneActive")}
            iconSize={44}
            onPress={openNewLitter}
          />
        )}
      </ListCard>
    </Section>
  );
}
