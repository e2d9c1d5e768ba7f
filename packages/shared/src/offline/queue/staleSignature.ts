import { omit, pick } from "es-toolkit";

import { getBaseValues, getTargetPatch, type QueuedMutation } from "./mutation";
import { getRecordPath, pickChangedFields } from "./mutationBuilders";
import { generateId } from "../storage/ids";

export function isStaleSignature({ rejection }: QueuedMutation): boolean {
  return rejection?.code === "report_changed";
}

/**
 * Moves the signer's own text into a PATCH that precedes the rejected signature, so that the draft
 * holds both people's text. Returns the queue entries to store.
 */
export function splitStaleSignature(
  signature: QueuedMutation,
  laterMutations: readonly QueuedMutation[],
): QueuedMutation[] {
  const { request, recordPatches } = signature;
  const { collection, id, fields } = getTargetPatch(signature);
  const baseValues = getBaseValues(signature);
  const signedText = pick(request.body ?? {}, Object.keys(baseValues));
  const ownChanges = pickChangedFields(baseValues, signedText);

  const edit: QueuedMutation = {
    ...signature,
    id: generateId(),
    request: {
      method: "PATCH",
      path: getRecordPath(collection, id),
      body: { ...ownChanges, baseValues: pick(baseValues, Object.keys(ownChanges)) },
    },
    recordPatches: [{ collection, id, fields: ownChanges }],
    isDestructive: false,
    rejection: undefined,
  };
  const remainingSignature: QueuedMutation = {
    ...signature,
    request: { ...request, body: { ...request.body, baseValues: signedText } },
    recordPatches: [
      {
        collection,
        id,
        fields: omit<Record<string, unknown>, string>(fields, Object.keys(signedText)),
      },
      ...recordPatches.slice(1),
    ],
  };
  if (Object.keys(ownChanges).length === 0) return [remainingSignature];
  return [
    edit,
    ...[remainingSignature, ...laterMutations].map((mutation) => ({
      ...mutation,
      sequence: mutation.sequence + 1,
    })),
  ];
}
