import { MAX_PLANNED_SESSIONS } from "@faunaday/shared/domains/clinical/schemas/treatmentPlan";
import { t } from "@faunaday/shared/i18n/translate";
import { getWeekday } from "@faunaday/shared/time/time";
import type { PropsWithChildren, ReactNode } from "react";
import { useController } from "react-hook-form";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { Field } from "@/components/forms/Field";
import { FieldRow } from "@/components/forms/FieldRow";
import { StepperField } from "@/components/forms/StepperField";
import { Card } from "@/components/ui/Card";
import { WeekdayPicker } from "@/components/ui/WeekdayPicker";

import type { SessionSeriesForm } from "./seriesValues";

const MAX_INTERVAL_WEEKS = 12;

/** children preview the resulting dates. */
export function RecurrenceFields({
  form: { control },
  children,
}: PropsWithChildren<{ form: SessionSeriesForm }>): ReactNode {
  const {
    field: { value: weekdays, onChange: setWeekdays },
    fieldState,
  } = useController({ control, name: "weekdays" });

  function followFirstDate(date: string): void {
    if (weekdays.length <= 1) setWeekdays([getWeekday(date)]);
  }

  return (
    <>
      <FieldRow>
        <DateTimeField
          control={control}
          name="firstDate"
          mode="date"
          label={t("treatmentPlans.series.firstDate")}

          onValueChange={followFirstDate}
        />
        <DateTimeField
          control={control}
          name="clockTime"
          mode="time"
          label={t("appointments.editor.startTime")}
        />
      </FieldRow>
      <Card>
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
        {children}
      </Card>
    </>
  );
}
