import { formatTimeRange } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toClockTime, toLocalDate } from "@faunaday/shared/time/time";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";

import { DateTimeInput } from "@/components/forms/DateTimeField";
import { FieldError } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/stores/records";

import { PLACE_OPTIONS } from "./editorValues";
import { ScheduleWarning } from "./ScheduleWarning";
import { StaffPicker } from "./StaffPicker";
import type { AppointmentFormState } from "./useAppointmentForm";

export function ScheduleSection({ formState }: { formState: AppointmentFormState }): ReactNode {
  const { form, location, values, firstAppointment, schedule, changeValues } = formState;
  const dateError = useFormState({ control: form.control }).errors.date?.message;
  const hasSeveralLocations = useRecords("locations").length > 1;
  const { timezone } = location;

  function selectStart(startMs: number): void {
    changeValues({
      date: toLocalDate(startMs, timezone),
      clockTime: toClockTime(startMs, timezone),
    });
  }

  return (
    <Section title={t("appointments.editor.whenAndWhere")}>
      {hasSeveralLocations && <Text variant="secondary">{location.name}</Text>}
      <View className="flex-row flex-wrap gap-2.5">
        <View className="shrink grow">
          <DateTimeInput
            mode="date"
            label={t("common.date")}
            value={values.date}
            onChange={(date) => changeValues({ date })}
          />
        </View>
        <View className="shrink grow">
          <DateTimeInput
            mode="time"
            label={t("appointments.editor.startTime")}
            value={values.clockTime}
            text={firstAppointment && formatTimeRange(firstAppointment, timezone)}
            onChange={(clockTime) => changeValues({ clockTime })}
          />
        </View>
      </View>
      <FieldError message={dateError} />
      <View className="flex-row flex-wrap gap-x-6 gap-y-2.5">
        <StaffPicker
          staffUserId={values.staffUserId}
          onChange={(staffUserId) => changeValues({ staffUserId })}
        />
        <View className="grow">
          <SegmentedControl
            label={t("appointments.editor.place")}
            options={PLACE_OPTIONS}
            value={values.place}
            onChange={(place) => changeValues({ place })}
          />
        </View>
      </View>
      <ScheduleWarning checks={schedule.checks} timezone={timezone} onSelectStart={selectStart} />
      {values.place === "home" && (
        <TextField
          control={form.control}
          name="address"
          kind="name"
          icon={MapPin}
          label={t("clients.fields.address")}
        />
      )}
    </Section>
  );
}
