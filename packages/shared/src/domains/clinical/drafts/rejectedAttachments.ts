/** Attachments that arrived after their report was signed or deleted. */
import { getTargetPatch } from "../../../offline/queue/mutation";
import { listUnsentUploads } from "../../../offline/session/uploadLifecycle";
import type { Workspace } from "../../../offline/session/Workspace";
import type { MediaRead } from "../../../types/api";
import { addMedia } from "../../records/actions/media";

export function listRejectedAttachments(workspace: Workspace, visitReportId: string): MediaRead[] {
  const rejectedMedia = workspace.queue.rejectedMutations
    .map(getTargetPatch)
    .filter((patch) => patch.collection === "media" && patch.isCreation)
    .map((patch) => workspace.cache.applyPatches(patch.id, [patch]) as MediaRead);
  const deletedMedia = listUnsentUploads(workspace)
    .map(({ media }) => media)
    .filter((media) => media.deletedAt);
  return [...rejectedMedia, ...deletedMedia].filter(
    (media) => media.visitReportId === visitReportId,
  );
}

/** Queue the creation of toReportId first. Each file gets a new id, as the old one may be in use. */
export async function moveRejectedAttachments(
  workspace: Workspace,
  fromReportId: string,
  toReportId: string,
): Promise<void> {
  const { uploadQueue, mediaFiles } = workspace;
  for (const media of listRejectedAttachments(workspace, fromReportId)) {
    const uri = await mediaFiles.findUri(media, "original");
    if (!uri) continue;
    const file = await uploadQueue.importFile(uri, media);
    await addMedia(workspace, [file], { animalId: media.animalId, visitReportId: toReportId });
    await discardRejectedMedia(workspace, media);
  }
}

export async function discardRejectedAttachments(
  workspace: Workspace,
  visitReportId: string,
): Promise<void> {
  for (const media of listRejectedAttachments(workspace, visitReportId))
    await discardRejectedMedia(workspace, media);
}

async function discardRejectedMedia(
  { queue, uploadQueue }: Workspace,
  media: MediaRead,
): Promise<void> {
  const creation = queue.rejectedMutations.find(
    (mutation) => getTargetPatch(mutation).id === media.id,
  );
  if (creation) await queue.discardRejected(creation);
  await uploadQueue.discardUpload(media);
}
