import { useEffect, useState } from "react";
import { get, type FieldError, type FieldPath, type FieldValues } from "react-hook-form";

import type { SchemaForm } from "./useSchemaForm";

/** Unlike useFormState, which renders twice per submit, this renders only when the message changes. */
export function useFieldError<Input extends FieldValues, Output>(
  { subscribe }: SchemaForm<Input, Output>,
  name: FieldPath<Input>,
): string | undefined {
  const [message, setMessage] = useState<string>();
  useEffect(
    () =>
      subscribe({
        formState: { errors: true },
        callback: ({ errors }) =>
          setMessage((get(errors, name) as FieldError | undefined)?.message),
      }),
    [subscribe, name],
  );
  return message;
}
