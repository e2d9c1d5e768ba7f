import { StorageError } from "../../types/StorageError";
import type { FileRetention, FileStore } from "../storage/FileStore";
import type { KeyValueStore, SyncPlatform } from "../storage/platform";

const STORE_NAMES = ["cache", "queue", "uploads", "drafts", "preferences", "lostRecords"] as const;
const FILE_RETENTIONS: readonly FileRetention[] = ["durable", "purgeable"];

/**
 * The stores of one user in one organisation. Writes fail after eraseStores, so a late response
 * cannot store data again.
 */
export class WorkspaceStorage {
  private isErased = false;

  constructor(
    private readonly platform: SyncPlatform,
    readonly namespace: string,
  ) {}

  openStore(name: (typeof STORE_NAMES)[number]): KeyValueStore {
    const storeName = `${this.namespace}.${name}`;
    // Nothing awaits a keystroke's write, so the app can be closed while it is pending.
    const journaledStore =
      name === "drafts" ? this.platform.openJournaledStore?.(storeName) : undefined;
    const store = journaledStore ?? this.platform.openStore(storeName);
    return {
      readEntries: () => store.readEntries(),
      readValue: (key) => store.readValue(key),
      clearEntries: () => store.clearEntries(),
      writeEntries: (entries) =>
        this.isErased ? Promise.reject(this.createErasedError()) : store.writeEntries(entries),
    };
  }

  openFileStore(retention: FileRetention): FileStore {
    const store = this.platform.openFileStore(this.namespace, retention);
    const finishWrite = async (write: Promise<void>): Promise<void> => {
      await write;
      if (!this.isErased) return;
      await store.clearFiles();
      throw this.createErasedError();
    };
    return {
      ...store,
      importFile: (...parameters) => finishWrite(store.importFile(...parameters)),
      downloadFile: (...parameters) => finishWrite(store.downloadFile(...parameters)),
    };
  }

  async eraseStores(): Promise<void> {
    this.isErased = true;
    await Promise.all([
      ...STORE_NAMES.map((name) => this.openStore(name).clearEntries()),
      ...FILE_RETENTIONS.map((retention) => this.openFileStore(retention).clearFiles()),
      this.platform.eraseSharedFiles?.(),
    ]);
  }

  private createErasedError(): StorageError {
    return new StorageError(`namespace=${this.namespace} is erased`);
  }
}
