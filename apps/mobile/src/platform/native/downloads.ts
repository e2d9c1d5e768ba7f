import { NetworkError } from "@faunaday/shared/http/errors";
import { createStallTimeout } from "@faunaday/shared/http/stallTimeout";
import type {
  ProgressListener,
  AuthorisedRequest,
} from "@faunaday/shared/offline/storage/FileStore";
import { File } from "expo-file-system";

/** Streams to disk, so that a large file is never held in memory. */
export async function downloadFile(
  { url, headers }: AuthorisedRequest,
  destination: File,
  onProgress?: ProgressListener,
): Promise<void> {
  const timeout = createStallTimeout();
  try {
    await File.downloadFileAsync(url, destination, {
      headers,
      idempotent: true,
      signal: timeout.signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        timeout.reportProgress();
        if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
      },
    });
  } catch (error) {
    // Android writes straight to the destination, so a failure can leave part of the file.
    if (destination.exists) destination.delete();
    throw new NetworkError("Download failed", { cause: error });
  } finally {
    timeout.clearTimer();
  }
}
