import { listAnimalMedia } from "@faunaday/shared/domains/records/selectors/media";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { chunk } from "es-toolkit";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector, useRecord } from "@/stores/records";

import { MediaGridRow, useGridColumnCount } from "./MediaGridRow";
import { MediaSourceSheet } from "./MediaSourceSheet";

const FILTERS = ["all", "photo", "video", "document"] as const;

function AnimalMedia({ animal }: { animal: AnimalRead }): ReactNode {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const [isAdding, setIsAdding] = useState(false);
  const historyStatus = useAnimalHistory([animal.id]);
  const mediaList = useCacheSelector((cache) =>
    listAnimalMedia(cache, animal.id).filter(({ kind }) => filter === "all" || kind === filter),
  );
  const rows = chunk(mediaList, useGridColumnCount()).map((rowMedia, index) => ({
    id: String(index),
    rowMedia,
  }));

  const footer = !animal.deletedAt && (
    <ActionBar>
      <Button
        label={t("media.add")}
        icon={Plus}
        className="flex-1"
        onPress={() => setIsAdding(true)}
      />
    </ActionBar>
  );
  const listHeader = (
    <>
      {(filter !== "all" || mediaList.length > 0) && (
        <SegmentedControl
          label={t("media.filters.label")}
          options={FILTERS.map((value) => ({ value, label: t(`media.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      <HistoryNotice status={historyStatus} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t("media.title")} subtitle={animal.name} />}
      footer={footer}
      isScrollable={false}
    >
      <RecordList
        records={rows}
        header={listHeader}
        renderRecord={({ rowMedia }) => <MediaGridRow mediaList={rowMedia} />}
        emptyState={
          historyStatus === "complete" && (
            <EmptyState
              artwork={animal.species}
              title={t(`media.empty.${filter}`)}
              message={t("media.empty.message", { name: animal.name })}
            />
          )
        }
      />
      <MediaSourceSheet
        isOpen={isAdding}
        target={{ animalId: animal.id }}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
}

export function AnimalMediaScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  return animal ? <AnimalMedia animal={animal} /> : <NotFoundScreen />;
}
