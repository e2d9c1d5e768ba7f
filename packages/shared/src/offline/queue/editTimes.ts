import type { QueuedMutation } from "./mutation";

function listFieldKeys({ recordPatches }: QueuedMutation): string[] {
  return recordPatches.flatMap(({ id, fields }) =>
    Object.keys(fields).map((fieldName) => `${id}.${fieldName}`),
  );
}

/**
 * Returns the mutations that had no correctedTimeMs, with one. clockOffsetMs is wrong for an edit
 * that preceded a change of the device's clock, so the result has two lower bounds: the last pull
 * before the edit, and this device's earlier edits of the same fields.
 */
export function assignCorrectedTimes(
  mutations: readonly QueuedMutation[],
  clockOffsetMs: number,
): QueuedMutation[] {
  const timesByFieldKey = new Map<string, number>();
  const updatedMutations: QueuedMutation[] = [];
  for (const mutation of mutations) {
    const fieldKeys = listFieldKeys(mutation);
    const correctedTimeMs =
      mutation.correctedTimeMs ??
      Math.max(
        Math.min(mutation.editedAtMs, Date.now()) + clockOffsetMs,
        mutation.lastPullTimeMs,
        ...fieldKeys.map((key) => timesByFieldKey.get(key) ?? 0),
      );
    for (const key of fieldKeys) timesByFieldKey.set(key, correctedTimeMs);
    if (mutation.correctedTimeMs === undefined)
      updatedMutations.push({ ...mutation, correctedTimeMs });
  }
  return updatedMutations;
}
