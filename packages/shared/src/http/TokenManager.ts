import { ApiError, NetworkError } from "./errors";
import type { AccessTokenSource } from "./httpClient";
import type { AuthResponse } from "../types/api";

const FRESH_TOKEN_MAX_AGE_MS = 5 * 60_000;

export interface CredentialStore {
  /** Resolves to null if no credentials are stored. A rejection (a locked phone) is retryable. */
  readCredentials(): Promise<AuthResponse | null>;
  writeCredentials(credentials: AuthResponse | null): Promise<void>;
}

interface TokenManagerOptions {
  userId: string;
  credentialStore: CredentialStore;
  refreshTokens: (credentials: AuthResponse) => Promise<AuthResponse>;
  onSessionEnded: () => void;
}

/** Supplies one user's access token. Concurrent callers share one refresh. */
export class TokenManager implements AccessTokenSource {
  private pendingRefresh?: Promise<string>;
  private refreshedAtMs = 0;

  constructor(private readonly options: TokenManagerOptions) {}

  async getAccessToken(): Promise<string> {
    return (await this.readOwnCredentials()).accessToken;
  }

  async getFreshAccessToken(): Promise<string> {
    const accessToken = await this.getAccessToken();
    const isFresh = Math.abs(Date.now() - this.refreshedAtMs) < FRESH_TOKEN_MAX_AGE_MS;
    return isFresh ? accessToken : this.refreshAccessToken(accessToken);
  }

  refreshAccessToken(rejectedToken: string): Promise<string> {
    this.pendingRefresh ??= this.requestNewToken(rejectedToken).finally(() => {
      this.pendingRefresh = undefined;
    });
    return this.pendingRefresh;
  }

  private async requestNewToken(rejectedToken: string): Promise<string> {
    const oldCredentials = await this.readOwnCredentials();
    const { accessToken, refreshToken } = oldCredentials;
    if (accessToken !== rejectedToken) return accessToken;

    const credentials = await this.options.refreshTokens(oldCredentials).catch((error: unknown) => {
      if (error instanceof ApiError && error.status === 401) return null;
      // The caller would treat an ApiError as a rejection of its own request.
      throw new NetworkError(`Token refresh for userId=${this.options.userId} failed`, {
        cause: error,
      });
    });
    // A sign-out, or another browser tab's refresh, may have happened during the request.
    const storedCredentials = await this.readOwnCredentials();
    if (storedCredentials.refreshToken !== refreshToken) return storedCredentials.accessToken;

    await this.options.credentialStore.writeCredentials(credentials);
    if (!credentials) throw this.endSession();
    this.refreshedAtMs = Date.now();
    return credentials.accessToken;
  }

  /** Browser tabs share the store, so it may hold another user's credentials. */
  private async readOwnCredentials(): Promise<AuthResponse> {
    const credentials = await this.options.credentialStore.readCredentials();
    if (credentials?.user.id !== this.options.userId) throw this.endSession();
    return credentials;
  }

  private endSession(): ApiError {
    this.options.onSessionEnded();
    return new ApiError(401, {
      code: "invalid_token",
      message: `userId=${this.options.userId} is signed out`,
    });
  }
}
