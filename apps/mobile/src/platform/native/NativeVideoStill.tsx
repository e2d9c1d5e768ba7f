import { logError } from "@faunaday/shared/logging/logger";
import { Image } from "expo-image";
import { createVideoPlayer, type VideoThumbnail } from "expo-video";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

const MAX_SIZE = { maxWidth: 640, maxHeight: 640 };

/** Releases its player at once, because a phone has few video decoders. */
async function createStill(uri: string): Promise<VideoThumbnail | undefined> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const [still] = await player.generateThumbnailsAsync([0], MAX_SIZE);
    return still;
  } finally {
    player.release();
  }
}

export function NativeVideoStill({ uri }: { uri: string }): ReactNode {
  const [still, setStill] = useState<VideoThumbnail>();
  useEffect(() => {
    createStill(uri)
      .then(setStill)
      .catch((error: unknown) => logError("Creating a video still failed", error));
  }, [uri]);
  return still ? <Image source={still} accessible={false} style={StyleSheet.absoluteFill} /> : null;
}
