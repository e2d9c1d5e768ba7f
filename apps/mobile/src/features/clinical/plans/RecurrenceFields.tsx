import { t } from "@faunaday/shared/i18n/translate";
import { getWeekday } from "@faunaday/shared/rules/time";
import { MAX_PLANNED_SESSIONS } from "@faunaday/shared/schemas/treatmentPlan";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { Field } from "@/components/forms/Field";
import { StepperField } from "@/components/forms/StepperField";
import { Card } from "@/components/ui/Card";
import { WeekdayPicker } from "@/components/ui/WeekdayPicker";

import type { SessionSeriesForm } from "./seriesValues";

const MAX_INTERVAL_WEEKS = 12;

export function RecurrenceFields({ form: { control } }: { form: SessionSeriesForm }): ReactNode {
  const {
    field: { value: weekdays, onChange: setWeekdays },
    fieldState,
  } = useController({ control, name: "weekdays" });

  function followFirstDate(date: string): void {
    if (weekdays.length <= 1) setWeekdays([getWeekday(date)]);
  }

  return (
    <Card>
      <View className="flex-row gap-2.5">
        <DateTimeField
          control={control}
          name="firstDate"
          mode="date"
          label={t("treatmentPlans.series.firstDate")}
          className="flex-[5]"
          onValueChange={followFirstDate}
        />
        <DateTimeField
          control={control}
          name="clockTime"
          mode="time"
          label={t("appointments.editor.startTime")}
          className="flex-[4]"
        />
      </View>
      <Field label={t("treatmentPlans.series.weekdays")} error={fieldState.error?.message}>
        <WeekdayPicker value={weekdays} onChange={setWeekdays} />
      </Field>
      <StepperField
        control={control}
        name="intervalWeeks"
        label={t("appointments.editor.repeatEvery")}
        minimum={1}
        maximum={MAX_INTERVAL_WEEKS}
        formatValue={(count) => t("units.weeks", { count })}
      />
      <StepperField
        control={control}
        name="sessionCount"
        label={t("treatmentPlans.sessions.title")}
        minimum={1}
        maximum={MAX_PLANNED_SESSIONS}
      />
    </Card>
  );
}
