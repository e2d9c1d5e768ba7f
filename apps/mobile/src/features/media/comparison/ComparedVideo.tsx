import { formatTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { MediaRead } from "@faunaday/shared/types/api";
import { countBy } from "es-toolkit";
import { useEvent } from "expo";
import type { VideoPlayer } from "expo-video";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ChipGroup } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import type { MediaFile } from "@/stores/media";
import { useActiveLocation } from "@/stores/workspace";

import { MediaVideoView } from "../MediaVideoView";
import { useMediaDateFormatter } from "../useMediaDateFormatter";
import { DownloadStatus } from "../viewer/FileSummary";

const FRAME_STYLE = { aspectRatio: 16 / 10 };

interface ComparedVideoProps {
  label: string;
  /** The videos to choose from. */
  videos: readonly MediaRead[];
  media: MediaRead;
  file: MediaFile;
  player: VideoPlayer;
  onSelect: (mediaId: string) => void;
}

export function ComparedVideo({
  label,
  videos,
  media,
  file,
  player,
  onSelect,
}: ComparedVideoProps): ReactNode {
  const { timezone } = useActiveLocation();
  const formatMediaDate = useMediaDateFormatter();
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const countsByDate = countBy(videos, formatMediaDate);
  const options = videos.map((video) => {
    const date = formatMediaDate(video);
    const time = countsByDate[date] !== 1 && formatTime(video.createdAt, timezone);
    return { value: video.id, label: joinDetails(date, time) };
  });

  return (
    <View className="gap-2">
      <ChipGroup label={label} options={options} value={media.id} onChange={onSelect} />
      <View
        className="justify-center overflow-hidden rounded-card bg-surfaceMuted"
        style={FRAME_STYLE}
      >
        {file.uri && status !== "error" ? (
          <MediaVideoView media={media} player={player} />
        ) : (
          <View className="gap-3 px-8">
            <DownloadStatus file={file} />
            {file.status === "ready" && (
              <Text className="text-center">{t("media.viewer.playbackFailed")}</Text>
            )}
            {file.status === "notUploaded" && (
              <Text className="text-center">{t("media.comparison.notUploaded")}</Text>
            )}
          </View>
        )}
      </View>
    </View>
  );
}
