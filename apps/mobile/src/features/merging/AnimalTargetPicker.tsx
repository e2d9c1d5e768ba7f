import { listClientAnimals } from "@faunaday/shared/domains/records/selectors/animals";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { CardListScreen } from "@/components/layout/CardListScreen";
import { EmptyState } from "@/components/ui/EmptyState";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { useCacheSelector } from "@/stores/records";

function renderTarget(animal: AnimalRead): ReactNode {
  return <AnimalListItem animal={animal} onPress={() => router.setParams({ intoId: animal.id })} />;
}

export function AnimalTargetPicker({
  source: { id, name, clientId },
}: {
  source: AnimalRead;
}): ReactNode {
  const animals = useCacheSelector((cache) => (clientId ? listClientAnimals(cache, clientId) : []));
  return (
    <CardListScreen
      title={t("merging.action")}
      subtitle={t("merging.source", { name })}
      rows={animals.filter((animal) => animal.id !== id)}
      renderRow={renderTarget}
      emptyState={
        <EmptyState
          title={t("merging.noOtherAnimal.title")}
          message={t("merging.noOtherAnimal.message")}
        />
      }
    />
  );
}
