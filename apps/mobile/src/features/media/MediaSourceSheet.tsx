import type { MediaTarget } from "@faunaday/shared/domains/records/actions/media";
import { formatFileSize } from "@faunaday/shared/domains/records/formatters/media";
import { t } from "@faunaday/shared/i18n/translate";
import { MAX_BYTES_BY_KIND } from "@faunaday/shared/offline/uploads/mediaLimits";
import type { LocalFile } from "@faunaday/shared/offline/uploads/UploadQueue";
import Camera from "lucide-react-native/icons/camera";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";

import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import type { MediaSource } from "@/platform/mediaPicking";
import { useWorkspace } from "@/stores/workspace";

import { addFilesToRecord } from "./mediaActions";
import { usePickFiles } from "./usePickFiles";

const SOURCE_ICONS = { camera: Camera, videoCamera: Video, library: Images, files: FolderOpen };
const ALL_SOURCES: readonly MediaSource[] = ["camera", "videoCamera", "library", "files"];
const PHOTO_SOURCES: readonly MediaSource[] = ["camera", "library"];

interface MediaSourceSheetProps extends SheetProps {
  target: MediaTarget;
  isSinglePhoto?: boolean;
  /** Receives at least one file. Without it, the files are added to target at once. */
  onPick?: (files: LocalFile[]) => void;
}

export function MediaSourceSheet({
  target,
  isSinglePhoto,
  onPick,
  ...sheetProps
}: MediaSourceSheetProps): ReactNode {
  const workspace = useWorkspace();
  const pickFiles = usePickFiles();

  async function pickFromSource(source: MediaSource): Promise<void> {
    sheetProps.onClose();
    const files = await pickFiles({ source, target, isSinglePhoto });
    if (!onPick) await addFilesToRecord(workspace, files, target);
    else if (files.length > 0) onPick(files);
  }

  return (
    <BottomSheet
      title={t(isSinglePhoto ? "media.sources.photoTitle" : "media.add")}
      {...sheetProps}
    >
      <ListCard>
        {(isSinglePhoto ? PHOTO_SOURCES : ALL_SOURCES).map((source) => (
          <ListItem
            key={source}
            title={t(`media.sources.${source}`)}
            subtitle={source === "videoCamera" ? t("media.sources.videoDuration") : undefined}
            leading={<IconBadge icon={SOURCE_ICONS[source]} />}
            trailing={null}
            onPress={() => pickFromSource(source)}
          />
        ))}
      </ListCard>
      {!isSinglePhoto && (
        <Text variant="meta" className="text-center">
          {t("media.sources.limits", {
            photoLimit: formatFileSize(MAX_BYTES_BY_KIND.photo),
            videoLimit: formatFileSize(MAX_BYTES_BY_KIND.video),
          })}
        </Text>
      )}
    </BottomSheet>
  );
}
