import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import {
  listCurrentHealthRecords,
  listHealthRecords,
} from "@faunaday/shared/domains/records/selectors/health";
import { listAnimalDueRecords } from "@faunaday/shared/domains/records/selectors/healthDue";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { uniq } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { EmptySection } from "@/components/ui/EmptySection";
import { createSeeAllAction } from "@/components/ui/PreviewSection";
import { Section } from "@/components/ui/Section";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { openNewHealthRecord } from "./healthNavigation";
import { HealthRecordItem } from "./HealthRecordItem";
import { useHasHealthShortcuts } from "./useHasHealthShortcuts";

const PREVIEW_ROW_COUNT = 5;

/** The latest dose of each vaccination and treatment, with the due ones first. */
export function AnimalHealthSection({ animal }: { animal: AnimalRead }): ReactNode {
  const today = useToday();
  const recordCount = useCacheSelector((cache) => listHealthRecords(cache, animal.id).length);
  const shownRecords = useCacheSelector((cache) =>
    uniq([
      ...listAnimalDueRecords(cache, animal.id, today),
      ...listCurrentHealthRecords(cache, animal.id),
    ]).slice(0, PREVIEW_ROW_COUNT),
  );
  const hasShortcut = useHasHealthShortcuts();
  const canAdd = isBookable(animal);
  const addRecord = (): void => openNewHealthRecord({ animalId: animal.id });
  if (recordCount === 0)
    return (
      canAdd && !hasShortcut && <EmptySection label={t("health.addRecord")} onPress={addRecord} />
    );

  const title = t("health.title");
  const seeAllAction = createSeeAllAction(title, recordCount, () =>
    router.push(`/animals/${animal.id}/health`),
  );
  return (
    <Section title={title} action={recordCount > shownRecords.length ? seeAllAction : undefined}>
      <ListCard>
        {shownRecords.map((record) => (
          <HealthRecordItem key={record.id} record={record} animal={animal} />
        ))}
        {canAdd && <AddListItem title={t("health.addRecord")} onPress={addRecord} />}
      </ListCard>
    </Section>
  );
}
