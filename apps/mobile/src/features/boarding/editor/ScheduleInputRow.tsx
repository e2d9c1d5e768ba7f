import {
  findStayDateError,
  type StaySchedule,
} from "@faunaday/shared/domains/boarding/schemas/stay";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { DateTimeInput } from "@/components/forms/DateTimeField";
import { Field, FieldError } from "@/components/forms/Field";
import { FieldRow } from "@/components/forms/FieldRow";

export interface ScheduleProps {
  schedule: StaySchedule;
  onChange: (changes: Partial<StaySchedule>) => void;
}

const INPUT_MODES = {
  arrivalDate: "date",
  arrivalTime: "time",
  departureDate: "date",
  departureTime: "time",
  repeatUntil: "date",
} as const;

/** A row of a stay's date and time inputs, validated on every change. */
export function ScheduleInputRow({
  names,
  schedule,
  onChange,
}: ScheduleProps & { names: readonly (keyof typeof INPUT_MODES)[] }): ReactNode {
  const error = findStayDateError(schedule);
  return (
    <>
      <FieldRow>
        {names.map((name) => (
          <Field key={name} label={t(`boarding.editor.${name}`)}>
            <DateTimeInput
              mode={INPUT_MODES[name]}
              label={t(`boarding.editor.${name}`)}
              value={schedule[name]}
              onChange={(value) => onChange({ [name]: value })}
            />
          </Field>
        ))}
      </FieldRow>
      {names.some((name) => name === error?.field) && <FieldError message={error?.message} />}
    </>
  );
}
