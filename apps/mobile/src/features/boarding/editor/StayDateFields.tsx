import {
  findStayDateError,
  type StaySchedule,
} from "@faunaday/shared/domains/boarding/schemas/stay";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays, countDaysBetween, getWeekday } from "@faunaday/shared/time/time";
import type { ReactNode } from "react";

import { Field } from "@/components/forms/Field";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { WeekdayPicker } from "@/components/ui/WeekdayPicker";

import { ScheduleInputRow, type ScheduleProps } from "./ScheduleInputRow";
import { StayKindPicker } from "./StayKindPicker";

/** Shifts the other dates with the arrival, which preserves the stay's duration. */
function moveArrival(schedule: StaySchedule, arrivalDate: string): Partial<StaySchedule> {
  const dayCount = countDaysBetween(schedule.arrivalDate, arrivalDate);
  return {
    arrivalDate,
    departureDate: addDays(schedule.departureDate, dayCount),
    repeatUntil: addDays(schedule.repeatUntil, dayCount),
    repeatWeekdays: schedule.isRepeating ? schedule.repeatWeekdays : [getWeekday(arrivalDate)],
  };
}

function DaycareRepeatFields({ schedule, onChange }: ScheduleProps): ReactNode {
  const { isRepeating, repeatWeekdays } = schedule;
  const error = findStayDateError(schedule);
  return (
    <Card>
      <SwitchRow
        label={t("boarding.editor.repeat")}
        value={isRepeating}
        onChange={(value) => onChange({ isRepeating: value })}
      />
      {isRepeating && (
        <>
          <Field
            label={t("boarding.editor.repeatWeekdays")}
            error={error?.field === "repeatWeekdays" ? error.message : undefined}
          >
            <WeekdayPicker
              value={repeatWeekdays}
              onChange={(weekdays) => onChange({ repeatWeekdays: weekdays })}
            />
          </Field>
          <ScheduleInputRow names={["repeatUntil"]} schedule={schedule} onChange={onChange} />
        </>
      )}
    </Card>
  );
}

export function StayDateFields({
  schedule,
  onChange,
  isNewStay,
}: ScheduleProps & { isNewStay: boolean }): ReactNode {
  const rowProps: ScheduleProps = {
    schedule,
    onChange: (changes) =>
      onChange(
        isNewStay && changes.arrivalDate ? moveArrival(schedule, changes.arrivalDate) : changes,
      ),
  };
  return (
    <Section title={t("boarding.editor.when")}>
      <StayKindPicker value={schedule.kind} onChange={(kind) => onChange({ kind })} />
      {schedule.kind === "boarding" ? (
        <>
          <ScheduleInputRow names={["arrivalDate", "arrivalTime"]} {...rowProps} />
          <ScheduleInputRow names={["departureDate", "departureTime"]} {...rowProps} />
        </>
      ) : (
        <>
          <ScheduleInputRow names={["arrivalDate"]} {...rowProps} />
          <ScheduleInputRow names={["arrivalTime", "departureTime"]} {...rowProps} />
          {isNewStay && <DaycareRepeatFields {...rowProps} />}
        </>
      )}
    </Section>
  );
}
