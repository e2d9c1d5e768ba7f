import {
  formatLitterName,
  formatYoungCount,
} from "@faunaday/shared/domains/breeding/formatters/litters";
import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import { findWeightEntries } from "@faunaday/shared/domains/breeding/selectors/growth";
import {
  listActiveLitters,
  type LitterSummary,
} from "@faunaday/shared/domains/breeding/selectors/litters";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";

import { AddListItem } from "@/components/ui/AddListItem";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { createCardRows } from "@/components/ui/CardRow";
import { IconButton } from "@/components/ui/IconButton";
import { Section, SectionHeader } from "@/components/ui/Section";
import { useAccess } from "@/stores/access";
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

function renderLitterRow(summary: LitterSummary): ReactNode {
  const { species, young } = summary;
  return (
    <LitterListItem
      summary={summary}
      subtitle={young.length > 0 ? formatYoungCount(species, young.length) : null}
      action={young.some(isLivingOwnAnimal) && <WeighButton summary={summary} />}
    />
  );
}

/** Items for Home's ColumnListScreen. Empty without access to breeding. */
export function useBreedingHomeItems(): ReactElement[] {
  const today = useToday();
  const litters = useCacheSelector((cache) => listActiveLitters(cache, today));
  if (!useAccess().breeding) return [];

  const title = t("breeding.litters");
  const action = {
    label: t("common.seeAll"),
    accessibilityLabel: t("breeding.allLitters"),
    onPress: () => router.push("/breeding"),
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
