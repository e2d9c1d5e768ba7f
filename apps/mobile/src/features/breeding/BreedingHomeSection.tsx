import { formatLitterName } from "@faunaday/shared/formatters/litters";
import { t } from "@faunaday/shared/i18n/translate";
import { isLivingOwnAnimal } from "@faunaday/shared/rules/litters";
import { findWeightEntries } from "@faunaday/shared/selectors/growth";
import { listLitters, type LitterSummary } from "@faunaday/shared/selectors/litters";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Weight from "lucide-react-native/icons/weight";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { AddLitterItem } from "./litters/AddLitterItem";
import { LitterListItem } from "./litters/LitterListItem";

function WeighButton({ summary }: { summary: LitterSummary }): ReactNode {
  const today = useToday();
  const isWeighedToday = useCacheSelector((cache) =>
    summary.young
      .filter(isLivingOwnAnimal)
      .every(({ id }) => findWeightEntries(cache, id, today).sameDayEntry),
  );
  return (
    <IconButton
      icon={isWeighedToday ? Check : Weight}
      tone={isWeighedToday ? "success" : "accent"}
      label={t(isWeighedToday ? "breeding.weights.weighedToday" : "breeding.weights.weighNamed", {
        name: formatLitterName(summary),
      })}
      onPress={() => router.push(`/litters/${summary.id}/weights`)}
    />
  );
}

export function BreedingHomeSection(): ReactNode {
  const today = useToday();
  const litters = useCacheSelector((cache) =>
    listLitters(cache, today).filter(({ status }) => status !== "past"),
  );
  // A litter's parents and young reach only members who have the calendar permission.
  if (!useAccess().calendar) return null;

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
            action={summary.young.some(isLivingOwnAnimal) && <WeighButton summary={summary} />}
          />
        ))}
        {litters.length === 0 && <AddLitterItem subtitle={t("breeding.litter.noneActive")} />}
      </ListCard>
    </Section>
  );
}
