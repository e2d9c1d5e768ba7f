import {
  formatLitterCounts,
  formatLitterName,
} from "@faunaday/shared/domains/breeding/formatters/litters";
import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import { getGrowth } from "@faunaday/shared/domains/breeding/selectors/growth";
import {
  listActiveLitters,
  type LitterSummary,
} from "@faunaday/shared/domains/breeding/selectors/litters";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { AddListItem } from "@/components/ui/AddListItem";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { createCardRows } from "@/components/ui/CardRow";
import { Section, SectionHeader } from "@/components/ui/Section";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useMainActivity } from "@/stores/useMainActivity";

import { LitterListItem } from "./litters/LitterListItem";
import { openNewLitter } from "./navigation";

function WeighButton({ summary }: { summary: LitterSummary }): ReactNode {
  const today = useToday();
  const isWeighedToday = useCacheSelector((cache) =>
    summary.young
      .filter(isLivingOwnAnimal)
      .every(({ id }) => getGrowth(cache, id).latestEntry?.measuredOn === today),
  );
  const name = formatLitterName(summary);

  return (
    <Button
      label={t("breeding.weights.weigh")}
      accessibilityLabel={t(
        isWeighedToday ? "breeding.weights.weighAgain" : "breeding.weights.weighNamed",
        { name },
      )}
      size="small"
      variant={isWeighedToday ? "secondary" : "primary"}
      onPress={() => router.push(`/litters/${summary.id}/weights`)}
    />
  );
}

function renderLitterRow(summary: LitterSummary): ReactNode {
  return (
    <LitterListItem
      summary={summary}
      subtitle={formatLitterCounts(summary)}
      action={summary.young.some(isLivingOwnAnimal) && <WeighButton summary={summary} />}
    />
  );
}

/** Items for Home's ColumnListScreen. Empty without access to breeding. */
export function useBreedingHomeItems(): ReactElement[] {
  const today = useToday();
  const litters = useCacheSelector((cache) => listActiveLitters(cache, today));
  const hasOwnTab = useMainActivity() === "breeding";
  if (!useAccess().breeding) return [];

  const title = t("breeding.litters");
  const action = {
    label: t("common.seeAll"),
    accessibilityLabel: t("breeding.allLitters"),
    onPress: () => router.navigate(hasOwnTab ? "/litters" : "/breeding"),
  };
  if (litters.length === 0) {
    return [
      <Section key="litters" title={title} action={action}>
        <ListCard>
          <AddListItem
            title={t("breeding.litter.add")}
            subtitle={t("breeding.litter.noneActive")}
            iconSize={44}
            onPress={openNewLitter}
          />
        </ListCard>
      </Section>,
    ];
  }
  return [
    <SectionHeader key="litters" title={title} action={action} />,
    ...createCardRows("litters", litters, renderLitterRow),
  ];
}
