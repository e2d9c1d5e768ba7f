import type { MediaRead } from "@faunaday/shared/types/api";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { showError } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { useWorkspace } from "@/stores/workspace";

import { buildDeviceFile } from "./mediaActions";

/** Downloads the original if the device lacks it, then offers to share it. */
export function useShareMedia(media: MediaRead): UseMutationResult<void, Error, void> {
  const { services } = useRuntime();
  const { cache, mediaFiles } = useWorkspace();
  return useMutation({
    mutationFn: async () => {
      const uri = await mediaFiles.fetchUri(media, "original");
      await services.shareFile(buildDeviceFile(cache, media, uri));
    },
    onError: (error) => void showError(error),
  });
}
