import { MAX_REPEAT_COUNT } from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays } from "@faunaday/shared/time/time";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { StepperField } from "@/components/forms/StepperField";
import { SwitchField } from "@/components/forms/SwitchField";
import { Card } from "@/components/ui/Card";

import type { AppointmentForm } from "./editorValues";

const MAX_INTERVAL_WEEKS = 52;

export function RepeatFields({ form: { control } }: { form: AppointmentForm }): ReactNode {
  const [isRepeating, date, intervalWeeks, count] = useWatch({
    control,
    name: ["isRepeating", "date", "repeatIntervalWeeks", "repeatCount"],
  });
  const lastDate = formatDate(addDays(date, (count - 1) * intervalWeeks * 7), "dayMonthYear");

  return (
    <Card>
      <SwitchField
        control={control}
        name="isRepeating"
        label={t("appointments.editor.repeat")}
        description={isRepeating ? t("appointments.editor.repeatUntil", { lastDate }) : undefined}
      />
      {isRepeating && (
        <>
          <StepperField
            control={control}
            name="repeatIntervalWeeks"
            label={t("appointments.editor.repeatEvery")}
            minimum={1}
            maximum={MAX_INTERVAL_WEEKS}
            formatValue={(weekCount) => t("units.weeks", { count: weekCount })}
          />
          <StepperField
            control={control}
            name="repeatCount"
            label={t("appointments.editor.repeatCount")}
            minimum={2}
            maximum={MAX_REPEAT_COUNT}
          />
        </>
      )}
    </Card>
  );
}
