import { Mutex } from "es-toolkit";

import { fetchProfile, updateProfile } from "../../api/account";
import type { HttpClient } from "../../http/httpClient";
import { logLocalError } from "../../logging/logger";
import type { Theme, UserRead } from "../../types/api";
import { runWithLock } from "../storage/locks";

export interface ProfileState {
  /** As the server last reported it. */
  user: UserRead;
  /** Chosen on this device, and not yet stored on the account. */
  unsentTheme?: Theme;
}

interface ProfileSyncOptions {
  http: HttpClient;
  getState: () => ProfileState;
  saveState: (changes: Partial<ProfileState>) => Promise<void>;
}

/** Syncs the account's name and theme. They belong to no organisation, so no queue carries them. */
export class ProfileSync {
  // One request at a time, so that an older response never replaces a newer one.
  private readonly requestMutex = new Mutex();

  constructor(private readonly options: ProfileSyncOptions) {}

  get theme(): Theme {
    const { user, unsentTheme } = this.options.getState();
    return unsentTheme ?? user.theme;
  }

  /** Resolves once the theme is stored on the device, without waiting for the network. */
  async setTheme(theme: Theme): Promise<void> {
    await this.options.saveState({ unsentTheme: theme });
    void this.syncProfile();
  }

  /** Needs a connection. */
  setDisplayName(displayName: string): Promise<void> {
    const { http, saveState } = this.options;
    return runWithLock(this.requestMutex, async () =>
      saveState({ user: await updateProfile(http, { displayName }) }),
    );
  }

  /** Sends unsentTheme if there is one, and stores the server's profile. Never rejects. */
  syncProfile(): Promise<void> {
    const { http, getState, saveState } = this.options;
    return runWithLock(this.requestMutex, async () => {
      const theme = getState().unsentTheme;
      const user = await (theme ? updateProfile(http, { theme }) : fetchProfile(http));
      const latestTheme = getState().unsentTheme;
      await saveState({ user, unsentTheme: latestTheme === theme ? undefined : latestTheme });
    }).catch((error: unknown) => logLocalError("Profile sync failed", error));
  }
}
