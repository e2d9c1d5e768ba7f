import {
  findStayDateError,
  type StaySchedule,
} from "@faunaday/shared/domains/boarding/schemas/stay";
import { formatClockTime, formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Field, FieldError } from "@/components/forms/Field";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/stores/clock";
import { useRuntime } from "@/stores/runtime";

export interface ScheduleProps {
  schedule: StaySchedule;
  onChange: (changes: Partial<StaySchedule>) => void;
}

/** One input whose date and time each open their own picker. Daycare has no departure date. */
export function StayTimeField({
  event,
  schedule,
  onChange,
}: ScheduleProps & { event: "arrival" | "departure" }): ReactNode {
  const { DateTimeTrigger } = useRuntime().services;
  const today = useToday();
  const dateName = `${event}Date` as const;
  const timeName = `${event}Time` as const;
  const hasDate = event === "arrival" || schedule.kind !== "daycare";

  return (
    <Field label={t(`boarding.detail.${event}Labels.reserved`)}>
      <View className="flex-row items-center rounded-input border border-outline bg-surface">
        {hasDate && (
          <>
            <View className="shrink grow">
              <DateTimeTrigger
                mode="date"
                label={t(`boarding.editor.${dateName}`)}
                value={schedule[dateName]}
                onChange={(date) => onChange({ [dateName]: date })}
              >
                <View className="min-h-[50px] justify-center pl-3 pr-1">
                  <Text>{formatNearbyDate(schedule[dateName], today)}</Text>
                </View>
              </DateTimeTrigger>
            </View>
            <View className="h-6 w-px bg-border" />
          </>
        )}
        <View className={hasDate ? "" : "grow"}>
          <DateTimeTrigger
            mode="time"
            label={t(`boarding.editor.${timeName}`)}
            value={schedule[timeName]}
            onChange={(time) => onChange({ [timeName]: time })}
          >
            <View className={`min-h-[50px] min-w-11 justify-center ${hasDate ? "px-2" : "px-3"}`}>
              <Text>{formatClockTime(schedule[timeName])}</Text>
            </View>
          </DateTimeTrigger>
        </View>
      </View>
    </Field>
  );
}

/** The dates are validated on every change. */
export function DepartureError({ schedule }: { schedule: StaySchedule }): ReactNode {
  const error = findStayDateError(schedule);
  const isDepartureInvalid = error?.field === "departureDate" || error?.field === "departureTime";
  return isDepartureInvalid && <FieldError message={error.message} />;
}
