import { getPairForDate, listPhotoPairs } from "@faunaday/shared/domains/records/selectors/media";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Section, SectionHeader } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useToday } from "@/stores/clock";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { PhotoPairCard } from "./PhotoPairCard";

function AnimalPairs({ animal }: { animal: AnimalRead }): ReactNode {
  const today = useToday();
  const { timezone } = useActiveLocation();
  const historyStatus = useAnimalHistory([animal.id]);
  const todayPair = useCacheSelector((cache) => getPairForDate(cache, animal.id, today, timezone));
  const otherPairs = useCacheSelector((cache) =>
    listPhotoPairs(cache, animal.id).filter(({ id }) => id !== todayPair.id),
  );

  const listHeader = (
    <>
      <Section title={t("common.today")}>
        <PhotoPairCard pair={todayPair} />
        {!(todayPair.before && todayPair.after) && (
          <Text variant="secondary">{t("media.pair.hint", { name: animal.name })}</Text>
        )}
      </Section>
      {otherPairs.length > 0 && <SectionHeader title={t("media.pair.otherVisits")} />}
      <HistoryNotice status={historyStatus} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t("media.pair.title")} subtitle={animal.name} />}
      isScrollable={false}
    >
      <RecordList
        records={otherPairs}
        header={listHeader}
        renderRecord={(pair) => <PhotoPairCard pair={pair} />}
        emptyState={null}
      />
    </Screen>
  );
}

export function BeforeAfterScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  return animal && !animal.deletedAt ? <AnimalPairs animal={animal} /> : <NotFoundScreen />;
}
