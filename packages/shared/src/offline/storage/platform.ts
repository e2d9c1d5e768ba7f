import type { FileRetention, FileStore } from "./FileStore";
import type { ServerConnection } from "../../http/httpClient";
import type { CredentialStore } from "../../http/TokenManager";

/** A null value deletes the key. */
export type StorageEntry = readonly [key: string, value: string | null];

export interface KeyValueStore {
  readEntries(): Promise<Map<string, string>>;
  readValue(key: string): Promise<string | undefined>;
  /** Writes in order, and rejects if any entry could not be stored. */
  writeEntries(entries: readonly StorageEntry[]): Promise<void>;
  clearEntries(): Promise<void>;
}

export interface Socket {
  addEventListener(type: "open" | "close" | "error", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data?: unknown }) => void): void;
  send(message: string): void;
  close(): void;
}

/** What sync needs from the phone, the browser or a test. */
export interface SyncPlatform extends ServerConnection {
  credentialStore: CredentialStore;
  openStore(name: string): KeyValueStore;
  /** For a platform whose openStore loses the pending writes when the app is closed. */
  openJournaledStore?(name: string): KeyValueStore;
  openFileStore(namespace: string, retention: FileRetention): FileStore;
  /** Removes the copies that were made for other apps, on a platform that makes any. */
  eraseSharedFiles?(): Promise<void>;
  openSocket(url: string): Socket;
  /** Runs task while no other instance of the app, such as a browser tab, holds lockName. */
  runExclusive(lockName: string, task: () => Promise<void>): Promise<void>;
}
