import {
  findStayDateError,
  listArrivalDates,
  moveArrival,
} from "@faunaday/shared/domains/boarding/schemas/stay";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DateTimeInput } from "@/components/forms/DateTimeField";
import { Field } from "@/components/forms/Field";
import { FieldRow } from "@/components/forms/FieldRow";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { WeekdayPicker } from "@/components/ui/WeekdayPicker";
import { useToday } from "@/stores/clock";

import { DepartureError, StayTimeField, type ScheduleProps } from "./StayTimeField";
import { STAY_KINDS } from "../StayBadges";

const KIND_OPTIONS = STAY_KINDS.map((kind) => ({
  value: kind,
  label: t(`boarding.kinds.${kind}`),
}));

/** Fits the longest date and time on one line: "Wed 30 Sept 10:00", or "Wed, May 20 10:00am". */
function getMinTimeFieldWidth(): number {
  return getDeviceLocale().uses24HourClock ? 162 : 192;
}

function DaycareRepeatFields({ schedule, onChange }: ScheduleProps): ReactNode {
  const today = useToday();
  const error = findStayDateError(schedule);
  const dates = error ? [] : listArrivalDates(schedule);
  return (
    <Card className={schedule.isRepeating ? "" : "py-1.5"}>
      <SwitchRow
        label={t("boarding.editor.repeat")}
        value={schedule.isRepeating}
        onChange={(isRepeating) => onChange({ isRepeating })}
      />
      {schedule.isRepeating && (
        <>
          <Field
            label={t("boarding.editor.repeatWeekdays")}
            error={error?.field === "repeatWeekdays" ? error.message : undefined}
          >
            <WeekdayPicker
              value={schedule.repeatWeekdays}
              onChange={(repeatWeekdays) => onChange({ repeatWeekdays })}
            />
          </Field>
          <Field
            label={t("boarding.editor.repeatUntil")}
            error={error?.field === "repeatUntil" ? error.message : undefined}
          >
            <DateTimeInput
              mode="date"
              label={t("boarding.editor.repeatUntil")}
              value={schedule.repeatUntil}
              onChange={(repeatUntil) => onChange({ repeatUntil })}
            />
          </Field>
          {dates.length > 0 && (
            <Field label={t("units.days", { count: dates.length })}>
              <View className="flex-row flex-wrap gap-1.5">
                {dates.map((date) => (
                  <Badge key={date} tone="daycare" label={formatNearbyDate(date, today)} />
                ))}
              </View>
            </Field>
          )}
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
  const fieldProps: ScheduleProps = {
    schedule,
    onChange: (changes) =>
      onChange(
        isNewStay && changes.arrivalDate ? moveArrival(schedule, changes.arrivalDate) : changes,
      ),
  };
  return (
    <>
      <SegmentedControl
        label={t("boarding.editor.kind")}
        options={KIND_OPTIONS}
        value={schedule.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <FieldRow minFieldWidth={getMinTimeFieldWidth()}>
        <StayTimeField event="arrival" {...fieldProps} />
        <StayTimeField event="departure" {...fieldProps} />
      </FieldRow>
      <DepartureError schedule={schedule} />
      {isNewStay && schedule.kind === "daycare" && <DaycareRepeatFields {...fieldProps} />}
    </>
  );
}
