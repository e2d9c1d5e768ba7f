import { formatFileSize, formatMediaName } from "@faunaday/shared/domains/records/formatters/media";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { hasUploadFailed } from "@faunaday/shared/offline/uploads/UploadQueue";
import type { MediaUpload } from "@faunaday/shared/offline/uploads/UploadSender";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { confirmMediaDeletion } from "./mediaActions";
import { MediaPreview } from "./MediaPreview";
import { UploadBadge } from "./UploadBadge";
import { useShareMedia } from "./useShareMedia";
import { useUploadStatus } from "./useUploadStatus";

/** An unsent file in the sync sheet. A failed one can be shared, as it may be the only copy. */
export function UploadCard({ upload, media }: MediaUpload): ReactNode {
  const workspace = useWorkspace();
  const animal = useRecord("animals", media.animalId);
  const status = useUploadStatus(media);
  const share = useShareMedia(media);
  if (!status) return null;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 overflow-hidden rounded-tile">
          <MediaPreview media={media} />
        </View>
        <View className="flex-1">
          <Text variant="title" numberOfLines={2}>
            {formatMediaName(media)}
          </Text>
          <Text variant="secondary">
            {joinDetails(animal?.name, formatFileSize(media.sizeBytes))}
          </Text>
        </View>
        <UploadBadge status={status} />
      </View>
      {status.progress !== undefined && (
        <ProgressBar label={status.label} progress={status.progress} />
      )}
      {hasUploadFailed(upload) && status.explanation ? (
        <>
          <Notice tone="danger" title={status.explanation} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t("common.delete")}
              size="small"
              variant="secondary"
              className="grow"
              onPress={() => confirmMediaDeletion(workspace, media)}
            />
            <Button
              label={t("common.share")}
              size="small"
              variant="secondary"
              className="grow"
              onPress={share.mutate}
            />
            {status.retryUpload && (
              <Button
                label={t("common.retry")}
                size="small"
                className="grow"
                onPress={status.retryUpload}
              />
            )}
          </View>
        </>
      ) : null}
    </Card>
  );
}
