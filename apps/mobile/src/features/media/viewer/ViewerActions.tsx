import {
  hasOtherVideo,
  isAttachedToSignedReport,
} from "@faunaday/shared/domains/records/selectors/media";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { AnimalRead, MediaRead } from "@faunaday/shared/types/api";
import type { LucideIcon } from "lucide-react-native";
import Columns2 from "lucide-react-native/icons/columns-2";
import PawPrint from "lucide-react-native/icons/paw-print";
import ShareIcon from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAccess } from "@/stores/access";
import { reportOutcome } from "@/stores/feedback";
import { useMediaFile } from "@/stores/media";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";
import { contentWidth } from "@/theme/tokens";

import { PhotoTagControl } from "./PhotoTagControl";
import { confirmMediaDeletion } from "../mediaActions";
import { openVideoComparison } from "../navigation";
import { useShareMedia } from "../useShareMedia";
import { useUploadStatus } from "../useUploadStatus";

interface ViewerActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

function ViewerAction({ icon, label, onPress, isLoading }: ViewerActionProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isLoading}
      className="min-h-14 min-w-20 shrink items-center justify-center gap-1 rounded-tile px-2"
      onPress={() => onPress()}
    >
      {isLoading ? <Spinner color="heading" size={22} /> : <Icon icon={icon} size={22} />}
      <Text variant="badge" maxFontSizeMultiplier={1.3} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

function ProfilePhotoAction({
  media,
  animal,
}: {
  media: MediaRead;
  animal: AnimalRead;
}): ReactNode {
  const workspace = useWorkspace();
  const isProfilePhoto = animal.profileMediaId === media.id;

  function toggleProfilePhoto(): void {
    const mutation = buildUpdateMutation("animals", animal, {
      profileMediaId: isProfilePhoto ? null : media.id,
    });
    void reportOutcome(
      workspace.saveMutations(mutation),
      t(isProfilePhoto ? "media.viewer.profilePhotoRemoved" : "media.viewer.profilePhotoSet"),
    );
  }

  return (
    <ViewerAction
      icon={PawPrint}
      label={t(
        isProfilePhoto ? "media.viewer.removeProfilePhoto" : "media.viewer.useAsProfilePhoto",
      )}
      onPress={toggleProfilePhoto}
    />
  );
}

export function ViewerActions({ media }: { media: MediaRead }): ReactNode {
  const workspace = useWorkspace();
  const animal = useRecord("animals", media.animalId);
  const isReadOnly = useCacheSelector((cache) => isAttachedToSignedReport(cache, media));
  const status = useUploadStatus(media);
  const file = useMediaFile(media, "original", { isDeferred: true });
  const share = useShareMedia(media);
  const isComparable = useCacheSelector((cache) => hasOtherVideo(cache, media));
  const canRetag =
    useAccess().grooming &&
    media.kind === "photo" &&
    !media.visitReportId &&
    !media.planId &&
    !media.sessionId &&
    !media.stayId &&
    !animal?.deletedAt;

  return (
    <View className="w-full gap-2 self-center px-5 py-2" style={{ maxWidth: contentWidth.form }}>
      {status && (
        <Notice
          tone={status.tone}
          icon={status.icon}
          title={status.label}
          message={status.explanation}
        >
          {status.progress !== undefined && (
            <ProgressBar label={status.label} progress={status.progress} />
          )}
          {status.retryUpload && (
            <Button label={t("common.retry")} size="small" onPress={status.retryUpload} />
          )}
        </Notice>
      )}
      {canRetag && <PhotoTagControl photo={media} />}
      <View className="flex-row justify-around">
        {file.status !== "notUploaded" && (
          <ViewerAction
            icon={ShareIcon}
            label={t("common.share")}
            isLoading={share.isPending}
            onPress={share.mutate}
          />
        )}
        {media.kind === "photo" && animal && !animal.deletedAt && (
          <ProfilePhotoAction media={media} animal={animal} />
        )}
        {isComparable && (
          <ViewerAction
            icon={Columns2}
            label={t("media.comparison.action")}
            onPress={() => openVideoComparison(media)}
          />
        )}
        {!isReadOnly && !animal?.deletedAt && (
          <ViewerAction
            icon={Trash}
            label={t("common.delete")}
            onPress={() => confirmMediaDeletion(workspace, media)}
          />
        )}
      </View>
    </View>
  );
}
