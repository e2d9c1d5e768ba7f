import { formatGuestNames } from "@faunaday/shared/domains/boarding/formatters/guests";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { DiaryEntryRead } from "@faunaday/shared/types/api";
import { useMutation } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import { setStringAsync } from "expo-clipboard";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { buildDeviceFile } from "@/features/media/mediaActions";
import { showError, showSnackbar } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { useWorkspace } from "@/stores/workspace";

interface ShareEntryButtonProps {
  entry: DiaryEntryRead;
  timezone: string;
}

/** Offers to share the entry's text, with its photo if it has one. */
export function ShareEntryButton({ entry, timezone }: ShareEntryButtonProps): ReactNode {
  const { services } = useRuntime();
  const { cache, mediaFiles } = useWorkspace();

  async function shareEntry(): Promise<void> {
    const guestName = formatGuestNames(cache, compact([cache.getRecord("stays", entry.stayId)]));
    const heading = joinDetails(guestName, formatDateTime(entry.at, timezone));
    const text = compact([heading, entry.text]).join("\n");
    const photo = cache.getRecord("media", entry.mediaId);
    if (!photo || photo.deletedAt) {
      if ((await services.shareText(text)) === "copied") showSnackbar(t("common.copied"));
      return;
    }

    const uri = await mediaFiles.fetchUri(photo, "original");
    if (!services.canShareCaption && entry.text) {
      await setStringAsync(text);
      showSnackbar(t("boarding.diary.captionCopied"));
    }
    await services.shareFile(buildDeviceFile(cache, photo, uri), text);
  }

  const sharing = useMutation({
    mutationFn: shareEntry,
    onError: (error) => void showError(error),
  });
  return (
    <IconButton
      icon={Share2}
      label={t("boarding.diary.shareEntry")}
      isDisabled={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
}
