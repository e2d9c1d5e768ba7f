import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import { sortBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { CardListScreen } from "@/components/layout/CardListScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { PreviewSection } from "@/components/ui/PreviewSection";
import type { HistoryEntry } from "@/features/animals/HistoryEntry";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useToday } from "@/stores/clock";
import { useAnimalHistory } from "@/stores/history";
import { useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { useHistoryEntries } from "./useHistoryEntries";

const PREVIEW_ROW_COUNT = 3;

function HistoryItem({ entry }: { entry: HistoryEntry }): ReactNode {
  const date = toLocalDate(entry.occurredAt, useActiveLocation().timezone);
  return (
    <ListItem
      title={entry.title}
      subtitle={joinDetails(formatNearbyDate(date, useToday(), "dayMonth"), entry.detail)}
      leading={<IconBadge icon={entry.icon} tone={entry.tone} />}
      onPress={() => router.push(entry.href)}
    />
  );
}

export function AnimalHistorySection({ animalId }: { animalId: string }): ReactNode {
  const entries = useHistoryEntries(animalId);
  const status = useAnimalHistory([animalId]);

  return (
    <>
      <PreviewSection
        title={t("animals.history")}
        rows={sortBy(entries, [({ isCancelled }) => (isCancelled ? 1 : 0)])}
        maxRowCount={PREVIEW_ROW_COUNT}
        renderRow={(entry) => <HistoryItem entry={entry} />}
        onSeeAll={() => router.push(`/animals/${animalId}/history`)}
      />
      <HistoryNotice status={status} />
    </>
  );
}

export function AnimalHistoryScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  const { timezone } = useActiveLocation();
  const entries = useHistoryEntries(animalId);
  const status = useAnimalHistory([animalId]);
  if (!animal) return <NotFoundScreen />;

  return (
    <CardListScreen
      title={t("animals.history")}
      subtitle={animal.name}
      rows={entries}
      renderRow={(entry) => <HistoryItem entry={entry} />}
      getGroupTitle={({ occurredAt }) => toLocalDate(occurredAt, timezone).slice(0, 4)}
      listHeader={status !== "complete" && <HistoryNotice status={status} />}
      emptyState={
        status === "complete" && (
          <EmptyState
            artwork={animal.species}
            title={t("animals.noAppointments.past.title")}
            message={t("animals.noAppointments.past.message")}
          />
        )
      }
    />
  );
}
