import type { z } from "zod";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCreationPatch,
  buildDeleteMutation,
  buildPatch,
} from "../../../offline/queue/mutationBuilders";
import { getMediaKind } from "../../../offline/uploads/mediaLimits";
import { getCurrentInstant } from "../../../time/time";
import type { MediaRead } from "../../../types/api";
import type { RequestBody } from "../../../types/records";
import type { localFileSchema } from "../schemas/media";

/** A file that the UploadQueue has copied to durable storage. Its id becomes the media's id. */
export type LocalFile = z.infer<typeof localFileSchema>;

export type MediaTarget = Pick<MediaRead, "animalId"> &
  Partial<Pick<MediaRead, "appointmentId" | "stayId" | "visitReportId" | "tag" | "pairId">>;

export function buildMediaCreation(file: LocalFile, target: MediaTarget): Mutation {
  const fields = {
    ...file,
    animalId: target.animalId,
    appointmentId: target.appointmentId ?? null,
    stayId: target.stayId ?? null,
    visitReportId: target.visitReportId ?? null,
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

/** Queueing it also cancels the file's upload. */
export function buildMediaDeletion(cache: RecordCache, media: MediaRead): Mutation {
  const isProfilePhoto = cache.getRecord("animals", media.animalId)?.profileMediaId === media.id;
  return buildDeleteMutation(
    "media",
    media.id,
    isProfilePhoto ? [buildPatch("animals", media.animalId, { profileMediaId: null })] : [],
  );
}
