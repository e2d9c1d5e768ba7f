import { delay, mapValues } from "es-toolkit";

import { findNextSendable } from "./blocking";
import { getRemainingDelayMs, getTargetPatch, type QueuedMutation } from "./mutation";
import type { MutationQueue } from "./MutationQueue";
import { ApiError, NetworkError } from "../../http/errors";
import type { HttpClient } from "../../http/httpClient";
import { formatInstant } from "../../time/time";

const MAX_SERVER_ERROR_COUNT = 5;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 426, 429];
/** These apply to every request to the organisation, so they suspend the whole queue. */
const MEMBERSHIP_ERROR_CODES = ["membership_revoked", "not_a_member"];

/** Whether the error is specific to this request and non-retryable. */
export function isRejection({ status, body }: ApiError): boolean {
  return (
    status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(status) &&
    !MEMBERSHIP_ERROR_CODES.includes(body.code)
  );
}

function buildRequestBody(
  mutation: QueuedMutation,
  correctedTimeMs: number,
): Record<string, unknown> | undefined {
  const { method, body } = mutation.request;
  if (typeof body?.occurredAt === "string") {
    const correctionMs = correctedTimeMs - mutation.editedAtMs;
    return { ...body, occurredAt: formatInstant(Date.parse(body.occurredAt) + correctionMs) };
  }
  if (method !== "PATCH") return body;

  const editedAt = formatInstant(correctedTimeMs);
  const { fields, changedKeys } = getTargetPatch(mutation);
  return { ...body, changedKeys, fieldTimestamps: mapValues(fields, () => editedAt) };
}

export class MutationSender {
  constructor(
    private readonly queue: MutationQueue,
    private readonly http: HttpClient,
    private readonly listUnsentFileIds: () => readonly string[],
  ) {}

  /** Sends the queue in order. Rejects at the first retryable failure. */
  async sendMutations(clockOffsetMs: number): Promise<void> {
    let mutation = findNextSendable(this.queue.mutations, this.listUnsentFileIds());
    while (mutation) {
      const delayMs = getRemainingDelayMs(mutation);
      if (delayMs > 0) await delay(delayMs);
      else if (mutation.correctedTimeMs === undefined)
        await this.queue.correctEditTimes(clockOffsetMs);
      else await this.sendMutation(mutation, mutation.correctedTimeMs);
      mutation = findNextSendable(this.queue.mutations, this.listUnsentFileIds());
    }
  }

  private async sendMutation(mutation: QueuedMutation, correctedTimeMs: number): Promise<void> {
    const isDestructive = mutation.isDestructive || mutation.request.method === "DELETE";
    try {
      const response = await this.http.request({
        method: mutation.request.method,
        url: mutation.request.path,
        params: isDestructive ? { seenVersion: mutation.seenVersion } : undefined,
        data: buildRequestBody(mutation, correctedTimeMs),
        headers: { "Idempotency-Key": mutation.id },
      });
      // A proxy's redirect turns a write into a GET, which also succeeds with a JSON body.
      if (!response.headers["x-sync-version"])
        throw new NetworkError(`Response with status=${response.status} has no X-Sync-Version`);
      await this.queue.recordOutcome(mutation, { isAcknowledged: true });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // A rejected change to an erased client would keep their details on the device.
      if (error.body.code === "record_erased" && getTargetPatch(mutation).collection === "clients")
        return this.queue.recordOutcome(mutation, { isAcknowledged: true });
      const serverErrorCount = mutation.serverErrorCount + (error.status === 500 ? 1 : 0);
      const isRejected = isRejection(error) || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
      await this.queue.recordOutcome(mutation, {
        serverErrorCount,
        rejection: isRejected ? error.body : undefined,
      });
      if (!isRejected) throw error;
    }
  }
}
