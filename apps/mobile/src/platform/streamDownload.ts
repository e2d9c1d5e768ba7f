import { ApiError, createResponseError, NetworkError } from "@faunaday/shared/http/errors";
import { createStallTimeout } from "@faunaday/shared/http/stallTimeout";
import type {
  AuthorisedRequest,
  ProgressListener,
} from "@faunaday/shared/offline/storage/FileStore";
import { listMimeTypes } from "@faunaday/shared/offline/uploads/mediaLimits";
import { StorageError } from "@faunaday/shared/types/StorageError";
import { fetch } from "expo/fetch";

const MEDIA_MIME_TYPES = listMimeTypes(["photo", "video", "document"]);

export interface FileRequest extends AuthorisedRequest {
  /** The expected Content-Type. The default is any type that a media record can have. */
  mimeType?: string;
}

/** A captive portal responds to any URL with status 200 and its login page. */
async function readContentType(response: Response, mimeType: string | undefined): Promise<string> {
  if (!response.ok) throw createResponseError(response.status, await response.json());
  const [contentType = ""] = response.headers.get("Content-Type")?.split(";") ?? [];
  const expectedTypes = mimeType ? [mimeType] : MEDIA_MIME_TYPES;
  if (!expectedTypes.includes(contentType))
    throw new NetworkError(`Response has unexpected contentType=${contentType}`);
  return contentType;
}

/**
 * Passes the body to writeChunk as it arrives. It uses fetch, because expo-file-system's downloads
 * expose neither headers nor an error body, and on Android time out before a large PDF is rendered.
 */
export async function streamDownload(
  { url, headers, mimeType }: FileRequest,
  writeChunk: (chunk: Uint8Array<ArrayBuffer>) => void,
  onProgress?: ProgressListener,
): Promise<{ contentType: string }> {
  const timeout = createStallTimeout();
  try {
    const response = await fetch(url, { headers, signal: timeout.signal });
    const contentType = await readContentType(response, mimeType);
    const totalBytes = Number(response.headers.get("Content-Length"));
    let receivedBytes = 0;
    await response.body?.pipeTo(
      new WritableStream({
        write(chunk) {
          writeChunk(chunk);
          receivedBytes += chunk.length;
          timeout.reportProgress();
          if (totalBytes > 0) onProgress?.(receivedBytes / totalBytes);
        },
      }),
    );
    return { contentType };
  } catch (error) {
    if (error instanceof ApiError || error instanceof StorageError) throw error;
    throw new NetworkError(`Download of url=${url} failed`, { cause: error });
  } finally {
    timeout.clearTimer();
  }
}
