import { formatTimeRange } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";

import { DateTimeInput } from "@/components/forms/DateTimeField";
import { FieldError } from "@/components/forms/Field";

import type { AppointmentFormState } from "./useAppointmentForm";

interface StartFieldsProps {
  formState: AppointmentFormState;
  onDateChange: (date: string) => void;
}

export function StartFields({ formState, onDateChange }: StartFieldsProps): ReactNode {
  const { form, location, values, period, changeValues } = formState;
  const dateError = useFormState({ control: form.control }).errors.date?.message;

  function changeDate(date: string): void {
    changeValues({ date });
    onDateChange(date);
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <View className="shrink grow">
          <DateTimeInput
            mode="date"
            label={t("common.date")}
            value={values.date}
            onChange={changeDate}
          />
        </View>
        <View className="shrink grow">
          <DateTimeInput
            mode="time"
            label={t("appointments.editor.startTime")}
            value={values.clockTime}
            text={period && formatTimeRange(period, location.timezone)}
            onChange={(clockTime) => changeValues({ clockTime })}
          />
        </View>
      </View>
      <FieldError message={dateError} />
    </>
  );
}
