import { t } from "@faunaday/shared/i18n/translate";
import type { LocalFile } from "@faunaday/shared/offline/uploads/UploadQueue";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Photo } from "@/components/ui/Photo";
import { useMediaFile } from "@/stores/media";

/** Previews a picked photo in a form, before it has a media record. */
export function LocalFileThumbnail({
  file,
  size = 56,
}: {
  file: LocalFile;
  size?: number;
}): ReactNode {
  const { uri } = useMediaFile({ ...file, uploadState: "pending" }, "thumbnail");
  return (
    <View
      className="overflow-hidden rounded-tile bg-surfaceMuted"
      style={{ width: size, height: size }}
    >
      {uri ? <Photo uri={uri} label={file.fileName ?? t("media.kinds.photo")} /> : null}
    </View>
  );
}
