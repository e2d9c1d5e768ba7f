import { formatClockTime, formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import type { DateTimeTriggerProps } from "@/platform/PlatformServices";
import { useToday } from "@/stores/clock";
import { useRuntime } from "@/stores/runtime";

import { Field } from "./Field";
import { PickerValueDisplay } from "./PickerValueDisplay";
import type { ControlledFieldProps } from "./useSchemaForm";
import { IconButton } from "../ui/IconButton";

interface DateTimeInputProps extends Omit<DateTimeTriggerProps, "children"> {
  /** Replaces the formatted value. */
  text?: string;
  isClearable?: boolean;
}

export function DateTimeInput({
  text,
  isClearable,
  ...triggerProps
}: DateTimeInputProps): ReactNode {
  const { DateTimeTrigger } = useRuntime().services;
  const today = useToday();
  const { mode, value, label, onChange } = triggerProps;
  const canClear = isClearable && value !== "";
  const formattedValue =
    value && (mode === "date" ? formatNearbyDate(value, today) : formatClockTime(value));

  return (
    <View className="justify-center">
      <DateTimeTrigger {...triggerProps}>
        <PickerValueDisplay
          icon={mode === "date" ? CalendarDays : Clock}
          text={text ?? (formattedValue || t("common.choose"))}
          isPlaceholder={!value}
          hasAction={canClear}
        />
      </DateTimeTrigger>
      {canClear && (
        <View className="absolute right-1">
          <IconButton icon={X} label={t("common.clear", { label })} onPress={() => onChange("")} />
        </View>
      )}
    </View>
  );
}

interface DateTimeFieldProps<Input extends FieldValues>
  extends ControlledFieldProps<Input>, Omit<DateTimeInputProps, "value" | "onChange"> {
  hint?: string;
  className?: string;
  onValueChange?: (value: string) => void;
}

export function DateTimeField<Input extends FieldValues>({
  control,
  name,
  hint,
  className,
  onValueChange,
  ...inputProps
}: DateTimeFieldProps<Input>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function handleChange(value: string): void {
    field.onChange(value);
    onValueChange?.(value);
  }

  return (
    <Field
      label={inputProps.label}
      error={fieldState.error?.message}
      hint={hint}
      className={className}
    >
      <DateTimeInput {...inputProps} value={field.value} onChange={handleChange} />
    </Field>
  );
}
