import { logInUser } from "@faunaday/shared/api/auth";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { SessionManager } from "@faunaday/shared/offline/session/SessionManager";
import { createMemoryPlatform } from "@faunaday/shared/testing/memoryPlatform";
import { AxiosError, getAdapter } from "axios";

import { PASSWORD } from "../support/api";
import { test as baseTest } from "../support/fixtures";

export const sendOverHttp = (request) => getAdapter("http")({ ...request, proxy: false });

/** Each fault intercepts a request from the device to the server. */
export const FAULTS = {
  dropRequest: () => Promise.reject(new AxiosError("timeout", AxiosError.ETIMEDOUT)),
  loseResponse: (request) => sendOverHttp(request).then(FAULTS.dropRequest, FAULTS.dropRequest),
  answerWith: (status, data) => async (config) => {
    const response = { status, data, config, headers: {} };
    if (status < 300) return response;
    throw new AxiosError("Request failed", undefined, config, undefined, response);
  },
};

/** The app's real sync code without its screens, on memory storage and a network that can fail. */
export class Device {
  /** Maps a request path to the fault injected into its requests. */
  faults = {};
  requestPaths = [];
  clockSkewMs = 0;
  platform;
  sessions: SessionManager;

  constructor(apiUrl) {
    this.platform = createMemoryPlatform({
      apiUrl,
      httpAdapter: (request) => this.sendRequest(request),
    });
    this.sessions = new SessionManager(this.platform);
  }

  get workspace() {
    return this.sessions.session.getWorkspace(this.sessions.session.state.getState().activeOrgId);
  }

  get status() {
    return this.sessions.state.getState().status;
  }

  sendRequest(request) {
    this.requestPaths.push(request.url);
    return (this.faults[request.url] ?? sendOverHttp)(request);
  }

  async signIn({ email }) {
    await this.sessions.signIn(
      await logInUser(this.sessions.anonymousHttp, { email, password: PASSWORD }),
    );
    await this.syncChanges();
  }

  /** Discards all in-memory state, as when the system kills the app. */
  async restartApp() {
    this.sessions.session?.stopSync();
    this.sessions = new SessionManager(this.platform);
    await this.sessions.restoreSession();
    if (this.sessions.session?.state.getState().activeOrgId) await this.workspace.loadFromStorage();
  }

  getStore(name) {
    const { userId, orgId } = this.workspace;
    return this.platform.stores.get(`${userId}.${orgId}.${name}`);
  }

  async expireAccessToken() {
    const { credentialStore } = this.platform;
    await credentialStore.writeCredentials({
      ...(await credentialStore.readCredentials()),
      accessToken: "expired",
    });
  }

  /** Queues without sending. */
  queueMutations(...mutations) {
    return this.runOnDeviceClock(() => this.workspace.queue.enqueueMutations(mutations));
  }

  queueEdit(collection, id, fields) {
    return this.queueMutations(
      buildUpdateMutation(collection, this.workspace.cache.getRecord(collection, id), fields),
    );
  }

  syncChanges() {
    return this.runOnDeviceClock(() => this.sessions.resumeSync());
  }

  async runOnDeviceClock(task) {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + this.clockSkewMs;
    try {
      return await task();
    } finally {
      Date.now = getRealTime;
    }
  }
}

export const test = baseTest.extend<{ createDevice: (user) => Promise<Device> }>({
  createDevice: async ({ baseURL }, provideFixture) => {
    const devices = [];
    await provideFixture(async (user) => {
      const device = new Device(baseURL);
      devices.push(device);
      await device.signIn(user);
      return device;
    });
    for (const device of devices) device.sessions.session?.stopSync();
  },
});
