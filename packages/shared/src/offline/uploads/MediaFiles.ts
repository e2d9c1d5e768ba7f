import { orderBy, Semaphore } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { getFileExtension, getMediaKind, getMimeType, MEGABYTE } from "./mediaLimits";
import type { MediaRead } from "../../types/api";
import type { FileStore, ProgressListener, AuthorisedRequest } from "../storage/FileStore";
import { runWithLock } from "../storage/locks";

export const MAX_DOWNLOADED_BYTES = 500 * MEGABYTE;
// A browser has six connections to a server, and sync needs some of them.
const MAX_CONCURRENT_DOWNLOADS = 4;

export type MediaVariant = "original" | "thumbnail";

type MediaReference = Pick<MediaRead, "id" | "mimeType">;

interface MediaFilesOptions {
  addedFiles: FileStore;
  downloadedFiles: FileStore;
  authoriseRequest: (path: string) => Promise<AuthorisedRequest>;
}

/** The name needs an extension, because iOS selects a video's decoder by it. */
export function getStoredFileName(
  { id, mimeType }: MediaReference,
  variant: MediaVariant = "original",
): string {
  return variant === "thumbnail" ? `${id}.thumbnail.jpg` : `${id}.${getFileExtension(mimeType)}`;
}

function getMediaId(storedFileName: string): string {
  return storedFileName.slice(0, storedFileName.indexOf("."));
}

/** The files that screens show: those added on this device, and a cache of downloaded ones. */
export class MediaFiles {
  /** uriRevision increases when files have moved, which invalidates their URIs. */
  readonly state = createStore(() => ({ uriRevision: 0 }));
  private readonly downloadSlots = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  private readonly runningDownloads = new Map<string, Promise<void>>();

  constructor(private readonly options: MediaFilesOptions) {}

  /** Needs no connection. A photo's original substitutes for a missing thumbnail. */
  async findUri(media: MediaReference, variant: MediaVariant): Promise<string | undefined> {
    const { addedFiles, downloadedFiles } = this.options;
    const downloadedUri = await downloadedFiles.findUri(getStoredFileName(media, variant));
    if (variant === "thumbnail" && getMediaKind(media.mimeType) === "video") return downloadedUri;
    return (
      downloadedUri ??
      (await addedFiles.findUri(getStoredFileName(media))) ??
      (await downloadedFiles.findUri(getStoredFileName(media)))
    );
  }

  /** Downloads the file unless the device already has it. */
  async fetchUri(
    media: MediaReference,
    variant: MediaVariant,
    onProgress?: ProgressListener,
  ): Promise<string> {
    const storedUri = await this.findUri(media, variant);
    if (storedUri) return storedUri;

    const name = getStoredFileName(media, variant);
    const path = variant === "thumbnail" ? `/media/${media.id}/thumbnail` : `/media/${media.id}`;
    const download = this.runningDownloads.get(name) ?? this.downloadFile(name, path, onProgress);
    this.runningDownloads.set(name, download);
    await download;

    const uri = await this.findUri(media, variant);
    if (!uri) throw new Error(`name=${name} is missing after its download`);
    return uri;
  }

  /** Moves each added file that is no longer queued for upload to the purgeable store. */
  async moveUploadedFiles(isQueued: (mediaId: string) => Promise<boolean>): Promise<void> {
    const { addedFiles, downloadedFiles } = this.options;
    for (const { name } of await addedFiles.listFiles()) {
      const uri = await addedFiles.findUri(name);
      if (!uri || (await isQueued(getMediaId(name)))) continue;
      await downloadedFiles.importFile(name, { uri, mimeType: getMimeType(name) });
      await addedFiles.removeFile(name);
      this.state.setState(({ uriRevision }) => ({ uriRevision: uriRevision + 1 }));
    }
  }

  /** Removes the files of obsolete media, and the oldest downloads beyond MAX_DOWNLOADED_BYTES. */
  async removeUnusedFiles(isObsolete: (mediaId: string) => boolean): Promise<void> {
    const { addedFiles, downloadedFiles } = this.options;
    for (const store of [addedFiles, downloadedFiles]) {
      for (const { name } of await store.listFiles()) {
        if (isObsolete(getMediaId(name))) await store.removeFile(name);
      }
    }

    let totalBytes = 0;
    for (const file of orderBy(await downloadedFiles.listFiles(), ["modifiedAtMs"], ["desc"])) {
      totalBytes += file.sizeBytes;
      if (totalBytes > MAX_DOWNLOADED_BYTES) await downloadedFiles.removeFile(file.name);
    }
  }

  private downloadFile(name: string, path: string, onProgress?: ProgressListener): Promise<void> {
    return runWithLock(this.downloadSlots, async () => {
      const request = await this.options.authoriseRequest(path);
      await this.options.downloadedFiles.downloadFile(name, request, onProgress);
    }).finally(() => this.runningDownloads.delete(name));
  }
}
