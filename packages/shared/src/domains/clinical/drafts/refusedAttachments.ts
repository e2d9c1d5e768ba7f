/** Attachments that arrived after their report was signed or deleted. */
import { getTargetPatch } from "../../../offline/queue/mutation";
import type { Workspace } from "../../../offline/session/Workspace";
import { listUnsentUploads } from "../../../offline/uploads/uploadLifecycle";
import type { MediaRead } from "../../../types/api";

export function listRefusedAttachments(workspace: Workspace, visitReportId: string): MediaRead[] {
  const refusedMedia = workspace.queue.rejectedMutations
    .map(getTargetPatch)
    .filter((patch) => patch.collection === "media" && patch.isCreation)
    .map((patch) => workspace.cache.applyPatches(patch.id, [patch]) as MediaRead);
  const deletedMedia = listUnsentUploads(workspace)
    .map(({ media }) => media)
    .filter((media) => media.deletedAt);
  return [...refusedMedia, ...deletedMedia].filter(
    (media) => media.visitReportId === visitReportId,
  );
}

/** Queue the creation of toReportId first. Each file gets a new id, as the old one may be in use. */
export async function moveRefusedAttachments(
  workspace: Workspace,
  fromReportId: string,
  toReportId: string,
): Promise<void> {
  const { uploadQueue, mediaFiles } = workspace;
  for (const media of listRefusedAttachments(workspace, fromReportId)) {
    const uri = await mediaFiles.findUri(media, "original");
    if (!uri) continue;
    const file = await uploadQueue.importFile(uri, media);
    await workspace.addMedia([file], { animalId: media.animalId, visitReportId: toReportId });
    await discardRefusedMedia(workspace, media);
  }
}

export async function discardRefusedAttachments(
  workspace: Workspace,
  visitReportId: string,
): Promise<void> {
  for (const media of listRefusedAttachments(workspace, visitReportId))
    await discardRefusedMedia(workspace, media);
}

async function discardRefusedMedia(
  { queue, uploadQueue }: Workspace,
  media: MediaRead,
): Promise<void> {
  const creation = queue.rejectedMutations.find(
    (mutation) => getTargetPatch(mutation).id === media.id,
  );
  if (creation) await queue.discardRejected(creation);
  await uploadQueue.discardUpload(media);
}
