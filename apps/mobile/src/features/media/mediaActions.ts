import {
  addMedia,
  buildMediaDeletion,
  type MediaTarget,
} from "@faunaday/shared/domains/records/actions/media";
import { formatFileName, formatMediaName } from "@faunaday/shared/domains/records/formatters/media";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import type { LocalFile } from "@faunaday/shared/offline/uploads/UploadQueue";
import type { MediaRead } from "@faunaday/shared/types/api";

import type { DeviceFile } from "@/platform/PlatformServices";
import { confirmAction, reportOutcome } from "@/stores/feedback";

export async function addFilesToRecord(
  workspace: Workspace,
  files: readonly LocalFile[],
  target: MediaTarget,
): Promise<void> {
  if (files.length === 0) return;
  const name = workspace.cache.getRecord("animals", target.animalId)?.name ?? "";
  await reportOutcome(
    addMedia(workspace, files, target),
    t("media.added", { count: files.length, name }),
  );
}

export async function confirmMediaDeletion(workspace: Workspace, media: MediaRead): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t("media.deletion.title"),
    message: t("media.deletion.message", { name: formatMediaName(media) }),
    confirmLabel: t("media.deletion.confirm"),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const deletion = media.deletedAt
    ? workspace.uploadQueue.discardUpload(media)
    : workspace.saveMutations(buildMediaDeletion(workspace.cache, media));
  await reportOutcome(deletion, t("media.deletion.done"));
}

/** A file from the camera is named after its animal: "Biscuit After photo.jpg". */
export function buildDeviceFile(cache: RecordCache, media: MediaRead, uri: string): DeviceFile {
  const animalName = cache.getRecord("animals", media.animalId)?.name ?? "";
  const name = media.fileName ?? `${animalName} ${formatMediaName(media)}`;
  return { uri, fileName: formatFileName(name, media.mimeType), mimeType: media.mimeType };
}
