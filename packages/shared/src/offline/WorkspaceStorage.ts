import { StorageError, type KeyValueStore, type SyncPlatform } from "./platform";

const STORE_NAMES = ["cache", "queue", "drafts", "preferences"] as const;

/** The stores of one user in one organisation. */
export class WorkspaceStorage {
  private isErased = false;

  constructor(
    private readonly platform: SyncPlatform,
    readonly namespace: string,
  ) {}

  /** Writes fail after eraseStores, so a response that arrives late leaves no data behind. */
  openStore(name: (typeof STORE_NAMES)[number]): KeyValueStore {
    const store = this.platform.openStore(`${this.namespace}.${name}`);
    return {
      readEntries: () => store.readEntries(),
      clearEntries: () => store.clearEntries(),
      writeEntries: (entries) =>
        this.isErased
          ? Promise.reject(new StorageError(`namespace=${this.namespace} is erased`))
          : store.writeEntries(entries),
    };
  }

  async eraseStores(): Promise<void> {
    this.isErased = true;
    await Promise.all(STORE_NAMES.map((name) => this.openStore(name).clearEntries()));
  }
}
