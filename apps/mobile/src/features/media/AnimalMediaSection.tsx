import { listAnimalMedia, listPhotoPairs } from "@faunaday/shared/domains/records/selectors/media";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { chunk } from "es-toolkit";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptySection } from "@/components/ui/EmptySection";
import { Section } from "@/components/ui/Section";
import { useCacheSelector } from "@/stores/records";

import { MediaGridRow, useGridColumnCount } from "./MediaGridRow";
import { MediaSourceSheet } from "./MediaSourceSheet";
import { PhotoPairCard } from "./pairs/PhotoPairCard";

const PREVIEW_ROW_COUNT = 2;

/** The latest before/after pair, then the newest of the other files. */
export function AnimalMediaSection({ animal }: { animal: AnimalRead }): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const mediaList = useCacheSelector((cache) => listAnimalMedia(cache, animal.id));
  const latestPair = useCacheSelector((cache) => listPhotoPairs(cache, animal.id)[0]);
  const gridMedia = mediaList.filter(
    ({ id }) => id !== latestPair?.before?.id && id !== latestPair?.after?.id,
  );
  const rows = chunk(gridMedia, useGridColumnCount());
  const addAction = animal.deletedAt
    ? undefined
    : { label: t("media.add"), onPress: () => setIsAdding(true) };
  const sourceSheet = (
    <MediaSourceSheet
      isOpen={isAdding}
      target={{ animalId: animal.id }}
      onClose={() => setIsAdding(false)}
    />
  );

  // The record of a living animal has a shortcut that adds the first file.
  if (mediaList.length === 0)
    return (
      addAction &&
      animal.deceasedOn !== null && (
        <View>
          <EmptySection label={t("media.addFirst")} onPress={addAction.onPress} />
          {sourceSheet}
        </View>
      )
    );

  return (
    <Section title={t("media.title")} action={addAction}>
      {latestPair && <PhotoPairCard pair={latestPair} />}
      {rows.slice(0, PREVIEW_ROW_COUNT).map((row, rowIndex) => (
        <MediaGridRow key={rowIndex} mediaList={row} />
      ))}
      {rows.length > PREVIEW_ROW_COUNT && (
        <Button
          label={t("media.seeAll", { count: mediaList.length })}
          size="small"
          variant="secondary"
          onPress={() => router.push(`/animals/${animal.id}/media`)}
        />
      )}
      {sourceSheet}
    </Section>
  );
}
