/** A rejection blocks only the mutations that depend on it. */
import { intersection, isSubset, union } from "es-toolkit";

import {
  changesRecord,
  getBaseValues,
  getTargetPatch,
  isPending,
  type Mutation,
  type QueuedMutation,
} from "./mutation";
import { refersToAny } from "./references";

/** The fields and list items that mutation writes, and the fields whose text a signature states. */
function listFieldNames(mutation: Mutation): string[] {
  const { fields, changedKeys } = getTargetPatch(mutation);
  const writtenNames = Object.keys(fields).flatMap(
    (name) => changedKeys?.[name]?.map((key) => `${name}.${key}`) ?? name,
  );
  return union(writtenNames, Object.keys(getBaseValues(mutation)));
}

function listCreatedOrRestoredIds({ recordPatches }: Mutation): string[] {
  return recordPatches
    .filter(({ isCreation, fields }) => isCreation ?? fields.deletedAt === null)
    .map(({ id }) => id);
}

/** Whether the result of mutation is the same with or without earlierMutation. */
function supersedesMutation(mutation: Mutation, earlierMutation: Mutation): boolean {
  return (
    mutation.request.method === "PATCH" &&
    earlierMutation.request.method === "PATCH" &&
    // An edit of free text has the earlier text as its base value.
    Object.keys(getBaseValues(earlierMutation)).length === 0 &&
    isSubset(listFieldNames(mutation), listFieldNames(earlierMutation))
  );
}

export function awaitsAny(
  { awaitedRecordIds = [] }: Mutation,
  recordIds: readonly string[],
): boolean {
  return awaitedRecordIds.some((id) => recordIds.includes(id));
}

function listChangedIds({ recordPatches }: Mutation): string[] {
  return recordPatches.filter(changesRecord).map(({ id }) => id);
}

function dependsOn(mutation: Mutation, earlierMutation: Mutation): boolean {
  if (refersToAny(mutation, listCreatedOrRestoredIds(earlierMutation))) return true;
  if (awaitsAny(mutation, listChangedIds(earlierMutation))) return true;
  return (
    getTargetPatch(mutation).id === getTargetPatch(earlierMutation).id &&
    intersection(listFieldNames(mutation), listFieldNames(earlierMutation)).length > 0 &&
    !supersedesMutation(mutation, earlierMutation)
  );
}

/** The pending mutations that depend, directly or transitively, on a rejected one. */
export function listBlockedMutations(mutations: readonly QueuedMutation[]): QueuedMutation[] {
  const unsendableMutations: QueuedMutation[] = [];
  for (const mutation of mutations) {
    const isBlocked =
      isPending(mutation) && unsendableMutations.some((earlier) => dependsOn(mutation, earlier));
    if (isBlocked || mutation.rejection) unsendableMutations.push(mutation);
  }
  return unsendableMutations.filter(isPending);
}

export function findNextSendable(
  mutations: readonly QueuedMutation[],
  unsentFileIds: readonly string[] = [],
): QueuedMutation | undefined {
  const blockedMutations = new Set(listBlockedMutations(mutations));
  return mutations.find(
    (mutation) =>
      isPending(mutation) && !blockedMutations.has(mutation) && !awaitsAny(mutation, unsentFileIds),
  );
}
