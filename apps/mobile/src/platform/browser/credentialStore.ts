import type { CredentialStore } from "@faunaday/shared/http/TokenManager";
import type { AuthResponse } from "@faunaday/shared/types/api";

const STORAGE_KEY = "faunaday.credentials";

/** Read on every request, so that all tabs use the latest refresh token. */
export const browserCredentialStore: CredentialStore = {
  async readCredentials() {
    return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "null") as AuthResponse | null;
  },

  async writeCredentials(credentials) {
    if (credentials) localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
    else localStorage.removeItem(STORAGE_KEY);
  },
};
