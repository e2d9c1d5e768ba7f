import type { DiaryEntryValues } from "@faunaday/shared/domains/boarding/schemas/diaryEntry";
import type { MediaTarget } from "@faunaday/shared/domains/records/actions/media";
import { t } from "@faunaday/shared/i18n/translate";
import type { LocalFile } from "@faunaday/shared/offline/uploads/UploadQueue";
import Camera from "lucide-react-native/icons/camera";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LocalFileThumbnail } from "@/features/media/LocalFileThumbnail";
import { MediaSourceSheet } from "@/features/media/MediaSourceSheet";
import { MediaThumbnail } from "@/features/media/MediaThumbnail";
import { useRecord } from "@/stores/records";

const PREVIEW_SIZE = 112;

interface DiaryPhotoFieldProps {
  form: SchemaForm<DiaryEntryValues, DiaryEntryValues>;
  target: MediaTarget;
}

export function DiaryPhotoField({ form, target }: DiaryPhotoFieldProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const [mediaId, pickedPhoto] = useWatch({
    control: form.control,
    name: ["mediaId", "pickedPhoto"],
  });
  const savedPhoto = useRecord("media", mediaId);
  const hasPhoto = pickedPhoto !== null || savedPhoto?.deletedAt === null;

  function replacePhoto(photo: LocalFile | null): void {
    form.setValue("pickedPhoto", photo, { shouldDirty: true });
    form.setValue("mediaId", null, { shouldDirty: true });
    form.clearErrors("text");
  }

  return (
    <>
      {hasPhoto ? (
        <Card className="flex-row items-center justify-between">
          {pickedPhoto ? (
            <LocalFileThumbnail file={pickedPhoto} size={PREVIEW_SIZE} />
          ) : (
            <MediaThumbnail mediaId={mediaId} size={PREVIEW_SIZE} />
          )}
          <Button
            label={t("boarding.diary.removePhoto")}
            icon={Trash}
            size="small"
            variant="secondary"
            className="shrink"
            onPress={() => replacePhoto(null)}
          />
        </Card>
      ) : (
        <Button
          label={t("boarding.diary.addPhoto")}
          icon={Camera}
          variant="secondary"
          onPress={() => setIsPicking(true)}
        />
      )}
      <MediaSourceSheet
        isOpen={isPicking}
        isSinglePhoto
        target={target}
        onClose={() => setIsPicking(false)}
        onPick={([photo = null]) => replacePhoto(photo)}
      />
    </>
  );
}
