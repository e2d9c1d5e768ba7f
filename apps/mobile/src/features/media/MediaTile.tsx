import { formatMediaName } from "@faunaday/shared/domains/records/formatters/media";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { MediaRead } from "@faunaday/shared/types/api";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

import { MediaPreview } from "./MediaPreview";
import { openMediaViewer } from "./navigation";
import { UploadBadge } from "./UploadBadge";
import { useMediaDateFormatter } from "./useMediaDateFormatter";
import { useUploadStatus } from "./useUploadStatus";

interface MediaTileProps {
  media: MediaRead;
  /** For a tile that is too small for text. Its upload is retried from the viewer. */
  isCompact?: boolean;
}

/** Fills its parent, shows the upload's state, and opens the viewer. */
export function MediaTile({ media, isCompact }: MediaTileProps): ReactNode {
  const status = useUploadStatus(media);
  const name = formatMediaName(media);
  const formatMediaDate = useMediaDateFormatter();
  const videoDate = media.kind === "video" ? formatMediaDate(media) : undefined;
  return (
    <View className="flex-1">
      <Touchable
        aria-label={joinDetails(name, videoDate, status?.label)}
        className="flex-1"
        onPress={() => openMediaViewer(media.id)}
      >
        <MediaPreview media={media}>
          {!isCompact && (
            <Text
              variant="badge"
              color="accentText"
              numberOfLines={status ? 1 : 2}
              maxFontSizeMultiplier={1.3}
              className={`max-w-full text-center ${status ? "mb-6" : "mb-0"}`}
            >
              {name}
            </Text>
          )}
        </MediaPreview>
        {videoDate !== undefined && !isCompact && (
          <View className="absolute left-1.5 top-1.5">
            <Badge label={videoDate} />
          </View>
        )}
        {status && (
          <View className="absolute inset-x-1.5 bottom-1.5 items-start">
            {isCompact ? (
              <IconBadge icon={status.icon} tone={status.tone} size={22} />
            ) : (
              <UploadBadge status={status} />
            )}
          </View>
        )}
      </Touchable>
      {!isCompact && status?.retryUpload && (
        <Touchable
          aria-label={t("media.retryUpload", { name })}
          className="absolute right-0 top-0 h-11 w-11 items-center justify-center"
          onPress={status.retryUpload}
        >
          <IconBadge icon={RefreshCw} tone="danger" size={32} />
        </Touchable>
      )}
    </View>
  );
}
