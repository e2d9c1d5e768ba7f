import { logError } from "@faunaday/shared/logging/logger";
import { restoreDraft } from "@faunaday/shared/offline/drafts/draft";
import { cloneDeep } from "es-toolkit";
import { use, useEffect, useState } from "react";
import type { FieldValues } from "react-hook-form";

import { ActiveOrganisationContext } from "@/stores/workspace";

import type { SchemaForm } from "./useSchemaForm";

interface FormDraft {
  isRestored: boolean;
  clearDraft: () => void;
}

/** Stores a form's changed fields as they are typed, and restores them after the app was killed. */
export function useFormDraft<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  draftKey: string | undefined,
): FormDraft {
  const drafts = use(ActiveOrganisationContext)?.workspace.drafts;
  // react-hook-form mutates nested values in place.
  const [initialValues] = useState(() => cloneDeep(form.getValues()));
  const [restoredValues, setRestoredValues] = useState(() => {
    const storedDraft = draftKey ? drafts?.getDraft<Input>(draftKey) : undefined;
    return storedDraft && restoreDraft(storedDraft, initialValues);
  });
  const { reset, subscribe } = form;

  useEffect(() => {
    if (restoredValues) reset({ ...initialValues, ...restoredValues }, { keepDefaultValues: true });
  }, [reset, initialValues, restoredValues]);

  useEffect(() => {
    if (!drafts || !draftKey) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => {
        // The form still holds the input, and saving it reports a full disk.
        drafts
          .saveDraft(draftKey, defaultValues as Input, values)
          .catch((error: unknown) => logError("Storing a form draft failed", error));
      },
    });
  }, [subscribe, drafts, draftKey]);

  function clearDraft(): void {
    setRestoredValues(undefined);
    if (draftKey)
      drafts
        ?.removeValue(draftKey)
        .catch((error: unknown) => logError("Removing a form draft failed", error));
  }

  return { isRestored: restoredValues !== undefined, clearDraft };
}
