import type { AuthResponse } from "../../types/api";
import type { KeyValueStore, SyncPlatform } from "../storage/platform";
import { parseStoredJson } from "../storage/storedEntries";

/** accessToken no longer grants access. It only identifies the user to the server. */
type ExpiredSession = Pick<AuthResponse, "user" | "accessToken">;

/** The users whose data is still on this device after the server ended their sign-in. */
export class ExpiredSessionStore {
  constructor(private readonly platform: SyncPlatform) {}

  private get store(): KeyValueStore {
    return this.platform.openStore("expired-sessions");
  }

  async listSessions(): Promise<ExpiredSession[]> {
    const entries = await this.store.readEntries();
    return [...entries.values()].flatMap(
      (json) => (parseStoredJson(json) as ExpiredSession | undefined) ?? [],
    );
  }

  addSession({ user, accessToken }: ExpiredSession): Promise<void> {
    return this.store.writeEntries([[user.id, JSON.stringify({ user, accessToken })]]);
  }

  removeSession(userId: string): Promise<void> {
    return this.store.writeEntries([[userId, null]]);
  }
}
