import { mapValues } from "es-toolkit";

import { ApiError } from "../http/errors";
import type { HttpClient } from "../http/httpClient";
import { formatInstant } from "../rules/time";
import { getTargetPatch, type QueuedMutation } from "./mutation";
import { findNextSendable } from "./mutationDependencies";
import type { MutationQueue } from "./MutationQueue";

const MAX_SERVER_ERROR_COUNT = 5;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether the server has refused this request itself, so that repeating it is pointless. */
export function isRefusal({ status, body }: ApiError): boolean {
  return (
    status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(status) &&
    body.code !== "membership_revoked"
  );
}

export class MutationSender {
  private lastEditTimeMs = 0;

  constructor(
    private readonly queue: MutationQueue,
    private readonly http: HttpClient,
  ) {}

  /** Sends the queue in order. Rejects at the first failure that is worth retrying later. */
  async sendMutations(clockOffsetMs: number): Promise<void> {
    let mutation = findNextSendable(this.queue.mutations);
    while (mutation) {
      await this.sendMutation(mutation, clockOffsetMs);
      mutation = findNextSendable(this.queue.mutations);
    }
  }

  private async sendMutation(mutation: QueuedMutation, clockOffsetMs: number): Promise<void> {
    try {
      await this.http.request({
        method: mutation.request.method,
        url: mutation.request.path,
        data: this.addCorrectedTimes(mutation, clockOffsetMs),
        headers: { "Idempotency-Key": mutation.id },
      });
      await this.queue.recordOutcome(mutation, { isAcknowledged: true });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const serverErrorCount = mutation.serverErrorCount + (error.status === 500 ? 1 : 0);
      const isRejected = isRefusal(error) || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
      await this.queue.recordOutcome(mutation, {
        serverErrorCount,
        rejection: isRejected ? error.body : undefined,
      });
      if (!isRejected) throw error;
    }
  }

  private addCorrectedTimes(
    mutation: QueuedMutation,
    clockOffsetMs: number,
  ): Record<string, unknown> | undefined {
    const { method, body } = mutation.request;
    if (typeof body?.occurredAt === "string") {
      return { ...body, occurredAt: formatInstant(Date.parse(body.occurredAt) + clockOffsetMs) };
    }
    if (method !== "PATCH") return body;

    // The offset is an estimate that varies, and must not reorder this device's own edits.
    const correctedTimeMs = Math.min(mutation.editedAtMs, Date.now()) + clockOffsetMs;
    this.lastEditTimeMs = Math.max(this.lastEditTimeMs, correctedTimeMs);
    const editedAt = formatInstant(this.lastEditTimeMs);
    return { ...body, fieldTimestamps: mapValues(getTargetPatch(mutation).fields, () => editedAt) };
  }
}
