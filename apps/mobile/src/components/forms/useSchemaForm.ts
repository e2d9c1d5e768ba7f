import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

/** The type of a field error that the server reported. It stays until its own field changes. */
export const SERVER_ERROR_TYPE = "server";

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

export interface ControlledFieldProps<Input extends FieldValues> {
  control: Control<Input, unknown, FieldValues>;
  name: FieldPath<Input>;
}

export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });

  // react-hook-form revalidates only the edited field, but an edit can also fix another one.
  const { subscribe, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name: editedName, errors }) => {
          const invalidNames = Object.keys(errors ?? {}).filter(
            (name) => name === editedName || errors?.[name]?.type !== SERVER_ERROR_TYPE,
          );
          if (invalidNames.length > 0) void trigger(invalidNames as FieldPath<Input>[]);
        },
      }),
    [subscribe, trigger],
  );

  return form;
}
