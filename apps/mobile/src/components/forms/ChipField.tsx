import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { Field } from "./Field";
import type { ControlledFieldProps } from "./useSchemaForm";
import { ChipGroup, type ChoiceOption } from "../ui/Chip";

interface ChipFieldProps<Input extends FieldValues> extends ControlledFieldProps<Input> {
  label: string;
  options: readonly ChoiceOption<unknown>[];
  isGrid?: boolean;
}

export function ChipField<Input extends FieldValues>({
  control,
  name,
  label,
  ...groupProps
}: ChipFieldProps<Input>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup {...groupProps} label={label} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
