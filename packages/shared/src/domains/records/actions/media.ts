import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCreationPatch,
  buildDeleteMutation,
  buildPatch,
} from "../../../offline/queue/mutationBuilders";
import type { Workspace } from "../../../offline/session/Workspace";
import { getMediaKind } from "../../../offline/uploads/mediaLimits";
import type { LocalFile } from "../../../offline/uploads/UploadQueue";
import { getCurrentInstant } from "../../../time/time";
import type { MediaRead } from "../../../types/api";
import type { RequestBody } from "../../../types/records";

export type MediaTarget = Pick<MediaRead, "animalId"> &
  Partial<
    Pick<
      MediaRead,
      "appointmentId" | "stayId" | "visitReportId" | "planId" | "sessionId" | "tag" | "pairId"
    >
  >;

export function buildMediaCreation(file: LocalFile, target: MediaTarget): Mutation {
  const fields = {
    ...file,
    animalId: target.animalId,
    appointmentId: target.appointmentId ?? null,
    stayId: target.stayId ?? null,
    visitReportId: target.visitReportId ?? null,
    planId: target.planId ?? null,
    sessionId: target.sessionId ?? null,
    tag: target.tag ?? "none",
    pairId: target.pairId ?? null,
  };
  const body: RequestBody<"/media/pending", "post"> = {
    ...fields,
    occurredAt: getCurrentInstant(),
  };
  return {
    request: { method: "POST", path: "/media/pending", body },
    recordPatches: [
      buildCreationPatch("media", {
        ...fields,
        kind: getMediaKind(file.mimeType),
        path: "",
        uploadState: "pending",
      }),
    ],
  };
}

/** Queues a pending record for each file that has not expired, and returns the records' ids. */
export async function addMedia(
  workspace: Workspace,
  files: readonly LocalFile[],
  target: MediaTarget,
): Promise<string[]> {
  const storedFiles = files.filter((file) => workspace.uploadQueue.findUpload(file.id));
  await workspace.saveMutations(...storedFiles.map((file) => buildMediaCreation(file, target)));
  return storedFiles.map((file) => file.id);
}

/** Queueing it also cancels the file's upload. */
export function buildMediaDeletion(cache: RecordCache, media: MediaRead): Mutation {
  const isProfilePhoto = cache.getRecord("animals", media.animalId)?.profileMediaId === media.id;
  return buildDeleteMutation(
    "media",
    media.id,
    isProfilePhoto ? [buildPatch("animals", media.animalId, { profileMediaId: null })] : [],
  );
}
