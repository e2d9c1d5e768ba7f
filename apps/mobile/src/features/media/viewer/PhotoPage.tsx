import { formatMediaName } from "@faunaday/shared/domains/records/formatters/media";
import { t } from "@faunaday/shared/i18n/translate";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Photo } from "@/components/ui/Photo";
import { Spinner } from "@/components/ui/Spinner";
import { useMediaFile } from "@/stores/media";

import { DownloadStatus, FileSummary } from "./FileSummary";
import type { ViewerPageProps } from "./ViewerPage";
import { ZoomableView } from "./ZoomableView";

/** Shows the thumbnail until the original has been drawn over it. */
export function PhotoPage({
  media,
  isActive,
  isSwipeLocked,
  onSwipeLockChange,
}: ViewerPageProps): ReactNode {
  const thumbnail = useMediaFile(media, "thumbnail");
  const original = useMediaFile(media, "original", { isDeferred: !isActive });
  const isPreviewOnly = original.status === "offline" || original.status === "failed";

  if (!thumbnail.uri && !original.uri) {
    return thumbnail.status === "loading" ? (
      <View className="flex-1 justify-center">
        <Spinner size={32} />
      </View>
    ) : (
      <FileSummary media={media}>{isActive && <DownloadStatus file={original} />}</FileSummary>
    );
  }

  return (
    <>
      <ZoomableView isZoomed={isSwipeLocked} onZoomChange={onSwipeLockChange}>
        {thumbnail.uri ? <Photo uri={thumbnail.uri} contentFit="contain" /> : null}
        {isActive && original.uri ? (
          <Photo
            uri={original.uri}
            label={formatMediaName(media)}
            contentFit="contain"
            isZoomable
          />
        ) : null}
      </ZoomableView>
      {isActive && isPreviewOnly && (
        <View className="absolute inset-x-5 bottom-2">
          <Notice tone="neutral" icon={CloudOff} title={t("media.viewer.previewOnly")}>
            {original.status === "failed" && (
              <Button label={t("common.retry")} size="small" onPress={original.retryDownload} />
            )}
          </Notice>
        </View>
      )}
    </>
  );
}
