import { formatMediaName } from "@faunaday/shared/domains/records/formatters/media";
import type { MediaRead } from "@faunaday/shared/types/api";
import { VideoView, type VideoPlayer } from "expo-video";
import type { ReactNode } from "react";

const VIDEO_STYLE = { width: "100%", height: "100%" } as const;

interface MediaVideoViewProps {
  media: MediaRead;
  player: VideoPlayer;
}

/** Fills its parent. */
export function MediaVideoView({ media, player }: MediaVideoViewProps): ReactNode {
  // Android's default SurfaceView ignores a parent's transform and rounded corners.
  return (
    <VideoView
      player={player}
      aria-label={formatMediaName(media)}
      contentFit="contain"
      surfaceType="textureView"
      playsInline
      style={VIDEO_STYLE}
    />
  );
}
