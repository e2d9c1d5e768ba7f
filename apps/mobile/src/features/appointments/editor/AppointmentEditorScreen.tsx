import {
  buildAppointmentCreation,
  buildAppointmentUpdate,
  needsScheduleCheck,
} from "@faunaday/shared/actions/appointments";
import { formatTime, formatTimeRange } from "@faunaday/shared/formatters/dates";
import { formatDuration } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import { toClockTime, toLocalDate } from "@faunaday/shared/rules/time";
import {
  appointmentSchema,
  type AppointmentFormValues,
} from "@faunaday/shared/schemas/appointment";
import { findPreviousVisit } from "@faunaday/shared/selectors/appointments";
import { sumBy } from "es-toolkit";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState, type ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";

import { DateTimeInput } from "@/components/forms/DateTimeField";
import { FieldError } from "@/components/forms/Field";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { AnimalPicker } from "@/features/animals/picker/AnimalPicker";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useNowMs } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveOrganisation } from "@/stores/workspace";

import {
  buildAppointments,
  buildInitialInput,
  getClientAddress,
  getItemInputs,
  PLACE_OPTIONS,
  type AppointmentPrefill,
} from "./editorValues";
import { RepeatFields } from "./RepeatFields";
import { ScheduleWarning } from "./ScheduleWarning";
import { StaffPicker } from "./StaffPicker";
import { TreatmentPicker } from "./TreatmentPicker";
import { useScheduleChecks } from "./useScheduleChecks";

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

interface AppointmentEditorScreenProps {
  appointmentId?: string;
  prefill: AppointmentPrefill;
}

export function AppointmentEditorScreen({
  appointmentId,
  prefill,
}: AppointmentEditorScreenProps): ReactNode {
  const activeOrganisation = useActiveOrganisation();
  const { workspace } = activeOrganisation;
  const editor = useRecordEditor("appointments", appointmentId);
  const { savedRecord, initialRecord } = editor;
  const location = useRecord("locations", initialRecord?.locationId) ?? activeOrganisation.location;
  const { timezone } = location;

  const [initialInput] = useState(() =>
    buildInitialInput({ ...activeOrganisation, location }, initialRecord, prefill),
  );
  const form = useSchemaForm(appointmentSchema, initialInput);
  const { control, setValue } = form;
  const { errors } = useFormState({ control });
  const values = useWatch({ control, compute: (input) => input });

  const appointments = buildAppointments(values, editor, location);
  const firstAppointment = values.items.length > 0 ? appointments[0] : undefined;
  const schedule = useScheduleChecks(
    firstAppointment && needsScheduleCheck(savedRecord, firstAppointment) ? appointments : [],
  );
  const nowMs = useNowMs();
  const previousVisit = useCacheSelector((cache) =>
    savedRecord ? undefined : findPreviousVisit(cache, values.animalId, nowMs),
  );

  function selectAnimal(animalId: string): void {
    setValue("animalId", animalId, { shouldDirty: true, shouldValidate: animalId !== "" });
    if (values.address === getClientAddress(workspace.cache, values.animalId)) {
      setValue("address", getClientAddress(workspace.cache, animalId), { shouldDirty: true });
    }
  }

  function selectStart(startMs: number): void {
    setValue("date", toLocalDate(startMs, timezone), AS_USER_INPUT);
    setValue("clockTime", toClockTime(startMs, timezone), AS_USER_INPUT);
  }

  async function saveAppointments(submittedValues: AppointmentFormValues): Promise<void> {
    const mutations = buildAppointments(submittedValues, editor, location).map((fields) => {
      const options = { allowOverlap: schedule.allowsOverlap(fields.start) };
      return savedRecord
        ? buildAppointmentUpdate(savedRecord, fields, options)
        : buildAppointmentCreation(fields, options);
    });
    await editor.saveMutation(mutations[0], ...mutations.slice(1));
    showSnackbar(
      savedRecord ? t("appointments.saved") : t("appointments.booked", { count: mutations.length }),
    );
    goBack();
  }

  if (editor.isNotFound) return <NotFoundScreen />;

  const summary = firstAppointment && (
    <>
      <Text variant="title">{formatDuration(sumBy(values.items, (item) => item.minutes))}</Text>
      <Text variant="secondary">
        {t("appointments.editor.ends", { time: formatTime(firstAppointment.end, timezone) })}
      </Text>
    </>
  );

  return (
    <FormScreen
      title={t(savedRecord ? "appointments.edit" : "appointments.new")}
      form={form}
      draftKey={`appointment:${appointmentId ?? "new"}:${Object.values(prefill).join()}`}
      summary={summary}
      submitLabel={schedule.submitLabel}
      disabledReason={schedule.disabledReason}
      onSubmit={saveAppointments}
    >
      <AnimalPicker
        animalId={values.animalId}
        error={errors.animalId?.message}
        onChange={selectAnimal}
      />

      <Section
        title={t("appointments.treatments")}
        action={
          previousVisit && {
            label: t("appointments.editor.sameAsLastTime"),
            onPress: () => setValue("items", getItemInputs(previousVisit), AS_USER_INPUT),
          }
        }
      >
        <TreatmentPicker
          items={values.items}
          error={errors.items?.message}
          onChange={(items) => setValue("items", items, AS_USER_INPUT)}
        />
      </Section>

      <Section title={t("appointments.editor.whenAndWhere")}>
        <View className="flex-row gap-2.5">
          <View className="flex-1">
            <DateTimeInput
              mode="date"
              label={t("common.date")}
              value={values.date}
              onChange={(date) => setValue("date", date, AS_USER_INPUT)}
            />
          </View>
          <View className="flex-1">
            <DateTimeInput
              mode="time"
              label={t("appointments.editor.startTime")}
              value={values.clockTime}
              text={firstAppointment && formatTimeRange(firstAppointment, timezone)}
              onChange={(clockTime) => setValue("clockTime", clockTime, AS_USER_INPUT)}
            />
          </View>
        </View>
        <FieldError message={errors.date?.message} />
        <View className="flex-row flex-wrap gap-x-6 gap-y-2.5">
          <StaffPicker
            staffUserId={values.staffUserId}
            onChange={(staffUserId) => setValue("staffUserId", staffUserId, AS_USER_INPUT)}
          />
          <View className="grow">
            <SegmentedControl
              label={t("appointments.editor.place")}
              options={PLACE_OPTIONS}
              value={values.place}
              onChange={(place) => setValue("place", place, AS_USER_INPUT)}
            />
          </View>
        </View>
        <ScheduleWarning checks={schedule.checks} timezone={timezone} onSelectStart={selectStart} />
        {values.place === "home" && (
          <TextField
            control={control}
            name="address"
            kind="name"
            icon={MapPin}
            label={t("clients.fields.address")}
          />
        )}
      </Section>

      <TextField control={control} name="notes" kind="paragraph" label={t("common.notes")} />
      <TextConflictNotice recordId={editor.recordId} field="notes" />
      {!initialRecord && <RepeatFields form={form} />}
    </FormScreen>
  );
}
