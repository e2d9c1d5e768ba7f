import type { ProgressListener } from "@faunaday/shared/offline/storage/FileStore";

import { streamDownload, type FileRequest } from "../streamDownload";

const OBJECT_URL_LIFETIME_MS = 60_000;

export async function fetchBlob(
  request: FileRequest,
  onProgress?: ProgressListener,
): Promise<Blob> {
  // Unlike a byte array, a Blob can be paged out to disk.
  const parts: Blob[] = [];
  const { contentType } = await streamDownload(
    request,
    (chunk) => parts.push(new Blob([chunk])),
    onProgress,
  );
  return new Blob(parts, { type: contentType });
}

export function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
