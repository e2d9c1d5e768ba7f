import { formatError } from "@faunaday/shared/formatters/errors";
import { ApiError } from "@faunaday/shared/http/errors";
import { useEffect, useRef, useState } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";

import { useRuntime } from "@/stores/runtime";

import { SERVER_ERROR_TYPE, type SchemaForm } from "./useSchemaForm";
import { scrollToFirstError } from "../layout/errorScroll";

/** A local save completes within this delay, so it shows no spinner. */
const SPINNER_DELAY_MS = 200;

export interface FormSubmission {
  submitForm: () => void;
  /** True once a submission has run for SPINNER_DELAY_MS. */
  isSubmitting: boolean;
  hasInvalidFields: boolean;
  /** An error that is not specific to a field. */
  errorMessage?: string;
}

/** Validates, then runs onSubmit. A failure is shown and the input stays in the form. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): FormSubmission {
  const { playHaptic } = useRuntime().services;
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [hasInvalidFields, setHasInvalidFields] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [failureCount, setFailureCount] = useState(0);
  // A second tap can arrive before the button renders as disabled.
  const isRunningRef = useRef(false);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { errors: true },
        callback: ({ errors = {} }) => setHasInvalidFields(Object.keys(errors).length > 0),
      }),
    [subscribe],
  );
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setErrorMessage(undefined) }),
    [subscribe],
  );
  // In an effect, because the errors must be mounted before they are measured.
  useEffect(() => {
    if (failureCount > 0) scrollToFirstError();
  }, [failureCount]);

  function showFailure(error: unknown): void {
    playHaptic("error");
    const invalidNames = Object.keys(
      (error instanceof ApiError && error.body.fieldErrors) || {},
    ) as FieldPath<Input>[];
    const fieldNames = invalidNames.filter((name) => form.getValues(name) !== undefined);
    for (const name of fieldNames)
      form.setError(name, { type: SERVER_ERROR_TYPE, message: formatError(error) });
    if (fieldNames.length === 0) setErrorMessage(formatError(error));
  }

  function submitForm(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setErrorMessage(undefined);
    const spinnerTimer = setTimeout(() => setIsSubmitting(true), SPINNER_DELAY_MS);
    let hasSucceeded = false;
    void form
      .handleSubmit(
        async (values) => {
          await onSubmit(values);
          hasSucceeded = true;
        },
        () => playHaptic("error"),
      )()
      .catch(showFailure)
      .finally(() => {
        clearTimeout(spinnerTimer);
        setIsSubmitting(false);
        isRunningRef.current = false;
        if (!hasSucceeded) setFailureCount((count) => count + 1);
      });
  }

  return { submitForm, isSubmitting, hasInvalidFields, errorMessage };
}
