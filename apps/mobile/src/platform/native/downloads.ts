import type { ProgressListener } from "@faunaday/shared/offline/storage/FileStore";
import { StorageError } from "@faunaday/shared/types/StorageError";
import type { File } from "expo-file-system";

import { streamDownload, type FileRequest } from "../streamDownload";

function appendChunk(file: File, chunk: Uint8Array): void {
  try {
    file.write(chunk, { append: true });
  } catch (error) {
    throw new StorageError(`Appending byteCount=${chunk.length} failed`, { cause: error });
  }
}

/** Streams to disk, so that a large file is never held in memory. */
export async function downloadFile(
  request: FileRequest,
  destination: File,
  onProgress?: ProgressListener,
): Promise<void> {
  destination.create({ overwrite: true });
  try {
    await streamDownload(request, (chunk) => appendChunk(destination, chunk), onProgress);
  } catch (error) {
    if (destination.exists) destination.delete();
    throw error;
  }
}
