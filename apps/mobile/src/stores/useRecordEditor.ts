import { getTargetPatch, isFormEdit, type Mutation } from "@faunaday/shared/offline/queue/mutation";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { CollectionName, RecordOf } from "@faunaday/shared/types/records";
import { useState } from "react";

import { useWorkspace } from "./workspace";

interface EditorState<C extends CollectionName> {
  collection: C;
  recordId: string;
  /** The version that the user is editing. Undefined when saving has to create the record. */
  savedRecord?: RecordOf<C>;
  /** The form's initial values: savedRecord, plus any input that the server rejected. */
  initialRecord?: RecordOf<C>;
  isNotFound: boolean;
  /** Whether saving replaces a rejected change. */
  isCorrection: boolean;
  /** Queues mutation, in place of the record's rejected change if there is one, then the others. */
  saveMutation(
    mutation: Mutation | undefined,
    ...otherMutations: (Mutation | undefined)[]
  ): Promise<void>;
}

export interface RecordEditor<C extends CollectionName> extends EditorState<C> {
  isSaved: boolean;
  /** Adds fields, which the form now shows, to savedRecord and initialRecord. */
  rebaseRecord(fields: Partial<RecordOf<C>>): void;
  /** Starts the next edit of a form that stays open after it has saved fields. */
  restartEditing(fields: Partial<RecordOf<C>>): void;
}

function createEditorState<C extends CollectionName>(
  workspace: Workspace,
  collection: C,
  id: string | undefined,
  fieldNames: readonly PropertyKey[] | undefined,
): EditorState<C> {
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
    collection,
    recordId,
    savedRecord,
    initialRecord,
    isNotFound: id !== undefined && !initialRecord,
    isCorrection: rejectedMutation !== undefined,
    async saveMutation(mutation, ...otherMutations) {
      if (!rejectedMutation) return workspace.saveMutations(mutation, ...otherMutations);
      await queue.replaceRejected(rejectedMutation, mutation);
      await workspace.saveMutations(...otherMutations);
    },
  };
}

function rebaseState<C extends CollectionName>(
  state: EditorState<C>,
  fields: Partial<RecordOf<C>>,
): EditorState<C> {
  const { savedRecord, initialRecord } = state;
  return {
    ...state,
    savedRecord: savedRecord && { ...savedRecord, ...fields },
    initialRecord: initialRecord && { ...initialRecord, ...fields },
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
  const [state, setState] = useState(() =>
    createEditorState(workspace, collection, id, fieldNames),
  );
  const [isSaved, setIsSaved] = useState(false);

  return {
    ...state,
    isSaved,
    async saveMutation(...mutations) {
      await state.saveMutation(...mutations);
      setIsSaved(true);
    },
    rebaseRecord(fields) {
      setState(rebaseState(state, fields));
    },
    restartEditing(fields) {
      const currentState = createEditorState(workspace, collection, state.recordId, fieldNames);
      setState(rebaseState(currentState, fields));
      setIsSaved(false);
    },
  };
}
