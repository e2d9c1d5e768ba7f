import { listWeightEntries } from "@faunaday/shared/domains/records/selectors/health";
import { t } from "@faunaday/shared/i18n/translate";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { CardListScreen } from "@/components/layout/CardListScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { useCacheSelector, useRecord } from "@/stores/records";

import { openNewWeightEntry } from "./healthNavigation";
import { WeightChart } from "./WeightChart";
import { WeightEntryItem } from "./WeightEntryItem";

export function WeightLogScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  const entries = useCacheSelector((cache) => listWeightEntries(cache, animalId));
  if (!animal) return <NotFoundScreen />;

  const isEditable = !animal.deletedAt;
  const addAction = {
    label: t("health.weight.record"),
    onPress: () => openNewWeightEntry(animalId),
  };
  const rows = entries
    .map((entry, index) => ({ id: entry.id, entry, previousEntry: entries[index - 1] }))
    .reverse();
  return (
    <CardListScreen
      title={t("health.weight.title")}
      subtitle={animal.name}
      rows={rows}
      renderRow={({ entry, previousEntry }) => (
        <WeightEntryItem entry={entry} previousEntry={previousEntry} isEditable={isEditable} />
      )}
      listHeader={
        entries.length > 1 && (
          <Card>
            <WeightChart series={[{ id: animalId, label: animal.name, entries }]} height={170} />
          </Card>
        )
      }
      floatingButton={isEditable && entries.length > 0 && <FloatingButton {...addAction} />}
      emptyState={
        <EmptyState
          artwork={animal.species}
          title={t("health.weight.empty.title")}
          message={t("health.weight.empty.message")}
          action={isEditable ? { ...addAction, icon: Plus } : undefined}
        />
      }
    />
  );
}
