import { NetworkError } from "@faunaday/shared/http/errors";
import { createStallTimeout } from "@faunaday/shared/http/stallTimeout";
import type { AuthorisedRequest } from "@faunaday/shared/offline/Workspace";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { DownloadRequest } from "../PlatformServices";

/** Streams to disk, so that a large file is never held in memory. */
export async function downloadFile(
  { url, headers }: AuthorisedRequest,
  destination: File,
): Promise<void> {
  const timeout = createStallTimeout();
  try {
    await File.downloadFileAsync(url, destination, {
      headers,
      idempotent: true,
      signal: timeout.signal,
      onProgress: timeout.reportProgress,
    });
  } catch (error) {
    // Android writes straight to the destination, so a failure can leave part of the file.
    if (destination.exists) destination.delete();
    throw new NetworkError("Download failed", { cause: error });
  } finally {
    timeout.clearTimer();
  }
}

export async function shareDownload(request: DownloadRequest): Promise<void> {
  const file = new File(Paths.cache, request.fileName);
  await downloadFile(request, file);
  await shareAsync(file.uri, { mimeType: request.mimeType });
}
