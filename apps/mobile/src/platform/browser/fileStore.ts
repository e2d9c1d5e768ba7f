import { NetworkError } from "@faunaday/shared/http/errors";
import type {
  FileStore,
  StoredFile,
  UploadRequest,
  UploadResponse,
} from "@faunaday/shared/offline/storage/FileStore";
import { Dexie } from "dexie";

import { fetchBlob } from "./downloads";

interface StoredBlob extends StoredFile {
  blob: Blob;
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function uploadBlob(
  blob: Blob,
  { url, headers, fields, signal, onProgress }: UploadRequest,
): Promise<UploadResponse> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  formData.append("file", blob);

  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open("POST", url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onloadend = () =>
      request.status === 0
        ? reject(new NetworkError(`Upload to url=${url} received no response`))
        : resolve({ status: request.status, body: request.responseText });
    signal.addEventListener("abort", () => request.abort());
    request.send(formData);
  });
}

export function openIndexedDbFileStore(storeName: string): FileStore {
  const database = new Dexie(`faunaday.${storeName}`, { cache: "disabled" });
  database.version(1).stores({ files: "name" });
  const table = database.table<StoredBlob, string>("files");
  const objectUrlsByName = new Map<string, string>();

  async function storeBlob(name: string, blob: Blob): Promise<void> {
    await table.put({ name, blob, sizeBytes: blob.size, modifiedAtMs: Date.now() });
  }

  function revokeObjectUrl(name: string): void {
    const objectUrl = objectUrlsByName.get(name);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlsByName.delete(name);
  }

  return {
    async findUri(name) {
      const entry = await table.get(name);
      if (!entry) return undefined;
      if (!objectUrlsByName.has(name)) objectUrlsByName.set(name, URL.createObjectURL(entry.blob));
      return objectUrlsByName.get(name);
    },

    async importFile(name, { uri, mimeType }) {
      const blob = await (await fetch(uri)).blob();
      // blob.type is derived from the file extension, so "scan.html" would be rendered as HTML.
      await storeBlob(name, new Blob([blob], { type: mimeType }));
      URL.revokeObjectURL(uri);
    },

    async downloadFile(name, request, onProgress) {
      await storeBlob(name, await fetchBlob(request, onProgress));
    },

    async uploadFile(name, request) {
      const entry = await table.get(name);
      if (!entry) throw new Error(`name=${name} is not in storeName=${storeName}`);
      return uploadBlob(entry.blob, request);
    },

    listFiles: () => table.toArray(),

    async removeFile(name) {
      await table.delete(name);
      revokeObjectUrl(name);
    },

    async clearFiles() {
      await table.clear();
      for (const name of objectUrlsByName.keys()) revokeObjectUrl(name);
    },
  };
}
