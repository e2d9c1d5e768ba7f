import { formatFileSize, formatMediaName } from "@faunaday/shared/domains/records/formatters/media";
import { t } from "@faunaday/shared/i18n/translate";
import type { MediaRead } from "@faunaday/shared/types/api";
import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import type { MediaFile } from "@/stores/media";

import { getMediaKindIcon, MediaPreview } from "../MediaPreview";

/** The placeholder of a file that is not displayed. children hold the reason or an action. */
export function FileSummary({
  media,
  onPressStill,
  children,
}: PropsWithChildren<{ media: MediaRead; onPressStill?: () => void }>): ReactNode {
  return (
    <View className="flex-1 items-center justify-center gap-4 px-8">
      {media.kind === "video" ? (
        // Not focusable, because children hold a button with the same action.
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="h-40 w-64 overflow-hidden rounded-card"
          onPress={onPressStill}
        >
          <MediaPreview media={media} />
        </Pressable>
      ) : (
        <IconBadge icon={getMediaKindIcon(media.kind)} size={88} />
      )}
      <View className="max-w-full gap-1">
        <Text variant="header" numberOfLines={3} className="text-center">
          {formatMediaName(media)}
        </Text>
        <Text variant="secondary" className="text-center">
          {formatFileSize(media.sizeBytes)}
        </Text>
      </View>
      <View className="min-h-24 w-full max-w-64 gap-3">{children}</View>
    </View>
  );
}

export function DownloadStatus({ file }: { file: MediaFile }): ReactNode {
  switch (file.status) {
    case "loading":
      return <ProgressBar label={t("media.viewer.downloading")} progress={file.progress} />;
    case "offline":
      return <Text className="text-center">{t("media.viewer.needsConnection")}</Text>;
    case "failed":
      return (
        <>
          <Text className="text-center">{t("media.viewer.downloadFailed")}</Text>
          <Button label={t("common.retry")} variant="secondary" onPress={file.retryDownload} />
        </>
      );
    default:
      return null;
  }
}
