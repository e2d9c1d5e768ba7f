import type { CredentialStore } from "@faunaday/shared/http/TokenManager";
import type { AuthResponse } from "@faunaday/shared/types/api";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

const STORAGE_KEY = "credentials";
// The background task runs while the phone is locked, and tokens must be excluded from backups.
const STORAGE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureCredentialStore(): CredentialStore {
  let cachedCredentials: AuthResponse | null | undefined;

  return {
    async readCredentials() {
      if (cachedCredentials === undefined) {
        const json = await getItemAsync(STORAGE_KEY, STORAGE_OPTIONS);
        cachedCredentials = json ? (JSON.parse(json) as AuthResponse) : null;
      }
      return cachedCredentials;
    },

    async writeCredentials(credentials) {
      if (credentials)
        await setItemAsync(STORAGE_KEY, JSON.stringify(credentials), STORAGE_OPTIONS);
      else await deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS);
      cachedCredentials = credentials;
    },
  };
}
