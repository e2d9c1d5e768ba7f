import {
  listCurrentHealthRecords,
  listHealthRecords,
} from "@faunaday/shared/domains/records/selectors/health";
import { listAnimalDueRecords } from "@faunaday/shared/domains/records/selectors/healthDue";
import { t } from "@faunaday/shared/i18n/translate";
import type { HealthRecordRead } from "@faunaday/shared/types/api";
import { uniq } from "es-toolkit";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { CardListScreen } from "@/components/layout/CardListScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { AnimalSummaryCard } from "@/features/animals/AnimalSummaryCard";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

import { openNewHealthRecord } from "./healthNavigation";
import { HealthRecordItem } from "./HealthRecordItem";

/** Every dose of one animal: the current ones, then those that they supersede. */
export function HealthRecordListScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  const today = useToday();
  const currentRecords = useCacheSelector((cache) => listCurrentHealthRecords(cache, animalId));
  const records = useCacheSelector((cache) =>
    uniq([
      ...listAnimalDueRecords(cache, animalId, today),
      ...listCurrentHealthRecords(cache, animalId),
      ...listHealthRecords(cache, animalId),
    ]),
  );
  if (!animal) return <NotFoundScreen />;

  function isSuperseded({ id }: HealthRecordRead): boolean {
    return !currentRecords.some((record) => record.id === id);
  }

  const addAction = animal.deletedAt
    ? undefined
    : { label: t("health.addRecord"), onPress: () => openNewHealthRecord({ animalId }) };
  return (
    <CardListScreen
      title={t("health.title")}
      rows={records}
      renderRow={(record) => (
        <HealthRecordItem record={record} animal={animal} isSuperseded={isSuperseded(record)} />
      )}
      getGroupTitle={(record) =>
        t(isSuperseded(record) ? "health.earlierDoses" : "health.latestDoses")
      }
      listHeader={<AnimalSummaryCard animalId={animalId} />}
      floatingButton={addAction && records.length > 0 && <FloatingButton {...addAction} />}
      emptyState={
        <EmptyState
          artwork={animal.species}
          title={t("health.empty.title")}
          message={t("health.empty.message")}
          action={addAction && { ...addAction, icon: Plus }}
        />
      }
    />
  );
}
