/** Keeps the UploadQueue and the stored files consistent with the media records. */
import type { Workspace } from "./Workspace";
import { reportFailedUpload } from "../../api/media";
import { logLocalError } from "../../logging/logger";
import { DAY_MS } from "../../time/time";
import type { RecordPatch } from "../../types/records";
import { isUnacknowledged, type QueuedMutation } from "../queue/mutation";
import type { QueuedUpload } from "../uploads/UploadQueue";
import type { MediaUpload } from "../uploads/UploadSender";

/** The retention period of an imported file that has no media record. */
export const UNUSED_FILE_LIFETIME_MS = 30 * DAY_MS;

function listPatches(mutations: readonly QueuedMutation[], mediaId: string): RecordPatch[] {
  return mutations.flatMap(({ recordPatches }) => recordPatches.filter(({ id }) => id === mediaId));
}

/** Omits a file whose creation mutation is unacknowledged, so that it is not counted twice. */
export function listUnsentUploads({ uploadQueue, cache, queue }: Workspace): MediaUpload[] {
  const unacknowledgedMutations = queue.mutations.filter(isUnacknowledged);
  return uploadQueue.uploads.flatMap((upload) => {
    const media = cache.getRecord("media", upload.id);
    if (!media || media.uploadState === "uploaded" || upload.isAcknowledged) return [];
    const isCreationUnacknowledged = listPatches(unacknowledgedMutations, upload.id).some(
      (patch) => patch.isCreation,
    );
    return isCreationUnacknowledged ? [] : { upload, media };
  });
}

export async function cancelDeletedUploads({
  uploadQueue,
  uploadSender,
  queue,
}: Workspace): Promise<void> {
  for (const upload of uploadQueue.uploads) {
    if (listPatches(queue.mutations, upload.id).some((patch) => patch.fields.deletedAt)) {
      uploadSender.abortUpload(upload.id);
      await uploadQueue.discardUpload(upload);
    }
  }
}

/** Call it after a successful sync, when a cache miss means that the record does not exist. */
export async function reconcileUploads(workspace: Workspace): Promise<void> {
  for (const upload of workspace.uploadQueue.uploads) {
    if (listPatches(workspace.queue.mutations, upload.id).length === 0)
      await reconcileUpload(workspace, upload);
  }
}

async function reconcileUpload(
  { uploadQueue, cache, http }: Workspace,
  upload: QueuedUpload,
): Promise<void> {
  const media = cache.getRecord("media", upload.id);
  if (!media) {
    if (Date.now() - upload.importedAtMs > UNUSED_FILE_LIFETIME_MS)
      await uploadQueue.discardUpload(upload);
  } else if (media.uploadState === "uploaded") {
    await uploadQueue.removeUpload(upload.id);
  } else if (media.deletedAt && !upload.rejectionCode) {
    // Another device deleted the record. This is the file's only copy, so it is retained.
    await uploadQueue.recordOutcome(upload.id, { rejectionCode: "record_deleted" });
  } else if (upload.rejectionCode && media.uploadState === "pending" && !media.deletedAt) {
    // Other devices show the file as pending until this succeeds, so the next sync repeats it.
    await reportFailedUpload(http, upload.id).catch((error: unknown) =>
      logLocalError("Reporting a failed upload failed", error),
    );
  }
}

/** Whether the server has confirmed the media's deletion, and no upload references its file. */
export function isMediaObsolete(
  { uploadQueue, cache, queue }: Workspace,
  mediaId: string,
): boolean {
  return (
    Boolean(cache.getRecord("media", mediaId)?.deletedAt) &&
    listPatches(queue.mutations, mediaId).length === 0 &&
    !uploadQueue.findUpload(mediaId)
  );
}
