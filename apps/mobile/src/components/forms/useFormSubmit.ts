import { formatError } from "@faunaday/shared/formatters/errors";
import { ApiError } from "@faunaday/shared/http/errors";
import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { useFormState, type FieldPath, type FieldValues } from "react-hook-form";

import type { SchemaForm } from "./useSchemaForm";

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  hasInvalidFields: boolean;
  /** A failure that belongs to no single field. */
  errorMessage?: string;
}

/** Validates, then runs onSubmit. A failure is shown and the input stays in the form. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): FormSubmission {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const [errorMessage, setErrorMessage] = useState<string>();
  // Two taps can arrive before the button renders as disabled.
  const isRunningRef = useRef(false);

  function showFailure(error: unknown): void {
    const invalidNames = Object.keys(
      (error instanceof ApiError && error.body.fieldErrors) || {},
    ) as FieldPath<Input>[];
    const fieldNames = invalidNames.filter((name) => form.getValues(name) !== undefined);
    for (const name of fieldNames) form.setError(name, { message: formatError(error) });
    if (fieldNames.length === 0) setErrorMessage(formatError(error));
  }

  function runSubmission(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setErrorMessage(undefined);
    void form
      .handleSubmit((values) => onSubmit(values))()
      .catch(showFailure)
      .finally(() => (isRunningRef.current = false));
  }

  // Every text field reads submitForm from a context, so a new identity would re-render them all.
  const runSubmissionRef = useRef(runSubmission);
  useLayoutEffect(() => {
    runSubmissionRef.current = runSubmission;
  });
  const submitForm = useCallback(() => runSubmissionRef.current(), []);

  return {
    submitForm,
    isSubmitting,
    hasInvalidFields: Object.keys(errors).length > 0,
    errorMessage,
  };
}
