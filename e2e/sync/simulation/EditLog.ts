import { pick } from "es-toolkit";

const getSyncVersion = (device) =>
  device.workspace.feed.state.getState().position?.syncVersion ?? 0;

/** What the users did and what the server committed, recorded outside the code under test. */
export class EditLog {
  /** Every mutation that was ever queued, by its Idempotency-Key. */
  editsById = new Map();
  /** The mutations that a user discarded or corrected. */
  withdrawnIds = new Set();
  /** Steps, queued mutations and commits in order, for the report of a failing seed. */
  traceLines = [];
  typedTexts = [];
  /** The texts that a user saw and then overwrote, dismissed or discarded. */
  removedTexts = new Set();
  /** Bounds the error of a device's estimate of the server's clock. */
  maxRoundTripMs = 0;

  get committedEdits() {
    return [...this.editsById.values()].filter((edit) => edit.commit);
  }

  /** Returns a unique text, which the user types over visibleText. */
  typeText(visibleText = "") {
    const text = `<text ${this.typedTexts.length}>`;
    this.typedTexts.push(text);
    this.removedTexts.add(visibleText);
    return text;
  }

  listTextsIn(value) {
    return JSON.stringify(value).match(/<text \d+>/g) ?? [];
  }

  recordQueued(device, mutation) {
    if (this.editsById.has(mutation.id)) return;
    const [{ collection, id: recordId }] = mutation.recordPatches;
    this.traceLines.push(`  queued ${mutation.id} ${JSON.stringify(mutation.request)}`);
    // An edit is never dated before an earlier edit of its record, so it inherits that error.
    const isTimeReliable = device.workspace.queue.mutations
      .map(({ id }) => this.editsById.get(id))
      .every((edit) => edit?.recordId !== recordId || edit.isTimeReliable);
    // The PATCH that is split from a stale signature holds text typed before that signature.
    const signature = [...this.editsById.values()].find(
      (edit) =>
        edit.path === `${mutation.request.path}/sign` && edit.editedAtMs === mutation.editedAtMs,
    );
    this.editsById.set(mutation.id, {
      id: mutation.id,
      deviceName: device.name,
      collection,
      recordId,
      method: mutation.request.method,
      path: mutation.request.path,
      trueTimeMs: performance.now(),
      seenVersion: getSyncVersion(device),
      isTimeReliable,
      editedAtMs: mutation.editedAtMs,
      shownTexts: [...device.shownTexts],
      ...(signature && pick(signature, ["trueTimeMs", "seenVersion", "isTimeReliable"])),
    });
  }

  /** itemValues maps each list item that the user changed to its new value. */
  recordItemValues({ id }, itemValues) {
    this.editsById.get(id).itemValues = itemValues;
  }

  recordShown(device, value) {
    device.shownTexts.push(...this.listTextsIn(value));
  }

  /** No device can determine the true time of an edit that was queued before its clock was set. */
  recordClockChange(queuedMutations) {
    for (const { id } of queuedMutations) this.editsById.get(id).isTimeReliable = false;
  }

  recordResponse(device, request, response) {
    const edit = this.editsById.get(request.headers["Idempotency-Key"]);
    if (!edit) return;
    this.traceLines.push(`  committed ${edit.id}`);
    edit.commit ??= {
      request,
      body: JSON.parse(request.data ?? "{}"),
      record: JSON.parse(response.data),
      syncVersion: Number(response.headers["x-sync-version"]),
      permissions: device.permissions,
    };
  }

  /** The user has been told of the newer changes, and repeats the command regardless. */
  recordOverride(device, { id }) {
    this.editsById.get(id).seenVersion = getSyncVersion(device);
  }

  recordWithdrawal(mutations) {
    for (const { id } of mutations) this.withdrawnIds.add(id);
  }

  recordDiscard(mutations) {
    this.recordWithdrawal(mutations);
    const patches = mutations.map((mutation) => mutation.recordPatches);
    for (const text of this.listTextsIn(patches)) this.removedTexts.add(text);
  }
}
