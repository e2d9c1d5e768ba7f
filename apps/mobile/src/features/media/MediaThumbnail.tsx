import type { ReactNode } from "react";
import { View } from "react-native";

import { useRecord } from "@/stores/records";

import { MediaTile } from "./MediaTile";

const MIN_LABELLED_SIZE = 96;

/** A pressable thumbnail. Renders nothing for media that is deleted or not cached. */
export function MediaThumbnail({
  mediaId,
  size = 56,
}: {
  mediaId: string | null | undefined;
  size?: number;
}): ReactNode {
  const media = useRecord("media", mediaId);
  if (!media || media.deletedAt) return null;
  return (
    <View className="overflow-hidden rounded-tile" style={{ width: size, height: size }}>
      <MediaTile media={media} isCompact={size < MIN_LABELLED_SIZE} />
    </View>
  );
}
