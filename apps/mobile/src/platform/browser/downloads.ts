import { ApiError, createResponseError, NetworkError } from "@faunaday/shared/http/errors";
import { createStallTimeout } from "@faunaday/shared/http/stallTimeout";
import type {
  ProgressListener,
  AuthorisedRequest,
} from "@faunaday/shared/offline/storage/FileStore";

const OBJECT_URL_LIFETIME_MS = 60_000;

export async function fetchBlob(
  { url, headers }: AuthorisedRequest,
  onProgress?: ProgressListener,
): Promise<Blob> {
  const timeout = createStallTimeout();
  try {
    const response = await fetch(url, { headers, signal: timeout.signal });
    if (!response.ok) throw createResponseError(response.status, await response.json());
    const totalBytes = Number(response.headers.get("Content-Length"));
    let receivedBytes = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        timeout.reportProgress();
        if (totalBytes > 0) onProgress?.(receivedBytes / totalBytes);
        controller.enqueue(chunk);
      },
    });
    return await new Response(response.body?.pipeThrough(progressStream), response).blob();
  } catch (error) {
    throw error instanceof ApiError ? error : new NetworkError("Download failed", { cause: error });
  } finally {
    timeout.clearTimer();
  }
}

export function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
