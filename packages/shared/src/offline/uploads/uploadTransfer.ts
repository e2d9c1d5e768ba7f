import { attempt, isPlainObject } from "es-toolkit";

import { getStoredFileName } from "./MediaFiles";
import type { QueuedUpload } from "./UploadQueue";
import { ApiError, createResponseError } from "../../http/errors";
import { REQUEST_TIMEOUT_MS } from "../../http/httpClient";
import { createStallTimeout } from "../../http/stallTimeout";
import type { FileStore, UploadRequest } from "../storage/FileStore";

interface Transfer extends Omit<UploadRequest, "fields" | "signal"> {
  upload: QueuedUpload;
  animalId: string;
  /** Aborted when the transfer stalls. */
  controller: AbortController;
}

/** Resolves only if the response body has upload.id, because a captive portal also returns 200. */
export async function transferUpload(
  files: FileStore,
  { upload, animalId, controller, onProgress, ...request }: Transfer,
): Promise<void> {
  const name = getStoredFileName(upload);
  if (!(await files.findUri(name)))
    throw new ApiError(410, { code: "local_file_missing", message: `name=${name} does not exist` });

  const timeout = createStallTimeout(REQUEST_TIMEOUT_MS);
  timeout.signal.addEventListener("abort", () => controller.abort());
  try {
    const response = await files.uploadFile(name, {
      ...request,
      fields: { id: upload.id, animalId },
      signal: controller.signal,
      onProgress: (progress) => {
        timeout.reportProgress();
        onProgress(progress);
      },
    });
    const [, body] = attempt((): unknown => JSON.parse(response.body));
    // A reverse proxy rejects an oversized body without the API's error envelope.
    if (response.status === 413 && !isPlainObject(body))
      throw new ApiError(413, {
        code: "content_too_large",
        message: `sizeBytes=${upload.sizeBytes} exceeds a proxy's limit`,
      });
    if (!isPlainObject(body) || body.id !== upload.id)
      throw createResponseError(response.status, body);
  } finally {
    timeout.clearTimer();
  }
}
