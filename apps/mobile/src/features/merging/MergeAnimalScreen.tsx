import { listClientAnimals } from "@faunaday/shared/domains/records/selectors/animals";
import {
  compareAnimals,
  findMergeErrorCode,
} from "@faunaday/shared/domains/workflows/selectors/merging";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { CardListScreen } from "@/components/layout/CardListScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { EmptyState } from "@/components/ui/EmptyState";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { useCacheSelector, useRecord } from "@/stores/records";

import { MergeReviewScreen } from "./MergeReviewScreen";

function renderTarget(animal: AnimalRead): ReactNode {
  return <AnimalListItem animal={animal} onPress={() => router.setParams({ intoId: animal.id })} />;
}

function TargetPicker({ source: { id, name, clientId } }: { source: AnimalRead }): ReactNode {
  const animals = useCacheSelector((cache) => (clientId ? listClientAnimals(cache, clientId) : []));
  return (
    <CardListScreen
      title={t("merging.pickTitle", { name })}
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

export function MergeAnimalScreen({
  animalId,
  intoId,
}: {
  animalId: string;
  intoId?: string;
}): ReactNode {
  const source = useRecord("animals", animalId);
  const target = useRecord("animals", intoId);
  const errorCode = useCacheSelector(
    (cache) =>
      source && target && (findMergeErrorCode(cache, source) ?? findMergeErrorCode(cache, target)),
  );
  if (!source) return <NotFoundScreen />;
  if (!target) return <TargetPicker source={source} />;
  return (
    <MergeReviewScreen
      source={source}
      target={target}
      comparisons={compareAnimals(source, target)}
      errorCode={errorCode}
    />
  );
}
