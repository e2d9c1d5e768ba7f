import { isEqual, Mutex } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { getStoredFileName } from "./MediaFiles";
import type { MediaRead } from "../../types/api";
import { StorageError } from "../../types/StorageError";
import type { FileStore } from "../storage/FileStore";
import { generateId } from "../storage/ids";
import { runWithLock } from "../storage/locks";
import type { KeyValueStore } from "../storage/platform";
import { readVersionedEntries } from "../storage/storedEntries";

const UPLOAD_FORMAT_VERSION = 1;
export const MAX_FAILURE_COUNT = 5;

/** A file that importFile has copied to durable storage. Its id becomes the media record's id. */
export type LocalFile = Pick<MediaRead, "id" | "fileName" | "mimeType" | "sizeBytes">;

export interface QueuedUpload extends LocalFile {
  formatVersion: typeof UPLOAD_FORMAT_VERSION;
  importedAtMs: number;
  failureCount: number;
  /** Set once the server has the file. The entry stays until uploadState is "uploaded". */
  isAcknowledged?: boolean;
  /** The error code of a rejection. Only the user's retry sends the file again. */
  rejectionCode?: string;
  /** The error code of the last attempt, if the server answered it. */
  lastErrorCode?: string;
}

type UploadOutcome = Partial<
  Pick<QueuedUpload, "failureCount" | "isAcknowledged" | "rejectionCode" | "lastErrorCode">
>;

export function hasUploadFailed(upload: QueuedUpload): boolean {
  return upload.rejectionCode !== undefined || upload.failureCount >= MAX_FAILURE_COUNT;
}

/**
 * Files that the server does not have yet. A file enters as soon as it is picked; UploadSender
 * sends it once the media record with the same id has been pulled.
 */
export class UploadQueue {
  readonly state = createStore<{ uploads: readonly QueuedUpload[] }>(() => ({ uploads: [] }));
  private readonly mutex = new Mutex();

  constructor(
    private readonly store: KeyValueStore,
    private readonly files: FileStore,
  ) {}

  get uploads(): readonly QueuedUpload[] {
    return this.state.getState().uploads;
  }

  findUpload(id: string): QueuedUpload | undefined {
    return this.uploads.find((upload) => upload.id === id);
  }

  /** Reads the store, so it includes another browser tab's entries and unreadable ones. */
  async hasStoredUpload(id: string): Promise<boolean> {
    return (await this.store.readValue(id)) !== undefined;
  }

  /** Also loads the changes that another browser tab has made. */
  loadFromStorage(): Promise<void> {
    return this.updateStorage(() => Promise.resolve());
  }

  /** Copies the file at uri, which the system may purge, to durable storage. */
  async importFile(
    uri: string,
    { fileName, mimeType, sizeBytes }: Omit<LocalFile, "id">,
  ): Promise<LocalFile> {
    const file = { id: generateId(), fileName, mimeType, sizeBytes };
    try {
      // The entry comes first, so that an interrupted copy expires with it.
      await this.updateStorage(() =>
        this.writeUpload({
          ...file,
          formatVersion: UPLOAD_FORMAT_VERSION,
          importedAtMs: Date.now(),
          failureCount: 0,
        }),
      );
      await this.files.importFile(getStoredFileName(file), { uri, mimeType });
    } catch (error) {
      await this.files.removeFile(getStoredFileName(file));
      throw new StorageError(`Storing a file of sizeBytes=${sizeBytes} failed`, { cause: error });
    }
    return file;
  }

  /** Does nothing if the upload was removed meanwhile. */
  recordOutcome(id: string, outcome: UploadOutcome): Promise<void> {
    return this.updateStorage(async () => {
      const upload = this.findUpload(id);
      if (upload) await this.writeUpload({ ...upload, ...outcome });
    });
  }

  /** Keeps the file, so that it stays viewable offline. */
  removeUpload(id: string): Promise<void> {
    return this.updateStorage(() => this.store.writeEntries([[id, null]]));
  }

  async discardUpload(file: LocalFile): Promise<void> {
    await this.files.removeFile(getStoredFileName(file));
    await this.removeUpload(file.id);
  }

  private writeUpload(upload: QueuedUpload): Promise<void> {
    return this.store.writeEntries([[upload.id, JSON.stringify(upload)]]);
  }

  private updateStorage(writeChanges: () => Promise<void>): Promise<void> {
    return runWithLock(this.mutex, async () => {
      await writeChanges();
      const { entries: uploads } = await readVersionedEntries<QueuedUpload>(
        this.store,
        UPLOAD_FORMAT_VERSION,
      );
      if (!isEqual(uploads, this.uploads)) this.state.setState({ uploads });
    });
  }
}
