import { getTargetPatch, isFormEdit, type Mutation } from "@faunaday/shared/offline/queue/mutation";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { CollectionName, RecordOf } from "@faunaday/shared/types/records";
import { useState } from "react";

import { useWorkspace } from "./workspace";

export interface RecordEditor<C extends CollectionName> {
  recordId: string;
  /** The record as it was when the form opened. Undefined when saving has to create it. */
  savedRecord?: RecordOf<C>;
  /** The form's initial values: savedRecord, plus any input that the server rejected. */
  initialRecord?: RecordOf<C>;
  isNotFound: boolean;
  /** Queues mutation, in place of the record's rejected change if there is one, then the others. */
  saveMutation(
    mutation: Mutation | undefined,
    ...otherMutations: (Mutation | undefined)[]
  ): Promise<void>;
}

function createRecordEditor<C extends CollectionName>(
  workspace: Workspace,
  collection: C,
  id: string | undefined,
  fieldNames: readonly PropertyKey[] | undefined,
): RecordEditor<C> {
  const { cache, queue } = workspace;
  const recordId = id ?? generateId();
  const rejectedMutation = queue.rejectedMutations.find((mutation) => {
    const patch = getTargetPatch(mutation);
    const isInForm = fieldNames?.some((name) => name in patch.fields) ?? true;
    return patch.id === recordId && isFormEdit(mutation) && isInForm;
  });
  const patches = queue.mutations
    .filter((mutation) => !mutation.rejection || mutation === rejectedMutation)
    .flatMap((mutation) => mutation.recordPatches.filter((patch) => patch.id === recordId));
  const savedRecord = cache.getRecord(collection, recordId);
  const initialRecord = rejectedMutation
    ? (cache.applyPatches(recordId, patches) as RecordOf<C> | undefined)
    : savedRecord;

  return {
    recordId,
    savedRecord,
    initialRecord,
    isNotFound: id !== undefined && !initialRecord,
    async saveMutation(mutation, ...otherMutations) {
      if (!rejectedMutation) return workspace.saveMutations(mutation, ...otherMutations);
      await queue.replaceRejected(rejectedMutation, mutation);
      await workspace.saveMutations(...otherMutations);
    },
  };
}

/**
 * Reads the record once, so a change from another device never resets the form. A form that edits
 * part of a record passes fieldNames, so that it never replaces another form's rejected change.
 */
export function useRecordEditor<C extends CollectionName>(
  collection: C,
  id: string | undefined,
  fieldNames?: readonly (keyof RecordOf<C>)[],
): RecordEditor<C> {
  const workspace = useWorkspace();
  const [editor] = useState(() => createRecordEditor(workspace, collection, id, fieldNames));
  return editor;
}
