import { difference, omit, sum, union, xor } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { copyLostRecords, type MissingOrganisation } from "./lostRecords";
import { ProfileSync, type ProfileState } from "./ProfileSync";
import { Workspace } from "./Workspace";
import { fetchOrganisations } from "../../api/organisations";
import { hasErrorCode, type ApiError } from "../../http/errors";
import { createHttpClient, type AccessTokenSource, type HttpClient } from "../../http/httpClient";
import { logLocalError } from "../../logging/logger";
import type { OrganisationRead, UserRead } from "../../types/api";
import { JsonStore } from "../storage/JsonStore";
import type { KeyValueStore, SyncPlatform } from "../storage/platform";

const STATE_KEY = "state";
const LAST_LOCATION_KEY = "lastLocationId";
const IS_MISSING_KEY = "isMissingOnServer";

interface StoredState extends ProfileState {
  /** Undefined until the first successful refreshOrganisations. */
  organisations?: readonly OrganisationRead[];
  /** Every organisation with data on this device, including those the server no longer lists. */
  storedOrgIds: readonly string[];
  /** Their records are added to the lost records of the next organisation that is active. */
  missingOrganisations?: readonly MissingOrganisation[];
  activeOrgId?: string;
  activeLocationId?: string;
}

export interface RevocationNotice {
  organisationName: string;
  unsentChangeCount: number;
}

export interface UserSessionState extends StoredState {
  revocationNotice?: RevocationNotice;
}

/** A signed-in user, their organisations, and which of them is active. */
export class UserSession {
  readonly state: StoreApi<UserSessionState>;
  /** For routes that need no organisation. */
  readonly http: HttpClient;
  readonly profile: ProfileSync;
  private readonly store: KeyValueStore;
  private readonly jsonStore: JsonStore;
  private readonly workspaces = new Map<string, Workspace>();
  private isStopped = false;

  constructor(
    private readonly platform: SyncPlatform,
    private readonly tokens: AccessTokenSource,
    user: UserRead,
  ) {
    this.state = createStore<UserSessionState>(() => ({ user, storedOrgIds: [] }));
    this.http = createHttpClient(platform, { tokens });
    this.profile = new ProfileSync({
      http: this.http,
      getState: this.state.getState,
      saveState: (changes) => this.saveState(changes),
    });
    this.store = platform.openStore(`${user.id}.account`);
    this.jsonStore = new JsonStore(this.store);
  }

  async loadFromStorage(): Promise<void> {
    await this.jsonStore.loadFromStorage();
    const storedState = this.jsonStore.getValue<StoredState>(STATE_KEY);
    if (storedState?.activeOrgId)
      await this.getWorkspace(storedState.activeOrgId).loadFromStorage();
    this.state.setState({ ...storedState });
  }

  getWorkspace(orgId: string): Workspace {
    const workspace = this.workspaces.get(orgId) ?? this.createWorkspace(orgId);
    this.workspaces.set(orgId, workspace);
    return workspace;
  }

  /** Without locationId, the organisation opens at the location that was last used in it. */
  async selectOrganisation(orgId: string, locationId?: string): Promise<void> {
    const workspace = this.getWorkspace(orgId);
    await workspace.loadFromStorage();
    if (locationId) await workspace.preferences.setValue(LAST_LOCATION_KEY, locationId);
    const previousOrgId = this.state.getState().activeOrgId;
    await this.saveState({
      activeOrgId: orgId,
      activeLocationId: workspace.preferences.getValue<string>(LAST_LOCATION_KEY),
      storedOrgIds: union(this.state.getState().storedOrgIds, [orgId]),
    });
    void workspace.syncWorkspace();
    await this.copyMissingRecords();
    if (previousOrgId && previousOrgId !== orgId) {
      const previousWorkspace = this.getWorkspace(previousOrgId);
      previousWorkspace.releaseRecords();
      void previousWorkspace.syncRecords();
    }
  }

  /** Selects an organisation that the user has just created or joined. */
  async openNewOrganisation(orgId: string): Promise<void> {
    // The membership exists even if this request fails.
    await this.tryRefreshOrganisations();
    await this.selectOrganisation(orgId);
  }

  addMissingOrganisations(userId: string, orgIds: readonly string[]): Promise<void> {
    const { missingOrganisations = [] } = this.state.getState();
    return this.saveState({
      missingOrganisations: [
        ...missingOrganisations,
        ...orgIds.map((orgId) => ({ userId, orgId })),
      ],
    });
  }

  /** Fetches the user's organisations. If there is exactly one, it becomes the active one. */
  async refreshOrganisations(): Promise<void> {
    const organisations = await fetchOrganisations(this.http);
    const orgIds = organisations.map(({ id }) => id);
    const onlyOrgId = orgIds.length === 1 ? orgIds[0] : undefined;
    if (onlyOrgId) await this.getWorkspace(onlyOrgId).loadFromStorage();

    const { activeOrgId, storedOrgIds } = this.state.getState();
    await this.saveState({
      organisations,
      storedOrgIds: union(storedOrgIds, orgIds),
      activeOrgId: orgIds.find((orgId) => orgId === activeOrgId) ?? onlyOrgId,
    });
    await this.copyMissingRecords();
  }

  /** Never rejects. The next syncAllOrganisations repeats a failed request. */
  tryRefreshOrganisations(): Promise<void> {
    return this.refreshOrganisations().catch((error: unknown) =>
      logLocalError("Refreshing the organisation list failed", error),
    );
  }

  /** Syncs every organisation, the active one first, so that switching also works offline. */
  async syncAllOrganisations(): Promise<void> {
    const { activeOrgId } = this.state.getState();
    await Promise.all([
      activeOrgId && this.getWorkspace(activeOrgId).syncRecords(),
      this.tryRefreshOrganisations(),
      this.profile.syncProfile(),
    ]);
    if (this.isStopped) return;
    const otherWorkspaces = this.listStoredWorkspaces().filter(
      ({ orgId }) => orgId !== activeOrgId,
    );
    await Promise.all(otherWorkspaces.map((workspace) => workspace.syncRecords()));
    await this.copyMissingRecords();
    // Uploads run last, so that a video delays no organisation's records.
    await Promise.all(this.listStoredWorkspaces().map((workspace) => workspace.sendUploads()));
  }

  /** Does not require loadFromStorage, and loads no cache. */
  async listQueuedWorkspaces(): Promise<Workspace[]> {
    const stateJson = await this.store.readValue(STATE_KEY);
    const storedOrgIds = stateJson ? (JSON.parse(stateJson) as StoredState).storedOrgIds : [];
    const workspaces = storedOrgIds.map((orgId) => this.getWorkspace(orgId));
    await Promise.all(workspaces.map((workspace) => workspace.loadLocalState()));
    return workspaces.filter((workspace) => workspace.hasQueuedChanges());
  }

  async sendQueuedChanges(): Promise<void> {
    const workspaces = await this.listQueuedWorkspaces();
    await Promise.all(workspaces.map((workspace) => workspace.syncRecords()));
    await Promise.all(workspaces.map((workspace) => workspace.sendUploads()));
  }

  async countUnsentChanges(): Promise<number> {
    const workspaces = this.listStoredWorkspaces();
    await Promise.all(workspaces.map((workspace) => workspace.reloadQueues()));
    return sum(workspaces.map((workspace) => workspace.countUnsentChanges()));
  }

  stopSync(): void {
    this.isStopped = true;
    this.workspaces.forEach((workspace) => workspace.stopSync());
  }

  async eraseData(): Promise<void> {
    this.stopSync();
    await Promise.all(this.listStoredWorkspaces().map((workspace) => workspace.eraseData()));
    await this.store.clearEntries();
  }

  private createWorkspace(orgId: string, userId = this.state.getState().user.id): Workspace {
    const workspace = new Workspace({
      platform: this.platform,
      tokens: this.tokens,
      userId,
      orgId,
      onAccessDenied: (error) => this.handleAccessDenied(orgId, error),
      onOrgIds: (orgIds) => this.syncChangedMemberships(orgIds),
    });
    workspace.releaseRecords();
    workspace.coordinator.state.subscribe(({ hasFailed }, previousState) => {
      if (previousState.hasFailed && !hasFailed) void this.profile.syncProfile();
    });
    return workspace;
  }

  private listStoredWorkspaces(): Workspace[] {
    return this.state.getState().storedOrgIds.map((orgId) => this.getWorkspace(orgId));
  }

  /** The sync fetches an organisation that was joined elsewhere, and erases a revoked one. */
  private syncChangedMemberships(orgIds: readonly string[]): void {
    const listedOrgIds = this.state.getState().organisations?.map(({ id }) => id) ?? [];
    if (xor(orgIds, listedOrgIds).length > 0) void this.syncAllOrganisations();
  }

  /** Only a revocation erases data. Any other rejection may be undone, as by a restore from backup. */
  private async handleAccessDenied(orgId: string, error: ApiError): Promise<void> {
    if (hasErrorCode(error, "not_a_member")) return this.handleMissingMembership(orgId);
    if (!hasErrorCode(error, "membership_revoked")) return this.tryRefreshOrganisations();

    const workspace = this.getWorkspace(orgId);
    const { organisations, storedOrgIds, activeOrgId } = this.state.getState();
    const organisation =
      workspace.cache.getRecord("organisations", orgId) ??
      organisations?.find(({ id }) => id === orgId);
    const unsentChangeCount = workspace.countUnsentChanges();
    await workspace.eraseData();
    await this.saveState({
      organisations: organisations?.filter(({ id }) => id !== orgId),
      storedOrgIds: storedOrgIds.filter((id) => id !== orgId),
      activeOrgId: activeOrgId === orgId ? undefined : activeOrgId,
    });
    this.workspaces.delete(orgId);
    if (organisation)
      this.state.setState({
        revocationNotice: { organisationName: organisation.name, unsentChangeCount },
      });
  }

  /** The data stays stored, so that its queue is sent if the user is invited again. */
  private async handleMissingMembership(orgId: string): Promise<void> {
    await this.tryRefreshOrganisations();
    const { preferences, userId } = this.getWorkspace(orgId);
    if (this.isListed(orgId) || preferences.getValue(IS_MISSING_KEY)) return;
    await this.addMissingOrganisations(userId, [orgId]);
    await preferences.setValue(IS_MISSING_KEY, true);
  }

  /** Never rejects. The next syncAllOrganisations repeats a failed copy. */
  private async copyMissingRecords(): Promise<void> {
    const { user, activeOrgId, missingOrganisations = [] } = this.state.getState();
    if (!activeOrgId || missingOrganisations.length === 0) return;
    try {
      for (const { orgId, userId } of missingOrganisations)
        if (userId !== user.id || !this.isListed(orgId))
          await copyLostRecords(
            this.createWorkspace(orgId, userId),
            this.getWorkspace(activeOrgId),
          );
      const latestOrganisations = this.state.getState().missingOrganisations ?? [];
      await this.saveState({
        missingOrganisations: difference(latestOrganisations, missingOrganisations),
      });
    } catch (error) {
      logLocalError("Copying the records of a missing organisation failed", error);
    }
  }

  private isListed(orgId: string): boolean {
    return Boolean(this.state.getState().organisations?.some(({ id }) => id === orgId));
  }

  private async saveState(changes: Partial<StoredState>): Promise<void> {
    if (this.isStopped) return;
    this.state.setState(changes);
    await this.jsonStore.setValue(STATE_KEY, omit(this.state.getState(), ["revocationNotice"]));
  }
}
