import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import { listWeightEntries } from "@faunaday/shared/domains/records/selectors/health";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { EmptySection } from "@/components/ui/EmptySection";
import { createSeeAllAction } from "@/components/ui/PreviewSection";
import { Section } from "@/components/ui/Section";
import { useCacheSelector } from "@/stores/records";

import { openNewWeightEntry } from "./healthNavigation";
import { useHasHealthShortcuts } from "./useHasHealthShortcuts";
import { WeightChart } from "./WeightChart";
import { WeightEntryItem } from "./WeightEntryItem";

export function AnimalWeightSection({ animal }: { animal: AnimalRead }): ReactNode {
  const entries = useCacheSelector((cache) => listWeightEntries(cache, animal.id));
  const newestEntry = entries.at(-1);
  const hasShortcut = useHasHealthShortcuts();
  const canAdd = isBookable(animal);
  const addEntry = (): void => openNewWeightEntry(animal.id);
  if (!newestEntry)
    return (
      canAdd &&
      !hasShortcut && <EmptySection label={t("health.weight.record")} onPress={addEntry} />
    );

  const title = t("health.weight.title");
  const hasTrend = entries.length > 1;
  const seeAllAction = createSeeAllAction(title, entries.length, () =>
    router.push(`/animals/${animal.id}/weights`),
  );
  return (
    <Section title={title} action={hasTrend ? seeAllAction : undefined}>
      <ListCard>
        <WeightEntryItem
          entry={newestEntry}
          previousEntry={entries.at(-2)}
          isEditable={!animal.deletedAt}
        />
        {hasTrend && (
          <View className="p-cardPadding">
            <WeightChart series={[{ id: animal.id, label: animal.name, entries }]} />
          </View>
        )}
        {canAdd && (
          <AddListItem
            title={t("health.weight.record")}
            subtitle={hasTrend ? undefined : t("health.weight.recordHint")}
            onPress={addEntry}
          />
        )}
      </ListCard>
    </Section>
  );
}
