import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { ControlledFieldProps } from "./useSchemaForm";
import { SwitchRow, type SwitchRowProps } from "../ui/SwitchRow";

type SwitchFieldProps<Input extends FieldValues> = ControlledFieldProps<Input> &
  Omit<SwitchRowProps, "value" | "onChange">;

export function SwitchField<Input extends FieldValues>({
  control,
  name,
  ...rowProps
}: SwitchFieldProps<Input>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
