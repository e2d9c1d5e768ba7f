import type { Mutation } from "@faunaday/shared/offline/mutation";
import { useEffect, useState } from "react";

import { goBack } from "@/components/layout/navigation";
import { confirmAction, reportOutcome, type DialogOptions } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

interface RemovalOptions extends DialogOptions {
  mutation: Mutation | undefined;
  successMessage: string;
}

/** Returns the action that confirms, queues the removal of a form's record, and closes the form. */
export function useRecordRemoval(form: {
  reset: () => void;
}): (options: RemovalOptions) => Promise<void> {
  const workspace = useWorkspace();
  const [isRemoved, setIsRemoved] = useState(false);

  // Navigating after the reset has rendered avoids the question about unsaved input.
  useEffect(() => {
    if (isRemoved) goBack();
  }, [isRemoved]);

  return async ({ mutation, successMessage, ...dialogOptions }) => {
    if (!(await confirmAction({ ...dialogOptions, isDestructive: true }))) return;
    if (!(await reportOutcome(workspace.saveMutations(mutation), successMessage))) return;
    form.reset();
    setIsRemoved(true);
  };
}
