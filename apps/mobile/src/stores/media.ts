import { listUnsentUploads } from "@faunaday/shared/offline/session/uploadLifecycle";
import type { MediaVariant } from "@faunaday/shared/offline/uploads/MediaFiles";
import type { MediaUpload } from "@faunaday/shared/offline/uploads/UploadSender";
import type { MediaRead } from "@faunaday/shared/types/api";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useStore } from "zustand";

import { useWorkspaceSelector } from "./records";
import { useIsOffline, useWorkspace } from "./workspace";

export interface MediaFile {
  uri?: string;
  /** "deferred": the file is downloadable, but isDeferred is true. */
  status: "ready" | "loading" | "deferred" | "notUploaded" | "offline" | "failed";
  /** The download progress of the original variant, from 0 to 1. */
  progress: number;
  retryDownload: () => void;
}

/** Resolves a local URI, with a download if needed. Android drops the headers of image requests. */
export function useMediaFile(
  media: Pick<MediaRead, "id" | "mimeType" | "uploadState">,
  variant: MediaVariant,
  { isDeferred = false } = {},
): MediaFile {
  const { mediaFiles } = useWorkspace();
  const isOffline = useIsOffline();
  const [progress, setProgress] = useState(0);
  const uriRevision = useStore(mediaFiles.state, (state) => state.uriRevision);
  const isUploaded = media.uploadState === "uploaded";

  const lookup = useQuery({
    queryKey: ["mediaLookup", media.id, variant, uriRevision],
    queryFn: async () => (await mediaFiles.findUri(media, variant)) ?? null,
    // Retains the previous URI during a refetch.
    placeholderData: (previousUri, previousQuery) =>
      previousQuery?.queryKey[1] === media.id ? previousUri : undefined,
  });
  const download = useQuery({
    queryKey: ["mediaDownload", media.id, variant],
    queryFn: () =>
      mediaFiles.fetchUri(media, variant, variant === "original" ? setProgress : undefined),
    enabled: !lookup.isPending && !lookup.data && isUploaded && !isOffline && !isDeferred,
  });
  const uri = lookup.data ?? download.data;

  function getStatus(): MediaFile["status"] {
    if (uri) return "ready";
    if (lookup.isPending || download.isFetching) return "loading";
    if (!isUploaded) return "notUploaded";
    if (isOffline) return "offline";
    if (isDeferred) return "deferred";
    return download.isError ? "failed" : "loading";
  }

  return { uri, status: getStatus(), progress, retryDownload: () => void download.refetch() };
}

export function useUnsentUploads(): MediaUpload[] {
  return useWorkspaceSelector(listUnsentUploads);
}
