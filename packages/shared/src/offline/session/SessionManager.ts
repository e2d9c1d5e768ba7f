import { noop } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { ExpiredSessionStore } from "./ExpiredSessionStore";
import { UserSession } from "./UserSession";
import {
  fetchIsAccountDeleted,
  fetchIsAccountMissing,
  logOutUser,
  refreshTokens,
} from "../../api/auth";
import { ApiError, hasErrorCode } from "../../http/errors";
import { createHttpClient, type HttpClient } from "../../http/httpClient";
import { TokenManager } from "../../http/TokenManager";
import { logError } from "../../logging/logger";
import type { AuthResponse, UserRead } from "../../types/api";
import type { SyncPlatform } from "../storage/platform";

export interface SessionManagerState {
  /** "unavailable": the credentials or the storage could not be read, as on a locked phone. */
  status: "loading" | "unavailable" | "signedOut" | "expired" | "accountDeleted" | "signedIn";
  session?: UserSession;
  /** The email address of the last session that expired. */
  expiredEmail?: string;
  /** True if the last sign-in ended because a restored backup lacks its account. */
  isAccountMissing?: boolean;
}

/** A restored backup also gives account_not_found, so that code never erases an organisation's data. */
function isAccountDeleted(error: unknown, session: UserSession): boolean {
  return (
    hasErrorCode(error, "account_deleted") ||
    (hasErrorCode(error, "account_not_found") && session.state.getState().storedOrgIds.length === 0)
  );
}

/** The device's authentication state. It is independent of React, so a background task can use it. */
export class SessionManager {
  readonly state = createStore<SessionManagerState>(() => ({ status: "loading" }));
  readonly anonymousHttp: HttpClient;
  private readonly expiredSessions: ExpiredSessionStore;
  private pendingRestore?: Promise<void>;

  constructor(private readonly platform: SyncPlatform) {
    this.anonymousHttp = createHttpClient(platform);
    this.expiredSessions = new ExpiredSessionStore(platform);
  }

  get session(): UserSession | undefined {
    return this.state.getState().session;
  }

  /** Call it on launch, on foreground and on a connectivity change. */
  async resumeSync(): Promise<void> {
    await this.restoreSession();
    await Promise.all([
      this.session?.syncAllOrganisations(),
      this.checkExpiredSessions().catch((error: unknown) =>
        logError("Checking the expired sessions failed", error),
      ),
    ]);
  }

  /** For the background. With empty queues it loads no cache and sends no request. Never rejects. */
  async sendQueuedChanges(): Promise<void> {
    try {
      const credentials = await this.platform.credentialStore.readCredentials();
      if (!credentials) return;
      const session = this.session ?? this.createSession(credentials.user);
      if ((await session.listQueuedWorkspaces()).length === 0) return;
      await this.restoreSession();
      await this.session?.sendQueuedChanges();
    } catch (error) {
      logError("Reading the stored queues failed", error);
    }
  }

  async restoreSession(): Promise<void> {
    const { status } = this.state.getState();
    if (status !== "loading" && status !== "unavailable") return;
    this.pendingRestore ??= this.openStoredSession()
      .catch((error: unknown) => {
        logError("Restoring the stored session failed", error);
        this.state.setState({ status: "unavailable" });
      })
      .finally(() => (this.pendingRestore = undefined));
    await this.pendingRestore;
  }

  /** joinedOrgId opens that organisation instead of the picker. */
  async signIn(credentials: AuthResponse, joinedOrgId?: string): Promise<UserSession> {
    this.session?.stopSync();
    await this.platform.credentialStore.writeCredentials(credentials);
    await this.expiredSessions.removeSession(credentials.user.id);
    const session = this.createSession(credentials.user);
    await session.loadFromStorage();
    await this.inheritMissingOrganisations(session);
    // On failure the organisation picker offers a retry.
    await session.tryRefreshOrganisations();
    if (joinedOrgId) await session.selectOrganisation(joinedOrgId);
    this.state.setState({ status: "signedIn", session, isAccountMissing: false });
    void session.syncAllOrganisations();
    return session;
  }

  /**
   * Erases the user's data from this device, unsent changes included. Pass session if the server
   * may already have ended it, as after deleting the account.
   */
  async signOut(session = this.session): Promise<void> {
    const credentials = await this.platform.credentialStore.readCredentials();
    await session?.eraseData();
    await this.platform.credentialStore.writeCredentials(null);
    this.state.setState({ status: "signedOut", session: undefined });
    // Offline, the token stays valid on the server until it expires, but no copy of it remains.
    if (credentials)
      logOutUser(this.anonymousHttp, { refreshToken: credentials.refreshToken }).catch(noop);
  }

  private async openStoredSession(): Promise<void> {
    const credentials = await this.platform.credentialStore.readCredentials();
    const session = credentials ? this.createSession(credentials.user) : undefined;
    await session?.loadFromStorage();
    this.state.setState({ status: session ? "signedIn" : "signedOut", session });
  }

  /** Runs while the credentials are still stored, so the next launch repeats an interrupted erasure. */
  private async handleRefreshError(
    error: unknown,
    session: UserSession,
    credentials: AuthResponse,
  ): Promise<void> {
    if (isAccountDeleted(error, session)) {
      await session.eraseData();
      if (this.session === session)
        this.state.setState({ status: "accountDeleted", session: undefined });
    } else if (error instanceof ApiError && error.status === 401 && this.session === session) {
      this.state.setState({ isAccountMissing: hasErrorCode(error, "account_not_found") });
      await this.expiredSessions
        .addSession(credentials)
        .catch((storageError: unknown) =>
          logError("Storing the expired session failed", storageError),
        );
    }
  }

  /** Erases the data of each account that was deleted after its sign-in on this device ended. */
  private async checkExpiredSessions(): Promise<void> {
    for (const { user, accessToken } of await this.expiredSessions.listSessions()) {
      if (!(await fetchIsAccountDeleted(this.anonymousHttp, accessToken))) continue;
      const session = this.createSession(user);
      await session.loadFromStorage();
      await session.eraseData();
      await this.expiredSessions.removeSession(user.id);
      if (!this.session) this.state.setState({ status: "accountDeleted" });
    }
  }

  /** An account that a restored backup lacks is created again with the same email and a new id. */
  private async inheritMissingOrganisations(session: UserSession): Promise<void> {
    const { email } = session.state.getState().user;
    for (const { user, accessToken } of await this.expiredSessions.listSessions()) {
      if (user.email !== email || !(await fetchIsAccountMissing(this.anonymousHttp, accessToken)))
        continue;
      const previousSession = this.createSession(user);
      await previousSession.loadFromStorage();
      await session.addMissingOrganisations(user.id, previousSession.state.getState().storedOrgIds);
      await this.expiredSessions.removeSession(user.id);
    }
  }

  private createSession(user: UserRead): UserSession {
    const tokens = new TokenManager({
      userId: user.id,
      credentialStore: this.platform.credentialStore,
      refreshTokens: (credentials) =>
        refreshTokens(this.anonymousHttp, credentials).catch(async (error: unknown) => {
          await this.handleRefreshError(error, session, credentials);
          throw error;
        }),
      // The queues stay on the device, and are sent when the same user signs in again.
      onSessionEnded: () => {
        session.stopSync();
        if (this.session === session)
          this.state.setState({ status: "expired", session: undefined, expiredEmail: user.email });
      },
    });
    const session: UserSession = new UserSession(this.platform, tokens, user);
    return session;
  }
}
