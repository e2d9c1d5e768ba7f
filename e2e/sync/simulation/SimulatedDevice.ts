import { setImmediate } from "node:timers/promises";

import { noop } from "es-toolkit";

import { Device, FAULTS, sendOverHttp } from "../device";

export const ALL_PERMISSIONS = ["calendar", "boarding", "clinic", "billing"];

/** A device that reaches the server only during its own step, so that a seed fixes the order. */
export class SimulatedDevice extends Device {
  permissions = ALL_PERMISSIONS;
  isOnline = true;
  /** Every text that a report editor has shown on this device. */
  shownTexts = [];
  /** The report editor that stays open between steps, as {workspace, draft}. */
  openEditor;
  private isStepRunning = false;
  private networkFault;
  private requestCount = 0;
  private pendingRequests = new Set();

  constructor(
    apiUrl,
    readonly name,
    readonly user,
    private readonly editLog,
  ) {
    super(apiUrl);
  }

  /** networkFault is {name, requestIndex}: the fault, and the index of the request that it affects. */
  runStep(action, networkFault = undefined) {
    Object.assign(this, { isStepRunning: true, requestCount: 0, networkFault });
    return this.runOnDeviceClock(async () => {
      const queue = this.sessions.session && this.workspace.queue;
      const unsubscribe = queue?.state.subscribe(({ mutations }) =>
        mutations.forEach((mutation) => this.editLog.recordQueued(this, mutation)),
      );
      await action();
      await this.waitUntilIdle();
      unsubscribe?.();
      this.isStepRunning = false;
      if (networkFault?.name === "crashApp") await this.restartApp();
    });
  }

  sendRequest(request) {
    if (!this.isStepRunning || !this.isOnline) return FAULTS.dropRequest();
    const isSyncRequest = request.headers["X-Organisation-Id"] || request.url === "/auth/refresh";
    const hasFault = isSyncRequest && this.requestCount++ === this.networkFault?.requestIndex;

    switch (hasFault && this.networkFault.name) {
      case "dropRequest":
        return FAULTS.dropRequest();
      case "loseResponse":
        return this.forwardRequest(request).then(FAULTS.dropRequest, FAULTS.dropRequest);
      case "repeatRequest":
        this.forwardRequest(request).catch(noop);
        return this.forwardRequest(request);
      case "failServer":
        return FAULTS.answerWith(500, { code: "internal_error", message: "" })(request);
      case "crashApp":
        this.isStepRunning = false;
        return this.forwardRequest(request).then(FAULTS.dropRequest, FAULTS.dropRequest);
      default:
        return this.forwardRequest(request);
    }
  }

  private async forwardRequest(request) {
    const sentAtMs = performance.now();
    const pendingRequest = sendOverHttp(request);
    this.pendingRequests.add(pendingRequest);
    try {
      const response = await pendingRequest;
      this.editLog.recordResponse(this, request, response);
      return response;
    } finally {
      this.pendingRequests.delete(pendingRequest);
      if (request.url === "/sync/changes" && this.clockSkewMs !== 0) {
        const roundTripMs = performance.now() - sentAtMs;
        this.editLog.maxRoundTripMs = Math.max(this.editLog.maxRoundTripMs, roundTripMs);
      }
    }
  }

  /** Storage is in memory, so the device is idle once no request follows the last response. */
  private async waitUntilIdle() {
    do {
      await Promise.allSettled(this.pendingRequests);
      await setImmediate();
    } while (this.pendingRequests.size > 0);
  }
}
