import { t } from "@faunaday/shared/i18n/translate";
import type { MediaRead } from "@faunaday/shared/types/api";
import { useEvent } from "expo";
import { useVideoPlayer } from "expo-video";
import Play from "lucide-react-native/icons/play";
import { useEffect, useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useMediaFile } from "@/stores/media";

import { DownloadStatus, FileSummary } from "./FileSummary";
import type { ViewerPageProps } from "./ViewerPage";
import { MediaVideoView } from "../MediaVideoView";

function VideoPlayback({ media, uri }: { media: MediaRead; uri: string }): ReactNode {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, "statusChange", { status: player.status });

  // In a browser, play() does nothing until the view is mounted.
  useEffect(() => player.play(), [player]);

  if (status === "error") {
    return (
      <FileSummary media={media}>
        <Text className="text-center">{t("media.viewer.playbackFailed")}</Text>
      </FileSummary>
    );
  }
  return <MediaVideoView media={media} player={player} />;
}

/** A video can be 200 MB, so it is downloaded only when the user presses Play. */
export function VideoPage({ media, onSwipeLockChange }: ViewerPageProps): ReactNode {
  const [isRequested, setIsRequested] = useState(false);
  const file = useMediaFile(media, "original", { isDeferred: !isRequested });

  function startPlayback(): void {
    setIsRequested(true);
    onSwipeLockChange(true);
  }

  if (isRequested && file.uri) return <VideoPlayback media={media} uri={file.uri} />;
  const canPlay = file.status === "ready" || file.status === "deferred";
  return (
    <FileSummary media={media} onPressStill={canPlay ? startPlayback : undefined}>
      {canPlay ? (
        <Button label={t("media.viewer.play")} icon={Play} onPress={startPlayback} />
      ) : (
        <DownloadStatus file={file} />
      )}
    </FileSummary>
  );
}
