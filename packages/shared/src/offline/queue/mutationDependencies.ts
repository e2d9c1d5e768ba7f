import { difference, mapValues, omit, omitBy, pick } from "es-toolkit";

import { getBaseValues, getTargetPatch, type Mutation, type QueuedMutation } from "./mutation";
import { isOptionalReference, refersToAny } from "./references";
import type { RecordPatch } from "../../types/records";

function listCreatedIds(mutation: Mutation): string[] {
  return mutation.recordPatches.filter((patch) => patch.isCreation).map((patch) => patch.id);
}

type Fields = Record<string, unknown>;

function transformFields(
  mutation: QueuedMutation,
  transform: (fields: Fields) => Fields,
): QueuedMutation {
  const [targetPatch, ...otherPatches] = mutation.recordPatches;
  return {
    ...mutation,
    request: {
      ...mutation.request,
      body: mutation.request.body && transform(mutation.request.body),
    },
    recordPatches: [{ ...targetPatch, fields: transform(targetPatch.fields) }, ...otherPatches],
  };
}

function clearOptionalReferences(
  mutation: QueuedMutation,
  recordIds: readonly unknown[],
): QueuedMutation {
  const { collection } = getTargetPatch(mutation);
  const isDiscardedReference = (value: unknown, name: string): boolean =>
    isOptionalReference(collection, name) && recordIds.includes(value);
  return transformFields(mutation, (fields) =>
    // In a PATCH, null would erase the reference that the record already has.
    mutation.request.method === "PATCH"
      ? omitBy(fields, isDiscardedReference)
      : mapValues(fields, (value, name) => (isDiscardedReference(value, name) ? null : value)),
  );
}

export interface DiscardPlan {
  /** Later mutations with a required reference to a discarded creation. */
  dependentMutations: QueuedMutation[];
  /** Later mutations that are retained, with their optional references cleared. */
  updatedMutations: QueuedMutation[];
}

export function planDiscard(
  discardedMutation: QueuedMutation,
  laterMutations: readonly QueuedMutation[],
): DiscardPlan {
  const plan: DiscardPlan = { dependentMutations: [], updatedMutations: [] };
  const uncreatedRecordIds = listCreatedIds(discardedMutation);
  for (const mutation of laterMutations) {
    if (!refersToAny(mutation, uncreatedRecordIds)) continue;
    const updatedMutation = clearOptionalReferences(mutation, uncreatedRecordIds);
    if (refersToAny(updatedMutation, uncreatedRecordIds)) {
      plan.dependentMutations.push(mutation);
      uncreatedRecordIds.push(...listCreatedIds(mutation));
    } else {
      plan.updatedMutations.push(updatedMutation);
    }
  }
  return plan;
}

/**
 * A correction takes the rejected mutation's position in the queue, but is the user's latest input.
 * Returns the later edits of the same record, without the fields that the correction sets.
 */
export function removeCorrectedFields(
  correction: Mutation,
  laterMutations: readonly QueuedMutation[],
): QueuedMutation[] {
  const correctionPatch = getTargetPatch(correction);
  return laterMutations
    .filter(({ request }) => request.method === "PATCH")
    .filter((mutation) => getTargetPatch(mutation).id === correctionPatch.id)
    .map((mutation) => subtractPatch(mutation, correctionPatch));
}

/** A list field stays in mutation, for the keys that patch does not change. */
function subtractPatch(mutation: QueuedMutation, patch: RecordPatch): QueuedMutation {
  const [targetPatch, ...otherPatches] = mutation.recordPatches;
  const changedKeys =
    targetPatch.changedKeys &&
    mapValues(targetPatch.changedKeys, (keys, name) =>
      difference(keys, patch.changedKeys?.[name] ?? []),
    );
  const removedNames = Object.keys(patch.fields).filter(
    (name) => !(changedKeys?.[name] && patch.changedKeys?.[name]),
  );
  return transformFields(
    { ...mutation, recordPatches: [{ ...targetPatch, changedKeys }, ...otherPatches] },
    (fields) => omit(fields, removedNames),
  );
}

/** Returns each free-text field's value before the first of mutations that changed it. */
export function getOriginalBaseValues(mutations: readonly Mutation[]): Fields {
  return mutations.reduce<Fields>(
    (values, mutation) => ({
      ...pick(getBaseValues(mutation), Object.keys(getTargetPatch(mutation).fields)),
      ...values,
    }),
    {},
  );
}

/**
 * The correction's form showed the rejected text, not the record's current text. With the original
 * baseValues, the server still detects a concurrent edit.
 */
export function restoreBaseValues(
  correction: Mutation,
  unacknowledgedMutations: readonly Mutation[],
): Mutation {
  const { request } = correction;
  const formBaseValues = getBaseValues(correction);
  if (Object.keys(formBaseValues).length === 0) return correction;

  const { id } = getTargetPatch(correction);
  const originalValues = getOriginalBaseValues(
    unacknowledgedMutations.filter((mutation) => getTargetPatch(mutation).id === id),
  );
  const baseValues = { ...formBaseValues, ...pick(originalValues, Object.keys(formBaseValues)) };
  return { ...correction, request: { ...request, body: { ...request.body, baseValues } } };
}

/** Returns the queued deletions of the correction's record, which would erase the newer input. */
export function listDeletions(
  correction: Mutation,
  laterMutations: readonly QueuedMutation[],
): QueuedMutation[] {
  const { id } = getTargetPatch(correction);
  return laterMutations.filter(
    (mutation) => mutation.request.method === "DELETE" && getTargetPatch(mutation).id === id,
  );
}
