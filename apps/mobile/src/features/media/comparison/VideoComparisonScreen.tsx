import { listAnimalVideos } from "@faunaday/shared/domains/records/selectors/media";
import { t } from "@faunaday/shared/i18n/translate";
import type { MediaRead } from "@faunaday/shared/types/api";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useState, type ReactNode } from "react";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { TwoColumnScreen } from "@/components/layout/TwoColumnScreen";
import { Notice } from "@/components/ui/Notice";
import { useAnimalHistory } from "@/stores/history";
import { useMediaFile } from "@/stores/media";
import { useCacheSelector, useRecord } from "@/stores/records";

import { ComparedVideo } from "./ComparedVideo";
import { ComparisonControls } from "./ComparisonControls";

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
}

interface VideoComparisonProps {
  header: ReactNode;
  videos: readonly MediaRead[];
  first: MediaRead;
  second: MediaRead;
  onSelectFirst: (mediaId: string) => void;
  onSelectSecond: (mediaId: string) => void;
}

function VideoComparison({
  header,
  videos,
  first,
  second,
  onSelectFirst,
  onSelectSecond,
}: VideoComparisonProps): ReactNode {
  const firstFile = useMediaFile(first, "original");
  const secondFile = useMediaFile(second, "original");
  const firstPlayer = useVideoPlayer(firstFile.uri ?? null, configurePlayer);
  const secondPlayer = useVideoPlayer(secondFile.uri ?? null, configurePlayer);
  const isReady = firstFile.status === "ready" && secondFile.status === "ready";

  return (
    <TwoColumnScreen
      header={header}
      footer={<ComparisonControls players={[firstPlayer, secondPlayer]} isReady={isReady} />}
      firstColumn={
        <ComparedVideo
          label={t("media.comparison.firstVideo")}
          videos={videos}
          media={first}
          file={firstFile}
          player={firstPlayer}
          onSelect={onSelectFirst}
        />
      }
    >
      <ComparedVideo
        label={t("media.comparison.secondVideo")}
        videos={videos}
        media={second}
        file={secondFile}
        player={secondPlayer}
        onSelect={onSelectSecond}
      />
    </TwoColumnScreen>
  );
}

interface VideoComparisonScreenProps {
  animalId: string;
  /** Starts beside the animal's oldest video or, if it is the oldest, beside the newest. */
  mediaId?: string;
}

export function VideoComparisonScreen({
  animalId,
  mediaId,
}: VideoComparisonScreenProps): ReactNode {
  const animal = useRecord("animals", animalId);
  useAnimalHistory([animalId]);
  const videos = useCacheSelector((cache) => listAnimalVideos(cache, animalId).reverse());
  const [firstId, setFirstId] = useState<string>();
  const [secondId, setSecondId] = useState(mediaId === videos[0]?.id ? undefined : mediaId);
  if (!animal) return <NotFoundScreen />;

  const first = videos.find(({ id }) => id === firstId) ?? videos[0];
  const second = videos.find(({ id }) => id === secondId) ?? videos.at(-1);
  const header = <ScreenHeader title={t("media.comparison.title")} subtitle={animal.name} />;
  if (!first || !second || videos.length < 2) {
    return (
      <Screen header={header}>
        <Notice tone="accent" title={t("media.comparison.needsTwo", { name: animal.name })} />
      </Screen>
    );
  }
  // The key stops and rewinds both players when either video changes.
  return (
    <VideoComparison
      key={`${first.id}:${second.id}`}
      header={header}
      videos={videos}
      first={first}
      second={second}
      onSelectFirst={setFirstId}
      onSelectSecond={setSecondId}
    />
  );
}
