import { zodResolver } from "@hookform/resolvers/zod";
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

export interface ControlledFieldProps<Input extends FieldValues> {
  control: Control<Input, unknown, FieldValues>;
  name: FieldPath<Input>;
}

export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
): SchemaForm<Input, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
}
