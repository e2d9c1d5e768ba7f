import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { FieldError } from "./Field";
import type { ControlledFieldProps } from "./useSchemaForm";
import { NumberStepper, type NumberStepperProps } from "../ui/NumberStepper";

type StepperFieldProps<Input extends FieldValues> = ControlledFieldProps<Input> &
  Omit<NumberStepperProps, "value" | "onChange">;

export function StepperField<Input extends FieldValues>({
  control,
  name,
  ...stepperProps
}: StepperFieldProps<Input>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <NumberStepper {...stepperProps} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
