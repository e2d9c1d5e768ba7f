import { formatFileSize, formatMediaName } from "@faunaday/shared/domains/records/formatters/media";
import { hasOtherVideo } from "@faunaday/shared/domains/records/selectors/media";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { MediaRead } from "@faunaday/shared/types/api";
import { sortBy } from "es-toolkit";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { View } from "react-native";

import { BadgeRow } from "@/components/ui/Badge";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListItem } from "@/components/ui/ListItem";
import { TextButton } from "@/components/ui/TextButton";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { confirmMediaDeletion } from "./mediaActions";
import { MediaPreview } from "./MediaPreview";
import { openMediaViewer, openVideoComparison } from "./navigation";
import { UploadBadge } from "./UploadBadge";
import { useMediaDateFormatter } from "./useMediaDateFormatter";
import { useUploadStatus } from "./useUploadStatus";

interface AttachmentItemProps {
  media: MediaRead;
  isReadOnly?: boolean;
}

export function AttachmentItem({ media, isReadOnly }: AttachmentItemProps): ReactNode {
  const workspace = useWorkspace();
  const status = useUploadStatus(media);
  const name = formatMediaName(media);
  const formatMediaDate = useMediaDateFormatter();
  const isComparable = useCacheSelector((cache) => hasOtherVideo(cache, media));
  const actions = (
    <>
      {isComparable && (
        <TextButton
          label={t("media.comparison.action")}
          accessibilityLabel={t("media.comparison.actionFor", { name })}
          onPress={() => openVideoComparison(media)}
        />
      )}
      {status?.retryUpload && (
        <IconButton
          icon={RefreshCw}
          tone="accent"
          label={t("media.retryUpload", { name })}
          onPress={status.retryUpload}
        />
      )}
      {!isReadOnly && !isComparable && (
        <IconButton
          icon={Trash}
          tone="neutral"
          label={t("media.deletion.label", { name })}
          onPress={() => confirmMediaDeletion(workspace, media)}
        />
      )}
    </>
  );

  return (
    <ListItem
      title={name}
      subtitle={joinDetails(
        media.kind === "video" && formatMediaDate(media),
        formatFileSize(media.sizeBytes),
      )}
      leading={
        <View className="h-11 w-11 overflow-hidden rounded-tile">
          <MediaPreview media={media} />
        </View>
      }
      action={!isReadOnly || isComparable || status?.retryUpload ? actions : undefined}
      onPress={() => openMediaViewer(media.id)}
    >
      {status && (
        <BadgeRow>
          <UploadBadge status={status} />
        </BadgeRow>
      )}
    </ListItem>
  );
}

interface AttachmentListProps {
  media: readonly MediaRead[];
  /** Hides Delete. A failed upload can still be retried. */
  isReadOnly?: boolean;
}

/** Oldest first. Renders nothing when media is empty. */
export function AttachmentList({ media, isReadOnly }: AttachmentListProps): ReactNode {
  if (media.length === 0) return null;
  return (
    <ListCard>
      {sortBy(media, [({ createdAt }) => Date.parse(createdAt), "id"]).map((attachment) => (
        <AttachmentItem key={attachment.id} media={attachment} isReadOnly={isReadOnly} />
      ))}
    </ListCard>
  );
}
