import { isPoundsInput } from "@faunaday/shared/forms/weights";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { useWeightUnit } from "@/stores/workspace";

import { Field } from "./Field";
import { PoundsInputs } from "./PoundsInputs";
import { TextField, type TextFieldProps } from "./TextField";

const DEFAULT_METRIC_LABEL = t("animals.fields.weightKg");
const DEFAULT_POUNDS_LABEL = t("animals.weight");

interface WeightFieldProps<Input extends FieldValues> extends Pick<
  TextFieldProps<Input>,
  "control" | "name" | "kind" | "hint" | "autoFocus" | "isLast"
> {
  /** Names the unit: "Weight (kg)". */
  metricLabel?: string;
  poundsLabel?: string;
}

/** A weight in the business's unit. Its schema is createWeightField or optionalGramsField. */
export function WeightField<Input extends FieldValues>({
  metricLabel = DEFAULT_METRIC_LABEL,
  poundsLabel = DEFAULT_POUNDS_LABEL,
  ...fieldProps
}: WeightFieldProps<Input>): ReactNode {
  const { control, name, hint, autoFocus } = fieldProps;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const weightUnit = useWeightUnit();
  if (!isPoundsInput(value, weightUnit))
    return <TextField kind="decimal" label={metricLabel} {...fieldProps} />;

  return (
    <Field label={poundsLabel} error={fieldState.error?.message} hint={hint}>
      <PoundsInputs
        ref={ref}
        label={poundsLabel}
        value={value}
        error={fieldState.invalid}
        autoFocus={autoFocus}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}
